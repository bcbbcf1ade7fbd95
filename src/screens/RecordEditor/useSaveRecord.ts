import {
  CommonActions,
  StackActions,
  useNavigation,
  useNavigationState,
  type NavigationAction,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { CaptureTarget, PhotoSource } from '../../../types/capture';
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
function getContinueAction(source: PhotoSource, target: CaptureTarget): NavigationAction {
  return source === 'camera'
    ? StackActions.popTo('Camera', target)
    : StackActions.replace('PhotoImport', target);
}

export function useSaveRecord(form: RecordForm, { onInvalid, onSaved }: SaveCallbacks): SaveRecord {
  const runtime = useAppRuntime();
  const playHaptic = useHaptics();
  const action = useAsyncAction();
  const survey = useSurvey(form.values.surveyId);
  const navigation = useNavigation();
  const previousRoute = useNavigationState((state) => state.routes.at(-2));
  const cameraRouteKey = previousRoute?.name === 'Camera' ? previousRoute.key : null;
  const { observation, origin } = form.draft;

  async function saveAndLeave(mode: SaveMode): Promise<void> {
    const saved = await saveObservation(runtime, observation.id, form.edits);
    const isMoved = survey !== null && saved.surveyId !== observation.surveyId;
    playHaptic('success');
    showToast('success', isMoved ? EDITOR_STRINGS.formatSavedTo(survey.name) : EDITOR_STRINGS.saved);
    if (mode === 'finish' || origin === null) {
      onSaved(StackActions.pop(cameraRouteKey === null ? 1 : 2));
      return;
    }
    const target = { surveyId: saved.surveyId, carryOver: getCarryOver(saved) };
    if (cameraRouteKey !== null) {
      // Cancelling the picker returns to this camera, which must continue from the same record.
      navigation.dispatch({ ...CommonActions.setParams(target), source: cameraRouteKey });
    }
    onSaved(getContinueAction(origin.source, target));
  }

  function save(mode: SaveMode): void {
    Keyboard.dismiss();
    const errors = form.validateForm();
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
