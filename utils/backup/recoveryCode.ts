import type { Result } from '../result';

/** No two of these look alike, in print or in handwriting. There are 23, which is a prime. */
const ALPHABET = '346789ACDEFHJKMNPQRTWXY';
const BASE = ALPHABET.length;

/** 29 random characters hold 131 bits. The last character checks the others. */
export const CODE_LENGTH = 30;

/** Neighbours weigh differently, so one wrong character, or two swapped, always changes the sum. */
const checksum = (digits: number[]): number =>
  digits.reduce((sum, digit, i) => sum + digit * ((i % (BASE - 1)) + 1), 0) % BASE;

/** `random` gives random bytes. */
export function newRecoveryCode(random: (count: number) => Uint8Array): string {
  const digits: number[] = [];
  while (digits.length < CODE_LENGTH - 1) {
    // Bytes beyond the last whole multiple would favour some characters.
    const [byte] = random(1);
    if (byte < 256 - (256 % BASE)) digits.push(byte % BASE);
  }
  const check = [...ALPHABET].findIndex((_, digit) => checksum([...digits, digit]) === 0);
  return [...digits, check].map((digit) => ALPHABET[digit]).join('');
}

export const codeInGroups = (code: string): string => code.replace(/.{5}(?!$)/g, '$&-');

/** The characters alone, in capitals. */
export const bareCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-‐-―−\u00ad\u200b]/g, '');

export function readRecoveryCode(typed: string): Result<string> {
  const code = bareCode(typed);
  const stranger = [...code].find((letter) => !ALPHABET.includes(letter));
  if (stranger)
    return { error: `A recovery code never has “${stranger}” in it. Check it for a typo.` };
  if (code.length !== CODE_LENGTH)
    return {
      error: `A recovery code has ${CODE_LENGTH} letters and digits, and this has ${code.length}.`,
    };
  return checksum([...code].map((letter) => ALPHABET.indexOf(letter))) === 0
    ? { value: code }
    : { error: 'There is a typo in this code. Check each letter and digit.' };
}
