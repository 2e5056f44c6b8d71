import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'photos');

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function movePhotoIn(temporaryUri: string, name: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(temporaryUri).move(new File(folder(), name));
}

/** Removes the picker's copy, which may still hold a position. */
export function discardTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}

export const photoAddress = async (name: string): Promise<string> => new File(folder(), name).uri;

export const listPhotos = async (): Promise<string[]> =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];

export const removePhoto = async (name: string): Promise<void> => remove(new File(folder(), name));

/** Where an import leaves a photo if the app is killed. iOS's picker may use the cache's top level. */
const LEFT_IN_CACHE = /^Image(Picker|Manipulator)$|\.(jpe?g|png|hei[cf]|webp|gif|tiff?|bmp|avif)$/i;

export async function removeAllPhotos(): Promise<void> {
  const cached = Paths.cache.exists ? Paths.cache.list() : [];
  [folder(), ...cached.filter(({ name }) => LEFT_IN_CACHE.test(name))].forEach(remove);
}
