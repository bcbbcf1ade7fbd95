import { useState, type ReactElement } from 'react';

import type { Survey } from '../../types/models';
import { SURVEY_STRINGS } from '../data/strings/surveys';
import { listSurveys } from '../database/surveyRepository';
import { useQuery } from '../hooks/useQuery';
import { Button } from './Button';
import { CreateSurveyDialog } from './CreateSurveyDialog';
import { QueryView } from './QueryView';
import { RadioCard } from './RadioCard';
import { Sheet } from './Sheet';

interface SurveyPickerSheetProps {
  selectedSurveyId: string | null;
  /** The caller closes the sheet. */
  onSelect(survey: Survey): void;
  onClose(): void;
}

/** Picks an existing survey or creates one. */
export function SurveyPickerSheet({
  selectedSurveyId,
  onSelect,
  onClose,
}: SurveyPickerSheetProps): ReactElement {
  const query = useQuery(listSurveys);
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return <CreateSurveyDialog onCreated={onSelect} onCancel={() => setIsCreating(false)} />;
  }
  return (
    <Sheet
      title={SURVEY_STRINGS.pickerTitle}
      onClose={onClose}
      footer={
        <Button
          label={SURVEY_STRINGS.create}
          icon="add"
          variant="outlined"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryView query={query}>
        {(surveys) =>
          surveys.map((survey) => (
            <RadioCard
              key={survey.id}
              icon="folder-outline"
              label={survey.name}
              isSelected={survey.id === selectedSurveyId}
              onPress={() => onSelect(survey)}
            />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
