import { useState, type ReactElement } from 'react';

import type { Survey } from '../../../types/models';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { RadioCard } from '../../components/RadioCard';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SurveyPickerSheet } from '../../components/SurveyPickerSheet';
import { IMPORT_STRINGS } from '../../data/strings/archiveImport';
import type { Inspection } from '../../operations/archive/inspectArchives';
import type { ImportTarget } from '../../operations/archive/storeArchiveRecords';
import { ArchiveList, FailedFileList } from './FileLists';
import { ImportHeadline } from './ImportHeadline';
import { ImportPage } from './ImportPage';

interface ImportPreviewProps {
  /** Has at least one archive. */
  inspection: Inspection;
  errorMessage: string | null;
  isPicking: boolean;
  onPickAgain(): void;
  onImport(target: ImportTarget): void;
}

/** Shows what the files contain and asks where their records go. */
export function ImportPreview({
  inspection: { archives, failedFiles },
  errorMessage,
  isPicking,
  onPickAgain,
  onImport,
}: ImportPreviewProps): ReactElement {
  const [chosenMode, setChosenMode] = useState<ImportTarget['mode'] | null>(null);
  const [survey, setSurvey] = useState<Survey | null>(null);
  const [isPickingSurvey, setIsPickingSurvey] = useState(false);
  // One file is usually a backup, and several are usually a class's.
  const mode = chosenMode ?? (archives.length > 1 ? 'merge' : 'restore');
  const recordCount = archives.reduce((count, archive) => count + archive.photoSizes.size, 0);

  function submitTarget(): void {
    if (mode === 'restore') {
      onImport({ mode });
    } else if (survey) {
      onImport({ mode, surveyId: survey.id });
    } else {
      setIsPickingSurvey(true);
    }
  }

  return (
    <ImportPage
      errorMessage={errorMessage}
      buttons={
        <ButtonRow>
          <Button
            label={IMPORT_STRINGS.pickAgain}
            variant="outlined"
            isBusy={isPicking}
            onPress={onPickAgain}
          />
          <Button label={IMPORT_STRINGS.submit} onPress={submitTarget} />
        </ButtonRow>
      }
    >
      <ImportHeadline
        title={IMPORT_STRINGS.formatTotals(archives.length, recordCount)}
        message={IMPORT_STRINGS.mergeRuleNote}
      />
      <FailedFileList files={failedFiles} />
      <SectionLabel label={IMPORT_STRINGS.modeLabel} />
      <RadioCard
        icon="refresh-outline"
        label={IMPORT_STRINGS.restore}
        description={IMPORT_STRINGS.restoreDescription}
        isSelected={mode === 'restore'}
        onPress={() => setChosenMode('restore')}
      />
      <RadioCard
        icon="people-outline"
        label={IMPORT_STRINGS.merge}
        description={IMPORT_STRINGS.mergeDescription}
        isSelected={mode === 'merge'}
        onPress={() => setChosenMode('merge')}
      />
      {mode === 'merge' && (
        <RowGroup>
          <ListRow
            icon="folder-outline"
            label={IMPORT_STRINGS.mergeTarget}
            value={survey?.name ?? IMPORT_STRINGS.mergeTargetPlaceholder}
            onPress={() => setIsPickingSurvey(true)}
          />
        </RowGroup>
      )}
      <ArchiveList archives={archives} />
      {isPickingSurvey && (
        <SurveyPickerSheet
          selectedSurveyId={survey?.id ?? null}
          onSelect={(selectedSurvey) => {
            setSurvey(selectedSurvey);
            setIsPickingSurvey(false);
          }}
          onClose={() => setIsPickingSurvey(false)}
        />
      )}
    </ImportPage>
  );
}
