import { fireEventAsync, screen } from '@testing-library/react-native';

import { BEE_VISIT, FLY_VISIT, repeatSeed, THISTLE_FLY_VISIT } from '../support/factories';
import { openSummary } from '../support/openSummary';
import { pressButton, pressByRole } from '../support/renderApp';

const CLASS_SEEDS = [...repeatSeed(3, BEE_VISIT), FLY_VISIT, THISTLE_FLY_VISIT];

/** 91 flowers and 679 insects. The insect `虫0` visits every flower. */
const LARGE_WEB_SEEDS = [
  ...Array.from({ length: 679 }, (_, index) => ({ flowerName: '花0', insectName: `虫${index}` })),
  ...Array.from({ length: 91 }, (_, index) => ({ flowerName: `花${index}`, insectName: '虫0' })),
];

async function openTable(seeds) {
  await openSummary(seeds);
  await pressButton('花と虫の表');
  await screen.findByRole('tab', { name: '虫の名前' });
}

test('a cell names its pair and its count', async () => {
  await openTable(CLASS_SEEDS);

  expect(screen.getByRole('button', { name: 'タンポポとミツバチ、3回' })).toBeOnTheScreen();
});

test.each(['タンポポ、合計4回', 'ハナアブ、合計2回'])('the table has the header %s', async (label) => {
  await openTable(CLASS_SEEDS);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a cell opens the records of its pair', async () => {
  await openTable(CLASS_SEEDS);

  await pressButton('タンポポとハナアブ、1回');

  await screen.findByRole('heading', { name: 'タンポポとハナアブ' });
  expect(await screen.findAllByText('ハナアブ')).toHaveLength(1);
});

test('the toggle switches the rows to groups', async () => {
  await openTable(CLASS_SEEDS);

  await pressByRole('tab', '虫のなかま');

  expect(await screen.findByRole('button', { name: 'タンポポとハチ目、3回' })).toBeOnTheScreen();
});

test('the table opens on groups when only they have edges', async () => {
  await openTable([{ ...BEE_VISIT, insectName: '' }]);

  expect(screen.getByRole('tab', { name: '虫のなかま' })).toBeSelected();
});

test('the table counts the records that it omits', async () => {
  await openTable([BEE_VISIT, {}]);

  expect(screen.getByText(/名前がそろっていない1件は表示していません/)).toBeOnTheScreen();
});

test('an empty table leads to the records that lack a name', async () => {
  await openTable([{ flowerName: 'タンポポ' }]);

  await pressButton('記録に名前を入れる');

  expect(await screen.findByRole('heading', { name: '名前がそろっていない記録' })).toBeOnTheScreen();
});

test('a table of 91 × 679 mounts a bounded number of rows and columns', async () => {
  await openTable(LARGE_WEB_SEEDS);

  expect(screen.getAllByLabelText(/、合計\d+回$/).length).toBeLessThan(60);
});

test('scrolling sideways replaces the mounted columns', async () => {
  await openTable(LARGE_WEB_SEEDS);

  await fireEventAsync.scroll(screen.getByTestId('interaction-table'), {
    nativeEvent: { contentOffset: { x: 3000 } },
  });

  expect(screen.queryByLabelText(/^花0、合計/)).toBeNull();
  expect(screen.getAllByLabelText(/^花\d+と虫0、1回$/).length).toBeGreaterThan(4);
});
