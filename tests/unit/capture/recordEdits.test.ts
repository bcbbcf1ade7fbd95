import { BEE_SUGGESTIONS } from '../../../dev/fakes/fakeClassifier';
import { getCarryOver, getObservationChanges, hasUnsavedChanges } from '../../../src/domain/recordEdits';
import { buildObservation } from '../../support/factories';

function buildSavedDraft(fields, edits) {
  return { observation: buildObservation(fields), suggestions: [], edits, origin: null };
}

test('getObservationChanges returns only the fields that differ in stored form', () => {
  const draft = buildSavedDraft(
    { flowerName: 'タンポポ' },
    { flowerName: ' ﾀﾝﾎﾟﾎﾟ', insectName: ' ミツバチ ' },
  );

  expect(getObservationChanges(draft)).toEqual({ insectName: 'ミツバチ' });
});

test('getObservationChanges keeps the source of retyped coordinates', () => {
  const draft = buildSavedDraft(
    { latitude: 35.5, longitude: 139, locationAccuracyM: 5, locationSource: 'exif' },
    { position: { latitudeText: '35.50', longitudeText: '139', accuracyM: null, source: 'manual' } },
  );

  expect(getObservationChanges(draft)).toEqual({});
});

test.each([
  ['no edits', {}, false],
  ['the same suggestions', { suggestions: [] }, false],
  ['other suggestions', { suggestions: BEE_SUGGESTIONS }, true],
  ['invalid text', { flowerName: 'あ'.repeat(81) }, true],
])('hasUnsavedChanges of a saved record with %s', (_description, edits, expected) => {
  expect(hasUnsavedChanges(buildSavedDraft({}, edits))).toBe(expected);
});

test('getCarryOver returns nothing for a record without flower and weather', () => {
  expect(getCarryOver(buildObservation({ insectName: 'ミツバチ' }))).toBeUndefined();
});
