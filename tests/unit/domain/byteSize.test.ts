import { formatByteSize } from '../../../src/domain/byteSize';

test.each([
  [0, '0 MB'],
  [420_000, '0.4 MB'],
  [9_960_000, '10 MB'],
  [128_400_000, '128 MB'],
  [999_600_000, '1 GB'],
  [1_240_000_000, '1.2 GB'],
  [64_000_000_000, '64 GB'],
])('formatByteSize formats %d as %s', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});
