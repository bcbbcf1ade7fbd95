import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressDialog } from '../../components/ProgressDialog';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { IMPORT_STRINGS } from '../../data/strings/archiveImport';
import type { ScreenProps } from '../../navigation/routes';
import type { ImportReport } from '../../operations/archive/importArchives';
import { FailedFileList } from './FileLists';
import { ImportHeadline } from './ImportHeadline';
import { ImportPage } from './ImportPage';
import { ImportPreview } from './ImportPreview';
import { ImportReportView } from './ImportReportView';
import { useArchiveImport } from './useArchiveImport';

export function ArchiveImportScreen({ navigation }: ScreenProps<'ArchiveImport'>): ReactElement {
  const { step, activity, progress, isPicking, errorMessage, pickFiles, startImport } = useArchiveImport();
  const pickButton = (
    <Button
      label={IMPORT_STRINGS.pickFiles}
      icon="folder-open-outline"
      isBusy={isPicking}
      onPress={pickFiles}
    />
  );

  function renderReportButtons({ importedFileCount, surveyIds }: ImportReport): ReactElement {
    if (importedFileCount === 0) {
      return pickButton;
    }
    const onlySurveyId = surveyIds.length === 1 ? surveyIds[0] : undefined;
    return (
      <>
        <TextButton label={IMPORT_STRINGS.pickMore} isDisabled={isPicking} onPress={pickFiles} />
        {onlySurveyId ? (
          <Button
            label={IMPORT_STRINGS.openSurvey}
            onPress={() => navigation.replace('SurveyDetail', { surveyId: onlySurveyId })}
          />
        ) : (
          <Button label={IMPORT_STRINGS.openSurveyList} onPress={() => navigation.popToTop()} />
        )}
      </>
    );
  }

  function renderStep(): ReactElement {
    if (step.name === 'intro') {
      return (
        <Screen title={IMPORT_STRINGS.title}>
          <EmptyState
            bubbleText={IMPORT_STRINGS.introBubble}
            title={IMPORT_STRINGS.introTitle}
            message={IMPORT_STRINGS.introMessage}
          >
            {errorMessage && <Banner tone="error" message={errorMessage} />}
            {pickButton}
          </EmptyState>
        </Screen>
      );
    }
    if (step.name === 'report') {
      return (
        <ImportPage key="report" errorMessage={errorMessage} buttons={renderReportButtons(step.report)}>
          <ImportReportView report={step.report} />
        </ImportPage>
      );
    }
    if (step.inspection.archives.length === 0) {
      return (
        <ImportPage key="rejected" errorMessage={errorMessage} buttons={pickButton}>
          <ImportHeadline title={IMPORT_STRINGS.failedTitle} message={IMPORT_STRINGS.failedMessage} />
          <FailedFileList files={step.inspection.failedFiles} />
        </ImportPage>
      );
    }
    return (
      <ImportPreview
        inspection={step.inspection}
        errorMessage={errorMessage}
        isPicking={isPicking}
        onPickAgain={pickFiles}
        onImport={(target) => startImport(step.inspection, target)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {progress.status && (
        <ProgressDialog
          title={IMPORT_STRINGS[activity]}
          fraction={progress.status.fraction}
          onCancel={progress.cancel}
        />
      )}
    </>
  );
}
