import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import type { CaptureTarget } from '../../../types/capture';
import type { CameraHandle } from '../../../types/services';
import { Banner } from '../../components/Banner';
import { CarryOverCaption } from '../../components/CarryOverCaption';
import { clamp } from '../../domain/numbers';
import { useAppServices } from '../../hooks/useAppRuntime';
import { ShutterBar } from './ShutterBar';
import type { Shutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { ZoomControl } from './ZoomControl';

/** The pinch factor that covers the whole zoom range. */
const FULL_RANGE_PINCH_SCALE = 5;

interface LiveCameraProps {
  target: CaptureTarget;
  shutter: Shutter;
  onClearCarryOver(): void;
  onOpenLibrary(): void;
  onError(): void;
}

export function LiveCamera({
  target,
  shutter,
  onClearCarryOver,
  onOpenLibrary,
  onError,
}: LiveCameraProps): ReactElement {
  const { Preview } = useAppServices().camera;
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [zoom, setZoom] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const isLandscape = width > height;

  // The preview is unmounted while another screen covers it, and reports again when it is ready.
  if (!isFocused && isReady) {
    setIsReady(false);
  }

  function applyPinch(scaleChange: number): void {
    setZoom((current) => clamp(current + Math.log(scaleChange) / Math.log(FULL_RANGE_PINCH_SCALE), 0, 1));
  }

  const notice = shutter.errorMessage ? (
    <View style={styles.error}>
      <Banner tone="error" message={shutter.errorMessage} />
    </View>
  ) : (
    target.carryOver && <CarryOverCaption carryOver={target.carryOver} onClear={onClearCarryOver} />
  );

  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody]}>
      <Viewfinder
        isLandscape={isLandscape}
        processingUri={shutter.photoUri}
        notice={notice}
        onPinch={applyPinch}
      >
        {isFocused && (
          <Preview
            ref={cameraRef}
            zoom={zoom}
            style={StyleSheet.absoluteFill}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
      </Viewfinder>
      <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
        <ZoomControl zoom={zoom} onChange={(value) => setZoom(clamp(value, 0, 1))} />
        <ShutterBar
          isCameraReady={isReady}
          isBusy={shutter.isBusy}
          onShutter={() => cameraRef.current && shutter.release(cameraRef.current)}
          onOpenLibrary={onOpenLibrary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  controls: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  landscapeControls: { width: 260, justifyContent: 'center', gap: SPACING.xxl },
  error: { alignSelf: 'stretch' },
});
