import { buildNetwork } from '../../src/domain/network/buildNetwork';

/** Returns the network of a count matrix. Row i is the plant `花i` and column j the insect `虫j`, from 0. */
export function buildMatrixNetwork(matrix: number[][]) {
  const pairs = matrix.flatMap((row, rowIndex) =>
    row.map((recordCount, columnIndex) => ({
      plantKey: `花${rowIndex}`,
      insectKey: `虫${columnIndex}`,
      groupKey: null,
      recordCount,
    })),
  );
  return buildNetwork(pairs.filter((pair) => pair.recordCount > 0));
}
