import { interceptStorageCalls } from '../../../dev/fakes/interceptStorageCalls';
import { COMMON_STRINGS } from '../../../src/data/strings/common';
import { CancellationError } from '../../../src/operations/progress';
import { startApp } from '../../../src/operations/startApp';
import { createArchive, importFiles, readContents, RESTORE } from '../../support/archives';
import { createTestRuntime, restartRuntime } from '../../support/createTestRuntime';

const SEEDS = [{}, {}];
const ABSENT = { surveyCount: 0, photoCount: 0, fileCount: 0 };
const WHOLE = { surveyCount: 1, photoCount: SEEDS.length, fileCount: 2 * SEEDS.length };

async function countContents(runtime) {
  const { surveys, records } = await readContents(runtime);
  expect(records.filter((record) => !record.photo)).toEqual([]);
  return {
    surveyCount: surveys.length,
    photoCount: records.length,
    fileCount: runtime.fakes.fileSystem.listDocumentPaths().length,
  };
}

/** Imports `archive` with `interrupt` in place of storage call `callIndex`, then launches the app again. */
async function importWithInterruption(archive, callIndex, interrupt) {
  const device = await createTestRuntime();
  let callCount = Number.NEGATIVE_INFINITY;
  let stopWaiting;
  const killed = new Promise((resolve) => (stopWaiting = resolve));
  const services = interceptStorageCalls(device.services, () => {
    callCount += 1;
    return callCount === callIndex ? interrupt(stopWaiting) : undefined;
  });
  const runtime = { ...(await startApp(services)), fakes: device.fakes };
  callCount = -1;

  const report = await Promise.race([importFiles(runtime, [archive]), killed]);

  const isInterrupted = callCount >= callIndex;
  const relaunched = await restartRuntime(device);
  return { isInterrupted, report, contents: await countContents(relaunched) };
}

async function interruptEveryCall(interrupt) {
  const archive = await createArchive(SEEDS);
  const outcomes = [];
  do {
    outcomes.push(await importWithInterruption(archive, outcomes.length, interrupt));
  } while (outcomes.at(-1).isInterrupted);
  return outcomes;
}

test('a failure of any storage call leaves the archive whole or absent, as reported', async () => {
  const outcomes = await interruptEveryCall(() => Promise.reject(new Error('injected failure')));

  expect(outcomes.map(({ contents }) => contents)).toEqual(
    outcomes.map(({ report }) => (report.failedFiles.length > 0 ? ABSENT : WHOLE)),
  );
});

test('a process kill at any storage call leaves the archive whole or absent', async () => {
  const outcomes = await interruptEveryCall((stopWaiting) => new Promise(() => stopWaiting()));

  const distinctContents = new Set(outcomes.map(({ contents }) => JSON.stringify(contents)));
  expect([...distinctContents].map((json) => JSON.parse(json))).toEqual([ABSENT, WHOLE]);
});

test('a disk that fills up after the first photo is reported and leaves nothing', async () => {
  const runtime = await createTestRuntime();
  const progress = {
    report: async (fraction) => void (fraction > 0 && runtime.fakes.fileSystem.setAvailableBytes(0)),
  };

  const report = await importFiles(runtime, [await createArchive(SEEDS)], RESTORE, progress);

  expect(report.failedFiles).toMatchObject([{ message: COMMON_STRINGS.storageFull }]);
  expect(await countContents(runtime)).toEqual(ABSENT);
});

test.each([
  ['photos', 0.7],
  ['transaction', 0.98],
])(
  "cancelling during the second archive's %s keeps only the first archive",
  async (_step, cancelFraction) => {
    const runtime = await createTestRuntime();
    const files = [await createArchive(SEEDS, 'A'), await createArchive(SEEDS, 'B')];
    const progress = {
      async report(fraction) {
        if (fraction > cancelFraction) {
          throw new CancellationError();
        }
      },
    };

    const report = await importFiles(runtime, files, RESTORE, progress);

    expect(report).toMatchObject({ importedFileCount: 1, cancelledFileCount: 1, failedFiles: [] });
    expect(await countContents(runtime)).toEqual(WHOLE);
  },
);
