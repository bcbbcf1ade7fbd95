import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import type { InsectGroupKey } from '../../types/models';
import { CLASSIFIER_LABELS } from '../data/classifierLabels';
import { GROUP_SPRITES } from '../data/sprites';
import { AppText } from './AppText';
import { Sprite } from './Sprite';
import { Tile } from './Tile';

interface GroupTilesProps {
  selectedKey: InsectGroupKey | null;
  /** Shows two larger tiles in a row, with descriptions, instead of three. */
  isDetailed?: boolean;
  onSelect(displayName: string): void;
}

export function GroupTiles({ selectedKey, isDetailed = false, onSelect }: GroupTilesProps): ReactElement {
  return (
    <View style={styles.tiles}>
      {CLASSIFIER_LABELS.map(({ key, displayName, description }) => (
        <Tile
          key={key}
          role="radio"
          label={displayName}
          isSelected={key === selectedKey}
          onPress={() => onSelect(displayName)}
          style={[styles.tile, isDetailed && styles.detailedTile]}
        >
          <Sprite source={GROUP_SPRITES[key]} size={isDetailed ? 48 : 32} />
          <AppText variant={isDetailed ? 'label' : 'caption'} numberOfLines={1} isCompact>
            {displayName}
          </AppText>
          {isDetailed && (
            <AppText variant="caption" color={COLORS.textSecondary} align="center">
              {description}
            </AppText>
          )}
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '30%', flexGrow: 1, gap: 0, paddingVertical: SPACING.xs },
  detailedTile: { flexBasis: '40%', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
});
