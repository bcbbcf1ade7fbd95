import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { RecordEditor } from './RecordEditor';
import { useDraftQuery } from './useDraftQuery';

export function RecordEditorScreen({ route }: ScreenProps<'RecordEditor'>): ReactElement {
  const query = useDraftQuery(route.params.observationId);
  if (query.status === 'ready' && query.data.draft !== null) {
    const { draft, isLocating } = query.data;
    return <RecordEditor key={draft.observation.id} draft={draft} isLocating={isLocating} />;
  }
  return (
    <Screen title="">
      <QueryView query={query}>
        {() => <EmptyState title={EDITOR_STRINGS.notFoundTitle} message={EDITOR_STRINGS.notFoundMessage} />}
      </QueryView>
    </Screen>
  );
}
