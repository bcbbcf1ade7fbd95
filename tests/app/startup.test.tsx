import { screen } from '@testing-library/react-native';

import { seedObservation, seedSurvey } from '../support/factories';
import { pressButton, renderApp } from '../support/renderApp';

const ERROR_TITLE = 'アプリをひらけませんでした';

function renderWithOpenError() {
  return renderApp({
    expectedText: ERROR_TITLE,
    async seed(runtime) {
      const survey = await seedSurvey(runtime, '公園');
      await seedObservation(runtime, survey.id);
      runtime.fakes.database.openError = new Error('file is not a database');
    },
  });
}

test('the app lists a stored survey after a process kill', async () => {
  const { relaunch } = await renderApp({ seed: (runtime) => seedSurvey(runtime, 'みどり公園') });

  await relaunch();

  expect(await screen.findByText('みどり公園')).toBeOnTheScreen();
});

test('a database that fails to open leaves the photo and its thumbnail', async () => {
  const { fakes } = await renderWithOpenError();

  expect(fakes.fileSystem.listDocumentPaths()).toHaveLength(2);
});

test('retrying after a temporary failure opens the survey list', async () => {
  const { fakes } = await renderWithOpenError();
  fakes.database.openError = null;

  await pressButton('もう一度ためす');

  expect(await screen.findByText('公園')).toBeOnTheScreen();
});

test('a database of a newer version asks the user to update the app', async () => {
  await renderApp({
    expectedText: ERROR_TITLE,
    seed: ({ fakes }) => fakes.database.query('PRAGMA user_version = 99'),
  });

  expect(screen.getByText(/アプリを最新版にしてください/)).toBeOnTheScreen();
});
