import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { onDevice } from './state';

class Entry {
  path;

  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return existsSync(this.path);
  }
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  async move(destination) {
    renameSync(this.path, destination.path);
  }
}

export class Directory extends Entry {
  create() {
    mkdirSync(this.path, { recursive: true });
  }
  list() {
    return readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  get document() {
    return new Directory(onDevice('documents'));
  },
  get cache() {
    return new Directory(onDevice('cache'));
  },
};
