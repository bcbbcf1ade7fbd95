import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: string;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = COLORS.primary,
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      {icon && <Icon name={icon} color={color} />}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
