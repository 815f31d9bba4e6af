// An in-memory expo-file-system that throws where the native modules throw.

/** File contents by URI. */
export const storedFiles = new Map<string, string>();
const directoryUris = new Set<string>();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

export function resetFileSystem() {
  storedFiles.clear();
  directoryUris.clear();
  directoryUris.add(Paths.cache.uri).add(Paths.document.uri);
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class Entry {
  uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    const parent = new Directory(getParentUri(this.uri));
    if (!this.exists && !parent.exists) {
      if (!intermediates) throw new Error(`${parent.uri} does not exist`);
      parent.create({ intermediates });
    }
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of storedFiles.keys()) {
      if (uri.startsWith(`${this.uri}/`)) storedFiles.delete(uri);
    }
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return storedFiles.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content: string) {
    if (!this.parentDirectory.exists) throw new Error(`The parent of ${this.uri} does not exist`);
    storedFiles.set(this.uri, content);
  }

  async copy(destination: File, options?: { overwrite?: boolean }) {
    const content = storedFiles.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    destination.create(options);
    destination.write(content);
  }

  async move(destination: File, options?: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!storedFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
