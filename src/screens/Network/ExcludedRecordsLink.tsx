import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { NETWORK_STRINGS } from '../../data/strings/network';

export function ExcludedRecordsLink({ count, onPress }: { count: number; onPress(): void }): ReactElement {
  const label = NETWORK_STRINGS.formatExcluded(count);
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <AppText variant="caption" color={COLORS.primary} isCompact style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={ICON_SIZES.small} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
