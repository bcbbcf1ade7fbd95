import {
  getCalibrationError,
  getMacroRecall,
  getRecall,
  getSuggestionRecall,
} from '../../evaluation/metrics';

function createResult(label, confidencesByLabel = {}) {
  const suggestions = Object.entries(confidencesByLabel).map(([key, confidence]) => ({
    label: key,
    confidence,
  }));
  return { label, suggestions };
}

test('an insect photo without a suggestion counts as wrong', () => {
  expect(getRecall([createResult('diptera')], 'diptera')).toBe(0);
});

test('a none photo counts as correct only without a suggestion', () => {
  expect(getRecall([createResult('none'), createResult('none', { diptera: 0.1 })], 'none')).toBe(0.5);
});

test('getMacroRecall weights the insect groups equally and ignores none', () => {
  const correctFly = createResult('diptera', { diptera: 0.9 });

  expect(getMacroRecall([correctFly, correctFly, createResult('other'), createResult('none')])).toBe(0.5);
});

test('getSuggestionRecall counts a group at any rank', () => {
  expect(getSuggestionRecall([createResult('diptera', { hymenoptera: 0.6, diptera: 0.3 })])).toBe(1);
});

test('getCalibrationError does not cancel the gaps of different bins', () => {
  const results = [createResult('diptera', { diptera: 0.75 }), createResult('other', { diptera: 0.25 })];

  expect(getCalibrationError(results)).toBe(0.25);
});
