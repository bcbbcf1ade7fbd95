import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

/** Returns the entries of expected.json, each with the `filePath` of its photo. */
export function readExpectedPhotos(dataDirectory) {
  const entries = JSON.parse(readFileSync(path.join(dataDirectory, 'expected.json'), 'utf8'));
  return entries.map((entry) => ({ ...entry, filePath: path.join(dataDirectory, entry.file) }));
}

/** Returns a message for each property of `expected` that differs in `actual` by more than `tolerance`. */
export function listDifferences(actual, expected, tolerance = 0) {
  function isMatch(key) {
    const areNumbers = typeof actual[key] === 'number' && typeof expected[key] === 'number';
    return areNumbers
      ? Math.abs(actual[key] - expected[key]) <= tolerance
      : isDeepStrictEqual(actual[key], expected[key]);
  }
  return Object.keys(expected)
    .filter((key) => !isMatch(key))
    .map((key) => `${key} is ${actual[key]}, expected ${expected[key]}`);
}
