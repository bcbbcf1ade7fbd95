import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { NoMatchState } from '../../components/records/NoMatchState';
import { RecordBrowser } from '../../components/records/RecordBrowser';
import { SELECTION_STRINGS } from '../../data/strings/records';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import type { ScreenProps } from '../../navigation/routes';

/** The records behind a part of the network. */
export function RecordListScreen({ route }: ScreenProps<'RecordList'>): ReactElement {
  const { surveyId, title, filter } = route.params;
  const selection = useRecordSelection();
  return (
    <RecordBrowser
      surveyId={surveyId}
      filter={filter}
      selection={selection}
      title={title}
      rightAction={
        <IconButton
          icon="checkbox-outline"
          label={SELECTION_STRINGS.start}
          onPress={() => selection.selectRecords([])}
        />
      }
      header={null}
      emptyState={<NoMatchState filter={filter} />}
    />
  );
}
