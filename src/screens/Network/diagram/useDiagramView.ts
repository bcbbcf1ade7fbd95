import { useEffect, useEffectEvent, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../../../constants/fonts';
import type { Size } from '../../../../types/services';
import { fitToViewport } from '../../../domain/network/fitToViewport';
import type { NetworkLayout } from '../../../domain/network/layoutTypes';
import type { OrderedNetwork } from '../../../domain/network/ordering/orderNetwork';
import { findRevealTransform } from '../../../domain/network/reveal';
import type { Selection } from '../../../domain/network/selection';
import type { TileGrid } from '../../../domain/network/tiles';
import { clamp } from '../../../domain/numbers';
import { getFitScale } from '../../../domain/panZoom';
import { usePanZoom, type PanZoom } from '../../../hooks/usePanZoom';

const MIN_SCALE = 0.25;
const MAX_ZOOM = 4;

export interface DiagramSizes {
  /** The viewport while nothing is selected. The layout fills it. */
  frameSize: Size;
  /** Shorter than `frameSize` while the selection panel is open. */
  viewportSize: Size;
}

export interface DiagramView {
  layout: NetworkLayout;
  grid: TileGrid;
  panZoom: PanZoom;
  minScale: number;
  maxScale: number;
}

/** Lays out `ordered` for the screen, and pans to the selection when it is out of view. */
export function useDiagramView(
  ordered: OrderedNetwork,
  { frameSize, viewportSize }: DiagramSizes,
  selection: Selection | null,
): DiagramView {
  const textScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const { width, height } = frameSize;
  const { layout, scale: baseScale } = useMemo(
    () => fitToViewport(ordered, { width, height }, textScale),
    [ordered, width, height, textScale],
  );
  // Worklets copy what they capture to the UI thread, so they get a size rather than the layout.
  const contentSize = { width: layout.width, height: layout.height };
  const minScale = clamp(getFitScale(contentSize, viewportSize), MIN_SCALE, baseScale);
  const maxScale = baseScale * MAX_ZOOM;
  const panZoom = usePanZoom({ contentSize, viewportSize, minScale, maxScale, initialScale: baseScale });

  const panToSelection = useEffectEvent(() => {
    const target = selection && findRevealTransform(layout, selection, panZoom.getTransform(), viewportSize);
    if (target) {
      panZoom.moveTo(target);
    }
  });
  useEffect(() => panToSelection(), [selection, layout, viewportSize.height]);

  return { layout, grid: { contentSize, viewportSize: frameSize, baseScale }, panZoom, minScale, maxScale };
}
