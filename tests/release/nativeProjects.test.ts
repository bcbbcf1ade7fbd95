import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand } from './expoCli';

const JAPANESE_TEXT = /[ぁ-ん]/;

// Prebuild writes into the project and can edit package.json, so it runs on a copy.
const projectCopy = createTemporaryDirectory();

function readProjectFile(relativePath) {
  return readFileSync(path.resolve(projectCopy, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.readXMLAsync({ path: path.resolve(projectCopy, 'android/app/src', relativePath) });
}

function runAutolinking(command) {
  const commandArguments = [command, '--platform', 'android', '--json'];
  return JSON.parse(runExpoCommand('expo-modules-autolinking', commandArguments, projectCopy));
}

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(projectCopy, entry), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  runExpoCommand('expo', ['prebuild', '--no-install'], projectCopy);
});

describe('Android', () => {
  let expoLinking;
  let libraryDirectories;

  beforeAll(() => {
    expoLinking = runAutolinking('resolve');
    const reactNativeLibraries = Object.values(runAutolinking('react-native-config').dependencies);
    libraryDirectories = [
      ...expoLinking.modules.flatMap((module) => module.projects),
      ...reactNativeLibraries.map((library) => library.platforms.android),
    ].map((project) => project.sourceDir);
  });

  /** Merges the manifests of the app and the linked npm libraries. Maven dependencies are not visible here. */
  async function listPermissions(buildType) {
    const manifestPaths = [
      'main/AndroidManifest.xml',
      `${buildType}/AndroidManifest.xml`,
      ...libraryDirectories
        .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
        .filter(existsSync),
    ];
    const manifests = await Promise.all(manifestPaths.map(readAndroidXml));
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const getName = (entry) => entry['android:name'].replace('android.permission.', '');
    const removedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
    return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
  }

  async function readApplicationElement() {
    return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidXml('main/AndroidManifest.xml'));
  }

  test('the release build has only the documented permissions, without INTERNET or RECORD_AUDIO', async () => {
    expect(await listPermissions('release')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
    ]);
  });

  test('the debug build keeps INTERNET, to reach Metro', async () => {
    expect(await listPermissions('debug')).toContain('INTERNET');
  });

  test('expo-camera is built from source with its ML Kit dependencies switched off', () => {
    expect(expoLinking.configuration.buildFromSource).toContain('expo-camera');
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^expo\.camera\.barcode-scanner-enabled=false$/m,
    );
  });

  test('every ML Kit dependency is debug-only or under that switch', () => {
    const dependencyLines = libraryDirectories
      .flatMap((directory) => ['build.gradle', 'build.gradle.kts'].map((name) => path.join(directory, name)))
      .filter(existsSync)
      .flatMap(
        (gradlePath) => readProjectFile(gradlePath).match(/^.*(mlkit|play-services-code-scanner).*$/gm) ?? [],
      );

    expect(dependencyLines).not.toEqual([]);
    expect(dependencyLines.filter((line) => !/debugOnly|barcodeDependencyConfiguration/.test(line))).toEqual(
      [],
    );
  });

  test('backup is switched off', async () => {
    expect((await readApplicationElement()).$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the files directory', async (section) => {
    const resourceName = (await readApplicationElement()).$['android:dataExtractionRules'].replace('@', '');

    const rules = await readAndroidXml(`main/res/${resourceName}.xml`);

    expect(rules['data-extraction-rules'][section][0].exclude).toContainEqual({
      $: { domain: 'file', path: '.' },
    });
  });

  test('only phones are locked to portrait', async () => {
    const [activity] = (await readApplicationElement()).activity;
    const activitySource = readProjectFile(
      AndroidConfig.Paths.getProjectFilePath(projectCopy, 'MainActivity'),
    );

    expect(activity.$['android:screenOrientation']).toBeUndefined();
    expect(activitySource).toMatch(/smallestScreenWidthDp < 600\) \{\s+requestedOrientation = \S+_PORTRAIT/);
  });
});

describe('iOS', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = plist.parse(
      readProjectFile(path.join(IOSConfig.Paths.getSourceRoot(projectCopy), 'Info.plist')),
    );
  });

  test('the app cannot request the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('every purpose string of the release build is Japanese', () => {
    // expo-dev-launcher removes this key from release builds.
    const purposeKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(purposeKeys).toEqual(
      expect.arrayContaining(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']),
    );
    expect(purposeKeys.filter((key) => !JAPANESE_TEXT.test(infoPlist[key]))).toEqual([]);
  });

  test('the app adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('system controls use Japanese', () => {
    expect(infoPlist).toMatchObject({ CFBundleDevelopmentRegion: 'ja', CFBundleLocalizations: ['ja'] });
  });

  test('the documents directory is excluded from backup at launch', () => {
    expect(IOSConfig.Paths.getAppDelegate(projectCopy).contents).toMatch(
      /didFinishLaunchingWithOptions[^}]+URL\.documentsDirectory[^}]+isExcludedFromBackup = true/,
    );
  });

  test('only phones are locked to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});
