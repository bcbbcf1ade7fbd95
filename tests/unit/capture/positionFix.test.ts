import { POSITION_TIMEOUT_MS } from '../../../constants/limits';
import { createFakeJpeg } from '../../../dev/fakes/fakeJpeg';
import { GRANTED } from '../../../dev/fakes/permissionStates';
import { LOCATION_STRINGS } from '../../../src/data/strings/capture';
import { discardDraft, loadDraft } from '../../../src/operations/drafts';
import { importShot } from '../../../src/operations/importShot';
import { getCurrentLocation, MAX_FIX_AGE_MS } from '../../../src/operations/positionFix';
import { saveObservation } from '../../../src/operations/saveObservation';
import { createTestRuntime } from '../../support/createTestRuntime';
import { seedSurvey } from '../../support/factories';

let runtime;
let location;

beforeEach(async () => {
  runtime = await createTestRuntime();
  location = runtime.fakes.location;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getCurrentLocation', () => {
  test.each([
    ['denied', LOCATION_STRINGS.denied],
    ['disabled', LOCATION_STRINGS.disabled],
    ['error', LOCATION_STRINGS.unavailable],
  ])('explains the failure in mode %s', async (mode, userMessage) => {
    location.mode = mode;

    await expect(getCurrentLocation(runtime)).rejects.toMatchObject({ userMessage });
  });

  test('rejects a stale fix', async () => {
    const timestampMs = runtime.fakes.clock.getCurrentTime().getTime() - MAX_FIX_AGE_MS - 1;
    location.position = { ...location.position, timestampMs };

    await expect(getCurrentLocation(runtime)).rejects.toMatchObject({
      userMessage: LOCATION_STRINGS.unavailable,
    });
  });

  test('rejects the position 0, 0', async () => {
    location.position = { latitude: 0, longitude: 0, accuracyM: 5 };

    await expect(getCurrentLocation(runtime)).rejects.toMatchObject({
      userMessage: LOCATION_STRINGS.unavailable,
    });
  });

  test('starts the timeout after the permission answer', async () => {
    const answerDelayMs = 3 * POSITION_TIMEOUT_MS;
    location.mode = 'manual';
    location.requestPermission = () => new Promise((resolve) => setTimeout(resolve, answerDelayMs, GRANTED));

    const request = getCurrentLocation(runtime);
    await jest.advanceTimersByTimeAsync(answerDelayMs + POSITION_TIMEOUT_MS - 1);
    location.resolveFix();

    expect((await request).locationSource).toBe('device');
  });
});

describe('the fix of importShot', () => {
  let shot;

  beforeEach(async () => {
    const { fileSystem, clock } = runtime.fakes;
    const uri = fileSystem.createTemporaryUri('Camera', 'jpg');
    fileSystem.putFile(uri, createFakeJpeg());
    location.mode = 'manual';
    const target = { surveyId: (await seedSurvey(runtime)).id };
    shot = await importShot(runtime, { source: 'camera', uri, shotTime: clock.getCurrentTime() }, target);
  });

  async function deliverFix() {
    location.resolveFix();
    await shot.positionRequest;
    const draft = await runtime.database.read((sql) => loadDraft(sql, shot.observationId));
    return draft?.observation;
  }

  test('is stored in the draft', async () => {
    expect(await deliverFix()).toMatchObject({ latitude: 35.685175, locationSource: 'device' });
  });

  test('is stored in a record that was saved in the meantime', async () => {
    await saveObservation(runtime, shot.observationId, {});

    expect(await deliverFix()).toMatchObject({ latitude: 35.685175, locationSource: 'device' });
  });

  test('does not replace the typed position of a saved record', async () => {
    await saveObservation(runtime, shot.observationId, {
      position: { latitudeText: '43', longitudeText: '141', accuracyM: null, source: 'manual' },
    });

    expect(await deliverFix()).toMatchObject({ latitude: 43, locationSource: 'manual' });
  });

  test('does not recreate a discarded draft', async () => {
    await discardDraft(runtime, shot.observationId);

    expect(await deliverFix()).toBeUndefined();
  });

  test('is ignored after the timeout', async () => {
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await deliverFix()).toMatchObject({ latitude: null, locationSource: 'none' });
  });
});
