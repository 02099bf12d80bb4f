import { createDeviceFileStore } from '@/services/files/createDeviceFileStore';
import type { FileStore } from '@/services/files/FileStore';

import { createFakeFileStore } from '../../fakes/createFakeFileStore';
import { nativeDisk, resetNativeDisk } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock').expoFileSystemMock);

const PATH = 'profiles/ada/voice.wav';
const BYTES = new Uint8Array([1, 2, 3]);
const OTHER_BYTES = new Uint8Array([4, 5]);

let fileStore: FileStore;

beforeEach(resetNativeDisk);

describe.each([
  ['device', () => createDeviceFileStore('document')],
  ['fake', createFakeFileStore],
])('the %s implementation', (_, createFileStore) => {
  beforeEach(async () => {
    fileStore = createFileStore();
    await fileStore.writeBytes(PATH, BYTES);
  });

  test('reads a file that it wrote to a new directory', async () => {
    expect(await fileStore.readBytes(PATH)).toEqual(BYTES);
  });

  test('overwrites a file', async () => {
    await fileStore.writeBytes(PATH, OTHER_BYTES);

    expect(await fileStore.readBytes(PATH)).toEqual(OTHER_BYTES);
  });

  test('rejects reading a missing file', async () => {
    await expect(fileStore.readBytes('missing.wav')).rejects.toThrow('missing.wav');
  });

  test('copies a file and keeps the source', async () => {
    await fileStore.copyFile(PATH, 'copies/voice.wav');

    expect(await fileStore.readBytes('copies/voice.wav')).toEqual(BYTES);
    expect(fileStore.hasFile(PATH)).toBe(true);
  });

  test('deletes a file', async () => {
    await fileStore.deleteFile(PATH);

    expect(fileStore.hasFile(PATH)).toBe(false);
  });

  test('accepts deleting a missing file', async () => {
    await expect(fileStore.deleteFile('missing.wav')).resolves.toBeUndefined();
  });

  test('lists the files below a directory at any depth', async () => {
    await fileStore.writeBytes('profiles/sticker.png', BYTES);
    await fileStore.writeBytes('profiles-other/sticker.png', BYTES);

    const paths = fileStore.listFiles('profiles');

    expect(paths.sort()).toEqual([PATH, 'profiles/sticker.png']);
  });

  test('lists no files for a missing directory', () => {
    expect(fileStore.listFiles('missing')).toEqual([]);
  });

  test.each(['', '/a.wav', '../a.wav', 'a/../../b.wav', 'a/%2e%2e/b.wav', 'file:///a.wav', 'a/'])(
    'rejects the path "%s"',
    async (path) => {
      await expect(fileStore.writeBytes(path, BYTES)).rejects.toThrow(RangeError);
    },
  );
});

describe('on a device', () => {
  beforeEach(() => {
    fileStore = createDeviceFileStore('document');
  });

  test('a write to a full disk leaves the previous content and no other file', async () => {
    await fileStore.writeBytes(PATH, BYTES);
    nativeDisk.isFull = true;

    await expect(fileStore.writeBytes(PATH, OTHER_BYTES)).rejects.toThrow('No space');

    expect([...nativeDisk.files]).toEqual([[`/documents/${PATH}`, BYTES]]);
  });

  test('a deletion also removes the temporary file of a terminated write', async () => {
    nativeDisk.files.set(`/documents/${PATH}.tmp`, BYTES);

    await fileStore.deleteFile(PATH);

    expect(nativeDisk.files.size).toBe(0);
  });

  test.each([
    ['document', `file:///documents/${PATH}`],
    ['cache', `file:///cache/${PATH}`],
  ] as const)('a path resolves below the %s directory', (rootDirectory, expectedUri) => {
    expect(createDeviceFileStore(rootDirectory).resolveUri(PATH)).toBe(expectedUri);
  });
});
