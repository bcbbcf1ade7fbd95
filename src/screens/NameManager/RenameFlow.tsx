import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { NameDialog } from '../../components/records/NameDialog';
import { showToast } from '../../components/ToastHost';
import { NAME_MANAGER_STRINGS } from '../../data/strings/records';
import type { SurveyName } from '../../database/nameQueries';
import { AppError } from '../../domain/errors';
import { toNameKey } from '../../domain/names';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { renameObservationName } from '../../operations/observations';

interface RenameFlowProps {
  surveyId: string;
  field: 'flowerName' | 'insectName';
  source: SurveyName;
  surveyNames: SurveyName[];
  onClose(): void;
}

/** Asks for the new name of `source`, and for a confirmation when that name is already in use. */
export function RenameFlow({ surveyId, field, source, surveyNames, onClose }: RenameFlowProps): ReactElement {
  const runtime = useAppRuntime();
  const [mergeTarget, setMergeTarget] = useState<SurveyName | null>(null);

  async function applyName(name: string): Promise<void> {
    await renameObservationName(runtime, surveyId, field, source.key, name);
    showToast('success', NAME_MANAGER_STRINGS.formatRenamed(name));
    onClose();
  }

  async function submitName(name: string): Promise<void> {
    if (name === '') {
      throw new AppError('name is empty', NAME_MANAGER_STRINGS.nameRequired);
    }
    const key = toNameKey(name);
    const target = surveyNames.find((surveyName) => surveyName.key === key && key !== source.key);
    if (target) {
      setMergeTarget(target);
    } else {
      await applyName(name);
    }
  }

  return mergeTarget ? (
    <ConfirmDialog
      title={NAME_MANAGER_STRINGS.formatMergeTitle(mergeTarget.name)}
      message={NAME_MANAGER_STRINGS.formatMergeMessage(
        source.name,
        source.recordCount,
        mergeTarget.name,
        mergeTarget.recordCount,
      )}
      confirmLabel={NAME_MANAGER_STRINGS.mergeConfirm}
      onConfirm={() => applyName(mergeTarget.name)}
      onCancel={onClose}
    />
  ) : (
    <NameDialog
      title={NAME_MANAGER_STRINGS.formatRenameTitle(source.name, source.recordCount)}
      field={field}
      surveyId={surveyId}
      initialText={source.name}
      confirmLabel={NAME_MANAGER_STRINGS.renameConfirm}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
