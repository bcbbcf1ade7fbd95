import { screen } from '@testing-library/react-native';

import { BEE_SUGGESTIONS } from '../../dev/fakes/fakeClassifier';
import { listSavedRecords, renderSavedRecord, saveRecord, shootPhoto } from '../support/captureActions';
import { pressButton } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const BEETLE_SUGGESTIONS = [{ rank: 1, label: 'coleoptera', confidence: 0.91, modelVersion: 'fake-1' }];

async function classifyInViewer(fakes, suggestions) {
  fakes.classifier.result = suggestions;
  await pressButton('写真を大きく見る');
  await pressButton('この虫をしらべる');
}

function listSavedLabels(fakes) {
  return fakes.database.query('SELECT label FROM suggestions ORDER BY rank').map((row) => row.label);
}

test('classifying replaces the chips and the saved suggestions of a new record', async () => {
  const { fakes } = await renderSurvey([]);
  await shootPhoto();

  await classifyInViewer(fakes, BEETLE_SUGGESTIONS);
  await pressButton('とじる');

  expect(screen.getAllByRole('button', { name: /%$/ })).toEqual([
    screen.getByRole('button', { name: '甲虫目・91%' }),
  ]);
  await saveRecord();
  expect(listSavedLabels(fakes)).toEqual(['coleoptera']);
});

test('classifying a saved record changes neither its fields nor its photo', async () => {
  const { fakes } = await renderSavedRecord({ suggestions: BEE_SUGGESTIONS });

  await classifyInViewer(fakes, BEETLE_SUGGESTIONS);
  await pressButton('とじる');
  await saveRecord();

  expect(listSavedLabels(fakes)).toEqual(['coleoptera']);
  expect(listSavedRecords(fakes)).toMatchObject([{ insectGroup: null, insectName: '' }]);
  expect(fakes.imageProcessor.savedJpegs).toEqual([]);
});

test('a chip in the viewer fills the group and returns to the form', async () => {
  const { fakes } = await renderSavedRecord();
  await classifyInViewer(fakes, BEETLE_SUGGESTIONS);

  await pressButton('甲虫目・91%');

  expect(await screen.findByRole('button', { name: '虫のなかま、甲虫目' })).toBeOnTheScreen();
});

test('an empty result invites another attempt', async () => {
  const { fakes } = await renderSavedRecord();

  await classifyInViewer(fakes, []);

  expect(await screen.findByText(/候補なし。虫をもっと大きくして/)).toBeOnTheScreen();
});

test('the "no suggestion" state opens the viewer', async () => {
  await renderSavedRecord();

  await pressButton('虫をかこんでしらべる');

  expect(await screen.findByRole('button', { name: 'この虫をしらべる' })).toBeOnTheScreen();
});
