import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { createClassifier } from '../src/classifier/createClassifier';
import type { AppServices } from '../types/services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { camera } from './camera';
import { clock } from './clock';
import { createFilePicker } from './filePicker';
import { createFileSharing } from './fileSharing';
import { createFileSystem } from './fileSystem';
import { playHaptic } from './haptics';
import { imageProcessor } from './imageProcessor';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keepScreenAwake } from './keepAwake';
import { location } from './location';
import { loadModel } from './modelRunner';
import { pdfRenderer } from './pdfRenderer';
import { photoPicker } from './photoPicker';
import { openSqlConnection } from './sqlConnection';
import { SvgRasterizer } from './SvgRasterizer';

export function createDeviceServices(): AppServices {
  const fileSystem = createFileSystem();
  return {
    openSqlConnection,
    fileSystem,
    imageProcessor,
    photoPicker,
    camera,
    location,
    classifier: createClassifier({ loadModel, imageProcessor, fileSystem }),
    fileSharing: createFileSharing(fileSystem),
    filePicker: createFilePicker(fileSystem),
    pdfRenderer,
    SvgRasterizer,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    clock,
    playHaptic,
    keepScreenAwake,
    generateId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
  };
}
