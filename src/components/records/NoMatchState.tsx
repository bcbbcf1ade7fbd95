import type { ReactElement } from 'react';

import type { ObservationFilter } from '../../../types/models';
import { SPRITES } from '../../data/sprites';
import { RECORD_LIST_STRINGS } from '../../data/strings/records';
import { EmptyState } from '../EmptyState';

export function NoMatchState({ filter }: { filter: ObservationFilter }): ReactElement {
  return filter.incompleteField && !filter.searchText ? (
    <EmptyState sprite={SPRITES.iconFlower} title={RECORD_LIST_STRINGS.allCompleteTitle} />
  ) : (
    <EmptyState title={RECORD_LIST_STRINGS.noMatchTitle} message={RECORD_LIST_STRINGS.noMatchMessage} />
  );
}
