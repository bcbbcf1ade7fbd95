import { strToU8, unzipSync, zipSync } from 'fflate';

import { createDevice, exportFile, importFiles, readContents } from '../../support/archives';
import { createTestRuntime } from '../../support/createTestRuntime';

const METADATA = strToU8('metadata');

/** `表` in Shift_JIS. Its second byte is a backslash. */
const SHIFT_JIS_NAME = '\x95\x5c';

function renameEntries(entries, rename) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
}

function zipLikeMacOs(entries) {
  const metadataNames = Object.keys(entries).map(
    (name) => `__MACOSX/みどり公園/${name.replace(/[^/]+$/, '._$&')}`,
  );
  return zipSync({
    'みどり公園/': new Uint8Array(0),
    'みどり公園/.DS_Store': METADATA,
    ...Object.fromEntries(metadataNames.map((name) => [name, METADATA])),
    ...renameEntries(entries, (name) => `みどり公園/${name}`),
  });
}

function zipLikeWindowsExplorer(entries) {
  const bytes = zipSync(
    renameEntries({ ...entries, 'photos/Thumbs.db': METADATA }, (name) => `XXXX/${name}`),
  );
  const text = Buffer.from(bytes)
    .toString('latin1')
    .replaceAll('XXXX/', `${SHIFT_JIS_NAME.repeat(2)}/`);
  return Buffer.from(text, 'latin1');
}

function zipLikePowerShell(entries) {
  return zipSync(renameEntries(entries, (name) => `backup\\${name.replaceAll('/', '\\')}`));
}

function zipAfterSavingInEditors(entries) {
  const manifest = JSON.stringify(JSON.parse(Buffer.from(entries['manifest.json']).toString()), null, 2);
  return zipSync({
    ...entries,
    'manifest.json': strToU8(`\uFEFF${manifest.replaceAll('\n', '\r\n')}`),
    'records.csv': strToU8('saved;by;a;spreadsheet'),
  });
}

test.each([
  ['on macOS', zipLikeMacOs],
  ['by Windows Explorer', zipLikeWindowsExplorer],
  ['by PowerShell', zipLikePowerShell],
  ['after its text files were saved in editors', zipAfterSavingInEditors],
])('an archive that was zipped again %s imports like the original', async (_tool, zipEntries) => {
  const { runtime: source } = await createDevice([{ memo: 'メモ' }, {}]);
  const bytes = zipEntries(unzipSync((await exportFile(source)).bytes));
  const runtime = await createTestRuntime();

  await importFiles(runtime, [{ fileName: 'repacked.zip', bytes }]);

  expect(await readContents(runtime)).toEqual(await readContents(source));
});
