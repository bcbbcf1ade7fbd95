import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Sprite } from './Sprite';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  sprite?: number;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected, sprite, trailingIcon }: ChipProps): ReactElement {
  const contentColor = isSelected ? COLORS.onPrimary : COLORS.textPrimary;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {sprite !== undefined && <Sprite source={sprite} size={32} />}
      <AppText color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZES.small} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  selected: { backgroundColor: COLORS.primary, borderColor: COLORS.primary },
  label: { flexShrink: 1 },
});
