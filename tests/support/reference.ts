import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

// Recorded weather replies and US Naval Observatory tables. They are not part of this repository,
// and the tests that read them are skipped where they are absent.
const FOLDER = resolve(process.env.REFERENCE_DATA ?? '../shared/data');

export const hasReference = existsSync(FOLDER);

export const reference = (name: string): string => readFileSync(resolve(FOLDER, name), 'utf8');
