import { useState, type ReactElement } from 'react';

import type { ExportFile } from '../../types/services';
import { COMMON_STRINGS } from '../data/strings/common';
import { FILE_EXPORT_STRINGS } from '../data/strings/fileExport';
import { useAppServices } from '../hooks/useAppRuntime';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useProgress } from '../hooks/useProgress';
import type { Progress } from '../operations/progress';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ExportDestinationSheet } from './ExportDestinationSheet';
import { ProgressDialog } from './ProgressDialog';

export interface FileExport {
  /**
   * Shows `title` with the progress of `createFile`, then offers the file to the user. It ignores a call while
   * another is running, and never rejects. `createFile` need not report progress; a spinner shows until it does.
   */
  exportFile(title: string, createFile: (progress: Progress) => Promise<ExportFile>): Promise<void>;
  /** The open dialog or sheet. The caller renders it. */
  overlay: ReactElement | null;
}

export function useFileExport(): FileExport {
  const { shareFile, saveToDirectory } = useAppServices().fileSharing;
  const action = useAsyncAction();
  const { track, status, cancel } = useProgress();
  const [progressTitle, setProgressTitle] = useState('');
  const [createdFile, setCreatedFile] = useState<ExportFile | null>(null);

  const exportFile: FileExport['exportFile'] = (title, createFile) =>
    action.run(async () => {
      setProgressTitle(title);
      const file = await track(async (progress) => {
        const result = await createFile(progress);
        // Detects a cancellation after the last report of `createFile`.
        await progress.report(1);
        return result;
      });
      if (file && saveToDirectory) {
        setCreatedFile(file);
      } else if (file) {
        await shareFile(file);
      }
    });

  function renderOverlay(): ReactElement | null {
    if (status) {
      return <ProgressDialog title={progressTitle} fraction={status.fraction} onCancel={cancel} />;
    }
    if (action.errorMessage) {
      return (
        <Dialog
          title={FILE_EXPORT_STRINGS.failedTitle}
          onClose={action.clearError}
          buttons={[<Button key="close" label={COMMON_STRINGS.close} onPress={action.clearError} />]}
        >
          <Banner tone="error" message={action.errorMessage} />
        </Dialog>
      );
    }
    if (createdFile && saveToDirectory) {
      return (
        <ExportDestinationSheet
          file={createdFile}
          shareFile={shareFile}
          saveToDirectory={saveToDirectory}
          onClose={() => setCreatedFile(null)}
        />
      );
    }
    return null;
  }

  return { exportFile, overlay: renderOverlay() };
}
