import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as SecureStore from 'expo-secure-store';

// No `requireAuthentication`: such keys die when a fingerprint is added. The app lock gates the read.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export async function readKey(name: string): Promise<Uint8Array | null> {
  const stored = await SecureStore.getItemAsync(name, OPTIONS);
  return stored === null ? null : fromBase64(stored);
}

export const storeKey = (name: string, key: Uint8Array): Promise<void> =>
  SecureStore.setItemAsync(name, toBase64(key), OPTIONS);

export const destroyKey = (name: string): Promise<void> =>
  SecureStore.deleteItemAsync(name, OPTIONS);
