import { BEE_SUGGESTIONS } from '../../../dev/fakes/fakeClassifier';
import { findLatestDraft } from '../../../src/database/draftRepository';
import { StorageFullError } from '../../../src/domain/errors';
import { pickLibraryPhoto } from '../../../src/operations/pickLibraryPhoto';
import { createTestRuntime, restartRuntime } from '../../support/createTestRuntime';
import { seedSurvey } from '../../support/factories';
import { importLibraryPhoto } from '../../support/importLibraryPhoto';

let runtime;
let target;

beforeEach(async () => {
  runtime = await createTestRuntime();
  target = { surveyId: (await seedSurvey(runtime)).id };
});

function readLatestDraft() {
  return runtime.database.read(findLatestDraft);
}

describe('importPhoto', () => {
  test('creates a draft with the suggestions, and no record', async () => {
    const observationId = await importLibraryPhoto(runtime, target);

    expect(await readLatestDraft()).toMatchObject({
      observation: { id: observationId },
      suggestions: BEE_SUGGESTIONS,
    });
    expect(runtime.fakes.database.query('SELECT id FROM observations')).toEqual([]);
  });

  test('writes the photo at 2048 pixels and its thumbnail', async () => {
    await importLibraryPhoto(runtime, target);

    expect(runtime.fakes.imageProcessor.savedJpegs).toMatchObject([
      { width: 1536, height: 2048 },
      { width: 256, height: 256 },
    ]);
  });

  test('releases the decoded image', async () => {
    await importLibraryPhoto(runtime, target);

    expect(runtime.fakes.imageProcessor.openImageCount).toBe(0);
  });

  test('deletes the temporary files', async () => {
    await importLibraryPhoto(runtime, target);

    expect(runtime.fakes.fileSystem.listFiles().filter((uri) => uri.includes('/cache/'))).toEqual([]);
  });

  test('keeps the photo through the cleanup of the next launch', async () => {
    await importLibraryPhoto(runtime, target);

    await restartRuntime(runtime);

    expect(runtime.fakes.fileSystem.listDocumentPaths()).toHaveLength(2);
  });

  test('leaves no file when the database is full', async () => {
    runtime.fakes.database.setFull(true);

    await expect(importLibraryPhoto(runtime, target)).rejects.toThrow(StorageFullError);

    expect(runtime.fakes.fileSystem.listFiles()).toEqual([]);
  });

  test('leaves no file when the draft cannot be written', async () => {
    target = { surveyId: 'deleted-survey' };

    await expect(importLibraryPhoto(runtime, target)).rejects.toThrow('FOREIGN KEY');

    expect(runtime.fakes.fileSystem.listFiles()).toEqual([]);
  });
});

describe('the recovery of a pending pick', () => {
  async function relaunchDuringPick(pendingPhoto) {
    runtime.fakes.photoPicker.queueInterruption();
    void pickLibraryPhoto(runtime, target);
    await runtime.database.read(async () => undefined);
    runtime.fakes.photoPicker.setPendingPhoto(pendingPhoto);
    runtime = await restartRuntime(runtime);
  }

  test('creates a draft with the carry-over of the interrupted pick', async () => {
    target.carryOver = { flowerName: 'タンポポ', weather: 'rain' };
    await relaunchDuringPick({});

    expect((await readLatestDraft()).observation).toMatchObject({
      surveyId: target.surveyId,
      ...target.carryOver,
    });
  });

  test('creates no draft when the photo is unreadable', async () => {
    await relaunchDuringPick({ bytes: new Uint8Array(3) });

    expect(await readLatestDraft()).toBeNull();
  });

  test('has nothing to recover after a completed pick', async () => {
    await pickLibraryPhoto(runtime, target);

    expect(runtime.fakes.database.query('SELECT * FROM pending_picks')).toEqual([]);
  });
});
