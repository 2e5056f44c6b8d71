// expo-image-picker and expo-image-manipulator. Both leave their files in the cache, as on a phone.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { device, onDevice } from './state';

function cacheFile(folder, content) {
  mkdirSync(onDevice('cache', folder), { recursive: true });
  const path = onDevice('cache', folder, `${randomUUID()}.jpg`);
  writeFileSync(path, content);
  return `file://${path}`;
}

export const requestCameraPermissionsAsync = async () => ({ granted: device.camera.granted });

export function takePhoto() {
  return {
    canceled: false,
    assets: [{ uri: cacheFile('ImagePicker', 'pixels GPSLatitude'), width: 4000, height: 3000 }],
  };
}

export async function launchCameraAsync() {
  await device.camera.whileOpen?.();
  return takePhoto();
}

/** Android hands it over once. */
export async function getPendingResultAsync() {
  const { pending } = device.camera;
  device.camera.pending = null;
  return pending;
}

export const launchImageLibraryAsync = launchCameraAsync;

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: () => ({
    resize() {},
    release() {},
    renderAsync: async () => ({
      release() {},
      async saveAsync() {
        await device.camera.whileEncoding?.();
        return { uri: cacheFile('ImageManipulator', 'pixels') };
      },
    }),
  }),
};
