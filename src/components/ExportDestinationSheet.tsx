import { useState, type ReactElement } from 'react';

import { COLORS } from '../../constants/colors';
import type { ExportFile } from '../../types/services';
import { FILE_EXPORT_STRINGS } from '../data/strings/fileExport';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { ListRow } from './ListRow';
import { ProgressDialog } from './ProgressDialog';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { showToast } from './ToastHost';

interface ExportDestinationSheetProps {
  file: ExportFile;
  shareFile(file: ExportFile): Promise<void>;
  saveToDirectory(file: ExportFile): Promise<boolean>;
  onClose(): void;
}

/** Stays open after a failure or a cancelled directory pick, so that the file need not be created again. */
export function ExportDestinationSheet({
  file,
  shareFile,
  saveToDirectory,
  onClose,
}: ExportDestinationSheetProps): ReactElement {
  const action = useAsyncAction();
  const [isSaving, setIsSaving] = useState(false);

  async function openShareSheet(): Promise<void> {
    await shareFile(file);
    onClose();
  }

  async function saveFile(): Promise<void> {
    setIsSaving(true);
    const isSaved = await saveToDirectory(file).finally(() => setIsSaving(false));
    if (isSaved) {
      showToast('success', FILE_EXPORT_STRINGS.saved);
      onClose();
    }
  }

  if (isSaving) {
    return <ProgressDialog title={FILE_EXPORT_STRINGS.saving} message={file.fileName} />;
  }
  return (
    <Sheet title={FILE_EXPORT_STRINGS.destinationTitle} onClose={onClose}>
      <AppText color={COLORS.textSecondary}>{file.fileName}</AppText>
      {action.errorMessage && <Banner tone="error" message={action.errorMessage} />}
      <RowGroup>
        <ListRow
          icon="share-social-outline"
          label={FILE_EXPORT_STRINGS.share}
          description={FILE_EXPORT_STRINGS.shareDescription}
          onPress={() => action.run(openShareSheet)}
        />
        <ListRow
          icon="folder-open-outline"
          label={FILE_EXPORT_STRINGS.saveToDirectory}
          description={FILE_EXPORT_STRINGS.saveToDirectoryDescription}
          onPress={() => action.run(saveFile)}
        />
      </RowGroup>
    </Sheet>
  );
}
