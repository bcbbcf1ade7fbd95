import { BEE_SUGGESTIONS } from '../../../dev/fakes/fakeClassifier';
import { findLatestDraft } from '../../../src/database/draftRepository';
import { StorageFullError } from '../../../src/domain/errors';
import { importPhoto } from '../../../src/operations/importPhoto';
import { pickLibraryPhoto } from '../../../src/operations/pickLibraryPhoto';
import { recoverPendingPick } from '../../../src/operations/recoverPendingPick';
import { createTestRuntime, restartRuntime } from '../../support/createTestRuntime';
import { seedSurvey } from '../../support/factories';

let runtime;
let target;

beforeEach(async () => {
  runtime = await createTestRuntime();
  target = { surveyId: (await seedSurvey(runtime)).id };
});

async function importLibraryPhoto(libraryPhoto = {}) {
  runtime.fakes.photoPicker.queuePhoto(libraryPhoto);
  const photo = await runtime.services.photoPicker.pickPhoto();
  return importPhoto(runtime, { source: 'library', ...photo }, target);
}

function readLatestDraft() {
  return runtime.database.read(findLatestDraft);
}

describe('importPhoto', () => {
  test('creates a draft with the suggestions, and no record', async () => {
    const observationId = await importLibraryPhoto();

    expect(await readLatestDraft()).toMatchObject({
      observation: { id: observationId },
      suggestions: BEE_SUGGESTIONS,
    });
    expect(runtime.fakes.database.query('SELECT id FROM observations')).toEqual([]);
  });

  test('writes the photo at 2048 pixels and its thumbnail, and releases the image', async () => {
    await importLibraryPhoto();

    expect(runtime.fakes.imageProcessor).toMatchObject({
      savedJpegs: [
        { width: 1536, height: 2048 },
        { width: 256, height: 256 },
      ],
      openImageCount: 0,
    });
  });

  test('deletes the temporary files', async () => {
    await importLibraryPhoto();

    expect(runtime.fakes.fileSystem.listFiles().filter((uri) => uri.includes('/cache/'))).toEqual([]);
  });

  test('keeps the photo through the cleanup of the next launch', async () => {
    await importLibraryPhoto();

    await restartRuntime(runtime);

    expect(runtime.fakes.fileSystem.listDocumentPaths()).toHaveLength(2);
  });

  test('leaves no file when the database is full', async () => {
    runtime.fakes.database.setFull(true);

    await expect(importLibraryPhoto()).rejects.toThrow(StorageFullError);

    expect(runtime.fakes.fileSystem.listFiles()).toEqual([]);
  });

  test('leaves no file when the draft cannot be written', async () => {
    target = { surveyId: 'deleted-survey' };

    await expect(importLibraryPhoto()).rejects.toThrow('FOREIGN KEY');

    expect(runtime.fakes.fileSystem.listFiles()).toEqual([]);
  });
});

describe('recoverPendingPick', () => {
  async function interruptPick(pendingPhoto) {
    runtime.fakes.photoPicker.queueInterruption();
    void pickLibraryPhoto(runtime, target);
    await runtime.database.read(async () => undefined);
    runtime.fakes.photoPicker.setPendingPhoto(pendingPhoto);
    runtime = await restartRuntime(runtime);
  }

  test('creates a draft with the carry-over of the interrupted pick', async () => {
    target.carryOver = { flowerName: 'タンポポ', weather: 'rain' };
    await interruptPick({});

    await recoverPendingPick(runtime);

    expect((await readLatestDraft()).observation).toMatchObject({
      surveyId: target.surveyId,
      ...target.carryOver,
    });
  });

  test('resolves without a draft when the photo is unreadable', async () => {
    await interruptPick({ bytes: new Uint8Array(3) });

    await recoverPendingPick(runtime);

    expect(await readLatestDraft()).toBeNull();
  });

  test('has nothing to recover after a completed pick', async () => {
    await pickLibraryPhoto(runtime, target);

    expect(runtime.fakes.database.query('SELECT * FROM pending_picks')).toEqual([]);
  });
});
