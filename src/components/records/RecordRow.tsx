import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { ICON_SIZES, SPACING } from '../../../constants/spacing';
import type { Observation } from '../../../types/models';
import { GROUP_SPRITES } from '../../data/sprites';
import { BEHAVIOUR_LABELS } from '../../data/strings/common';
import { RECORD_LIST_STRINGS } from '../../data/strings/records';
import { formatShortDate, formatTime } from '../../domain/dateTime';
import { findGroupKey } from '../../domain/names';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { Sprite } from '../Sprite';
import { Touchable } from '../Touchable';

interface RecordRowProps {
  observation: Observation;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

function formatDetails({ observedAt, behaviour, insectGroup, observerName }: Observation): string {
  return [
    `${formatShortDate(observedAt)} ${formatTime(observedAt)}`,
    behaviour !== 'unknown' && BEHAVIOUR_LABELS[behaviour],
    // A bundled group is shown as its sprite.
    findGroupKey(insectGroup) === null && insectGroup,
    observerName,
  ]
    .filter(Boolean)
    .join('・');
}

export function RecordRow({ observation, isSelected, onPress, onLongPress }: RecordRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const groupKey = findGroupKey(observation.insectGroup);
  const insectText = observation.insectName || RECORD_LIST_STRINGS.unidentifiedInsect;
  const flowerText = observation.flowerName || RECORD_LIST_STRINGS.unidentifiedFlower;
  const flowerColor = observation.flowerName ? COLORS.primary : COLORS.warningText;
  const details = formatDetails(observation);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={[insectText, flowerText, details, groupKey && observation.insectGroup]
        .filter(Boolean)
        .join('、')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[cardStyles.surface, styles.row, isSelected && cardStyles.selected]}
    >
      <PhotoThumbnail photoPath={observation.photoPath} size={isNarrow ? 56 : 72} />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={observation.insectName ? COLORS.textPrimary : COLORS.warningText}
          numberOfLines={2}
        >
          {insectText}
        </AppText>
        <View style={styles.flowerLine}>
          <Icon name="flower-outline" size={ICON_SIZES.small} color={flowerColor} />
          <AppText variant="caption" color={flowerColor} numberOfLines={1} style={layoutStyles.fill}>
            {flowerText}
          </AppText>
        </View>
        <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={2}>
          {details}
        </AppText>
      </View>
      {isSelected === undefined ? (
        groupKey && <Sprite source={GROUP_SPRITES[groupKey]} size={32} />
      ) : (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={ICON_SIZES.large}
          color={isSelected ? COLORS.primary : COLORS.strongOutline}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1, paddingLeft: SPACING.xs },
  flowerLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
