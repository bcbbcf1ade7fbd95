import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { CaptureTarget } from '../../../types/capture';
import type { CameraHandle } from '../../../types/services';
import { CAMERA_STRINGS } from '../../data/strings/capture';
import { AppError } from '../../domain/errors';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { discardDraft } from '../../operations/drafts';
import { importShot } from '../../operations/importShot';
import { writeWithStorageCheck } from '../../operations/storage';
import { finishLocating, startLocating } from '../../store/captureSlice';

export interface Shutter {
  /** Takes a photo with `camera`, imports it and opens the editor. */
  release(camera: CameraHandle): void;
  isBusy: boolean;
  /** The photo that is being imported. */
  photoUri: string | null;
  errorMessage: string | null;
}

export function useShutter(target: CaptureTarget): Shutter {
  const runtime = useAppRuntime();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const action = useAsyncAction();
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  async function takePhoto(camera: CameraHandle): Promise<string> {
    return writeWithStorageCheck(runtime.services.fileSystem, 0, () =>
      camera.takePhoto().catch((cause) => {
        throw new AppError(`takePhoto failed: ${cause}`, CAMERA_STRINGS.captureFailed, { cause });
      }),
    );
  }

  async function captureRecord(camera: CameraHandle): Promise<void> {
    const shotTime = runtime.services.clock.getCurrentTime();
    const uri = await takePhoto(camera);
    setPhotoUri(uri);
    const { observationId, positionRequest } = await importShot(
      runtime,
      { source: 'camera', uri, shotTime },
      target,
    );
    if (!navigation.isFocused()) {
      await discardDraft(runtime, observationId);
      return;
    }
    dispatch(startLocating(observationId));
    void positionRequest.then(() => dispatch(finishLocating(observationId)));
    navigation.navigate('RecordEditor', { observationId });
  }

  return {
    release: (camera) => void action.run(() => captureRecord(camera).finally(() => setPhotoUri(null))),
    isBusy: action.isRunning,
    photoUri,
    errorMessage: action.errorMessage,
  };
}
