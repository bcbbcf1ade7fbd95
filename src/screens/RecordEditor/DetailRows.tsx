import { useState, type ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SurveyPickerSheet } from '../../components/SurveyPickerSheet';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { formatFullDateTime } from '../../domain/dateTime';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSurvey } from '../../hooks/useSurvey';
import type { RecordForm } from './useRecordForm';

interface DetailRowsProps {
  form: RecordForm;
  onEditTime(): void;
}

/** The record's time, survey and observer. */
export function DetailRows({ form, onEditTime }: DetailRowsProps): ReactElement {
  const { observedAt, surveyId, observerName } = form.values;
  const survey = useSurvey(surveyId);
  const isNarrow = useIsNarrowLayout();
  const [isPickingSurvey, setIsPickingSurvey] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={isNarrow ? undefined : 'time-outline'}
          label={EDITOR_STRINGS.timeLabel}
          value={formatFullDateTime(observedAt)}
          onPress={onEditTime}
        />
        <ListRow
          icon={isNarrow ? undefined : 'folder-outline'}
          label={EDITOR_STRINGS.surveyLabel}
          value={survey?.name}
          onPress={() => setIsPickingSurvey(true)}
        />
        {observerName !== '' && (
          <ListRow
            icon={isNarrow ? undefined : 'person-outline'}
            label={EDITOR_STRINGS.observerLabel}
            value={observerName}
          />
        )}
      </RowGroup>
      {isPickingSurvey && (
        <SurveyPickerSheet
          selectedSurveyId={surveyId}
          onSelect={({ id }) => {
            form.updateEdits({ surveyId: id });
            setIsPickingSurvey(false);
          }}
          onClose={() => setIsPickingSurvey(false)}
        />
      )}
    </>
  );
}
