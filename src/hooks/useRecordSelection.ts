import { useState } from 'react';

import { useAndroidBackButton } from './useAndroidBackButton';

export interface RecordSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `observationIds` selected. */
  selectRecords(observationIds: string[]): void;
  /** Enters selection mode if necessary. */
  toggleRecord(observationId: string): void;
  stopSelecting(): void;
}

export function useRecordSelection(): RecordSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  function toggleRecord(observationId: string): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(observationId)) {
        nextIds.add(observationId);
      }
      return nextIds;
    });
  }

  function stopSelecting(): void {
    setSelectedIds(null);
  }

  useAndroidBackButton(stopSelecting, selectedIds !== null);
  return { selectedIds, selectRecords: (ids) => setSelectedIds(new Set(ids)), toggleRecord, stopSelecting };
}
