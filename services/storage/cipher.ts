import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';

const NONCE_BYTES = 24;

/**
 * XChaCha20-Poly1305 over JSON, as base64 of nonce, ciphertext and tag. The label names the row
 * and is authenticated too, so a sealed value cannot be moved to another row.
 */
export class Cipher {
  private readonly encoder = new TextEncoder();
  private readonly decoder = new TextDecoder();

  constructor(private readonly key: Uint8Array) {}

  seal(label: string, value: unknown): string {
    const nonce = getRandomValues(new Uint8Array(NONCE_BYTES));
    const body = xchacha20poly1305(this.key, nonce, this.encoder.encode(label)).encrypt(
      this.encoder.encode(JSON.stringify(value)),
    );
    const sealed = new Uint8Array(NONCE_BYTES + body.length);
    sealed.set(nonce);
    sealed.set(body, NONCE_BYTES);
    return fromByteArray(sealed);
  }

  /** Undefined when the text is damaged, or was sealed with another key or label. */
  open<T>(label: string, text: string): T | undefined {
    try {
      const sealed = toByteArray(text);
      const cipher = xchacha20poly1305(
        this.key,
        sealed.subarray(0, NONCE_BYTES),
        this.encoder.encode(label),
      );
      return JSON.parse(this.decoder.decode(cipher.decrypt(sealed.subarray(NONCE_BYTES))));
    } catch {
      return undefined;
    }
  }

  forgetKey(): void {
    this.key.fill(0);
  }
}

export const rowLabel = (table: string, id: string): string => `${table}/${id}`;
