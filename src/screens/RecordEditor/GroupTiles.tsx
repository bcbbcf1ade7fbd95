import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import type { InsectGroupKey } from '../../../types/models';
import { AppText } from '../../components/AppText';
import { Sprite } from '../../components/Sprite';
import { Tile } from '../../components/Tile';
import { CLASSIFIER_LABELS } from '../../data/classifierLabels';
import { GROUP_SPRITES } from '../../data/sprites';

interface GroupTilesProps {
  selectedKey: InsectGroupKey | null;
  onSelect(displayName: string): void;
}

/** Offers every group in one tap, for a photo without suggestions. */
export function GroupTiles({ selectedKey, onSelect }: GroupTilesProps): ReactElement {
  return (
    <View style={styles.tiles}>
      {CLASSIFIER_LABELS.map(({ key, displayName }) => (
        <Tile
          key={key}
          role="radio"
          label={displayName}
          isSelected={key === selectedKey}
          onPress={() => onSelect(displayName)}
          style={styles.tile}
        >
          <Sprite source={GROUP_SPRITES[key]} size={32} />
          <AppText variant="caption" numberOfLines={1} isCompact>
            {displayName}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '30%', flexGrow: 1, gap: 0, paddingVertical: SPACING.xs },
});
