import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import Papa from 'papaparse';
import sharp from 'sharp';

import { CLASSIFICATION_TIMEOUT_MS, createClassifier } from '../../src/classifier/createClassifier';
import { getConfusionMatrix, getPredictedLabel, isCorrect, LABELS, summarizeResults } from './metrics';
import { loadNodeModel } from './nodeModel';
import { createSharpImages } from './sharpImages';

const USAGE = 'usage: npm run evaluate:classifier -- MANIFEST [--model FILE.tflite] [--framed]';
const PHOTO_URI = 'memory://photo';
// The caption of a Spipoll photo predicts its label.
const SPIPOLL_CAPTION_HEIGHT = 13;
// With --framed, the region is this many times the insect's box, as if the user had zoomed in on it.
const FRAME_MARGIN = 2;

function readManifest(manifestPath) {
  const { data: rows } = Papa.parse(readFileSync(manifestPath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const invalidRow = rows.find((row) => !row.file || !LABELS.includes(row.label));
  if (rows.length === 0 || invalidRow) {
    throw new Error(`${manifestPath} needs rows with a file and a label from ${LABELS.join(', ')}`);
  }
  return rows;
}

/** Decodes the photo here, because the classifier would report an unreadable file as "no insect". */
async function readPhoto(photoPath, source) {
  const photo = sharp(photoPath).autoOrient();
  const { width, height } = (await photo.metadata()).autoOrient;
  const top = source === 'spipoll' ? SPIPOLL_CAPTION_HEIGHT : 0;
  return photo
    .extract({ left: 0, top, width, height: height - top })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

function getFramedRegion(boxText) {
  const [x, y, width, height] = boxText.split(' ').map(Number);
  const padding = (FRAME_MARGIN - 1) / 2;
  return {
    x: x - width * padding,
    y: y - height * padding,
    width: width * FRAME_MARGIN,
    height: height * FRAME_MARGIN,
  };
}

function printBreakdowns(results) {
  console.log('Photos by true label (rows) and first suggestion (columns)');
  console.table(getConfusionMatrix(results));

  const sources = [...new Set(results.map((result) => result.source))].sort();
  console.table(
    sources.map((source) => {
      const sourceResults = results.filter((result) => result.source === source);
      return {
        source,
        imageCount: sourceResults.length,
        correctCount: sourceResults.filter(isCorrect).length,
      };
    }),
  );

  const hoverflies = results.filter((result) => /syrph|hover|flower fl/i.test(result.taxon ?? ''));
  const beeCount = hoverflies.filter((result) => getPredictedLabel(result) === 'hymenoptera').length;
  console.log(
    `Hoverflies: ${hoverflies.length}, correct: ${hoverflies.filter(isCorrect).length}, as bees: ${beeCount}`,
  );
}

async function evaluateClassifier() {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: { model: { type: 'string' }, framed: { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [manifestPath] = positionals;
  const rows = readManifest(manifestPath);
  const runner = await loadNodeModel(options.model);
  const { files, imageProcessor, fileSystem } = createSharpImages();
  const classifier = createClassifier({ loadModel: async () => runner, imageProcessor, fileSystem });

  const results = [];
  let timeoutCount = 0;
  for (const row of rows) {
    files.set(PHOTO_URI, await readPhoto(path.resolve(path.dirname(manifestPath), row.file), row.source));
    const region = options.framed && row.bbox_xywh ? getFramedRegion(row.bbox_xywh) : undefined;
    const startMs = performance.now();
    results.push({ ...row, suggestions: await classifier.classify(PHOTO_URI, region) });
    timeoutCount += Number(performance.now() - startMs >= CLASSIFICATION_TIMEOUT_MS);
  }

  printBreakdowns(results);
  console.log(JSON.stringify({ ...summarizeResults(results), timeoutCount }));
}

evaluateClassifier();
