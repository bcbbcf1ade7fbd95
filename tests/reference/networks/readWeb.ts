import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { buildNetwork } from '../../../src/domain/network/buildNetwork';

/** Returns the names of the webs in `dataDirectory`: its CSV files, without the extension. */
function listWebNames(dataDirectory) {
  return readdirSync(dataDirectory)
    .filter((fileName) => fileName.endsWith('.csv'))
    .map((fileName) => path.basename(fileName, '.csv'))
    .sort();
}

/** Returns the web's `network`, with nodes in the app's order and names as published, and its `expected` values. */
export function readWeb(dataDirectory, name) {
  const readText = (extension) => readFileSync(path.join(dataDirectory, name + extension), 'utf8');
  const { data: rows } = Papa.parse(readText('.csv'), { header: true, skipEmptyLines: true });
  const pairs = rows.map((row) => ({
    plantKey: row.flower_name,
    insectKey: row.insect_name,
    groupKey: null,
    recordCount: Number(row.visit_count),
  }));
  return { name, network: buildNetwork(pairs), expected: JSON.parse(readText('.expected.json')) };
}

export function readWebs(dataDirectory) {
  return listWebNames(dataDirectory).map((name) => readWeb(dataDirectory, name));
}
