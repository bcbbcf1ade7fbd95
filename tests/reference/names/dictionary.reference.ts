import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { DICTIONARY_ENTRIES } from '../../../src/data/dictionary/entries';
import { listSpellings } from '../../../src/domain/dictionary';
import { INSECT_GROUP_KEYS } from '../../../types/models';
import { printTable } from '../../benchmarks/measure';

/** insects.csv has only scientific family names. */
const JAPANESE_INSECT_FAMILIES = {
  Acrididae: 'バッタ科',
  Apidae: 'ミツバチ科',
  Bombyliidae: 'ツリアブ科',
  Chrysomelidae: 'ハムシ科',
  Coccinellidae: 'テントウムシ科',
  Dermestidae: 'カツオブシムシ科',
  Formicidae: 'アリ科',
  Libellulidae: 'トンボ科',
  Lycaenidae: 'シジミチョウ科',
  Mantidae: 'カマキリ科',
  Muscidae: 'イエバエ科',
  Nymphalidae: 'タテハチョウ科',
  Papilionidae: 'アゲハチョウ科',
  Pieridae: 'シロチョウ科',
  Pyrgomorphidae: 'オンブバッタ科',
  Reduviidae: 'サシガメ科',
  Sarcophagidae: 'ニクバエ科',
  Scarabaeidae: 'コガネムシ科',
  Scoliidae: 'ツチバチ科',
  Sphecidae: 'アナバチ科',
  Sphingidae: 'スズメガ科',
  Syrphidae: 'ハナアブ科',
  Tachinidae: 'ヤドリバエ科',
  Vespidae: 'スズメバチ科',
};

function readPlantRow(row) {
  return { scientificName: row.scientific_name, family: row.japanese_family };
}

function readInsectRow(row) {
  return {
    scientificName: row.scientific_name,
    family: JAPANESE_INSECT_FAMILIES[row.family] ?? row.family,
    groupKey: INSECT_GROUP_KEYS.find((key) => key === row.order.toLowerCase()) ?? 'other',
  };
}

function readTaxaByName(filePath, readRow) {
  const taxaByName = new Map();
  for (const row of Papa.parse(readFileSync(filePath, 'utf8'), { header: true, skipEmptyLines: true }).data) {
    taxaByName.set(row.japanese_name, [...(taxaByName.get(row.japanese_name) ?? []), readRow(row)]);
  }
  return taxaByName;
}

/** Every listed spelling of `entry` must have at least one taxon with the entry's value of `property`. */
function checkSpellings(entry, taxaByName, property) {
  return listSpellings(entry).flatMap((spelling) => {
    const expected = taxaByName.get(spelling)?.map((taxon) => taxon[property]);
    const isAccepted = !expected || entry[property] === undefined || expected.includes(entry[property]);
    return isAccepted
      ? []
      : [`${property} of ${spelling} is ${entry[property]}, expected ${expected.join(' or ')}`];
  });
}

/** A species name also confirms against one of its subspecies or varieties. An unlisted name fails. */
function checkScientificName(entry, taxaByName) {
  const expected = listSpellings(entry)
    .flatMap((spelling) => taxaByName.get(spelling) ?? [])
    .map((taxon) => taxon.scientificName);
  return expected.some((name) => `${name} `.startsWith(`${entry.scientificName} `))
    ? []
    : [
        `scientificName of ${entry.name} is ${entry.scientificName}, expected one of [${expected.join(', ')}]`,
      ];
}

function checkEntries(fileName, entries, taxaByName) {
  const listedEntries = entries.filter((entry) => listSpellings(entry).some((name) => taxaByName.has(name)));
  const namedEntries = entries.filter((entry) => entry.scientificName);
  printTable(`Dictionary against ${fileName}`, [
    {
      entries: entries.length,
      checked: listedEntries.length,
      unchecked: entries.length - listedEntries.length,
      scientificNames: namedEntries.length,
    },
  ]);
  return [
    {
      name: `${fileName}: coverage`,
      failures: listedEntries.length > 0 ? [] : ['checked entry count is 0, expected at least 1'],
    },
    {
      name: `${fileName}: families and groups`,
      failures: listedEntries.flatMap((entry) => [
        ...checkSpellings(entry, taxaByName, 'family'),
        ...checkSpellings(entry, taxaByName, 'groupKey'),
      ]),
    },
    {
      name: `${fileName}: scientific names`,
      failures: namedEntries.flatMap((entry) => checkScientificName(entry, taxaByName)),
    },
  ];
}

export async function runChecks(dataDirectory) {
  const plants = readTaxaByName(path.join(dataDirectory, 'plants.csv'), readPlantRow);
  const insects = readTaxaByName(path.join(dataDirectory, 'insects.csv'), readInsectRow);
  return [
    ...checkEntries('plants.csv', DICTIONARY_ENTRIES.flowerName, plants),
    ...checkEntries('insects.csv', DICTIONARY_ENTRIES.insectName, insects),
  ];
}
