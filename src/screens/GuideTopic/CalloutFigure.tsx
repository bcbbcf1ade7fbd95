import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { Sprite } from '../../components/Sprite';
import { SpriteScene } from '../../components/SpriteScene';
import { SPRITE_GRID_SIZE, type SpritePoint } from '../../data/guide/types';
import { BADGE_SIZE, NumberBadge } from './NumberBadge';

/** Points per art pixel. */
const SCALE = 6;
const SPRITE_SIZE = SPRITE_GRID_SIZE * SCALE;
const FIGURE_HEIGHT = SPRITE_SIZE + 2 * SPACING.xxl;
/** The space for a badge on each side of the sprite. */
const GUTTER = BADGE_SIZE + SPACING.sm;
const DOT_SIZE = 12;

function CalloutMarker({ point, number }: { point: SpritePoint; number: number }): ReactElement {
  const isOnLeft = point.x < SPRITE_GRID_SIZE / 2;
  const distanceToEdge = (isOnLeft ? point.x : SPRITE_GRID_SIZE - point.x) * SCALE;
  return (
    <View
      style={[
        styles.marker,
        isOnLeft ? styles.leftMarker : styles.rightMarker,
        { top: point.y * SCALE - BADGE_SIZE / 2, width: GUTTER + distanceToEdge + DOT_SIZE / 2 },
      ]}
    >
      <NumberBadge value={number} />
      <View style={styles.line} />
      <View style={styles.dot} />
    </View>
  );
}

interface CalloutFigureProps {
  sprite: number;
  points: readonly SpritePoint[];
}

/** An enlarged sprite with a numbered marker for each of `points`. */
export function CalloutFigure({ sprite, points }: CalloutFigureProps): ReactElement {
  return (
    <View aria-hidden>
      <SpriteScene layers={[]} height={FIGURE_HEIGHT} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.figure}>
          <Sprite source={sprite} size={SPRITE_SIZE} />
          {points.map((point, index) => (
            <CalloutMarker key={index} point={point} number={index + 1} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.highlight,
  },
  figure: { width: SPRITE_SIZE + 2 * GUTTER, alignItems: 'center' },
  marker: { position: 'absolute', alignItems: 'center' },
  leftMarker: { left: 0, flexDirection: 'row' },
  rightMarker: { right: 0, flexDirection: 'row-reverse' },
  line: {
    flex: 1,
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.primary,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.primary,
  },
});
