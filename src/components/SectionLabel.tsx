import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  /** Secondary text at the right edge. */
  hint?: string;
  /** A control at the right edge. */
  action?: ReactNode;
}

export function SectionLabel({ label, hint, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" role="heading" style={styles.label}>
        {label}
      </AppText>
      {hint && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {hint}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
