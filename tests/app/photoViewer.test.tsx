import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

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

test('an empty result asks the user to try again', async () => {
  const { fakes } = await renderSavedRecord();

  await classifyInViewer(fakes, []);

  expect(await screen.findByText(/候補なし。虫をもっと/)).toBeOnTheScreen();
});

test('the "no suggestion" state opens the viewer', async () => {
  await renderSavedRecord();

  await pressButton('虫をかこんでしらべる');

  expect(await screen.findByRole('button', { name: 'この虫をしらべる' })).toBeOnTheScreen();
});

describe('the classified region of a square photo in a 400-point frame', () => {
  const STAGE_LAYOUT = { width: 448, height: 448 };
  const INITIAL_SCALE = 448 / 400;
  const ANIMATION_TIMEOUT_MS = 600;

  function finishAnimations() {
    return act(() => new Promise((resolve) => setTimeout(resolve, ANIMATION_TIMEOUT_MS)));
  }

  async function classifyRegionAfter(moveView) {
    const { fakes } = await renderSavedRecord();
    await pressButton('写真を大きく見る');
    const photo = screen.getByTestId('framed-photo');
    await fireEventAsync(photo, 'layout', { nativeEvent: { layout: STAGE_LAYOUT } });
    await fireEventAsync(photo, 'load', { nativeEvent: { source: { width: 2048, height: 2048 } } });
    await finishAnimations();
    await moveView();
    await finishAnimations();
    await pressButton('この虫をしらべる');
    return fakes.classifier.calls[0].region;
  }

  test('the zoom button narrows it around the centre', async () => {
    const region = await classifyRegionAfter(() => pressButton('大きくする'));

    expect(region.width).toBeCloseTo(1 / (INITIAL_SCALE * 1.6));
    expect(region.x + region.width / 2).toBeCloseTo(0.5);
  });

  test('a double tap on a corner moves it into that corner', async () => {
    const region = await classifyRegionAfter(() =>
      act(async () => fireGestureHandler(getByGestureTestId('photo-double-tap'), [{ x: 390, y: 10 }])),
    );

    expect(region.width).toBeCloseTo(1 / (INITIAL_SCALE * 2.5));
    expect(region.x + region.width).toBeCloseTo(1);
    expect(region.y).toBeCloseTo(0);
  });
});
