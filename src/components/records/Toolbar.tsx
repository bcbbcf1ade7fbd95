import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../../constants/colors';
import { ICON_SIZES, MAX_CONTENT_WIDTH, SPACING } from '../../../constants/spacing';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  color = COLORS.primary,
  isDisabled,
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={ICON_SIZES.large} color={color} />
      <AppText variant="small" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  buttons: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row', alignItems: 'flex-end' },
  button: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
});
