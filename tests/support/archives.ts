import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { copyToInbox } from '../../dev/fakes/fakeFilePicker';
import { listIdsByTime, listObservationsWithSuggestions } from '../../src/database/exportQueries';
import { listSurveys } from '../../src/database/surveyRepository';
import { getPageEntryName, MANIFEST_ENTRY } from '../../src/domain/archive/archiveLayout';
import { importArchives } from '../../src/operations/archive/importArchives';
import { inspectArchives } from '../../src/operations/archive/inspectArchives';
import { exportRecords } from '../../src/operations/export/exportRecords';
import { createTestRuntime } from './createTestRuntime';
import { seedSurveyWithRecords } from './factories';

export const IGNORED_PROGRESS = { report: async () => undefined };
export const RESTORE = { mode: 'restore' };

/** An archive of every survey, with positions. */
export const BACKUP_REQUEST = {
  format: 'archive',
  surveyId: null,
  includesLocation: true,
  insectField: 'insectName',
};

/** Returns the name and bytes of an export. `request` overrides BACKUP_REQUEST. */
export async function exportFile(runtime, request = {}, progress = IGNORED_PROGRESS) {
  const { uri, fileName } = await exportRecords(runtime, { ...BACKUP_REQUEST, ...request }, progress);
  return { fileName, bytes: await runtime.services.fileSystem.readBytes(uri) };
}

/** Returns a new device with one survey of `seeds`. */
export async function createDevice(seeds, surveyName?: string) {
  const runtime = await createTestRuntime();
  return { runtime, ...(await seedSurveyWithRecords(runtime, seeds, surveyName)) };
}

/** Returns the archive of a new device with one survey of `seeds`. */
export async function createArchive(seeds, surveyName?: string) {
  return exportFile((await createDevice(seeds, surveyName)).runtime);
}

export async function importFiles(runtime, files, target = RESTORE, progress = IGNORED_PROGRESS) {
  const pickedFiles = files.map((file) => copyToInbox(runtime.fakes.fileSystem, file));
  const inspection = await inspectArchives(runtime, pickedFiles, IGNORED_PROGRESS);
  return importArchives(runtime, inspection, target, progress);
}

/** Returns every survey and record of `runtime`, with each photo's bytes in place of its local path. */
export function readContents({ database, fakes: { fileSystem } }) {
  return database.read(async (sql) => {
    const records = await listObservationsWithSuggestions(sql, await listIdsByTime(sql, null));
    return {
      surveys: (await listSurveys(sql)).sort((a, b) => a.id.localeCompare(b.id)),
      records: records.map(({ photoPath, ...record }) => ({
        ...record,
        photo: fileSystem.getFile(fileSystem.getDocumentUri(photoPath)),
      })),
    };
  });
}

/** Returns `file` zipped again, deflated, after `edit` has changed its map from entry name to bytes. */
export function editEntries(file, edit) {
  const entries = unzipSync(file.bytes);
  edit(entries);
  return { ...file, bytes: zipSync(entries) };
}

function editJsonEntry(file, entryName, edit) {
  return editEntries(file, (entries) => {
    const json = JSON.parse(strFromU8(entries[entryName]));
    edit(json);
    entries[entryName] = strToU8(JSON.stringify(json));
  });
}

export function editManifest(file, edit) {
  return editJsonEntry(file, MANIFEST_ENTRY, edit);
}

/** `edit` receives the records of the first page. */
export function editRecords(file, edit) {
  return editJsonEntry(file, getPageEntryName(0), edit);
}

/** Returns one object per row, keyed by the header. */
export function parseCsv(bytes) {
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, delimiter: ',', skipEmptyLines: true })
    .data;
}
