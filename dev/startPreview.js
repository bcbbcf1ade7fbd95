const { spawn } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const port = process.env.PREVIEW_PORT ?? '8081';

// Expo serves this directory at the root, so the page loads the model's runtime from /litert/.
const publicDirectory = path.join('.expo', 'public');
const runtimeDirectory = path.resolve(require.resolve('@litertjs/core'), '../../wasm');
fs.cpSync(runtimeDirectory, path.join(__dirname, publicDirectory, 'litert'), { recursive: true });

console.log(`Preview: http://localhost:${port}`);
console.log(`With sample surveys: http://localhost:${port}/?sample=class`);

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', port],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_FOLDER: publicDirectory,
      // Without these, Expo contacts its servers, downloads React Native DevTools and opens a browser.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  },
);
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
