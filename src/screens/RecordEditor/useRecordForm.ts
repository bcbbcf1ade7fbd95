import { useEffect, useState } from 'react';

import type { Draft, PositionInput, RecordEdits } from '../../../types/capture';
import type { Observation, Suggestion } from '../../../types/models';
import { toPositionInput } from '../../domain/positionInput';
import { hasUnsavedChanges, validateEdits, type FieldErrors } from '../../domain/recordEdits';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { storeDraftEdits } from '../../operations/drafts';

export interface RecordForm {
  /** The stored record; `edits` do not change it. */
  draft: Draft;
  edits: RecordEdits;
  /** What the fields show: `edits` over the stored record. */
  values: Observation & { position: PositionInput; suggestions: Suggestion[] };
  /** Empty until `validateForm` has been called. */
  errors: FieldErrors;
  isDirty: boolean;
  updateEdits(changes: RecordEdits): void;
  validateForm(): FieldErrors;
}

/** Holds the editor's edits and stores each change for recovery. */
export function useRecordForm(draft: Draft): RecordForm {
  const runtime = useAppRuntime();
  const { observation } = draft;
  const [initialEdits] = useState(draft.edits);
  const [edits, setEdits] = useState(initialEdits);
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  useEffect(() => {
    if (edits !== initialEdits) {
      // The form still holds the edits after a failure, and saving reports its cause.
      storeDraftEdits(runtime, observation.id, edits).catch(() => undefined);
    }
  }, [runtime, observation.id, edits, initialEdits]);

  return {
    draft,
    edits,
    values: {
      ...observation,
      ...edits,
      position: edits.position ?? toPositionInput(observation),
      suggestions: edits.suggestions ?? draft.suggestions,
    },
    errors: areErrorsShown ? validateEdits(edits) : {},
    isDirty: hasUnsavedChanges({ ...draft, edits }),
    updateEdits: (changes) => setEdits((current) => ({ ...current, ...changes })),
    validateForm() {
      setAreErrorsShown(true);
      return validateEdits(edits);
    },
  };
}
