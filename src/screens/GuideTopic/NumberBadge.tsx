import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';

export const BADGE_SIZE = 28;

export function NumberBadge({ value }: { value: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="label" color={COLORS.onPrimary} isCompact>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
