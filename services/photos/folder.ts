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

/** The two cache folders hold a photo only if the app was killed while importing it. */
export async function removeAllPhotos(): Promise<void> {
  [
    folder(),
    new Directory(Paths.cache, 'ImagePicker'),
    new Directory(Paths.cache, 'ImageManipulator'),
  ].forEach(remove);
}
