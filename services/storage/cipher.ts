import { importAes, type Aes } from './aes';

/** JSON with all but ASCII escaped, so that its bytes become text again with no decoder. */
export const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Seals values with the user's key. The label names a value's place, so it cannot be moved. */
export class Cipher {
  private constructor(private key: Aes | null) {}

  static async of(key: Uint8Array): Promise<Cipher> {
    return new Cipher(await importAes(key));
  }

  get aes(): Aes {
    if (!this.key) throw new Error('The key has been forgotten.');
    return this.key;
  }

  seal(label: string, value: unknown): Promise<string> {
    return this.aes.sealText(label, asciiJson(value));
  }

  /**
   * Undefined when the text is damaged, or was sealed with another key or label. What does open was
   * written by this app in this format, so it needs no second check against its schema.
   */
  open<T>(label: string, sealed: string): Promise<T | undefined> {
    return this.aes.openText(label, sealed).then(JSON.parse, () => undefined);
  }

  forgetKey(): void {
    this.key = null;
  }
}
