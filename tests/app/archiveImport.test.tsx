import { screen, waitFor } from '@testing-library/react-native';

import { createArchive, editManifest, readContents } from '../support/archives';
import { repeatSeed, seedSurvey } from '../support/factories';
import { pauseNextCall } from '../support/pauseNextCall';
import { pressAndroidBack, pressButton, pressByRole, renderApp } from '../support/renderApp';

const FOREIGN_FILE = { fileName: 'しゅくだい.pdf', bytes: new TextEncoder().encode('%PDF-1.7') };

async function renderImport() {
  const app = await renderApp({ seed: (runtime) => seedSurvey(runtime, 'クラス') });
  await pressButton('ファイルを読みこむ');
  await screen.findByText('写真つきファイルをえらぶ');
  return app;
}

async function renderPickedFiles(files) {
  const app = await renderImport();
  app.fakes.filePicker.queueFiles(files);
  await pressButton('ファイルをえらぶ');
  await screen.findByText(/^(読みこみ方|読みこめませんでした)$/);
  return app;
}

function listPickedCopies({ fileSystem }) {
  return fileSystem.listFiles().filter((uri) => uri.includes('/Inbox/'));
}

test('cancelling the picker stays on the introduction', async () => {
  await renderImport();

  await pressButton('ファイルをえらぶ');

  expect(screen.getByText('写真つきファイルをえらぶ')).toBeOnTheScreen();
});

test('a failure of the picker is shown', async () => {
  const { fakes } = await renderImport();
  jest.spyOn(fakes.filePicker, 'pickFiles').mockRejectedValue(new Error('the copy failed'));

  await pressButton('ファイルをえらぶ');

  expect(await screen.findByText(/うまくいきませんでした/)).toBeOnTheScreen();
});

test('the preview shows the content before anything is written', async () => {
  const { runtime } = await renderPickedFiles([
    await createArchive(repeatSeed(2, { observerName: '3班' }), '川原'),
  ]);

  expect(screen.getByText('1ファイル・2件')).toBeOnTheScreen();
  expect(screen.getByText(/調査：川原（2件）\s記録した人：3班/)).toBeOnTheScreen();
  expect((await readContents(runtime)).records).toEqual([]);
});

test('the preview marks an archive without positions', async () => {
  const archive = editManifest(await createArchive([{}]), (manifest) => (manifest.includesLocation = false));

  await renderPickedFiles([archive]);

  expect(screen.getByText(/位置なし/)).toBeOnTheScreen();
});

test('a restored survey can be opened from the report', async () => {
  await renderPickedFiles([await createArchive([{ flowerName: 'アザミ' }], '川原')]);

  await pressButton('読みこむ');
  await pressButton('調査をひらく');

  expect(await screen.findByText('アザミ')).toBeOnTheScreen();
});

test('restored surveys appear on the survey list', async () => {
  await renderPickedFiles([await createArchive([{}], '川原'), await createArchive([{}], '校庭')]);

  await pressByRole('radio', '調査ごとにもどす');
  await pressButton('読みこむ');
  await pressButton('調査の一覧を見る');

  expect(await screen.findByRole('button', { name: /^川原、1件/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^校庭、1件/ })).toBeOnTheScreen();
});

test('the report names a survey that was renamed', async () => {
  await renderPickedFiles([await createArchive([{}], 'クラス')]);

  await pressButton('読みこむ');

  expect(await screen.findByText(/「クラス \(2\)」にしました/)).toBeOnTheScreen();
});

test('several files are merged into the survey that the user is asked for', async () => {
  const { runtime, seeded: survey } = await renderPickedFiles([
    await createArchive([{}]),
    await createArchive([{}]),
  ]);

  await pressButton('読みこむ');
  await pressByRole('radio', 'クラス');
  await pressButton('読みこむ');

  await screen.findByText('読みこみました');
  expect((await readContents(runtime)).records).toMatchObject([
    { surveyId: survey.id },
    { surveyId: survey.id },
  ]);
});

test('the report counts added, updated and skipped records and names the failed file', async () => {
  const archive = await createArchive([{}, {}]);
  await renderPickedFiles([archive, FOREIGN_FILE, archive]);

  await pressByRole('radio', '調査ごとにもどす');
  await pressButton('読みこむ');

  await screen.findByText('一部を読みこみました');
  expect(screen.getAllByText(/^\d件$/).map((element) => element.props.children)).toEqual([
    '2件',
    '0件',
    '2件',
    '1件',
  ]);
  expect(screen.getByText('しゅくだい.pdf')).toBeOnTheScreen();
});

test('a foreign file is explained and offers no import', async () => {
  await renderPickedFiles([FOREIGN_FILE]);

  expect(screen.getByText(/「写真つきファイル」ではありません/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '読みこむ' })).toBeNull();
});

test('a full disk is explained', async () => {
  const { fakes } = await renderPickedFiles([await createArchive([{}])]);
  fakes.fileSystem.setAvailableBytes(0);

  await pressButton('読みこむ');

  expect(await screen.findByText(/空き容量が足りません/)).toBeOnTheScreen();
});

test('cancelling the inspection deletes the picked copies', async () => {
  const { fakes } = await renderImport();
  fakes.filePicker.queueFiles([await createArchive([{}])]);
  const resume = pauseNextCall(fakes.fileSystem, 'openReader');
  await pressButton('ファイルをえらぶ');

  await pressButton('やめる');
  await resume();

  await waitFor(() => expect(listPickedCopies(fakes)).toEqual([]));
  expect(screen.queryByText('読みこみ方')).toBeNull();
});

test('cancelling the import reports the remaining files', async () => {
  const { fakes } = await renderPickedFiles([await createArchive([{}])]);
  const resume = pauseNextCall(fakes.fileSystem, 'openReader');
  await pressButton('読みこむ');

  await pressButton('やめる');
  await resume();

  expect(await screen.findByText(/のこりの1ファイルは読みこんでいません/)).toBeOnTheScreen();
});

test('a finished import deletes the picked copies', async () => {
  const { fakes } = await renderPickedFiles([await createArchive([{}])]);

  await pressButton('読みこむ');

  await screen.findByText('読みこみました');
  expect(listPickedCopies(fakes)).toEqual([]);
});

test('leaving the preview deletes the picked copies', async () => {
  const { fakes } = await renderPickedFiles([await createArchive([{}])]);

  await pressAndroidBack();

  await waitFor(() => expect(listPickedCopies(fakes)).toEqual([]));
});
