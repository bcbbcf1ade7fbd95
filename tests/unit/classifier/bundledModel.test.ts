import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_MODEL_BYTES = 10_000_000;

/** LiteRT.js is an ES module with WebAssembly, so the real model runs outside Jest, in the evaluation script. */
function evaluatePhoto(photoPath, label) {
  const directory = mkdtempSync(path.join(tmpdir(), 'hanakuru-manifest-'));
  try {
    const manifestPath = path.join(directory, 'manifest.csv');
    writeFileSync(manifestPath, `file,label\n"${path.resolve(photoPath)}",${label}\n`);
    const scriptArguments = ['--import', 'tsx', 'tests/evaluation/evaluateClassifier.ts', manifestPath];
    const output = execFileSync(process.execPath, scriptArguments, { encoding: 'utf8', stdio: 'pipe' });
    return JSON.parse(output.trim().split('\n').at(-1));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('the bundled model suggests hymenoptera first for the honey bee photo', () => {
  const summary = evaluatePhoto('dev/assets/honey-bee.jpg', 'hymenoptera');

  expect(summary).toMatchObject({ imageCount: 1, accuracy: 1, macroRecall: 1 });
});

test('the bundled model is at most 10 MB', () => {
  expect(statSync('assets/models/insect-order.tflite').size).toBeLessThanOrEqual(MAX_MODEL_BYTES);
});
