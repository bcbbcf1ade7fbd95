import { screen } from '@testing-library/react-native';

import { BEE_VISIT, repeatSeed, THISTLE_FLY_VISIT } from '../support/factories';
import { openSummary } from '../support/openSummary';
import { pressButton } from '../support/renderApp';
import { receiveSharedFile } from '../support/sharedFiles';

const CLASS_SEEDS = [
  ...repeatSeed(3, { ...BEE_VISIT, observedAt: '2026-05-16T09:30:00+09:00' }),
  { ...THISTLE_FLY_VISIT, observedAt: '2026-05-17T11:00:00+09:00' },
];

const MANY_FLOWER_SEEDS = Array.from({ length: 40 }, (_, index) => ({ flowerName: `花${index}` }));

test.each([
  ['totals', '花の種類 2'],
  ['records by group', 'ハチ目、3回'],
  ['records by flower', 'アザミ、1回'],
  ['records by hour', '9時台、3回'],
  ['records by day', '5月17日、1回'],
])('the summary shows %s', async (_, label) => {
  await openSummary(CLASS_SEEDS);
  await screen.findByText('どのなかまが多い？');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a chart names its peak in words', async () => {
  await openSummary(CLASS_SEEDS);

  expect(await screen.findByText('いちばん多いのは9時台（3回）')).toBeOnTheScreen();
});

test('a bar opens its records', async () => {
  await openSummary(CLASS_SEEDS);

  await pressButton('ハエ目、1回');

  expect(await screen.findByText('ハナアブ')).toBeOnTheScreen();
  expect(screen.queryByText('ミツバチ')).toBeNull();
});

test('a chart counts the records that lack its name', async () => {
  await openSummary([BEE_VISIT, {}, {}]);

  expect(await screen.findByText('花の名前が入っていない記録が2件あります。')).toBeOnTheScreen();
});

test('a chart without any name says what to enter', async () => {
  await openSummary([{}]);

  expect(await screen.findByText('記録に虫のなかまを入れると、ここにグラフが出ます。')).toBeOnTheScreen();
});

test('both time charts mention unconfirmed times', async () => {
  await openSummary([{ timeSource: 'manual-needed' }]);

  expect(await screen.findAllByText('日時をたしかめていない記録1件も数えています。')).toHaveLength(2);
});

test('a long chart grows by one page at a press', async () => {
  await openSummary(MANY_FLOWER_SEEDS);

  await pressButton('もっと見る（あと34種類）');

  expect(screen.getAllByLabelText(/^花\d+、1回$/)).toHaveLength(36);
});

test('an expanded chart collapses again', async () => {
  await openSummary(MANY_FLOWER_SEEDS);
  await pressButton(/もっと見る/);

  await pressButton('少なくする');

  expect(screen.getAllByLabelText(/^花\d+、1回$/)).toHaveLength(6);
});

test('a chart of 300 days mounts a bounded number of columns', async () => {
  const toTime = (index) => `${new Date(Date.UTC(2025, 0, 1 + index)).toISOString().slice(0, 19)}+09:00`;
  await openSummary(Array.from({ length: 300 }, (_, index) => ({ observedAt: toTime(index) })));

  expect((await screen.findAllByLabelText(/^\d+月\d+日、1回$/)).length).toBeLessThan(60);
});

test('a survey without records offers no report', async () => {
  await openSummary([]);

  await screen.findByRole('button', { name: '調査にもどる' });

  expect(screen.queryByRole('button', { name: 'レポートをつくる' })).toBeNull();
});

test('the report reaches the share sheet', async () => {
  const { fakes } = await openSummary(CLASS_SEEDS);

  await pressButton('レポートをつくる');

  expect((await receiveSharedFile(fakes)).mimeType).toBe('application/pdf');
});

test('a report in progress is shown', async () => {
  await openSummary(CLASS_SEEDS, {
    services: { pdfRenderer: { renderPdf: () => new Promise(() => undefined) } },
  });

  await pressButton('レポートをつくる');

  expect(await screen.findByRole('progressbar', { name: 'レポートをつくっています' })).toBeOnTheScreen();
});

test('a failed report says to try again', async () => {
  const { fakes } = await openSummary(CLASS_SEEDS);
  fakes.pdfRenderer.error = new Error('the print engine failed');

  await pressButton('レポートをつくる');

  expect(await screen.findByText('うまくいきませんでした。もう一度ためしてください。')).toBeOnTheScreen();
});
