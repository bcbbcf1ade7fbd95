import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PIXEL_SIZE, SteppedFrame } from './SteppedFrame';
import { Touchable } from './Touchable';

interface SteppedButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** A screen's main action. */
export function SteppedButton({ label, onPress, icon }: SteppedButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress}>
      <SteppedFrame color={COLORS.primary} contentStyle={styles.content}>
        <View style={styles.highlight} />
        {icon && <Icon name={icon} size={ICON_SIZES.large} color={COLORS.onPrimary} />}
        <AppText variant="heading" color={COLORS.onPrimary} align="center" style={styles.label}>
          {label}
        </AppText>
      </SteppedFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  highlight: {
    position: 'absolute',
    top: 3 * PIXEL_SIZE,
    left: 4 * PIXEL_SIZE,
    width: 6 * PIXEL_SIZE,
    height: PIXEL_SIZE,
    backgroundColor: COLORS.highlight,
  },
  label: { flexShrink: 1 },
});
