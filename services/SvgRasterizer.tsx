import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { type Svg, SvgAst } from 'react-native-svg';

import type { Size, SvgRasterizerProps } from '../types/services';
import { parseSvgDocument } from './svgDocument';

/** The library never calls back when the native view is missing or is not drawn. */
export const RASTERIZE_TIMEOUT_MS = 20_000;

/** A 100 MB bitmap at 4 bytes a pixel. A failed allocation ends the process instead of giving an error. */
const MAX_PIXEL_COUNT = 25_000_000;

function getNativeSizes(pixelSize: Size): { viewSize: Size; outputSize: Size } {
  // Android fits the viewBox to the output size, in pixels. Its view only has to be drawn once.
  if (Platform.OS === 'android') {
    return { viewSize: { width: 1, height: 1 }, outputSize: pixelSize };
  }
  // iOS fits the viewBox to the view. Both sizes are whole points, so the PNG can be up to 2 pixels larger.
  const pointSize = {
    width: Math.ceil(pixelSize.width / PixelRatio.get()),
    height: Math.ceil(pixelSize.height / PixelRatio.get()),
  };
  return { viewSize: pointSize, outputSize: pointSize };
}

export function SvgRasterizer({
  svgXml,
  width,
  height,
  onComplete,
  onError,
}: SvgRasterizerProps): ReactElement {
  const svgRef = useRef<Svg>(null);
  const [ast] = useState(() => (width * height <= MAX_PIXEL_COUNT ? parseSvgDocument(svgXml) : null));
  const [outcome, setOutcome] = useState<string | Error | null>(() =>
    ast ? null : new Error(`svgXml is malformed, or ${width}×${height} exceeds ${MAX_PIXEL_COUNT} pixels`),
  );
  const { viewSize, outputSize } = getNativeSizes({ width, height });

  const reportOutcome = useEffectEvent((result: string | Error) =>
    typeof result === 'string' ? onComplete(result) : onError(result),
  );

  useEffect(() => {
    if (outcome !== null) {
      reportOutcome(outcome);
      return;
    }
    const timer = setTimeout(
      () => setOutcome(new Error(`toDataURL did not call back within ${RASTERIZE_TIMEOUT_MS} ms`)),
      RASTERIZE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [outcome]);

  function requestPng(): void {
    // iOS calls back without an argument when encoding fails.
    svgRef.current?.toDataURL((pngBase64?: string) => {
      setOutcome((firstOutcome) => firstOutcome ?? (pngBase64 || new Error('toDataURL returned no data')));
    }, outputSize);
  }

  return (
    <View testID="svg-rasterizer" style={styles.container} aria-hidden onLayout={requestPng}>
      {/* Without "none", rounding to points would leave a transparent strip at one edge. */}
      <SvgAst ast={ast} override={{ ...viewSize, ref: svgRef, preserveAspectRatio: 'none' }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
