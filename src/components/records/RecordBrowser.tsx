import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ObservationFilter } from '../../../types/models';
import { SELECTION_STRINGS } from '../../data/strings/records';
import { listObservationIds } from '../../database/recordListQueries';
import { getUserMessage } from '../../domain/errors';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRecordList } from '../../hooks/useRecordList';
import type { RecordSelection } from '../../hooks/useRecordSelection';
import { useAppSelector } from '../../hooks/useStore';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { TextButton } from '../TextButton';
import { showToast } from '../ToastHost';
import { RecordListView } from './RecordListView';
import { SelectionToolbar } from './SelectionToolbar';

interface RecordBrowserProps {
  surveyId: string;
  /** Must be memoised. */
  filter: ObservationFilter;
  selection: RecordSelection;
  title: string;
  rightAction: ReactNode;
  /** Scrolls with the records. */
  header: ReactElement | null;
  emptyState: ReactElement;
  toolbar?: ReactElement;
}

/** A screen of records. In selection mode it replaces the title bar's actions and the toolbar. */
export function RecordBrowser({
  surveyId,
  filter,
  selection,
  title,
  rightAction,
  header,
  emptyState,
  toolbar,
}: RecordBrowserProps): ReactElement {
  const navigation = useNavigation();
  const { database } = useAppRuntime();
  const sortOrder = useAppSelector((state) => state.recordList.sortOrder);
  const { query, loadNextPage } = useRecordList(surveyId, filter, sortOrder);
  const { selectedIds, selectRecords, toggleRecord, stopSelecting } = selection;

  function selectAllRecords(): void {
    database
      .read((sql) => listObservationIds(sql, surveyId, filter))
      .then(selectRecords, (error) => showToast('error', getUserMessage(error)));
  }

  function openRecord(observationId: string): void {
    navigation.navigate('RecordEditor', { observationId });
  }

  const titleBarProps = selectedIds
    ? {
        title: SELECTION_STRINGS.formatTitle(selectedIds.size),
        leftAction: <IconButton icon="close" label={SELECTION_STRINGS.stop} onPress={stopSelecting} />,
        rightAction: <TextButton label={SELECTION_STRINGS.selectAll} onPress={selectAllRecords} />,
      }
    : { title, rightAction };

  return (
    <Screen {...titleBarProps} hasBottomBar={selectedIds !== null || toolbar !== undefined}>
      <View style={layoutStyles.fill}>
        <QueryView query={query}>
          {({ items }) => (
            <RecordListView
              items={items}
              selectedIds={selectedIds}
              header={header}
              emptyState={emptyState}
              onPressRecord={selectedIds ? toggleRecord : openRecord}
              onLongPressRecord={toggleRecord}
              onEndReached={loadNextPage}
            />
          )}
        </QueryView>
      </View>
      {selectedIds ? (
        <SelectionToolbar surveyId={surveyId} observationIds={[...selectedIds]} onComplete={stopSelecting} />
      ) : (
        toolbar
      )}
    </Screen>
  );
}
