import { seedObservations, seedSurvey } from './factories';
import { openSurvey, renderApp } from './renderApp';

export const SURVEY_NAME = 'みどり公園';

/** Launches the app with one survey of `seeds` and opens that survey. */
export async function renderSurvey(seeds, { services = {} } = {}) {
  const app = await renderApp({
    services,
    async seed(runtime) {
      const survey = await seedSurvey(runtime, SURVEY_NAME);
      return { survey, observations: await seedObservations(runtime, survey.id, seeds) };
    },
  });
  await openSurvey(SURVEY_NAME);
  return app;
}
