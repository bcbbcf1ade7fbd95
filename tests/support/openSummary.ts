import { seedObservations, seedSurvey } from './factories';
import { openSurvey, pressButton, renderApp } from './renderApp';

export const BEE_SEED = { flowerName: 'タンポポ', insectName: 'ミツバチ', insectGroup: 'ハチ目' };
export const FLY_SEED = { flowerName: 'アザミ', insectName: 'ハナアブ', insectGroup: 'ハエ目' };

/** Launches the app with one survey of `seeds` and opens its summary. */
export async function openSummary(seeds, options = {}) {
  const app = await renderApp({
    seed: async (runtime) => seedObservations(runtime, (await seedSurvey(runtime, 'みどり公園')).id, seeds),
    ...options,
  });
  await openSurvey('みどり公園');
  await pressButton('まとめ');
  return app;
}
