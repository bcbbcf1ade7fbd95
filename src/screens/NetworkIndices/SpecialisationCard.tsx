import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExpandableList } from '../../components/ExpandableList';
import { layoutStyles } from '../../components/layoutStyles';
import { SegmentedControl } from '../../components/SegmentedControl';
import { INDEX_STRINGS, INDEX_TEXTS } from '../../data/strings/indices';
import { NETWORK_STRINGS } from '../../data/strings/network';
import type { NetworkIndices } from '../../domain/indices/computeIndices';
import type { SpeciesSpecialisation } from '../../domain/indices/dPrime';
import { Gauge } from './Gauge';
import { IndexTitle } from './IndexCard';

const LEVEL_OPTIONS = [
  { value: 'plants', label: NETWORK_STRINGS.plants },
  { value: 'insects', label: NETWORK_STRINGS.insects },
] as const;

function SpeciesRow({ species }: { species: SpeciesSpecialisation }): ReactElement {
  const { node, partnerCount, dPrime } = species;
  const detail = INDEX_STRINGS.formatSpeciesDetail(node.recordCount, partnerCount);
  const valueText = dPrime?.toFixed(2) ?? INDEX_STRINGS.undefinedValue;
  return (
    <View
      accessible
      aria-label={`${node.name}、${valueText}、${detail}`}
      style={[layoutStyles.row, styles.row]}
    >
      <View style={layoutStyles.fill}>
        <AppText>{node.name}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      </View>
      <View style={[layoutStyles.row, styles.value]}>
        {dPrime === null ? (
          <AppText variant="caption" color={COLORS.textSecondary} align="right" style={layoutStyles.fill}>
            {valueText}
          </AppText>
        ) : (
          <>
            <Gauge fraction={dPrime} />
            <AppText variant="label" color={COLORS.primary} isCompact>
              {valueText}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

/** Lists d′ of the plants or of the insects, most recorded first. */
export function SpecialisationCard({ indices }: { indices: NetworkIndices }): ReactElement {
  const [level, setLevel] = useState<'plants' | 'insects'>('plants');
  const { name, term, sentence } = INDEX_TEXTS.dPrime;
  return (
    <Card>
      <IndexTitle name={name} term={term} />
      <AppText>{sentence}</AppText>
      <SegmentedControl options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
      <ExpandableList key={level} items={indices[level]}>
        {(shownSpecies) =>
          shownSpecies.map((species) => <SpeciesRow key={species.node.key} species={species} />)
        }
      </ExpandableList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm },
  value: { width: '36%' },
});
