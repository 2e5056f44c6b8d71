// expo-crypto for the benchmark. Files are sealed and opened on another thread, as they are on a
// phone. Text stays on this one, so that it hides none of the work of opening the log.
import { randomBytes, subtle } from 'node:crypto';
import * as inline from './crypto';

export {
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
  getRandomValues,
  randomUUID,
} from './crypto';

const gcm = (iv, { additionalData }) => ({
  name: 'AES-GCM',
  iv,
  additionalData: Buffer.from(additionalData, 'base64'),
});

const webKey = (key) =>
  (key.web ??= subtle.importKey('raw', key.bytes, 'AES-GCM', false, ['encrypt', 'decrypt']));

export async function aesEncryptAsync(plaintext, key, options) {
  if (typeof plaintext === 'string') return inline.aesEncryptAsync(plaintext, key, options);
  const iv = randomBytes(12);
  const sealed = await subtle.encrypt(gcm(iv, options), await webKey(key), plaintext);
  return new inline.AESSealedData(Buffer.concat([iv, Buffer.from(sealed)]));
}

export async function aesDecryptAsync(data, key, options) {
  if (options.output === 'base64') return inline.aesDecryptAsync(data, key, options);
  const [iv, sealed] = [data.content.subarray(0, data.ivSize), data.content.subarray(data.ivSize)];
  return new Uint8Array(await subtle.decrypt(gcm(iv, options), await webKey(key), sealed));
}
