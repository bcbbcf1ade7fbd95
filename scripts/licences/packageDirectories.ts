import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { ROOT_DIRECTORY } from './components';

// A directory is relative to the repository root, such as `node_modules/@scope/name`.

const PACKAGE_DIRECTORY = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function runPackageCommand(commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Exports both release bundles and reads their source maps, because a dependency tree also holds build tools. */
function listBundledDirectories(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hanakuru-licences-'));
  try {
    const options = [
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
    ];
    runPackageCommand(['expo', 'export', ...options, '--output-dir', outputDirectory]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap(
        (fileName): string[] =>
          JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources,
      )
      .flatMap((sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the Expo modules whose native code is linked, whether or not the bundle imports them. */
function listLinkedDirectories(platform: 'apple' | 'android'): string[] {
  const output = runPackageCommand(['expo-modules-autolinking', 'search', '--platform', platform, '--json']);
  const modules: Record<string, { path: string }> = JSON.parse(output);
  return Object.values(modules).map((module) => path.posix.relative(ROOT_DIRECTORY, module.path));
}

export function listShippedDirectories(): string[] {
  return [
    ...new Set([
      ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
      ...listBundledDirectories(),
      ...listLinkedDirectories('apple'),
      ...listLinkedDirectories('android'),
    ]),
  ];
}
