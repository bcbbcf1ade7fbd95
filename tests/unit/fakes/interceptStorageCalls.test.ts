import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { interceptStorageCalls } from '../../../dev/fakes/interceptStorageCalls';

test('the hook sees the calls of a writer that the file system returned', async () => {
  const callNames: string[] = [];
  const { fileSystem } = interceptStorageCalls(
    createFakeServices().services,
    (name) => void callNames.push(name),
  );

  const writer = await fileSystem.openWriter(fileSystem.getCacheUri('file.bin'));
  await writer.write(new Uint8Array(1));

  expect(callNames).toEqual(['fileSystem.openWriter', 'writer.write']);
});

test('a rejection by the hook prevents the call', async () => {
  const { services, fakes } = createFakeServices();
  const { fileSystem } = interceptStorageCalls(services, () => Promise.reject(new Error('injected')));

  await expect(fileSystem.writeBytes(fileSystem.getCacheUri('file.bin'), new Uint8Array(1))).rejects.toThrow(
    'injected',
  );

  expect(fakes.fileSystem.listFiles()).toEqual([]);
});
