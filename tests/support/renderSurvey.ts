import { seedSurveyWithRecords, SURVEY_NAME } from './factories';
import { openSurvey, renderApp } from './renderApp';

/** Launches the app with one survey of `seeds` and opens that survey. */
export async function renderSurvey(seeds, { services = {} } = {}) {
  const app = await renderApp({ services, seed: (runtime) => seedSurveyWithRecords(runtime, seeds) });
  await openSurvey(SURVEY_NAME);
  return app;
}
