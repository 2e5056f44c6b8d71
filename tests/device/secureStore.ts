import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { device, onDevice } from './state';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 5;

export async function getItemAsync(name) {
  device.keystore.reads++;
  if (device.keystore.failures-- > 0) throw new Error('Could not decrypt the value');
  return existsSync(onDevice(name)) ? readFileSync(onDevice(name), 'utf8') : null;
}

export const setItemAsync = async (name, value) => writeFileSync(onDevice(name), value);

export async function deleteItemAsync(name) {
  if (device.keystore.deleteFails) throw new Error('The keystore is busy');
  rmSync(onDevice(name), { force: true });
}
