import { posix } from 'node:path';

// A model of expo-file-system's native modules. A location is a URI without its scheme.

export const nativeDisk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  isFull: false,
};

export function resetNativeDisk() {
  nativeDisk.files.clear();
  nativeDisk.directories = new Set(['/documents', '/cache']);
  nativeDisk.isFull = false;
}

class MockEntry {
  location: string;

  constructor(...segments: string[]) {
    this.location = posix.join(...segments);
  }

  get name() {
    return posix.basename(this.location);
  }

  get parentDirectory() {
    return new MockDirectory(posix.dirname(this.location));
  }
}

function assertExists(entry: MockDirectory | MockFile) {
  if (!entry.exists) {
    throw new Error(`location "${entry.location}" does not exist`);
  }
}

class MockDirectory extends MockEntry {
  get exists() {
    return nativeDisk.directories.has(this.location);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`location "${this.location}" already exists`);
    }
    if (this.exists) {
      return;
    }
    if (intermediates) {
      this.parentDirectory.create({ intermediates, idempotent: true });
    }
    assertExists(this.parentDirectory);
    nativeDisk.directories.add(this.location);
  }

  list() {
    assertExists(this);
    const directories = [...nativeDisk.directories].map((location) => new MockDirectory(location));
    const files = [...nativeDisk.files.keys()].map((location) => new MockFile(location));
    return [...directories, ...files].filter(
      (entry) => entry.parentDirectory.location === this.location,
    );
  }
}

class MockFile extends MockEntry {
  get uri() {
    return `file://${this.location}`;
  }

  get exists() {
    return nativeDisk.files.has(this.location);
  }

  /** Not atomic: a full disk leaves the first byte behind. */
  write(bytes: Uint8Array) {
    assertExists(this.parentDirectory);
    nativeDisk.files.set(this.location, nativeDisk.isFull ? bytes.slice(0, 1) : bytes.slice());
    if (nativeDisk.isFull) {
      throw new Error('No space left on device');
    }
  }

  bytesSync() {
    assertExists(this);
    return new Uint8Array(nativeDisk.files.get(this.location) ?? []);
  }

  async bytes() {
    return this.bytesSync();
  }

  delete() {
    assertExists(this);
    nativeDisk.files.delete(this.location);
  }

  moveSync(destination: MockFile, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`location "${destination.location}" already exists`);
    }
    nativeDisk.files.set(destination.location, this.bytesSync());
    this.delete();
    this.location = destination.location;
  }
}

export const expoFileSystemMock = {
  Directory: MockDirectory,
  File: MockFile,
  Paths: { document: '/documents', cache: '/cache' },
};
