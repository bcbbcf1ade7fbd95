import { screen } from '@testing-library/react-native';

import { BEE_VISIT, repeatSeed, THISTLE_FLY_VISIT } from '../support/factories';
import { openSummary } from '../support/openSummary';
import { pressButton, pressByRole } from '../support/renderApp';

/** The matrix [[6, 0], [0, 4]]. */
const EXCLUSIVE_SEEDS = [...repeatSeed(6, BEE_VISIT), ...repeatSeed(4, THISTLE_FLY_VISIT)];

async function openIndices(seeds) {
  await openSummary(seeds);
  await pressButton('くわしい数字');
  await screen.findByRole('tab', { name: '虫の名前' });
}

test.each([
  /connectance）、0\.500$/,
  /（H'）、0\.67$/,
  /NODF）、0\.0$/,
  /H2'）、1\.00$/,
  /推定種数（Chao1）、2\.0$/,
  /推定リンク数（Chao1）、2\.0$/,
  /^タンポポ、1\.00、6回/,
])('a web of exclusive pairs shows %s', async (label) => {
  await openIndices(EXCLUSIVE_SEEDS);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([/NODF）、もっと記録が/, /H2'）、もっと記録が/, /^タンポポ、もっと記録が/])(
  'a single link asks for more records: %s',
  async (label) => {
    await openIndices([BEE_VISIT]);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('d′ can be listed for the insects', async () => {
  await openIndices(EXCLUSIVE_SEEDS);

  await pressByRole('tab', '虫');

  expect(await screen.findByLabelText(/^ハナアブ、1\.00、4回/)).toBeOnTheScreen();
});

test('the screen counts only the records that the indices use', async () => {
  await openIndices([...EXCLUSIVE_SEEDS, {}]);

  expect(screen.getByText(/^記録10件（花2種類・虫2種類）から計算しました/)).toBeOnTheScreen();
});

test('the toggle computes the indices by group', async () => {
  await openIndices([BEE_VISIT, { ...THISTLE_FLY_VISIT, insectGroup: 'ハチ目' }]);

  await pressByRole('tab', '虫のなかま');

  expect(await screen.findByLabelText(/connectance）、1\.000$/)).toBeOnTheScreen();
});

test('a survey without a pair says which names to enter', async () => {
  await openIndices([{}]);

  expect(screen.getByText(/^花の名前と虫の名前が両方ある記録をふやすと/)).toBeOnTheScreen();
});
