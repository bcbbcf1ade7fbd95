import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import { createFileSharing } from '../../services/fileSharing';
import { createFileSystem } from '../../services/fileSystem';
import { StorageFullError } from '../../src/domain/errors';
import { deleteAllFiles, listFileUris, putFile } from './support/nativeFiles';
import { createCodedError, describeOn } from './support/platformTests';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LARGE_FILE_BYTES = 9 * 1024 * 1024;

const fileSystem = createFileSystem();
const fileSharing = createFileSharing(fileSystem);

function putExportFile(bytes = Buffer.from('a,b')) {
  const { uri } = putFile(fileSystem.getCacheUri('exports/1/park_20260517.csv'), bytes);
  return { uri, fileName: 'park_20260517.csv', mimeType: 'text/csv' };
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteAllFiles();
});

test('shareFile passes the file URI and its MIME type', async () => {
  const file = putExportFile();

  await fileSharing.shareFile(file);

  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

describeOn('ios', () => {
  test('anchors the iPad popover within the current window', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1180, height: 820 });

    await fileSharing.shareFile(putExportFile());

    expect(jest.mocked(shareAsync).mock.lastCall[1].anchor).toMatchObject({ x: 590, y: 724 });
  });

  test('has no saveToDirectory, because the share sheet can save', () => {
    expect(fileSharing.saveToDirectory).toBeNull();
  });
});

describeOn('android', () => {
  let directory;

  beforeEach(() => {
    directory = new Directory('content://com.android.externalstorage.documents/tree/primary%3ADocuments');
    directory.create({ intermediates: true, overwrite: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });

  test('saveToDirectory copies a large file in chunks', async () => {
    const bytes = Buffer.alloc(LARGE_FILE_BYTES, '0123456');
    const file = putExportFile(bytes);
    const write = jest.spyOn(File.prototype, 'write');

    expect(await fileSharing.saveToDirectory(file)).toBe(true);

    expect(bytes.equals(directory.list()[0].bytesSync())).toBe(true);
    expect(write).toHaveBeenCalledTimes(3);
  });

  test('saveToDirectory writes to the name that the provider assigns and keeps the existing file', async () => {
    const file = putExportFile(Buffer.from('new'));
    const existingFile = directory.createFile(file.fileName, file.mimeType);
    existingFile.write('old');
    const renamedFile = directory.createFile('park_20260517 (1).csv', file.mimeType);
    jest.spyOn(directory, 'createFile').mockReturnValue(renamedFile);

    await fileSharing.saveToDirectory(file);

    expect([existingFile.textSync(), renamedFile.textSync()]).toEqual(['old', 'new']);
  });

  test('saveToDirectory returns false on cancellation', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED', ''));

    expect(await fileSharing.saveToDirectory(putExportFile())).toBe(false);
  });

  test('saveToDirectory rejects for any other picker failure', async () => {
    const error = createCodedError('ERR_UNEXPECTED', 'No Activity found to handle Intent');
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

    await expect(fileSharing.saveToDirectory(putExportFile())).rejects.toBe(error);
  });

  test('saveToDirectory reports a full volume and deletes the partial file', async () => {
    const file = putExportFile();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('write failed: ENOSPC (No space left on device)');
    });

    await expect(fileSharing.saveToDirectory(file)).rejects.toThrow(StorageFullError);

    expect(listFileUris(directory)).toEqual([]);
  });

  test('saveToDirectory rejects when the provider ignores the append mode', async () => {
    const file = putExportFile(Buffer.alloc(LARGE_FILE_BYTES));
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
      write.call(this, bytes);
    });

    await expect(fileSharing.saveToDirectory(file)).rejects.toThrow(`expected ${LARGE_FILE_BYTES}`);
  });
});
