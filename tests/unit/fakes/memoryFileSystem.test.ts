import { createMemoryFileSystem } from '../../../dev/fakes/memoryFileSystem';

const URI = 'file:///cache/file.bin';

test('a write beyond the capacity rejects with ENOSPC on Android', async () => {
  const fileSystem = createMemoryFileSystem('android');
  fileSystem.setAvailableBytes(2);

  await expect(fileSystem.writeBytes(URI, new Uint8Array(3))).rejects.toThrow('ENOSPC');
});

test('a write beyond the capacity leaves a partial file', async () => {
  const fileSystem = createMemoryFileSystem('ios');
  fileSystem.setAvailableBytes(2);

  await fileSystem.writeBytes(URI, Uint8Array.of(1, 2, 3)).catch(() => undefined);

  expect(fileSystem.getFile(URI)).toEqual(Uint8Array.of(1, 2));
});

test('deleting a file frees its bytes', async () => {
  const fileSystem = createMemoryFileSystem('ios');
  fileSystem.setAvailableBytes(10);
  await fileSystem.writeBytes(URI, new Uint8Array(4));

  await fileSystem.deleteFile(URI);

  expect(await fileSystem.getAvailableBytes()).toBe(10);
});

test('a writer appends its chunks in order', async () => {
  const fileSystem = createMemoryFileSystem('ios');
  const writer = await fileSystem.openWriter(URI);

  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  expect(await fileSystem.readBytes(URI)).toEqual(Uint8Array.of(1, 2, 3));
});

test('moveDocumentsDirectory keeps relative paths and invalidates absolute URIs', async () => {
  const fileSystem = createMemoryFileSystem('ios');
  const oldUri = fileSystem.getDocumentUri('photos/a.jpg');
  await fileSystem.writeBytes(oldUri, new Uint8Array(4));

  fileSystem.moveDocumentsDirectory();

  expect(await fileSystem.getFileSize(fileSystem.getDocumentUri('photos/a.jpg'))).toBe(4);
  expect(await fileSystem.getFileSize(oldUri)).toBeNull();
});
