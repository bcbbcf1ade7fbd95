import { buildExportFileName } from '../../../src/domain/fileNames';

test.each([
  ['keeps Japanese and spaces', 'みどり公園 5月', 'みどり公園 5月_20260517.csv'],
  ['replaces path separators and a leading dot', '../a\\b', '_._a_b_20260517.csv'],
  ['replaces the characters that Android rejects', '[1|2]', '_1_2__20260517.csv'],
  ['keeps emoji', '🐝', '🐝_20260517.csv'],
])('buildExportFileName %s', (_description, baseName, expectedName) => {
  expect(buildExportFileName(baseName, '2026-05-17', 'csv')).toBe(expectedName);
});

test('buildExportFileName stays within 255 bytes', () => {
  expect(Buffer.byteLength(buildExportFileName('🐝'.repeat(70), '2026-05-17', 'csv'))).toBeLessThanOrEqual(
    255,
  );
});
