import { clock as deviceClock } from '../../services/clock';
import { openSqlConnection } from '../../services/sqlConnection';
import { createClassifier } from '../../src/classifier/createClassifier';
import type { AppServices, Clock } from '../../types/services';
import { createFakeClassifier } from '../fakes/fakeClassifier';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createBrowserCamera } from './browserCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileSharing, createBrowserPdfRenderer } from './browserExports';
import { openBrowserFileSystem } from './browserFileSystem';
import { createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserFilePicker, createBrowserPhotoPicker } from './browserPickers';
import { BrowserSvgRasterizer } from './BrowserSvgRasterizer';
import { addFaults } from './faults';
import { loadLiteRtModel } from './liteRtModel';
import { getPreviewParameters } from './previewParameters';
import { seedRequestedSurveys } from './seedSurveys';

const SYSTEM_SETTINGS_MESSAGE = 'スマートフォンでは、ここで設定アプリがひらきます。';

/** Returns a clock that runs from `startTime`. */
function createShiftedClock(startTime: string): Clock {
  const shiftMs = Date.parse(startTime) - Date.now();
  return { ...deviceClock, getCurrentTime: () => new Date(Date.now() + shiftMs) };
}

function rejectModelLoad(): Promise<never> {
  return Promise.reject(new Error('the model parameter is failure'));
}

/** Builds the services that the URL parameters select, and seeds the requested surveys. */
export async function createPreviewServices(): Promise<AppServices> {
  const { platform, time, location, model } = getPreviewParameters();
  const clock = time ? createShiftedClock(time) : deviceClock;
  const fileSystem = await openBrowserFileSystem(platform);
  const imageProcessor = createBrowserImageProcessor(fileSystem);
  await seedRequestedSurveys(fileSystem);
  return addFaults({
    openSqlConnection,
    fileSystem,
    imageProcessor,
    clock,
    classifier:
      model === 'fixed'
        ? createFakeClassifier()
        : createClassifier({
            loadModel: model === 'failure' ? rejectModelLoad : loadLiteRtModel,
            imageProcessor,
            fileSystem,
          }),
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
    openSystemSettings: async () => window.alert(SYSTEM_SETTINGS_MESSAGE),
  });
}
