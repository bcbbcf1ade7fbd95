import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { IMPORT_STRINGS } from '../../data/strings/archiveImport';
import { COMMON_STRINGS } from '../../data/strings/common';
import type { ImportReport } from '../../operations/archive/importArchives';
import { FailedFileList } from './FileLists';
import { ImportHeadline } from './ImportHeadline';

function getHeadline(report: ImportReport): { title: string; message: string } {
  const { importedFileCount, failedFiles, cancelledFileCount } = report;
  if (cancelledFileCount > 0) {
    return {
      title: IMPORT_STRINGS.cancelledTitle,
      message: IMPORT_STRINGS.formatCancelled(cancelledFileCount),
    };
  }
  if (importedFileCount === 0) {
    return { title: IMPORT_STRINGS.failedTitle, message: IMPORT_STRINGS.failedMessage };
  }
  return {
    title: failedFiles.length > 0 ? IMPORT_STRINGS.partialTitle : IMPORT_STRINGS.completedTitle,
    message: IMPORT_STRINGS.formatTotals(
      importedFileCount,
      report.addedCount + report.updatedCount + report.skippedCount,
    ),
  };
}

export function ImportReportView({ report }: { report: ImportReport }): ReactElement {
  const [firstRenamed, ...otherRenamed] = report.renamedSurveys;
  return (
    <>
      <ImportHeadline {...getHeadline(report)} />
      <RowGroup>
        <ListRow
          icon="add-circle-outline"
          label={IMPORT_STRINGS.added}
          value={COMMON_STRINGS.formatCount(report.addedCount)}
        />
        <ListRow
          icon="sync-outline"
          label={IMPORT_STRINGS.updated}
          value={COMMON_STRINGS.formatCount(report.updatedCount)}
        />
        <ListRow
          icon="play-skip-forward-outline"
          label={IMPORT_STRINGS.skipped}
          value={COMMON_STRINGS.formatCount(report.skippedCount)}
        />
        <ListRow
          icon="alert-circle-outline"
          label={IMPORT_STRINGS.failed}
          value={COMMON_STRINGS.formatCount(report.failedFiles.length)}
          isDestructive={report.failedFiles.length > 0}
        />
      </RowGroup>
      <FailedFileList files={report.failedFiles} />
      {report.skippedCount > 0 && <Banner tone="info" message={IMPORT_STRINGS.skippedNote} />}
      {firstRenamed && (
        <Banner
          tone="info"
          message={
            otherRenamed.length === 0
              ? IMPORT_STRINGS.formatRenamed(firstRenamed.archivedName, firstRenamed.name)
              : IMPORT_STRINGS.formatRenamedCount(report.renamedSurveys.length)
          }
        />
      )}
    </>
  );
}
