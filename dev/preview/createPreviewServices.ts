import { clock as deviceClock } from '../../services/clock';
import { openSqlConnection } from '../../services/sqlConnection';
import type { AppServices, Clock } from '../../types/services';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createBrowserCamera } from './browserCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileSharing, createBrowserPdfRenderer } from './browserExports';
import { openBrowserFileSystem } from './browserFileSystem';
import { createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserFilePicker, createBrowserPhotoPicker } from './browserPickers';
import { BrowserSvgRasterizer } from './BrowserSvgRasterizer';
import { addFaults } from './faults';
import { createPreviewClassifier } from './previewClassifier';
import { getPreviewParameters } from './previewParameters';
import { seedRequestedSurveys } from './seedSurveys';

const SYSTEM_SETTINGS_MESSAGE = 'スマートフォンでは、ここで設定アプリがひらきます。';

/** Returns a clock that runs from `startTime`. */
function createShiftedClock(startTime: string): Clock {
  const shiftMs = Date.parse(startTime) - Date.now();
  return { ...deviceClock, getCurrentTime: () => new Date(Date.now() + shiftMs) };
}

/** Builds the services that the URL parameters select, and seeds the requested surveys. */
export async function createPreviewServices(): Promise<AppServices> {
  const { os: platform, time, location } = getPreviewParameters();
  const clock = time ? createShiftedClock(time) : deviceClock;
  const fileSystem = await openBrowserFileSystem(platform);
  const imageProcessor = createBrowserImageProcessor(fileSystem);
  await seedRequestedSurveys(fileSystem);
  return addFaults({
    openSqlConnection,
    fileSystem,
    imageProcessor,
    clock,
    classifier: createPreviewClassifier(imageProcessor, fileSystem),
    photoPicker: createBrowserPhotoPicker(platform, fileSystem),
    camera: createBrowserCamera(fileSystem),
    location: createFakeLocation(clock, location === 'timeout' ? 'manual' : location),
    fileSharing: createBrowserFileSharing(platform, fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    pdfRenderer: createBrowserPdfRenderer(fileSystem),
    SvgRasterizer: BrowserSvgRasterizer,
    DateTimePicker: BrowserDateTimePicker,
    playHaptic: () => undefined,
    generateId: () => crypto.randomUUID(),
    keepScreenAwake: () => () => undefined,
    openSystemSettings: async () => window.alert(SYSTEM_SETTINGS_MESSAGE),
  });
}
