import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;
const MAX_TOTAL_BYTES = 25 * BYTES_PER_MB;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const NON_RELEASE_SOURCE =
  /^\/?(dev|tests|ml|scripts)\/|node_modules\/(@litertjs|react-native-web|idb-keyval)\//;

const outputDirectory = createTemporaryDirectory();

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function readExport(platform) {
  const { bundle, assets } = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
  return {
    bytecode: readOutputFile(bundle),
    sourcePaths: JSON.parse(readOutputFile(`${bundle}.map`)).sources,
    assets: assets.map((asset) => ({ extension: asset.ext, bytes: readOutputFile(asset.path) })),
  };
}

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
}

beforeAll(() => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);
});

describe.each(PLATFORMS)('the %s export', (platform) => {
  let exported;

  beforeAll(() => {
    exported = readExport(platform);
  });

  test('is Hermes bytecode', () => {
    expect(exported.bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains the model', () => {
    const modelBytes = readFileSync(path.join(PROJECT_ROOT, 'assets/models/insect-order.tflite'));

    const modelAssets = exported.assets.filter((asset) => asset.extension === 'tflite');

    expect(modelAssets.map((asset) => asset.bytes.equals(modelBytes))).toEqual([true]);
  });

  test('contains the device adapters and the model runtime', () => {
    expect(exported.sourcePaths).toEqual(
      expect.arrayContaining([
        '/services/createDeviceServices.ts',
        expect.stringContaining('/node_modules/react-native-fast-tflite/'),
      ]),
    );
  });

  test('contains nothing from dev/, the tests or the preview libraries', () => {
    expect(exported.sourcePaths.filter((sourcePath) => NON_RELEASE_SOURCE.test(sourcePath))).toEqual([]);
  });

  test(`is smaller than ${formatMegabytes(MAX_TOTAL_BYTES)}`, () => {
    const assetBytes = exported.assets.reduce((total, asset) => total + asset.bytes.length, 0);
    const totalBytes = exported.bytecode.length + assetBytes;

    process.stdout.write(
      `${platform}: bytecode ${formatMegabytes(exported.bytecode.length)}, ` +
        `assets ${formatMegabytes(assetBytes)}, total ${formatMegabytes(totalBytes)}\n`,
    );

    expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
  });
});
