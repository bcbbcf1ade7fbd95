import { useState, type ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import type { Survey } from '../../../types/models';
import { COMMON_STRINGS } from '../../data/strings/common';
import { SELECTION_STRINGS } from '../../data/strings/records';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { deleteObservations, updateObservations } from '../../operations/observations';
import { ConfirmDialog } from '../ConfirmDialog';
import { SurveyPickerSheet } from '../SurveyPickerSheet';
import { showToast } from '../ToastHost';
import { BulkValuePicker, type BulkValue } from './BulkValuePicker';
import { Toolbar, ToolbarButton } from './Toolbar';

type Step =
  | { name: 'idle' | 'pickValue' | 'pickSurvey' | 'confirmDelete' }
  | { name: 'confirmChange'; value: BulkValue }
  | { name: 'confirmMove'; survey: Survey };

interface SelectionToolbarProps {
  surveyId: string;
  observationIds: string[];
  onComplete(): void;
}

/** Sets a field of the selected records, moves them or deletes them, each after a confirmation. */
export function SelectionToolbar({
  surveyId,
  observationIds,
  onComplete,
}: SelectionToolbarProps): ReactElement {
  const runtime = useAppRuntime();
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const count = observationIds.length;

  function cancelStep(): void {
    setStep({ name: 'idle' });
  }

  async function completeOperation(operation: Promise<void>, successMessage: string): Promise<void> {
    await operation;
    showToast('success', successMessage);
    onComplete();
  }

  return (
    <>
      <Toolbar>
        <ToolbarButton
          icon="create-outline"
          label={SELECTION_STRINGS.edit}
          isDisabled={count === 0}
          onPress={() => setStep({ name: 'pickValue' })}
        />
        <ToolbarButton
          icon="folder-outline"
          label={SELECTION_STRINGS.move}
          isDisabled={count === 0}
          onPress={() => setStep({ name: 'pickSurvey' })}
        />
        <ToolbarButton
          icon="trash-outline"
          label={SELECTION_STRINGS.delete}
          color={COLORS.error}
          isDisabled={count === 0}
          onPress={() => setStep({ name: 'confirmDelete' })}
        />
      </Toolbar>
      {step.name === 'pickValue' && (
        <BulkValuePicker
          surveyId={surveyId}
          onPick={(value) => setStep({ name: 'confirmChange', value })}
          onClose={cancelStep}
        />
      )}
      {step.name === 'confirmChange' && (
        <ConfirmDialog
          title={SELECTION_STRINGS.formatChangeTitle(count, step.value.fieldLabel, step.value.valueLabel)}
          message={SELECTION_STRINGS.changeMessage}
          confirmLabel={SELECTION_STRINGS.changeConfirm}
          onConfirm={() =>
            completeOperation(
              updateObservations(runtime, observationIds, step.value.changes),
              SELECTION_STRINGS.formatChanged(count),
            )
          }
          onCancel={cancelStep}
        />
      )}
      {step.name === 'pickSurvey' && (
        <SurveyPickerSheet
          selectedSurveyId={surveyId}
          onSelect={(survey) =>
            survey.id === surveyId ? cancelStep() : setStep({ name: 'confirmMove', survey })
          }
          onClose={cancelStep}
        />
      )}
      {step.name === 'confirmMove' && (
        <ConfirmDialog
          title={SELECTION_STRINGS.formatMoveTitle(count, step.survey.name)}
          confirmLabel={SELECTION_STRINGS.move}
          onConfirm={() =>
            completeOperation(
              updateObservations(runtime, observationIds, { surveyId: step.survey.id }),
              SELECTION_STRINGS.formatMoved(count),
            )
          }
          onCancel={cancelStep}
        />
      )}
      {step.name === 'confirmDelete' && (
        <ConfirmDialog
          title={SELECTION_STRINGS.formatDeleteTitle(count)}
          message={SELECTION_STRINGS.deleteMessage}
          confirmLabel={COMMON_STRINGS.delete}
          isDestructive
          onConfirm={() =>
            completeOperation(
              deleteObservations(runtime, observationIds),
              SELECTION_STRINGS.formatDeleted(count),
            )
          }
          onCancel={cancelStep}
        />
      )}
    </>
  );
}
