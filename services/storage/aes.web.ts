import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Aes } from './aes';

type Bytes = Uint8Array<ArrayBuffer>;

const NONCE_BYTES = 12;

const [encoder, decoder] = [new TextEncoder(), new TextDecoder()];

const gcm = (label: string, iv: Bytes): AesGcmParams => ({
  name: 'AES-GCM',
  iv,
  additionalData: encoder.encode(label),
});

/** WebCrypto itself, because expo-crypto's web side turns bytes into base64 one at a time. */
export async function importAes(bytes: Uint8Array): Promise<Aes> {
  const key = await crypto.subtle.importKey('raw', bytes as Bytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  async function sealBytes(label: string, plain: Uint8Array): Promise<Uint8Array> {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const body = await crypto.subtle.encrypt(gcm(label, nonce), key, plain as Bytes);
    const sealed = new Uint8Array(NONCE_BYTES + body.byteLength);
    sealed.set(nonce);
    sealed.set(new Uint8Array(body), NONCE_BYTES);
    return sealed;
  }
  async function openBytes(label: string, sealed: Uint8Array): Promise<Uint8Array> {
    const [nonce, body] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
    return new Uint8Array(
      await crypto.subtle.decrypt(gcm(label, nonce as Bytes), key, body as Bytes),
    );
  }
  return {
    sealBytes,
    openBytes,
    sealText: async (label, text) => toBase64(await sealBytes(label, encoder.encode(text))),
    openText: async (label, sealed) => decoder.decode(await openBytes(label, fromBase64(sealed))),
    openToBase64: async (label, sealed) => toBase64(await openBytes(label, sealed)),
  };
}
