import { useEffect, useState, type ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import { DarkScreen } from '../../components/DarkScreen';
import { OverlayIconButton } from '../../components/OverlayIconButton';
import { CAMERA_STRINGS } from '../../data/strings/capture';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSurvey } from '../../hooks/useSurvey';
import type { ScreenProps } from '../../navigation/routes';
import { CameraUnavailable } from './CameraUnavailable';
import { LiveCamera } from './LiveCamera';
import { useCameraPermission } from './useCameraPermission';
import { useShutter } from './useShutter';

export function CameraScreen({ navigation, route: { params: target } }: ScreenProps<'Camera'>): ReactElement {
  const { openSystemSettings } = useAppServices();
  const survey = useSurvey(target.surveyId);
  const { permission, requestPermission } = useCameraPermission();
  const shutter = useShutter(target);
  const [hasFailed, setHasFailed] = useState(false);

  // Leaving while a shot is being stored would discard it.
  useAndroidBackButton(() => undefined, shutter.isBusy);
  useEffect(() => navigation.setOptions({ gestureEnabled: !shutter.isBusy }), [navigation, shutter.isBusy]);

  function openLibrary(): void {
    navigation.navigate('PhotoImport', target);
  }

  if (permission !== null && permission.status !== 'granted') {
    return permission.canAskAgain ? (
      <CameraUnavailable reason="requestable" onResolve={requestPermission} onOpenLibrary={openLibrary} />
    ) : (
      <CameraUnavailable reason="blocked" onResolve={openSystemSettings} onOpenLibrary={openLibrary} />
    );
  }
  if (hasFailed) {
    return (
      <CameraUnavailable reason="failed" onResolve={() => setHasFailed(false)} onOpenLibrary={openLibrary} />
    );
  }
  return (
    <DarkScreen
      title={survey?.name ?? ''}
      closeLabel={CAMERA_STRINGS.close}
      onClose={navigation.goBack}
      rightAction={
        <OverlayIconButton
          icon="help"
          label={CAMERA_STRINGS.openGuide}
          color={COLORS.textPrimary}
          isDisabled={shutter.isBusy}
          onPress={() => navigation.navigate('Guide')}
        />
      }
    >
      {permission !== null && (
        <LiveCamera
          target={target}
          shutter={shutter}
          onClearCarryOver={() => navigation.setParams({ carryOver: undefined })}
          onOpenLibrary={openLibrary}
          onError={() => setHasFailed(true)}
        />
      )}
    </DarkScreen>
  );
}
