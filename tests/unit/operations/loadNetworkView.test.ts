import { loadNetworkView } from '../../../src/operations/loadNetworkView';
import { updateObservations } from '../../../src/operations/observations';
import { createDevice, IGNORED_PROGRESS } from '../../support/archives';

test('a view that opened on groups stays on groups after a record gains an insect name', async () => {
  const { runtime, survey } = await createDevice([{ id: 'a', flowerName: 'キク', insectGroup: 'ハチ目' }]);
  const request = { surveyId: survey.id, insectField: null, filter: {} };
  const firstView = await loadNetworkView(runtime, request, null, IGNORED_PROGRESS);
  await updateObservations(runtime, ['a'], { insectName: 'ミツバチ' });

  const secondView = await loadNetworkView(runtime, request, firstView, IGNORED_PROGRESS);

  expect(secondView.insectField).toBe('insectGroup');
});
