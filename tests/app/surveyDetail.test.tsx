import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { repeatSeed, SURVEY_NAME } from '../support/factories';
import { enterText, pressButton, pressByRole } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const RECORDS = [
  {
    insectName: 'ミツバチ',
    flowerName: 'タンポポ',
    observedAt: '2026-05-16T09:00:00+09:00',
    memo: 'あしに花粉',
  },
  {
    insectName: 'ハナアブ',
    flowerName: 'アザミ',
    observedAt: '2026-05-17T08:00:00+09:00',
    observerName: '2はん',
  },
  { insectName: '', flowerName: 'タンポポ', observedAt: '2026-05-17T10:00:00+09:00' },
];

async function expectInsectRows(expectedNames) {
  await waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /、\d+\/\d+ \d\d:\d\d/ });
    expect(rows.map((row) => row.props.accessibilityLabel.split('、')[0])).toEqual(expectedNames);
  });
}

async function searchRecords(text) {
  await pressButton('記録をさがす');
  await enterText('記録をさがす', text);
}

test('an empty survey offers both ways to add a record', async () => {
  await renderSurvey([]);

  expect(await screen.findByRole('button', { name: '写真をとる' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'アルバムからえらぶ' })).toBeOnTheScreen();
});

test('records are listed newest first', async () => {
  await renderSurvey(RECORDS);

  await expectInsectRows(['名前はまだ不明', 'ハナアブ', 'ミツバチ']);
});

test('sorting by flower lists the records of one flower together', async () => {
  await renderSurvey(RECORDS);

  await pressByRole('tab', '花ごと');

  expect(await screen.findByRole('heading', { name: 'アザミ' })).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'タンポポ' })).toHaveLength(1);
});

test('a record is listed under its recorded local date', async () => {
  await renderSurvey([{ observedAt: '2026-06-02T16:25:00-05:00' }]);

  expect(await screen.findByText('6月2日（火）')).toBeOnTheScreen();
  expect(screen.getByText('6/2 16:25')).toBeOnTheScreen();
});

test('the totals count spellings of one name once', async () => {
  await renderSurvey([{ flowerName: 'タンポポ' }, { flowerName: 'たんぽぽ' }, { flowerName: '' }]);

  expect(await screen.findByLabelText('花の種類 1')).toBeOnTheScreen();
});

test('the incomplete filter shows only records that lack a name', async () => {
  await renderSurvey(RECORDS);

  await pressButton('名前まだ 1');

  await expectInsectRows(['名前はまだ不明']);
});

test.each([
  ['a name typed in hiragana', 'みつばち', ['ミツバチ']],
  ['a memo', '花粉', ['ミツバチ']],
  ['an observer typed in full-width characters', '２はん', ['ハナアブ']],
])('search finds %s', async (_description, text, expectedNames) => {
  await renderSurvey(RECORDS);

  await searchRecords(text);

  await expectInsectRows(expectedNames);
});

test('a search without a match says what to do next', async () => {
  await renderSurvey(RECORDS);

  await searchRecords('カブトムシ');

  expect(await screen.findByText('あてはまる記録はありません')).toBeOnTheScreen();
});

test('closing the search shows every record again', async () => {
  await renderSurvey(RECORDS);
  await searchRecords('みつばち');

  await pressButton('さがすのをやめる');

  await waitFor(() => expect(screen.getAllByTestId('photo-thumbnail')).toHaveLength(3));
});

test('a record whose thumbnail fails to load stays listed', async () => {
  await renderSurvey([RECORDS[0]]);

  await fireEventAsync(await screen.findByTestId('photo-thumbnail'), 'error', { nativeEvent: {} });

  await expectInsectRows(['ミツバチ']);
});

test('deleting the open survey returns to the survey list', async () => {
  await renderSurvey(RECORDS);

  await pressButton(`「${SURVEY_NAME}」のメニュー`);
  await pressButton('調査を削除する');
  await pressButton('削除する');

  expect(await screen.findByText('調査はまだありません')).toBeOnTheScreen();
});

test('a survey of 10,000 records mounts a bounded number of rows, with thumbnails only', async () => {
  await renderSurvey(repeatSeed(10_000));

  const images = await screen.findAllByTestId('photo-thumbnail');

  expect(images.length).toBeLessThan(30);
  expect(images.filter((image) => !image.props.source[0].uri.endsWith('.thumb.jpg'))).toEqual([]);
});
