import { File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { createFileSystem } from '../../services/fileSystem';
import { deleteAllFiles, listFileUris, putFile } from './support/nativeFiles';

const fileSystem = createFileSystem();
const photoUri = fileSystem.getDocumentUri('photos/a.jpg');

afterEach(() => {
  jest.restoreAllMocks();
  deleteAllFiles();
});

test('resolves a relative path against the documents directory', () => {
  expect(fileSystem.getImageUri('photos/a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test('percent-encodes a Japanese file name with a space', () => {
  expect(fileSystem.getCacheUri('exports/公園 5月.csv')).toBe(
    `${Paths.cache.uri}exports/${encodeURIComponent('公園 5月.csv')}`,
  );
});

test('writeBytes creates missing parent directories', async () => {
  await fileSystem.writeBytes(photoUri, Uint8Array.of(1, 2));

  expect([...(await fileSystem.readBytes(photoUri))]).toEqual([1, 2]);
});

test('writeBytes rejects, instead of throwing, when the synchronous native write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('write failed: ENOSPC');
  });

  await expect(fileSystem.writeBytes(photoUri, Uint8Array.of(1))).rejects.toThrow('ENOSPC');
});

test('openWriter replaces a longer file with the written chunks', async () => {
  putFile(photoUri, [9, 9, 9, 9, 9]);

  const writer = await fileSystem.openWriter(photoUri);
  await writer.write(Uint8Array.of(1));
  await writer.write(Uint8Array.of(2, 3));
  await writer.close();

  expect([...(await fileSystem.readBytes(photoUri))]).toEqual([1, 2, 3]);
});

test('openReader reads offsets in any order', async () => {
  putFile(photoUri, [0, 1, 2, 3, 4]);

  const reader = await fileSystem.openReader(photoUri);

  expect([...(await reader.read(3, 1)), ...(await reader.read(0, 2))]).toEqual([3, 0, 1]);
});

test('openReader returns fewer bytes at the end of the file', async () => {
  putFile(photoUri, [0, 1, 2]);

  const reader = await fileSystem.openReader(photoUri);

  expect([...(await reader.read(reader.sizeBytes - 1, 10))]).toEqual([2]);
});

test('openReader rejects for a missing file', async () => {
  await expect(fileSystem.openReader(photoUri)).rejects.toThrow();
});

test('moveFile creates the target directory and removes the source', async () => {
  const source = putFile(fileSystem.getCacheUri('ImageManipulator/1.jpg'), [1]);

  await fileSystem.moveFile(source.uri, photoUri);

  expect([...listFileUris(Paths.cache), ...listFileUris(Paths.document)]).toEqual([photoUri]);
});

test('moveFile replaces an existing target', async () => {
  putFile(photoUri, [9]);
  const source = putFile(fileSystem.getCacheUri('ImageManipulator/1.jpg'), [1]);

  await fileSystem.moveFile(source.uri, photoUri);

  expect([...(await fileSystem.readBytes(photoUri))]).toEqual([1]);
});

test('getFileSize is null for a missing file', async () => {
  expect(await fileSystem.getFileSize(photoUri)).toBeNull();
});

test('getDirectorySize is 0 for a missing directory', async () => {
  getInfoAsync.mockResolvedValueOnce({ exists: false, isDirectory: false });

  expect(await fileSystem.getDirectorySize(fileSystem.getDocumentUri('photos'))).toBe(0);
});

test('getDirectorySize returns the size that the library reports', async () => {
  getInfoAsync.mockResolvedValueOnce({ exists: true, isDirectory: true, size: 3 });

  expect(await fileSystem.getDirectorySize(fileSystem.getDocumentUri('photos'))).toBe(3);
});

test.each(['deleteFile', 'deleteDirectory'])('%s succeeds for a missing path', async (method) => {
  await expect(fileSystem[method](photoUri)).resolves.toBeUndefined();
});

test('getAvailableBytes is null when the OS reports no value', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(undefined);

  expect(await fileSystem.getAvailableBytes()).toBeNull();
});

test("deleting the temporary directories removes the libraries' files and keeps the copied model", async () => {
  for (const directory of ['Camera', 'ImagePicker', 'ImageManipulator', 'Print', 'PickedFiles']) {
    putFile(`${Paths.cache.uri}${directory}/1`, [1]);
  }
  const model = putFile(`${Paths.cache.uri}ExponentAsset-0123.tflite`, [1]);

  await Promise.all(fileSystem.temporaryDirectoryUris.map(fileSystem.deleteDirectory));

  expect(listFileUris()).toEqual([model.uri]);
});
