import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const baseURL = `http://localhost:${process.env.PREVIEW_PORT ?? 8081}`;

// A run empties its output directory, so concurrent runs need one each. Workers inherit the variable.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

/** Returns undefined when none is on PATH; Playwright then uses the Chromium that it installed. */
function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
}

export default defineConfig({
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--lang=ja-JP'],
    },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
