import { useEffect, useEffectEvent } from 'react';
import { PixelRatio, type ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import {
  clampTransform,
  getOffsetRange,
  toContentPoint,
  zoomTransform,
  type PanZoomLimits,
  type Point,
  type Transform,
} from '../domain/panZoom';

const TIMING = { duration: 220 };

interface PanZoomOptions extends PanZoomLimits {
  /** Defaults to `minScale`. */
  initialScale?: number;
}

export interface PanZoom {
  /** For a GestureDetector around the viewport. Add taps with `Gesture.Race(gesture, tap)`. */
  gesture: SimultaneousGesture;
  /** For an Animated.View inside the viewport. It positions that view and gives it `contentSize`. */
  contentStyle: [ViewStyle, ReturnType<typeof useAnimatedStyle<ViewStyle>>];
  /** For worklets. */
  transform: DerivedValue<Transform>;
  initialTransform: Transform;
  getTransform(): Transform;
  /** Maps a viewport point, such as a tap's, to content coordinates. */
  getContentPoint(viewportPoint: Point): Point;
  /** Animates to `scale` around `focalPoint`, which defaults to the viewport's centre. */
  zoomTo(scale: number, focalPoint?: Point): void;
  /** Animates to the nearest transform to `target` that the limits allow. */
  moveTo(target: Transform): void;
}

/**
 * Pinch, pan and programmatic zoom of content inside a viewport. The view starts at the top of the content, and
 * returns there when `contentSize` or `initialScale` changes.
 */
export function usePanZoom({ initialScale: requestedScale, ...limits }: PanZoomOptions): PanZoom {
  const { contentSize, viewportSize } = limits;
  const initialScale = requestedScale ?? limits.minScale;
  const initialTransform = clampTransform({ x: 0, y: 0, scale: initialScale }, limits);
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);
  const transform = useDerivedValue(() => ({ x: x.get(), y: y.get(), scale: scale.get() }));

  function getTransform(): Transform {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setTransform(next: Transform): void {
    'worklet';
    x.set(next.x);
    y.set(next.y);
    scale.set(next.scale);
  }

  function moveTo(target: Transform): void {
    const next = clampTransform(target, limits);
    x.set(withTiming(next.x, TIMING));
    y.set(withTiming(next.y, TIMING));
    scale.set(withTiming(next.scale, TIMING));
  }

  const applyLimits = useEffectEvent(() => setTransform(clampTransform(getTransform(), limits)));
  useEffect(() => applyLimits(), [viewportSize.width, viewportSize.height]);

  const resetTransform = useEffectEvent(() => setTransform(initialTransform));
  useEffect(() => resetTransform(), [contentSize.width, contentSize.height, initialScale]);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      setTransform(
        zoomTransform(getTransform(), scale.get() * scaleChange, { x: focalX, y: focalY }, limits),
      );
    });

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    // Setting a shared value cancels its animation, so a touch stops a fling.
    .onBegin(() => setTransform(getTransform()))
    .onChange(({ changeX, changeY }) => {
      setTransform(
        clampTransform({ x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() }, limits),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      const xRange = getOffsetRange(contentSize.width * scale.get(), viewportSize.width);
      const yRange = getOffsetRange(contentSize.height * scale.get(), viewportSize.height);
      x.set(withDecay({ velocity: velocityX, clamp: xRange }));
      y.set(withDecay({ velocity: velocityY, clamp: yRange }));
    });

  // An offset between device pixels would blur the content.
  const pixelRatio = PixelRatio.get();
  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: Math.round(x.get() * pixelRatio) / pixelRatio },
      { translateY: Math.round(y.get() * pixelRatio) / pixelRatio },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    contentStyle: [
      {
        position: 'absolute',
        left: 0,
        top: 0,
        width: contentSize.width,
        height: contentSize.height,
        transformOrigin: 'left top',
      },
      animatedStyle,
    ],
    transform,
    initialTransform,
    getTransform,
    getContentPoint: (viewportPoint) => toContentPoint(viewportPoint, getTransform()),
    zoomTo: (nextScale, focalPoint = { x: viewportSize.width / 2, y: viewportSize.height / 2 }) =>
      moveTo(zoomTransform(getTransform(), nextScale, focalPoint, limits)),
    moveTo,
  };
}
