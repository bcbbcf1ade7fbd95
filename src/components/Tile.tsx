import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/spacing';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A selectable tile. A check mark shows the selection, in addition to the colour. */
export function Tile({ label, role, isSelected, onPress, style, children }: TileProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.surface, styles.tile, isSelected && cardStyles.selected, style]}
    >
      {children}
      {isSelected && (
        <View style={styles.badge}>
          <Icon name="checkmark" size={14} color={COLORS.onPrimary} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm, borderRadius: RADII.input },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
