import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const folder = createStore('photos', 'photos');
const addresses = new Map<string, string>();

export async function movePhotoIn(temporaryUri: string, name: string): Promise<void> {
  await set(name, await (await fetch(temporaryUri)).blob(), folder);
  discardTemporary(temporaryUri);
}

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);

export async function photoAddress(name: string): Promise<string> {
  const photo = await get<Blob>(name, folder);
  if (!photo) throw new Error('The photo is missing.');
  const address = addresses.get(name) ?? URL.createObjectURL(photo);
  addresses.set(name, address);
  return address;
}

export const listPhotos = (): Promise<string[]> => keys<string>(folder);

export async function removePhoto(name: string): Promise<void> {
  await del(name, folder);
  discardTemporary(addresses.get(name) ?? '');
  addresses.delete(name);
}

export async function removeAllPhotos(): Promise<void> {
  await clear(folder);
  addresses.forEach(discardTemporary);
  addresses.clear();
}
