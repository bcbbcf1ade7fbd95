import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { fill: COLORS.primary, border: COLORS.primary, content: COLORS.onPrimary },
  outlined: { fill: COLORS.surface, border: COLORS.primary, content: COLORS.primary },
  destructive: { fill: COLORS.error, border: COLORS.error, content: COLORS.onPrimary },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {isBusy ? <ActivityIndicator color={content} /> : icon && <Icon name={icon} color={content} />}
      <AppText variant="heading" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
