import { useState, type ReactElement, type ReactNode } from 'react';

import { COMMON_STRINGS } from '../data/strings/common';
import { SURVEY_STRINGS } from '../data/strings/surveys';
import { useAppRuntime } from '../hooks/useAppRuntime';
import { deleteSurvey, renameSurvey } from '../operations/surveys';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';
import { PromptDialog } from './PromptDialog';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { showToast } from './ToastHost';

interface SurveyMenuProps {
  survey: { id: string; name: string; recordCount: number };
  /** ListRow elements, shown above rename and delete. */
  children?: ReactNode;
  onClose(): void;
  onDeleted(): void;
}

export function SurveyMenu({ survey, children, onClose, onDeleted }: SurveyMenuProps): ReactElement {
  const runtime = useAppRuntime();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  async function submitName(name: string): Promise<void> {
    await renameSurvey(runtime, survey.id, name);
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    await deleteSurvey(runtime, survey.id);
    showToast('success', SURVEY_STRINGS.deleted);
    onDeleted();
  }

  switch (step) {
    case 'menu':
      return (
        <Sheet title={survey.name} onClose={onClose}>
          {children && <RowGroup>{children}</RowGroup>}
          <RowGroup>
            <ListRow icon="pencil-outline" label={SURVEY_STRINGS.rename} onPress={() => setStep('rename')} />
            <ListRow
              icon="trash-outline"
              label={SURVEY_STRINGS.delete}
              isDestructive
              onPress={() => setStep('delete')}
            />
          </RowGroup>
        </Sheet>
      );
    case 'rename':
      return (
        <PromptDialog
          title={SURVEY_STRINGS.rename}
          fieldLabel={SURVEY_STRINGS.nameLabel}
          initialText={survey.name}
          confirmLabel={SURVEY_STRINGS.renameConfirm}
          onSubmit={submitName}
          onCancel={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={SURVEY_STRINGS.formatDeleteTitle(survey.name)}
          message={SURVEY_STRINGS.formatDeleteMessage(survey.recordCount)}
          confirmLabel={COMMON_STRINGS.delete}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={onClose}
        />
      );
  }
}
