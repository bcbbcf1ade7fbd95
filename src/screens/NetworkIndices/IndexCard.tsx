import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { INDEX_STRINGS } from '../../data/strings/indices';
import type { IndexDisplay } from '../../domain/indices/formatIndices';
import { Gauge } from './Gauge';

export function IndexTitle({ name, term }: Pick<IndexDisplay, 'name' | 'term'>): ReactElement {
  return (
    <View style={styles.title}>
      <AppText variant="label" role="heading">
        {name}
      </AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {term}
      </AppText>
    </View>
  );
}

export function IndexCard({ index }: { index: IndexDisplay }): ReactElement {
  const { name, term, sentence, valueText, gauge } = index;
  return (
    <Card>
      <View
        accessible
        aria-label={`${name}、${term}、${valueText ?? INDEX_STRINGS.undefinedValue}`}
        style={styles.header}
      >
        <IndexTitle name={name} term={term} />
        {valueText !== null && (
          <AppText variant="number" color={COLORS.primary} isCompact>
            {valueText}
          </AppText>
        )}
      </View>
      {valueText === null && <Banner tone="info" message={INDEX_STRINGS.undefinedValue} />}
      {gauge && (
        <View style={layoutStyles.row}>
          <AppText variant="small" color={COLORS.textSecondary} isCompact>
            {gauge.startText}
          </AppText>
          <Gauge fraction={gauge.fraction} />
          <AppText variant="small" color={COLORS.textSecondary} isCompact>
            {gauge.endText}
          </AppText>
        </View>
      )}
      <AppText>{sentence}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
