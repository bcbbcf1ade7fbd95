import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { seedSurvey, seedSurveyWithRecords } from '../support/factories';
import { enterText, pressAndroidBack, pressButton, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

function renderWithRecords(seeds) {
  return renderApp({ seed: (runtime) => seedSurveyWithRecords(runtime, seeds, '公園') });
}

test('a card shows the record count and the date of the latest record', async () => {
  await renderWithRecords([
    { observedAt: '2026-05-12T09:00:00+09:00' },
    { observedAt: '2026-04-29T09:00:00+09:00' },
  ]);

  expect(screen.getByText('2件・さいごの記録 5月12日')).toBeOnTheScreen();
});

test('a date in an earlier year includes the year', async () => {
  await renderWithRecords([{ observedAt: '2025-08-01T09:00:00+09:00' }]);

  expect(screen.getByText('1件・さいごの記録 2025年8月1日')).toBeOnTheScreen();
});

test('surveys are ordered by newest activity', async () => {
  await renderApp({
    async seed(runtime) {
      await seedSurvey(runtime, '新しい', { updatedAt: '2026-05-02T00:00:00.000Z' });
      await seedSurvey(runtime, '古い', { updatedAt: '2026-05-01T00:00:00.000Z' });
    },
  });

  expect(screen.getAllByText(/^(新しい|古い)$/).map((text) => text.props.children)).toEqual([
    '新しい',
    '古い',
  ]);
});

test('the scene shows the recorded insect groups', async () => {
  await renderWithRecords([
    { insectGroup: 'ハエ目' },
    { insectGroup: 'ハチ目' },
    { insectGroup: 'バッタ目' },
  ]);

  expect(screen.getByLabelText('花畑。記録した虫：ハチ目、ハエ目')).toBeOnTheScreen();
});

test('renaming a survey updates its card', async () => {
  await renderWithRecords([]);

  await pressButton('「公園」のメニュー');
  await pressButton('調査の名前をかえる');
  await enterText('調査の名前', '　学校の　　花だん ');
  await pressButton('かえる');

  expect(await screen.findByText('学校の 花だん')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the survey', async () => {
  await renderWithRecords([{}]);

  await pressButton('「公園」のメニュー');
  await pressButton('調査を削除する');
  await pressButton('やめる');

  expect(await screen.findByRole('button', { name: /^公園、1件/ })).toBeOnTheScreen();
});

test('a full disk is reported in the dialog, and a retry saves the typed name', async () => {
  const { fakes } = await renderApp();
  await pressButton('調査をつくる');
  await enterText('調査の名前', '公園');
  fakes.database.setFull(true);
  await pressButton('つくる');
  await screen.findByText(/空き容量が足りません/);

  fakes.database.setFull(false);
  await pressButton('つくる');

  expect(await screen.findByRole('button', { name: /^公園、0件/ })).toBeOnTheScreen();
});

test('an open dialog hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressButton('調査をつくる');

  expect(screen.queryByRole('button', { name: '設定' })).toBeNull();
});

test("Android's back button closes a dialog", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderApp();
  await pressButton('調査をつくる');

  await pressAndroidBack();

  expect(screen.queryByLabelText('調査の名前')).toBeNull();
});
