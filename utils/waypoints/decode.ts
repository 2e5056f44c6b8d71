import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { UserError } from '../errors';
import { OTHER_KIND, wrongEncoding } from './refusals';

const HEAD = 1024;

/** A declaration that can be read byte by byte is not in UTF-16, whatever it says. */
const DECLARED = /^\s*<\?xml\s[^>]*?encoding\s*=\s*["'](?!utf-?16|unicode)([\w.:-]+)/i;

/** An XML file's text, by its byte-order mark or else its declaration (XML 1.0, section 4.3.3). */
export function xmlText(file: Uint8Array): string {
  const head = legacyHookDecode(file.subarray(0, HEAD), 'latin1');
  if (!/^\s*(<|$)/.test(head)) throw new UserError(OTHER_KIND);
  const encoding = getBOMEncoding(file) ?? DECLARED.exec(head)?.[1] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch {
    throw new UserError(wrongEncoding(encoding.toUpperCase()));
  }
}
