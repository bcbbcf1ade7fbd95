import { screen } from '@testing-library/react-native';

import { BEE_VISIT, FLY_VISIT } from '../support/factories';
import { drawDiagram, findDiagram, openNetwork, tapLabel } from '../support/networkScreen';
import { confirmDateTime, pressButton, pressByRole } from '../support/renderApp';

const RECORDS = [
  { ...BEE_VISIT, observedAt: '2026-05-01T23:30:00+09:00', behaviour: 'nectar', weather: 'sunny' },
  { ...FLY_VISIT, observedAt: '2026-05-02T00:30:00+09:00', behaviour: 'pollen', weather: 'sunny' },
  {
    ...FLY_VISIT,
    insectName: 'ヒラタアブ',
    observedAt: '2026-05-03T10:00:00+09:00',
    behaviour: 'resting',
    weather: 'cloudy',
  },
];

async function openFilterSheet() {
  await openNetwork(RECORDS);
  await findDiagram(1, 3);
  await pressButton('しぼりこむ');
}

async function applyFilter(...checkboxNames) {
  await openFilterSheet();
  for (const name of checkboxNames) {
    await pressByRole('checkbox', name);
  }
  await pressButton('結果を見る');
}

test('the values of one field are alternatives', async () => {
  await applyFilter('していたこと、みつ', 'していたこと、休む');

  expect(await findDiagram(1, 2)).toBeOnTheScreen();
});

test('different fields must all match', async () => {
  await applyFilter('していたこと、みつ', 'していたこと、休む', '天気、晴れ');

  expect(await findDiagram(1, 1)).toBeOnTheScreen();
});

test('a date range includes both of its local dates', async () => {
  await openFilterSheet();
  await pressButton(/^いつから/);
  await confirmDateTime(new Date(2026, 4, 2));
  await pressButton(/^いつまで/);
  await confirmDateTime(new Date(2026, 4, 3));
  await pressButton('結果を見る');

  expect(await findDiagram(1, 2)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '5月2日〜5月3日' })).toBeOnTheScreen();
});

test('the chip of a condition removes it', async () => {
  await applyFilter('天気、くもり');
  await findDiagram(1, 1);

  await pressButton('天気：くもり');

  expect(await findDiagram(1, 3)).toBeOnTheScreen();
});

test('a filter without matches offers to clear it', async () => {
  await applyFilter('天気、雨');
  await screen.findByText('条件に合うつながりがありません');

  await pressButton('しぼりこみをやめる');

  expect(await findDiagram(1, 3)).toBeOnTheScreen();
});

test('the records of a selection keep the filter', async () => {
  await applyFilter('天気、くもり');
  await findDiagram(1, 1);
  await drawDiagram();
  await tapLabel('タンポポ');

  await pressButton('記録を見る');

  expect(await screen.findByRole('button', { name: /^ヒラタアブ、タンポポ/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /ミツバチ/ })).toBeNull();
});
