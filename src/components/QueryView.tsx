import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '../data/strings/common';
import { getUserMessage } from '../domain/errors';
import type { QueryState } from '../hooks/useQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Shows the loading or error state of `query`, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  switch (query.status) {
    case 'loading':
      return <LoadingState />;
    case 'error':
      return (
        <EmptyState
          title={COMMON_STRINGS.loadFailedTitle}
          message={getUserMessage(query.error, COMMON_STRINGS.loadFailedMessage)}
        >
          <Button label={COMMON_STRINGS.retry} icon="refresh" onPress={query.retry} />
        </EmptyState>
      );
    case 'ready':
      return children(query.data);
  }
}
