import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { CAMERA_STRINGS } from '../../data/strings/capture';
import { COMMON_STRINGS } from '../../data/strings/common';
import { useAppServices } from '../../hooks/useAppRuntime';

const CONTENT_BY_REASON = {
  requestable: {
    bubbleText: CAMERA_STRINGS.permissionBubble,
    title: CAMERA_STRINGS.permissionTitle,
    message: CAMERA_STRINGS.permissionAskMessage,
    buttonLabel: CAMERA_STRINGS.allowCamera,
    buttonIcon: 'camera-outline',
  },
  blocked: {
    bubbleText: CAMERA_STRINGS.permissionBubble,
    title: CAMERA_STRINGS.permissionTitle,
    message: CAMERA_STRINGS.permissionSettingsMessage,
    buttonLabel: CAMERA_STRINGS.openSettings,
    buttonIcon: 'settings-outline',
  },
  failed: {
    bubbleText: CAMERA_STRINGS.errorBubble,
    title: CAMERA_STRINGS.errorTitle,
    message: CAMERA_STRINGS.errorMessage,
    buttonLabel: COMMON_STRINGS.retry,
    buttonIcon: 'refresh',
  },
} as const;

interface CameraUnavailableProps {
  reason: keyof typeof CONTENT_BY_REASON;
  /** Called by the main button, which addresses `reason`. */
  onResolve(): void;
  onOpenLibrary(): void;
}

export function CameraUnavailable({
  reason,
  onResolve,
  onOpenLibrary,
}: CameraUnavailableProps): ReactElement {
  const { openSystemSettings } = useAppServices();
  const { buttonLabel, buttonIcon, ...texts } = CONTENT_BY_REASON[reason];
  return (
    <Screen title={CAMERA_STRINGS.title}>
      <EmptyState {...texts}>
        <Button label={buttonLabel} icon={buttonIcon} onPress={onResolve} />
        <Button
          label={CAMERA_STRINGS.openLibrary}
          icon="images-outline"
          variant="outlined"
          onPress={onOpenLibrary}
        />
        {reason === 'requestable' && (
          <TextButton
            label={CAMERA_STRINGS.openSettings}
            icon="settings-outline"
            onPress={openSystemSettings}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
