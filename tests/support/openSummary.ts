import { renderSurvey } from './renderSurvey';
import { pressButton } from './userActions';

/** Launches the app with one survey of `seeds` and opens its summary. */
export async function openSummary(seeds, options = {}) {
  const app = await renderSurvey(seeds, options);
  await pressButton('まとめ');
  return app;
}
