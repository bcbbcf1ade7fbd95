import { MAX_COLUMN_COUNT, splitTable } from '../../../src/domain/report/tableParts';
import { buildInteractionTable } from '../../../src/domain/summary/interactionTable';
import { generateNetwork, KATO_SIZE, MEMMOTT_SIZE } from '../../support/generateNetwork';

const parts = splitTable(buildInteractionTable(generateNetwork(KATO_SIZE)));

function listWeights(row, columns) {
  return columns.flatMap(({ index }) => row.weights.get(index) ?? []);
}

test('the parts of a table hold each link once', () => {
  const weights = parts.flatMap(({ rows, columns }) => rows.flatMap((row) => listWeights(row, columns)));

  expect(weights).toHaveLength(KATO_SIZE.linkCount);
});

test('no part has more than MAX_COLUMN_COUNT columns', () => {
  expect(Math.max(...parts.map((part) => part.columns.length))).toBeLessThanOrEqual(MAX_COLUMN_COUNT);
});

test('no part has an empty row', () => {
  const emptyRows = parts.flatMap(({ rows, columns }) =>
    rows.filter((row) => listWeights(row, columns).length === 0),
  );

  expect(emptyRows).toEqual([]);
});

test('names that wrap leave fewer rows in a part', () => {
  const network = generateNetwork(MEMMOTT_SIZE);
  const insects = network.insects.map((insect) => ({ ...insect, name: 'ア'.repeat(80) }));
  const countFirstRows = (source) => splitTable(buildInteractionTable(source))[0].rows.length;

  expect(countFirstRows({ ...network, insects })).toBeLessThan(countFirstRows(network) / 3);
});
