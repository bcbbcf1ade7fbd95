import type { ReactElement } from 'react';

import type { Survey } from '../../types/models';
import { SURVEY_STRINGS } from '../data/strings/surveys';
import { useAppRuntime } from '../hooks/useAppRuntime';
import { createSurvey } from '../operations/surveys';
import { PromptDialog } from './PromptDialog';

interface CreateSurveyDialogProps {
  onCreated(survey: Survey): void;
  onCancel(): void;
}

export function CreateSurveyDialog({ onCreated, onCancel }: CreateSurveyDialogProps): ReactElement {
  const runtime = useAppRuntime();
  return (
    <PromptDialog
      title={SURVEY_STRINGS.createTitle}
      fieldLabel={SURVEY_STRINGS.nameLabel}
      placeholder={SURVEY_STRINGS.namePlaceholder}
      confirmLabel={SURVEY_STRINGS.createConfirm}
      onSubmit={async (name) => onCreated(await createSurvey(runtime, name))}
      onCancel={onCancel}
    />
  );
}
