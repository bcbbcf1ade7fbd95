import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { COMMON_STRINGS } from '../data/strings/common';
import type { SurveyTotals } from '../database/totalsQueries';
import { AppText } from './AppText';
import { cardStyles } from './Card';

export function TotalsCard({ totals }: { totals: SurveyTotals }): ReactElement {
  const cells = [
    { label: COMMON_STRINGS.recordTotal, count: totals.recordCount },
    { label: COMMON_STRINGS.flowerTotal, count: totals.flowerCount },
    { label: COMMON_STRINGS.insectTotal, count: totals.insectCount },
  ];
  return (
    <View style={[cardStyles.surface, styles.card]}>
      {cells.map(({ label, count }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${count}`}
          style={[styles.cell, index > 0 && styles.divider]}
        >
          <AppText variant="number" color={COLORS.primary} numberOfLines={1} adjustsFontSizeToFit isCompact>
            {count}
          </AppText>
          <AppText variant="caption" color={COLORS.textSecondary} align="center" isCompact>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.sm },
  cell: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: COLORS.outline },
});
