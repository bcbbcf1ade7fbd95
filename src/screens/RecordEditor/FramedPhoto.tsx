import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import type { NormalizedRect, Size } from '../../../types/services';
import { FramingCorners } from '../../components/FramingCorners';
import { PHOTO_VIEWER_STRINGS } from '../../data/strings/recordEditor';
import { getFramedRegion } from '../../domain/framedRegion';
import { getFitScale, type Point } from '../../domain/panZoom';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePanZoom } from '../../hooks/usePanZoom';

/** Only the ratio matters. It applies until the photo has loaded. */
const DEFAULT_PHOTO_SIZE: Size = { width: 3, height: 4 };

/** At a scale of 1 the whole photo fits inside the frame. */
const MAX_SCALE = 12;
const DOUBLE_TAP_FACTOR = 2.5;

export interface FramedPhotoHandle {
  getRegion(): NormalizedRect;
  zoomBy(factor: number): void;
}

/** A photo that the user moves and zooms behind a square frame. */
export function FramedPhoto({ uri, ref }: { uri: string; ref: Ref<FramedPhotoHandle> }): ReactElement {
  const [stageSize, measureStage] = useLayoutSize();
  const [photoSize, setPhotoSize] = useState(DEFAULT_PHOTO_SIZE);
  const frameEdge = Math.min(stageSize.width, stageSize.height) - 2 * SPACING.xxl;
  const frameSize = { width: frameEdge, height: frameEdge };
  const marginX = (stageSize.width - frameEdge) / 2;
  const marginY = (stageSize.height - frameEdge) / 2;
  const fitScale = getFitScale(photoSize, frameSize);
  const contentSize = { width: photoSize.width * fitScale, height: photoSize.height * fitScale };
  const stageScale = getFitScale(contentSize, stageSize);
  // The frame is the viewport, so that every corner of the photo can be moved into it.
  const panZoom = usePanZoom({ contentSize, viewportSize: frameSize, minScale: 1, maxScale: MAX_SCALE });

  function centerOn(point: Point, scale: number): void {
    panZoom.moveTo({ x: frameEdge / 2 - point.x * scale, y: frameEdge / 2 - point.y * scale, scale });
  }

  function showWholePhoto(): void {
    centerOn({ x: contentSize.width / 2, y: contentSize.height / 2 }, stageScale);
  }

  const fillStage = useEffectEvent(showWholePhoto);
  useEffect(() => fillStage(), [stageScale, contentSize.width, contentSize.height]);

  useImperativeHandle(ref, () => ({
    getRegion: () => getFramedRegion(panZoom.getTransform(), contentSize, frameSize),
    zoomBy: (factor) => panZoom.zoomTo(panZoom.getTransform().scale * factor),
  }));

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd((point) => {
      const { scale } = panZoom.getTransform();
      if (scale < MAX_SCALE) {
        centerOn(panZoom.getContentPoint(point), Math.min(scale * DOUBLE_TAP_FACTOR, MAX_SCALE));
      } else {
        showWholePhoto();
      }
    });

  // Touches around the frame count too. iOS takes the margins from the view, and Android from each gesture.
  const hitSlop = { top: marginY, bottom: marginY, left: marginX, right: marginX };
  const gesture = Gesture.Race(panZoom.gesture, doubleTap);
  gesture.toGestureArray().forEach((member) => member.hitSlop(hitSlop));

  return (
    <View onLayout={measureStage} style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} hitSlop={hitSlop} style={[styles.frame, frameSize]}>
          <Animated.View style={panZoom.contentStyle}>
            <Image
              testID="framed-photo"
              source={{ uri }}
              accessible
              accessibilityLabel={PHOTO_VIEWER_STRINGS.photo}
              allowDownscaling={false}
              draggable={false}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
              onLoad={({ source: { width, height } }) => setPhotoSize({ width, height })}
            />
          </Animated.View>
          <FramingCorners />
        </View>
      </GestureDetector>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.mask,
          {
            borderLeftWidth: marginX,
            borderRightWidth: marginX,
            borderTopWidth: marginY,
            borderBottomWidth: marginY,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute' },
  mask: { borderColor: COLORS.scrim, pointerEvents: 'none' },
});
