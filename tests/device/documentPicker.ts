// expo-document-picker. It leaves its copies where each phone does.
import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { onDevice } from './state';

let next = null;

/** What the user picks the next time. Without it, they back out. */
export function willPick(name: string, content: string | Uint8Array) {
  next = { name, content };
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!next) return { canceled: true, assets: null };
  const { name, content } = next;
  next = null;

  // iOS opens its picker with `asCopy`, whatever the option says.
  const copies = [
    ...(Platform.OS === 'ios' ? [onDevice('tmp', 'app-Inbox', name)] : []),
    ...(copyToCacheDirectory ? [onDevice('cache', 'DocumentPicker', randomUUID())] : []),
  ];
  if (copies.length === 0) throw new Error('A content:// address may be a pipe, which cannot seek');
  for (const path of copies) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  const path = copies.at(-1);
  return { canceled: false, assets: [{ uri: `file://${path}`, name, size: statSync(path).size }] };
}
