import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns a new directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'hanakuru-release-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an installed Expo command offline and returns its standard output. Throws when it fails. */
export function runExpoCommand(command: string, commandArguments: string[], workingDirectory = PROJECT_ROOT) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), commandArguments, {
    cwd: workingDirectory,
    // Jest sets NODE_ENV to `test`, which would select Babel's test configuration.
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}
