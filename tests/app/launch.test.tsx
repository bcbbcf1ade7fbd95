import { screen } from '@testing-library/react-native';

import { seedSurvey } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('the app lists a stored survey after a process kill', async () => {
  const { relaunch } = await renderApp({ seed: (runtime) => seedSurvey(runtime, 'みどり公園') });

  await relaunch();

  expect(await screen.findByText('みどり公園')).toBeOnTheScreen();
});
