import { screen } from '@testing-library/react-native';

import { repeatSeed, seedSurvey, seedSurveyWithRecords } from '../../support/factories';
import { enterText, pressButton, renderApp } from '../../support/renderApp';

async function submitNewSurvey(name) {
  await pressButton('調査をつくる');
  await enterText('調査の名前', name);
  await pressButton('つくる');
}

test('1. a new survey appears on the list with 0 records', async () => {
  await renderApp();

  await submitNewSurvey('Park May');

  expect(await screen.findByRole('button', { name: /^Park May、0件/ })).toBeOnTheScreen();
});

test('2. a name that differs only in letter case is reported as taken', async () => {
  await renderApp({ seed: (runtime) => seedSurvey(runtime, 'Park May') });

  await submitNewSurvey('park may');

  expect(await screen.findByText(/この名前はもう使われています/)).toBeOnTheScreen();
});

test('11. deleting a survey removes it, both records and both photos', async () => {
  const { fakes } = await renderApp({
    seed: (runtime) => seedSurveyWithRecords(runtime, repeatSeed(2), 'Park May'),
  });

  await pressButton('「Park May」のメニュー');
  await pressButton('調査を削除する');
  await screen.findByText(/2件の記録と写真も消えます。 もとにはもどせません/);
  await pressButton('削除する');

  expect(await screen.findByText('調査はまだありません')).toBeOnTheScreen();
  expect(fakes.database.query('SELECT id FROM observations')).toEqual([]);
  expect(fakes.fileSystem.listFiles()).toEqual([]);
});
