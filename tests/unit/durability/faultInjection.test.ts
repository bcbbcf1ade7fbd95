import { interceptStorageCalls } from '../../../dev/fakes/interceptStorageCalls';
import { discardDraft, storeDraftEdits } from '../../../src/operations/drafts';
import {
  deleteObservations,
  renameObservationName,
  updateObservations,
} from '../../../src/operations/observations';
import { saveObservation } from '../../../src/operations/saveObservation';
import { startApp } from '../../../src/operations/startApp';
import { deleteSurvey } from '../../../src/operations/surveys';
import { createTestRuntime, restartRuntime } from '../../support/createTestRuntime';
import { seedObservations, seedSurvey } from '../../support/factories';
import { importLibraryPhoto } from '../../support/importLibraryPhoto';
import { listReferencedFiles } from './storageState';

// Archive import has the same checks in tests/unit/archive/interruptedImport.test.ts.

const TABLES = ['surveys', 'observations', 'suggestions', 'drafts', 'deleted_observations'];
const RECORD_IDS = ['record-1', 'record-2'];
const DRAFT_ID = 'generated-1';
const SUGGESTION = { rank: 1, label: 'diptera', confidence: 0.5, modelVersion: 'test' };

const OPERATIONS = {
  'photo import': (runtime) => importLibraryPhoto(runtime, { surveyId: 'park' }),
  'draft update': (runtime) => storeDraftEdits(runtime, DRAFT_ID, { memo: 'メモ' }),
  'draft discard': (runtime) => discardDraft(runtime, DRAFT_ID),
  save: (runtime) => saveObservation(runtime, DRAFT_ID, { memo: 'メモ' }),
  edit: (runtime) => saveObservation(runtime, RECORD_IDS[0], { memo: 'メモ', suggestions: [SUGGESTION] }),
  move: (runtime) => saveObservation(runtime, RECORD_IDS[0], { surveyId: 'school' }),
  'bulk edit': (runtime) => updateObservations(runtime, RECORD_IDS, { weather: 'rain' }),
  'bulk move': (runtime) => updateObservations(runtime, RECORD_IDS, { surveyId: 'school' }),
  rename: (runtime) => renameObservationName(runtime, 'park', 'flowerName', 'キク', 'ノギク'),
  'record deletion': (runtime) => deleteObservations(runtime, RECORD_IDS),
  'survey deletion': (runtime) => deleteSurvey(runtime, 'park'),
};

/** Returns a device with two surveys, two records and one draft, whose ids are the same on each call. */
async function createSeededDevice() {
  const device = await createTestRuntime();
  let idCount = 0;
  device.services.generateId = () => `generated-${(idCount += 1)}`;
  await seedSurvey(device, '公園', { id: 'park' });
  await seedSurvey(device, '学校', { id: 'school' });
  await seedObservations(
    device,
    'park',
    RECORD_IDS.map((id) => ({ id, flowerName: 'キク' })),
  );
  await importLibraryPhoto(device, { surveyId: 'park' });
  device.fakes.clock.advance(1000);
  return device;
}

function dumpTables({ fakes }) {
  return TABLES.map((table) => fakes.database.query(`SELECT * FROM ${table} ORDER BY 1`));
}

/** Runs `operation` with `fault` at storage call `faultIndex`, then relaunches. A kill also stops every later call. */
async function runWithFault(operation, fault, faultIndex) {
  const device = await createSeededDevice();
  const { promise: killed, resolve: reportKill } = createDeferred();
  let callCount = null;
  const services = interceptStorageCalls(device.services, async () => {
    if (callCount === null) {
      return;
    }
    const callIndex = callCount++;
    if (fault === 'failure' && callIndex === faultIndex) {
      throw new Error(`injected failure at call ${callIndex}`);
    }
    if (fault === 'kill' && callIndex >= faultIndex) {
      reportKill('killed');
      await createDeferred().promise;
    }
  });
  const runtime = { ...(await startApp(services)), fakes: device.fakes };
  callCount = 0;
  const settled = operation(runtime).then(
    () => 'resolved',
    () => 'rejected',
  );
  const outcome = await Promise.race([settled, killed]);
  return { outcome, callCount, device: await restartRuntime(device) };
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

describe.each(['failure', 'kill'])('after a %s at each storage call', (fault) => {
  test.each(Object.entries(OPERATIONS))(
    '%s is complete or absent, with exactly the referenced files',
    async (_name, operation) => {
      const tablesBefore = dumpTables(await createSeededDevice());
      const faultlessRun = await runWithFault(operation, 'none');
      const tablesAfter = dumpTables(faultlessRun.device);
      const allowedTables = {
        resolved: [tablesAfter],
        rejected: [tablesBefore],
        killed: [tablesBefore, tablesAfter],
      };
      expect(tablesAfter).not.toEqual(tablesBefore);

      for (let faultIndex = 0; faultIndex < faultlessRun.callCount; faultIndex += 1) {
        const { outcome, device } = await runWithFault(operation, fault, faultIndex);

        expect(allowedTables[outcome]).toContainEqual(dumpTables(device));
        expect(device.fakes.fileSystem.listFiles()).toEqual(listReferencedFiles(device));
      }
    },
  );
});
