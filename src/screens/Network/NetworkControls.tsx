import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../../constants/spacing';
import type { InsectField } from '../../../types/models';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { SegmentedControl } from '../../components/SegmentedControl';
import { INSECT_FIELD_OPTIONS, NETWORK_FILTER_STRINGS, NETWORK_STRINGS } from '../../data/strings/network';
import { formatRecentDate } from '../../domain/dateTime';
import { listFilterConditions, type NetworkFilter } from '../../domain/network/filterConditions';
import { useToday } from '../../hooks/useToday';
import { FilterSheet } from './FilterSheet';

interface NetworkControlsProps {
  surveyId: string;
  insectField: InsectField;
  filter: NetworkFilter;
  isListShown: boolean;
  onChangeInsectField(insectField: InsectField): void;
  onChangeFilter(filter: NetworkFilter): void;
  onToggleList(): void;
}

export function NetworkControls({
  surveyId,
  insectField,
  filter,
  isListShown,
  onChangeInsectField,
  onChangeFilter,
  onToggleList,
}: NetworkControlsProps): ReactElement {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const conditions = listFilterConditions(filter, (date) => formatRecentDate(date, today));
  const hasConditions = conditions.length > 0;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SegmentedControl
          options={INSECT_FIELD_OPTIONS}
          value={insectField}
          onChange={onChangeInsectField}
          style={layoutStyles.fill}
        />
        <IconButton
          icon={isListShown ? 'git-network-outline' : 'list-outline'}
          label={isListShown ? NETWORK_STRINGS.showDiagram : NETWORK_STRINGS.showList}
          variant="tinted"
          onPress={onToggleList}
        />
        <IconButton
          icon="options-outline"
          label={hasConditions ? NETWORK_FILTER_STRINGS.openActive : NETWORK_FILTER_STRINGS.open}
          variant={hasConditions ? 'filled' : 'tinted'}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {hasConditions && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
          {conditions.map(({ text, remainingFilter }) => (
            <Chip
              key={text}
              label={text}
              isSelected
              trailingIcon="close"
              onPress={() => onChangeFilter(remainingFilter)}
            />
          ))}
        </ScrollView>
      )}
      {isSheetOpen && (
        <FilterSheet
          surveyId={surveyId}
          filter={filter}
          onChange={onChangeFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
