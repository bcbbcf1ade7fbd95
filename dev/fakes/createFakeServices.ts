import { randomUUID } from 'node:crypto';

import type { AppServices, HapticKind } from '../../types/services';
import type { DevicePlatform } from './devicePlatform';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClassifier, type FakeClassifier } from './fakeClassifier';
import { createFakeClock, type FakeClock } from './fakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeImageProcessor, type FakeImageProcessor } from './fakeImageProcessor';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakePdfRenderer, type FakePdfRenderer } from './fakePdfRenderer';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakeSvgRasterizer, type FakeSvgRasterizer } from './fakeSvgRasterizer';
import { createMemoryDatabase, type MemoryDatabase } from './memoryDatabase';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';

export interface FakeServicesOptions {
  platform?: DevicePlatform;
  /** A database file to open and modify, instead of a new database in memory. */
  databasePath?: string;
}

/** The objects behind the services, with their controls and recorded calls. */
export interface Fakes {
  database: MemoryDatabase;
  fileSystem: MemoryFileSystem;
  imageProcessor: FakeImageProcessor;
  photoPicker: FakePhotoPicker;
  camera: FakeCamera;
  location: FakeLocation;
  classifier: FakeClassifier;
  fileSharing: FakeFileSharing;
  filePicker: FakeFilePicker;
  pdfRenderer: FakePdfRenderer;
  svgRasterizer: FakeSvgRasterizer;
  clock: FakeClock;
  playedHaptics: HapticKind[];
  wakeLockCount: number;
  systemSettings: { openCount: number };
}

export interface FakeDevice {
  services: AppServices;
  fakes: Fakes;
}

/** Returns an empty device on which every permission is granted and every operation succeeds. */
export function createFakeServices({ platform = 'ios', databasePath }: FakeServicesOptions = {}): FakeDevice {
  const clock = createFakeClock();
  const fileSystem = createMemoryFileSystem(platform);
  const serviceFakes = {
    clock,
    fileSystem,
    imageProcessor: createFakeImageProcessor(platform, fileSystem),
    photoPicker: createFakePhotoPicker(fileSystem),
    camera: createFakeCamera(fileSystem),
    location: createFakeLocation(clock),
    classifier: createFakeClassifier(),
    fileSharing: createFakeFileSharing(platform, fileSystem),
    filePicker: createFakeFilePicker(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem),
  };
  const fakes: Fakes = {
    ...serviceFakes,
    database: createMemoryDatabase(databasePath),
    svgRasterizer: createFakeSvgRasterizer(),
    playedHaptics: [],
    wakeLockCount: 0,
    systemSettings: { openCount: 0 },
  };
  const services: AppServices = {
    ...serviceFakes,
    openSqlConnection: () => fakes.database.openConnection(),
    SvgRasterizer: fakes.svgRasterizer.Component,
    DateTimePicker: FakeDateTimePicker,
    playHaptic: (kind) => void fakes.playedHaptics.push(kind),
    keepScreenAwake() {
      fakes.wakeLockCount += 1;
      return () => void (fakes.wakeLockCount -= 1);
    },
    generateId: () => randomUUID(),
    async openSystemSettings() {
      fakes.systemSettings.openCount += 1;
    },
  };
  return { services, fakes };
}
