import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect as SvgRect, Text } from 'react-native-svg';

import { COLORS } from '../../../../constants/colors';
import type { Rect } from '../../../../types/services';
import type { NetworkLayout } from '../../../domain/network/layoutTypes';
import type { Selection } from '../../../domain/network/selection';
import type { Shape } from '../../../domain/network/shapes';
import { getTileRange, listTiles, type TileGrid } from '../../../domain/network/tiles';
import { buildTileShapes } from '../../../domain/network/tileShapes';
import type { PanZoom } from '../../../hooks/usePanZoom';
import { useTransformState } from './useTransformState';

function renderShape(shape: Shape, index: number): ReactElement {
  switch (shape.tag) {
    case 'path':
      return <Path key={index} {...shape.attributes} />;
    case 'circle':
      return <Circle key={index} {...shape.attributes} />;
    case 'text':
      return (
        <Text key={index} {...shape.attributes}>
          {shape.text}
        </Text>
      );
  }
}

interface TileProps extends Rect {
  layout: NetworkLayout;
  selection: Selection | null;
  resolution: number;
}

const Tile = memo(function Tile({
  layout,
  selection,
  resolution,
  x,
  y,
  width,
  height,
}: TileProps): ReactElement {
  const region = {
    x: x / resolution,
    y: y / resolution,
    width: width / resolution,
    height: height / resolution,
  };
  const slice = { top: region.y, bottom: region.y + region.height };
  return (
    <View style={[styles.tile, { left: x, top: y }]}>
      <Svg width={width} height={height} viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}>
        {/* Opaque, so that translucent edges do not darken where tiles overlap. */}
        <SvgRect {...region} fill={COLORS.surface} />
        {buildTileShapes(layout, slice, resolution, selection).map(renderShape)}
      </Svg>
    </View>
  );
});

interface DiagramTilesProps {
  layout: NetworkLayout;
  selection: Selection | null;
  grid: TileGrid;
  panZoom: PanZoom;
}

/** Draws the part of `layout` that is in or near the viewport. Its parent has the size and the transform of the content. */
export function DiagramTiles({ layout, selection, grid, panZoom }: DiagramTilesProps): ReactElement {
  const range = useTransformState(panZoom, (transform) => {
    'worklet';
    return getTileRange(transform, grid);
  });
  const { resolution } = range;
  // The inverse scale changes in the same commit as the tiles, so a change of resolution does not flicker.
  const layerStyle = {
    width: layout.width * resolution,
    height: layout.height * resolution,
    transform: [{ scale: 1 / resolution }],
  };
  return (
    <View style={[styles.layer, layerStyle]}>
      {listTiles(range, grid).map((tile) => (
        <Tile
          key={`${tile.x} ${tile.y}`}
          layout={layout}
          selection={selection}
          resolution={resolution}
          {...tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  tile: { position: 'absolute' },
});
