import { readFileSync } from 'node:fs';
import formatOne from '../fixtures/format-1.json';

export const PHOTO = Buffer.from('a plain photo '.repeat(500));

/** A phone as the release with storage format 1 left it. */
export const FORMAT_ONE_FILES = {
  'vault-key': formatOne.testKey,
  'documents/SQLite/fishing.db': readFileSync('tests/fixtures/format-1.db'),
  'documents/photos/c1.jpg': PHOTO,
};
