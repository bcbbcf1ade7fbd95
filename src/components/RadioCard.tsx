import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  description?: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function RadioCard({ label, description, icon, isSelected, onPress }: RadioCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.surface, styles.card, isSelected && cardStyles.selected]}
    >
      <Icon name={icon} size={ICON_SIZES.large} />
      <View style={layoutStyles.fill}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={ICON_SIZES.large}
        color={isSelected ? COLORS.primary : COLORS.strongOutline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
