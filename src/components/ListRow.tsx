import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, RADII, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  icon?: IconName;
  /** Shown instead of `icon`, for a sprite. */
  leading?: ReactNode;
  description?: string;
  isDestructive?: boolean;
}

function RowContent({
  label,
  icon,
  leading,
  description,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? COLORS.error : COLORS.primary} />)}
      <View style={styles.labels}>
        <AppText color={isDestructive ? COLORS.error : COLORS.textPrimary}>{label}</AppText>
        {description && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Without it the row is static text. */
  onPress?(): void;
}

export function ListRow({ value, onPress, ...contentProps }: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value && (
        <AppText align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={value ? `${contentProps.label}、${value}` : contentProps.label}
      accessibilityHint={contentProps.description}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={ICON_SIZES.small} color={COLORS.textSecondary} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so its touch target is as large as that of the other rows. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '64%' },
  track: { width: 52, padding: SPACING.xxs, borderRadius: RADII.pill, backgroundColor: COLORS.strongOutline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: COLORS.primary },
  thumb: { width: 28, height: 28, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
});
