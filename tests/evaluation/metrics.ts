import { INSECT_GROUP_KEYS } from '../../types/models';

// Each result is a manifest row (`label`, `source`, `taxon`) with the pipeline's `suggestions`.

export const NONE_LABEL = 'none';
export const LABELS = [...INSECT_GROUP_KEYS, NONE_LABEL];

const CALIBRATION_BIN_COUNT = 10;

function getMean(values) {
  return values.length > 0 ? values.reduce((total, value) => total + Number(value), 0) / values.length : null;
}

export function getPredictedLabel(result) {
  return result.suggestions[0]?.label ?? NONE_LABEL;
}

export function isCorrect(result) {
  return getPredictedLabel(result) === result.label;
}

/** Returns null when no result has `label`. */
export function getRecall(results, label) {
  return getMean(results.filter((result) => result.label === label).map(isCorrect));
}

/** Returns the mean recall of the insect groups that occur in `results`. */
export function getMacroRecall(results) {
  return getMean(
    INSECT_GROUP_KEYS.map((label) => getRecall(results, label)).filter((recall) => recall !== null),
  );
}

/** Returns the share of insect photos whose group is among the suggestions. */
export function getSuggestionRecall(results) {
  const insectResults = results.filter((result) => result.label !== NONE_LABEL);
  return getMean(
    insectResults.map(({ label, suggestions }) => suggestions.some((item) => item.label === label)),
  );
}

/** Returns the expected calibration error of the first suggestion, over the photos that get one. */
export function getCalibrationError(results) {
  const suggestedResults = results.filter((result) => result.suggestions.length > 0);
  const gapsByBin = new Array(CALIBRATION_BIN_COUNT).fill(0);
  for (const result of suggestedResults) {
    const { confidence } = result.suggestions[0];
    const binIndex = Math.min(Math.floor(confidence * CALIBRATION_BIN_COUNT), CALIBRATION_BIN_COUNT - 1);
    gapsByBin[binIndex] += confidence - Number(isCorrect(result));
  }
  return gapsByBin.reduce((total, gap) => total + Math.abs(gap), 0) / suggestedResults.length;
}

/** Returns photo counts by true label, then by predicted label. */
export function getConfusionMatrix(results) {
  const createRow = () => Object.fromEntries(LABELS.map((label) => [label, 0]));
  const matrix = Object.fromEntries(LABELS.map((label) => [label, createRow()]));
  for (const result of results) {
    matrix[result.label][getPredictedLabel(result)] += 1;
  }
  return matrix;
}

export function summarizeResults(results) {
  return {
    imageCount: results.length,
    correctCount: results.filter(isCorrect).length,
    accuracy: getMean(results.map(isCorrect)),
    macroRecall: getMacroRecall(results),
    recalls: Object.fromEntries(LABELS.map((label) => [label, getRecall(results, label)])),
    suggestionRecall: getSuggestionRecall(results),
    calibrationError: getCalibrationError(results),
  };
}
