import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';
import { discardTemporary } from './temporary';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    discard: () => discardTemporary(uri),
  };
}
