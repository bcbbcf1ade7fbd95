import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SETTINGS_STRINGS } from '../../data/strings/settings';
import { formatFullDateTime, toZonedTime } from '../../domain/dateTime';
import { useAppServices } from '../../hooks/useAppRuntime';
import { StorageRow } from './StorageRow';

export function BackupSection({ lastArchiveAt }: { lastArchiveAt: string | null }): ReactElement {
  const navigation = useNavigation();
  const { clock } = useAppServices();
  const lastArchiveText =
    lastArchiveAt === null
      ? SETTINGS_STRINGS.noArchive
      : SETTINGS_STRINGS.formatLastArchive(formatFullDateTime(toZonedTime(new Date(lastArchiveAt), clock)));
  return (
    <>
      <SectionLabel label={SETTINGS_STRINGS.dataLabel} />
      <RowGroup>
        <ListRow
          icon="share-outline"
          label={SETTINGS_STRINGS.exportArchive}
          description={lastArchiveText}
          onPress={() => navigation.navigate('Export', {})}
        />
        <ListRow
          icon="download-outline"
          label={SETTINGS_STRINGS.importArchive}
          description={SETTINGS_STRINGS.importArchiveDescription}
          onPress={() => navigation.navigate('ArchiveImport')}
        />
        <StorageRow />
      </RowGroup>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {SETTINGS_STRINGS.backupNote}
      </AppText>
    </>
  );
}
