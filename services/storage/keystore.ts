import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as SecureStore from 'expo-secure-store';

const NAME = 'vault-key';

// No `requireAuthentication`: such keys die when a fingerprint is added. The app lock gates the read.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export async function readKey(): Promise<Uint8Array | null> {
  const stored = await SecureStore.getItemAsync(NAME, OPTIONS);
  return stored === null ? null : fromBase64(stored);
}

export const storeKey = (key: Uint8Array): Promise<void> =>
  SecureStore.setItemAsync(NAME, toBase64(key), OPTIONS);

export const destroyKey = (): Promise<void> => SecureStore.deleteItemAsync(NAME, OPTIONS);
