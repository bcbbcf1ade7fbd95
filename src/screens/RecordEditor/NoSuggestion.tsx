import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Sprite } from '../../components/Sprite';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { CLASSIFIER_LABELS } from '../../data/classifierLabels';
import { GROUP_SPRITES } from '../../data/sprites';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { findGroupKey } from '../../domain/names';

interface NoSuggestionProps {
  insectGroup: string | null;
  onSelect(displayName: string): void;
  /** Absent when the photo is missing. */
  onFrameInsect?(): void;
}

/** Invites the user to frame the insect, and offers every group in one tap. */
export function NoSuggestion({ insectGroup, onSelect, onFrameInsect }: NoSuggestionProps): ReactElement {
  return (
    <>
      {onFrameInsect && (
        <Touchable label={EDITOR_STRINGS.frameInsect} onPress={onFrameInsect} style={styles.invitation}>
          <Icon name="scan-outline" />
          <AppText color={COLORS.primary} style={layoutStyles.fill}>
            {EDITOR_STRINGS.frameInsect}
          </AppText>
          <Icon name="chevron-forward" size={ICON_SIZES.small} />
        </Touchable>
      )}
      <View style={styles.tiles}>
        {CLASSIFIER_LABELS.map(({ key, displayName }) => (
          <Tile
            key={key}
            role="radio"
            label={displayName}
            isSelected={key === findGroupKey(insectGroup)}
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
    </>
  );
}

const styles = StyleSheet.create({
  invitation: {
    ...layoutStyles.row,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: COLORS.primarySurface,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '30%', flexGrow: 1, gap: 0, paddingVertical: SPACING.xs },
});
