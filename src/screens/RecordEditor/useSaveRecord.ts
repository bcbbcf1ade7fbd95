import { StackActions, useNavigationState, type NavigationAction } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { PhotoSource } from '../../../types/capture';
import type { Observation } from '../../../types/models';
import { showToast } from '../../components/ToastHost';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { getCarryOver, TYPED_FIELDS, type TypedField } from '../../domain/recordEdits';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useSurvey } from '../../hooks/useSurvey';
import { saveObservation } from '../../operations/saveObservation';
import type { RecordForm } from './useRecordForm';

type SaveMode = 'finish' | 'continue';

export interface SaveRecord {
  save(mode: SaveMode): void;
  isSaving: boolean;
  errorMessage: string | null;
}

interface SaveCallbacks {
  /** Receives the first invalid field. */
  onInvalid(field: TypedField): void;
  onSaved(action: NavigationAction): void;
}

/** Both actions remove the editor, so the stack does not grow with the number of records. */
function getContinueAction(source: PhotoSource, observation: Observation): NavigationAction {
  const target = { surveyId: observation.surveyId, carryOver: getCarryOver(observation) };
  return source === 'camera'
    ? StackActions.popTo('Camera', target)
    : StackActions.replace('PhotoImport', target);
}

export function useSaveRecord(form: RecordForm, { onInvalid, onSaved }: SaveCallbacks): SaveRecord {
  const runtime = useAppRuntime();
  const playHaptic = useHaptics();
  const action = useAsyncAction();
  const survey = useSurvey(form.values.surveyId);
  const isAboveCamera = useNavigationState((state) => state.routes.at(-2)?.name === 'Camera');
  const { observation, origin } = form.draft;

  async function saveAndLeave(mode: SaveMode): Promise<void> {
    const saved = await saveObservation(runtime, observation.id, form.edits);
    const isMoved = survey !== null && saved.surveyId !== observation.surveyId;
    playHaptic('success');
    showToast('success', isMoved ? EDITOR_STRINGS.formatSavedTo(survey.name) : EDITOR_STRINGS.saved);
    onSaved(
      mode === 'continue' && origin !== null
        ? getContinueAction(origin.source, saved)
        : StackActions.pop(isAboveCamera ? 2 : 1),
    );
  }

  function save(mode: SaveMode): void {
    Keyboard.dismiss();
    const errors = form.validate();
    const invalidField = TYPED_FIELDS.find((field) => field in errors);
    if (invalidField === undefined) {
      void action.run(() => saveAndLeave(mode));
    } else {
      playHaptic('error');
      onInvalid(invalidField);
    }
  }

  return { save, isSaving: action.isRunning, errorMessage: action.errorMessage };
}
