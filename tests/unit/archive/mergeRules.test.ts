import { deleteObservations, updateObservations } from '../../../src/operations/observations';
import { deleteSurvey, renameSurvey } from '../../../src/operations/surveys';
import {
  createArchive,
  createDevice,
  exportFile,
  importFiles,
  readContents,
  RESTORE,
} from '../../support/archives';
import { createTestRuntime } from '../../support/createTestRuntime';
import { seedSurvey } from '../../support/factories';

const ID = 'record-1';
const POSITION = { latitude: 35.6, longitude: 139.7, locationAccuracyM: 5, locationSource: 'device' };

/** Returns a pupil's device with one record, and a teacher's device that has merged it. */
async function createClassDevices(firstRequest = {}) {
  const { runtime: pupil } = await createDevice([
    { id: ID, insectName: 'ハチ', observerName: '3班', ...POSITION },
  ]);
  const { runtime: teacher, survey } = await createDevice([], 'クラス');
  const merge = { mode: 'merge', surveyId: survey.id };
  const firstArchive = await exportFile(pupil, firstRequest);
  await importFiles(teacher, [firstArchive], merge);
  return { pupil, teacher, merge, firstArchive };
}

function editRecord(runtime, changes, delayMs = 1000) {
  runtime.fakes.clock.advance(delayMs);
  return updateObservations(runtime, [ID], changes);
}

async function getRecord(runtime) {
  return (await readContents(runtime)).records[0];
}

async function listSurveyNames(runtime) {
  return (await readContents(runtime)).surveys.map((survey) => survey.name).sort();
}

describe('records', () => {
  test('a merged record is in the chosen survey and keeps its observer', async () => {
    const { teacher, merge } = await createClassDevices();

    expect(await getRecord(teacher)).toMatchObject({ surveyId: merge.surveyId, observerName: '3班' });
  });

  test('a newer version replaces an imported record', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(pupil, { insectName: 'ミツバチ' });

    const report = await importFiles(teacher, [await exportFile(pupil)], merge);

    expect(report).toMatchObject({ addedCount: 0, updatedCount: 1, skippedCount: 0 });
    expect(await getRecord(teacher)).toEqual({ ...(await getRecord(pupil)), surveyId: merge.surveyId });
  });

  test('an older version does not replace a newer one', async () => {
    const { pupil, teacher, merge, firstArchive } = await createClassDevices();
    await editRecord(pupil, { insectName: 'ミツバチ' });

    await importFiles(teacher, [await exportFile(pupil), firstArchive], merge);

    expect((await getRecord(teacher)).insectName).toBe('ミツバチ');
  });

  test('a replaced record stays in the survey to which it was moved', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    const otherSurvey = await seedSurvey(teacher, '川原');
    await editRecord(teacher, { surveyId: otherSurvey.id });
    await editRecord(pupil, { insectName: 'ミツバチ' });

    await importFiles(teacher, [await exportFile(pupil)], merge);

    expect(await getRecord(teacher)).toMatchObject({ surveyId: otherSurvey.id, insectName: 'ミツバチ' });
  });

  test.each(['merge', 'restore'])('%s never overwrites a local correction', async (mode) => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(teacher, { insectName: 'ハナアブ' });
    await editRecord(pupil, { insectName: 'ミツバチ' }, 60_000);

    await importFiles(teacher, [await exportFile(pupil)], { ...merge, mode });

    expect((await getRecord(teacher)).insectName).toBe('ハナアブ');
  });

  test('a newer version does not replace a record that was created on this device', async () => {
    const { pupil, teacher } = await createClassDevices();
    await editRecord(teacher, { insectName: 'ハナアブ' });

    await importFiles(pupil, [await exportFile(teacher)], RESTORE);

    expect((await getRecord(pupil)).insectName).toBe('ハチ');
  });

  test('a correction stays protected after its backup is restored on a new device', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(teacher, { insectName: 'ハナアブ' });
    const newDevice = await createTestRuntime();
    await importFiles(newDevice, [await exportFile(teacher)], RESTORE);
    await editRecord(pupil, { memo: '黄色' }, 60_000);

    await importFiles(newDevice, [await exportFile(pupil)], merge);

    expect((await getRecord(newDevice)).insectName).toBe('ハナアブ');
  });

  test('a bulk edit that changes no value does not block a newer version', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(teacher, { weather: 'unknown' });
    await editRecord(pupil, { insectName: 'ミツバチ' });

    await importFiles(teacher, [await exportFile(pupil)], merge);

    expect((await getRecord(teacher)).insectName).toBe('ミツバチ');
  });

  test('an edit made after the clock was set back is a newer version', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(pupil, { insectName: 'ミツバチ' }, -60_000);

    await importFiles(teacher, [await exportFile(pupil)], merge);

    expect((await getRecord(teacher)).insectName).toBe('ミツバチ');
  });

  test('an archive replaces a missing photo and leaves no unreferenced file', async () => {
    const { runtime, observations } = await createDevice([{}]);
    const { fileSystem } = runtime.fakes;
    const expectedContents = await readContents(runtime);
    const archive = await exportFile(runtime);
    await fileSystem.deleteFile(fileSystem.getDocumentUri(observations[0].photoPath));

    await importFiles(runtime, [archive], RESTORE);

    expect(await readContents(runtime)).toEqual(expectedContents);
    expect(fileSystem.listDocumentPaths()).toHaveLength(2);
  });

  test('merging skips a record that was deleted here', async () => {
    const { teacher, merge, firstArchive } = await createClassDevices();
    await deleteObservations(teacher, [ID]);

    const report = await importFiles(teacher, [firstArchive], merge);

    expect(report).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  test('restoring recreates a deleted survey with its records and photos', async () => {
    const { runtime, survey } = await createDevice([{}, {}]);
    const expectedContents = await readContents(runtime);
    const archive = await exportFile(runtime);
    await deleteSurvey(runtime, survey.id);

    await importFiles(runtime, [archive], RESTORE);

    expect(await readContents(runtime)).toEqual(expectedContents);
  });

  test('the same file picked twice adds its records once', async () => {
    const archive = await createArchive([{}, {}]);

    const report = await importFiles(await createTestRuntime(), [archive, archive]);

    expect(report).toMatchObject({ addedCount: 2, skippedCount: 2 });
  });
});

describe('positions', () => {
  test('a newer version without positions keeps the stored coordinates', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(pupil, { insectName: 'ミツバチ' });

    await importFiles(teacher, [await exportFile(pupil, { includesLocation: false })], merge);

    expect(await getRecord(teacher)).toMatchObject({ insectName: 'ミツバチ', ...POSITION });
  });

  test('the same version with positions completes a record that came without them', async () => {
    const { pupil, teacher, merge } = await createClassDevices({ includesLocation: false });

    await importFiles(teacher, [await exportFile(pupil)], merge);

    expect(await getRecord(teacher)).toMatchObject(POSITION);
  });

  test('a newer version with positions can clear the coordinates', async () => {
    const { pupil, teacher, merge } = await createClassDevices();
    await editRecord(pupil, { latitude: null, longitude: null, locationSource: 'none' });

    await importFiles(teacher, [await exportFile(pupil)], merge);

    expect((await getRecord(teacher)).latitude).toBeNull();
  });
});

describe('surveys', () => {
  test('restored surveys whose name is taken get consecutive numbers', async () => {
    const { runtime } = await createDevice([], 'Park');

    await importFiles(runtime, [await createArchive([{}], 'park'), await createArchive([{}], 'PARK')]);

    expect(await listSurveyNames(runtime)).toEqual(['PARK (3)', 'Park', 'park (2)']);
  });

  test('a numbered name stays within the length limit', async () => {
    const name = '🐝'.repeat(60);
    const { runtime } = await createDevice([], name);

    const report = await importFiles(runtime, [await createArchive([{}], name)]);

    expect(report.renamedSurveys).toMatchObject([{ archivedName: name, name: `${'🐝'.repeat(56)} (2)` }]);
  });

  test('restoring keeps the local name of an existing survey', async () => {
    const { runtime, survey, observations } = await createDevice([{}]);
    const archive = await exportFile(runtime);
    await renameSurvey(runtime, survey.id, '川原');
    await deleteObservations(runtime, [observations[0].id]);

    await importFiles(runtime, [archive], RESTORE);

    expect(await listSurveyNames(runtime)).toEqual(['川原']);
  });

  test('restoring after a merge creates no empty survey', async () => {
    const { teacher, firstArchive } = await createClassDevices();

    await importFiles(teacher, [firstArchive], RESTORE);

    expect(await listSurveyNames(teacher)).toEqual(['クラス']);
  });

  test('a merge updates the activity time of its survey', async () => {
    const { runtime, survey } = await createDevice([], 'クラス');
    runtime.fakes.clock.setTime('2026-06-01T00:00:00Z');

    await importFiles(runtime, [await createArchive([{}])], { mode: 'merge', surveyId: survey.id });

    expect((await readContents(runtime)).surveys[0].updatedAt).toBe('2026-06-01T00:00:00.000Z');
  });
});
