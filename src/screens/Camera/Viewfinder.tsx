import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '../../../constants/spacing';
import type { Size } from '../../../types/services';
import { FramingCorners } from '../../components/FramingCorners';
import { PhotoCaption } from '../../components/PhotoCaption';
import { PhotoProcessing } from '../../components/PhotoProcessing';
import { CAMERA_STRINGS } from '../../data/strings/capture';
import { getFitScale } from '../../domain/panZoom';
import { useLayoutSize } from '../../hooks/useLayoutSize';

// iOS crops the photo to the preview, so the preview keeps the sensor's ratio.
const PORTRAIT_RATIO: Size = { width: 3, height: 4 };
const LANDSCAPE_RATIO: Size = { width: 4, height: 3 };

/** The framing guide's share of the preview's short edge. */
const GUIDE_FRACTION = 0.66;

interface ViewfinderProps {
  isLandscape: boolean;
  /** Covers the preview while this photo is imported. */
  processingUri: string | null;
  /** Shown at the top of the preview. */
  notice: ReactNode;
  /** Receives the factor by which the distance between the fingers changed. */
  onPinch(scaleChange: number): void;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({
  isLandscape,
  processingUri,
  notice,
  onPinch,
  children,
}: ViewfinderProps): ReactElement {
  const [areaSize, measureArea] = useLayoutSize();
  const ratio = isLandscape ? LANDSCAPE_RATIO : PORTRAIT_RATIO;
  const scale = getFitScale(ratio, areaSize);
  const size = { width: ratio.width * scale, height: ratio.height * scale };
  const guideEdge = Math.min(size.width, size.height) * GUIDE_FRACTION;
  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => onPinch(scaleChange));

  return (
    <View onLayout={measureArea} style={styles.area}>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={[styles.preview, size]}>
          {children}
          {processingUri === null ? (
            <>
              <View style={{ width: guideEdge, height: guideEdge }}>
                <FramingCorners />
              </View>
              <View style={[styles.overlay, styles.top]}>{notice}</View>
              <View style={[styles.overlay, styles.bottom]}>
                <PhotoCaption text={CAMERA_STRINGS.framingHint} />
              </View>
            </>
          ) : (
            <PhotoProcessing uri={processingUri} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  preview: { position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, alignItems: 'center' },
  top: { top: SPACING.md },
  bottom: { bottom: SPACING.lg },
});
