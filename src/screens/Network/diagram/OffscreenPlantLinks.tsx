import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../../constants/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../../constants/spacing';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { NETWORK_STRINGS } from '../../../data/strings/network';
import type { LayoutNode } from '../../../domain/network/layoutTypes';
import type { Selection } from '../../../domain/network/selection';
import type { PanZoom } from '../../../hooks/usePanZoom';
import { useTransformState } from './useTransformState';

const DIRECTIONS = [
  {
    indexOffset: -1,
    icon: 'arrow-up',
    formatLabel: NETWORK_STRINGS.formatNodeAbove,
    position: { top: SPACING.sm },
  },
  {
    indexOffset: 0,
    icon: 'arrow-down',
    formatLabel: NETWORK_STRINGS.formatNodeBelow,
    position: { bottom: SPACING.sm },
  },
] as const;

interface OffscreenPlantLinksProps {
  plants: LayoutNode[];
  panZoom: PanZoom;
  viewportHeight: number;
  onSelect(selection: Selection): void;
}

/** In a tall diagram the plants can be screens apart. While none is in view, this links to the nearest two. */
export function OffscreenPlantLinks({
  plants,
  panZoom,
  viewportHeight,
  onSelect,
}: OffscreenPlantLinksProps): ReactElement | null {
  const plantYs = plants.map((plant) => plant.y);
  const { isAnyVisible, countAbove } = useTransformState(panZoom, ({ y, scale }) => {
    'worklet';
    const viewportYs = plantYs.map((plantY) => y + plantY * scale);
    return {
      isAnyVisible: viewportYs.some((viewportY) => viewportY >= 0 && viewportY <= viewportHeight),
      countAbove: viewportYs.filter((viewportY) => viewportY < 0).length,
    };
  });
  if (isAnyVisible) {
    return null;
  }

  return (
    <View style={styles.layer}>
      {DIRECTIONS.map(({ indexOffset, icon, formatLabel, position }) => {
        const plant = plants[countAbove + indexOffset];
        return (
          plant && (
            <Touchable
              key={icon}
              label={formatLabel(plant.name)}
              onPress={() => onSelect({ plant: plant.key })}
              style={[styles.link, position]}
            >
              <Icon name={icon} size={ICON_SIZES.small} />
              <View style={styles.name}>
                <AppText variant="small" color={COLORS.primary} numberOfLines={2} isCompact>
                  {plant.name}
                </AppText>
              </View>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  link: {
    position: 'absolute',
    left: SPACING.sm,
    maxWidth: '44%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: COLORS.primarySurface,
  },
  name: { flexShrink: 1 },
});
