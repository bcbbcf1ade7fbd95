import type { ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import type { Clock } from '../../../types/services';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { IMPORT_STRINGS } from '../../data/strings/archiveImport';
import { formatFullDateTime, toZonedTime } from '../../domain/dateTime';
import { useAppServices } from '../../hooks/useAppRuntime';
import type { FailedFile, InspectedArchive } from '../../operations/archive/inspectArchives';

const MAX_SHOWN_NAMES = 3;

function formatNames(names: readonly string[]): string {
  return IMPORT_STRINGS.formatNames(names.slice(0, MAX_SHOWN_NAMES), names.length - MAX_SHOWN_NAMES);
}

function describeArchive({ manifest, photoSizes, observerNames }: InspectedArchive, clock: Clock): string {
  const lines = [
    IMPORT_STRINGS.formatSurveys(formatNames(manifest.surveys.map((survey) => survey.name)), photoSizes.size),
    observerNames.length > 0 && IMPORT_STRINGS.formatObservers(formatNames(observerNames)),
    IMPORT_STRINGS.formatExportedAt(formatFullDateTime(toZonedTime(new Date(manifest.createdAt), clock))),
    !manifest.includesLocation && IMPORT_STRINGS.withoutLocation,
  ];
  return lines.filter(Boolean).join('\n');
}

// File names can repeat, so both lists use the index as the key.

export function ArchiveList({ archives }: { archives: readonly InspectedArchive[] }): ReactElement {
  const { clock } = useAppServices();
  return (
    <>
      <SectionLabel label={IMPORT_STRINGS.readableFiles} />
      <RowGroup>
        {archives.map((archive, index) => (
          <ListRow
            key={index}
            icon="archive-outline"
            label={archive.file.fileName}
            description={describeArchive(archive, clock)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function FailedFileList({ files }: { files: readonly FailedFile[] }): ReactElement | null {
  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={IMPORT_STRINGS.failedFiles} />
      <RowGroup>
        {files.map(({ fileName, message }, index) => (
          <ListRow
            key={index}
            leading={<Icon name="alert-circle" color={COLORS.error} />}
            label={fileName}
            description={message}
          />
        ))}
      </RowGroup>
    </>
  );
}
