import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { COMMON_STRINGS } from '../../data/strings/common';
import { RECORD_LIST_STRINGS } from '../../data/strings/records';
import type { RecordListItem } from '../../database/recordListQueries';
import { formatRecentDate, formatWeekday } from '../../domain/dateTime';
import { useToday } from '../../hooks/useToday';
import { layoutStyles } from '../layoutStyles';
import { SectionLabel } from '../SectionLabel';
import { RecordRow } from './RecordRow';

interface RecordListViewProps {
  items: RecordListItem[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  header: ReactElement | null;
  emptyState: ReactElement;
  onPressRecord(observationId: string): void;
  onLongPressRecord(observationId: string): void;
  onEndReached(): void;
}

function formatSectionTitle(
  { sortOrder, name }: Extract<RecordListItem, { type: 'section' }>,
  today: string,
): string {
  return sortOrder === 'time'
    ? RECORD_LIST_STRINGS.formatDay(formatRecentDate(name, today), formatWeekday(name))
    : name || RECORD_LIST_STRINGS.unidentifiedFlower;
}

export function RecordListView({
  items,
  selectedIds,
  header,
  emptyState,
  onPressRecord,
  onLongPressRecord,
  onEndReached,
}: RecordListViewProps): ReactElement {
  const today = useToday();

  function renderItem({ item }: { item: RecordListItem }): ReactElement {
    return item.type === 'section' ? (
      <View style={[layoutStyles.column, styles.section]}>
        <SectionLabel
          label={formatSectionTitle(item, today)}
          hint={item.recordCount === null ? undefined : COMMON_STRINGS.formatCount(item.recordCount)}
        />
      </View>
    ) : (
      <View style={layoutStyles.column}>
        <RecordRow
          observation={item.observation}
          isSelected={selectedIds?.has(item.id)}
          onPress={() => onPressRecord(item.id)}
          onLongPress={() => onLongPressRecord(item.id)}
        />
      </View>
    );
  }

  return (
    <FlashList
      testID="record-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default keeps the visible rows in position, which would leave a new record above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxxl },
  section: { paddingVertical: SPACING.sm },
});
