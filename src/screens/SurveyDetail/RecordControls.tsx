import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import type { ObservationFilter } from '../../../types/models';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TotalsCard } from '../../components/TotalsCard';
import { RECORD_LIST_STRINGS } from '../../data/strings/records';
import type { SurveyDetails } from '../../database/totalsQueries';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setSortOrder } from '../../store/recordListSlice';

const SORT_OPTIONS = [
  { value: 'time', label: RECORD_LIST_STRINGS.sortByTime },
  { value: 'flower', label: RECORD_LIST_STRINGS.sortByFlower },
] as const;

interface RecordControlsProps {
  survey: SurveyDetails;
  /** The search field is open while `searchText` is defined. */
  filter: ObservationFilter;
  onChangeFilter(filter: ObservationFilter): void;
}

/** The totals, sort order, incomplete-name filter and search above a survey's records. */
export function RecordControls({ survey, filter, onChangeFilter }: RecordControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const sortOrder = useAppSelector((state) => state.recordList.sortOrder);
  const isSearching = filter.searchText !== undefined;
  const isIncompleteOnly = filter.incompleteField !== undefined;

  return (
    <View style={[layoutStyles.column, styles.container]}>
      {isSearching ? (
        <TextField
          label={RECORD_LIST_STRINGS.search}
          isLabelHidden
          placeholder={RECORD_LIST_STRINGS.searchPlaceholder}
          defaultValue={filter.searchText}
          autoFocus
          returnKeyType="search"
          onChangeText={(searchText) => onChangeFilter({ ...filter, searchText })}
        />
      ) : (
        <TotalsCard totals={survey} />
      )}
      <View style={layoutStyles.wrappingRow}>
        <SegmentedControl
          options={SORT_OPTIONS}
          value={sortOrder}
          onChange={(value) => dispatch(setSortOrder(value))}
          style={styles.sortControl}
        />
        <View style={layoutStyles.row}>
          {(survey.incompleteCount > 0 || isIncompleteOnly) && (
            <Chip
              label={RECORD_LIST_STRINGS.formatIncomplete(survey.incompleteCount)}
              isSelected={isIncompleteOnly}
              onPress={() =>
                onChangeFilter({ ...filter, incompleteField: isIncompleteOnly ? undefined : 'insectName' })
              }
            />
          )}
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? RECORD_LIST_STRINGS.closeSearch : RECORD_LIST_STRINGS.search}
            variant={isSearching ? 'filled' : 'tinted'}
            onPress={() => onChangeFilter({ ...filter, searchText: isSearching ? undefined : '' })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingBottom: SPACING.sm },
  sortControl: { flexGrow: 1, flexBasis: 116 },
});
