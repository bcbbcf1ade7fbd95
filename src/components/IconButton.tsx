import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, RADII } from '../../constants/spacing';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { fill: 'transparent', content: COLORS.textPrimary },
  tinted: { fill: COLORS.primarySurface, content: COLORS.primary },
  filled: { fill: COLORS.primary, content: COLORS.onPrimary },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? ICON_SIZES.large : ICON_SIZES.medium}
        color={color ?? content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
