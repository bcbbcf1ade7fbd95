import { File, Paths } from 'expo-file-system';

import { createFilePicker } from '../../services/filePicker';
import { createFileSystem } from '../../services/fileSystem';
import { StorageFullError } from '../../src/domain/errors';
import { deleteAllFiles, listFileUris, putFile } from './support/nativeFiles';
import { describeOn } from './support/platformTests';

const fileSystem = createFileSystem();
const filePicker = createFilePicker(fileSystem);

function mockPick(...files) {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: files, canceled: false });
}

function putPickedFile(relativePath, bytes = [1]) {
  return putFile(fileSystem.getDocumentUri(relativePath), bytes);
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteAllFiles();
});

test('allows several files to be selected', async () => {
  mockPick();

  await filePicker.pickFiles();

  expect(File.pickFileAsync).toHaveBeenCalledWith({ multipleFiles: true });
});

test('returns an empty list on cancellation', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await filePicker.pickFiles()).toEqual([]);
});

test('returns the decoded file name', async () => {
  mockPick(putPickedFile('公園 5月.zip'));

  expect(await filePicker.pickFiles()).toMatchObject([{ fileName: '公園 5月.zip' }]);
});

test('gives two files of the same name separate copies', async () => {
  mockPick(putPickedFile('a/survey.zip', [1]), putPickedFile('b/survey.zip', [2]));

  const files = await filePicker.pickFiles();

  expect(files.map((file) => new File(file.uri).bytesSync()[0])).toEqual([1, 2]);
});

test('release deletes only the copy of that file', async () => {
  mockPick(putPickedFile('a.zip'), putPickedFile('b.zip'));
  const [firstFile, secondFile] = await filePicker.pickFiles();

  await firstFile.release();

  expect(listFileUris()).toEqual([secondFile.uri]);
});

test('a file that cannot be read is returned by name and does not stop the others', async () => {
  mockPick(putPickedFile('a.zip'), new File(fileSystem.getDocumentUri('missing.zip')));

  expect(await filePicker.pickFiles()).toMatchObject([
    { fileName: 'a.zip', uri: expect.any(String) },
    { fileName: 'missing.zip', uri: null },
  ]);
});

describeOn('ios', () => {
  test("leaves no copy in the picker's inbox", async () => {
    mockPick(putPickedFile('Inbox/a.zip'));

    await filePicker.pickFiles();

    expect(listFileUris(Paths.document)).toEqual([]);
  });
});

describeOn('android', () => {
  function putDocument(bytes) {
    return putFile('content://com.android.providers.downloads.documents/document/msf%3A42', bytes);
  }

  test("keeps the user's document after release", async () => {
    const document = putDocument([1]);
    mockPick(document);

    const [file] = await filePicker.pickFiles();
    await file.release();

    expect(document.exists).toBe(true);
  });

  test('returns the display name, which the content URI does not contain', async () => {
    const document = putDocument([1]);
    document.copy = async (directory) => void putFile(Paths.join(directory, '1組.zip'), [1]);
    mockPick(document);

    expect(await filePicker.pickFiles()).toMatchObject([{ fileName: '1組.zip' }]);
  });

  test('reads the document as a stream when the native copy is empty', async () => {
    const document = putDocument([1, 2, 3]);
    document.copy = async (directory) => void putFile(Paths.join(directory, 'a.zip'), []);
    mockPick(document);

    const [file] = await filePicker.pickFiles();

    expect([...(await fileSystem.readBytes(file.uri))]).toEqual([1, 2, 3]);
  });

  test('reports a full disk', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    mockPick(putDocument([1]));

    await expect(filePicker.pickFiles()).rejects.toThrow(StorageFullError);
  });
});
