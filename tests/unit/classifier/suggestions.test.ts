import { MODEL_LABELS } from '../../../src/classifier/model';
import { averageProbabilities, selectSuggestions } from '../../../src/classifier/suggestions';
import { INSECT_GROUP_KEYS } from '../../../types/models';
import { createProbabilities } from './syntheticScene';

function selectLabels(probabilitiesByLabel) {
  return selectSuggestions(createProbabilities(probabilitiesByLabel)).map(({ label }) => label);
}

test('the model has every insect group and none as labels', () => {
  expect([...MODEL_LABELS].sort()).toEqual([...INSECT_GROUP_KEYS, 'none'].sort());
});

test('selectSuggestions ranks by descending confidence', () => {
  const suggestions = selectSuggestions(createProbabilities({ hymenoptera: 0.25, diptera: 0.75 }));

  expect(suggestions).toMatchObject([
    { rank: 1, label: 'diptera', confidence: 0.75 },
    { rank: 2, label: 'hymenoptera', confidence: 0.25 },
  ]);
});

test('selectSuggestions returns at most three groups', () => {
  const labels = selectLabels({ hymenoptera: 0.15, diptera: 0.4, coleoptera: 0.25, other: 0.2 });

  expect(labels).toEqual(['diptera', 'coleoptera', 'other']);
});

test('selectSuggestions includes a confidence of 0.10 and omits a lower one', () => {
  expect(selectLabels({ diptera: 0.801, other: 0.1, hemiptera: 0.099 })).toEqual(['diptera', 'other']);
});

test('selectSuggestions never returns the label none', () => {
  expect(selectLabels({ diptera: 0.875, none: 0.125 })).toEqual(['diptera']);
});

test('selectSuggestions returns nothing when the photo probably has no insect', () => {
  expect(selectLabels({ diptera: 0.2, none: 0.8 })).toEqual([]);
});

test('selectSuggestions returns nothing for NaN probabilities', () => {
  expect(selectSuggestions(MODEL_LABELS.map(() => NaN))).toEqual([]);
});

test('averageProbabilities averages each label', () => {
  const passes = [createProbabilities({ diptera: 1 }), createProbabilities({ diptera: 0.5, none: 0.5 })];

  expect(averageProbabilities(passes)).toEqual(createProbabilities({ diptera: 0.75, none: 0.25 }));
});
