import { useEffect, useState } from 'react';

import type { PickedFile } from '../../../types/services';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useProgress, type ProgressTracker } from '../../hooks/useProgress';
import { importArchives, type ImportReport } from '../../operations/archive/importArchives';
import { inspectArchives, type Inspection } from '../../operations/archive/inspectArchives';
import type { ImportTarget } from '../../operations/archive/storeArchiveRecords';

type ImportStep =
  | { name: 'intro' }
  | { name: 'preview'; files: PickedFile[]; inspection: Inspection }
  | { name: 'report'; report: ImportReport };

export interface ArchiveImport {
  step: ImportStep;
  /** The work that `progress` tracks. */
  activity: 'inspecting' | 'importing';
  progress: ProgressTracker;
  /** True while the picker is open or copies the picked files. */
  isPicking: boolean;
  errorMessage: string | null;
  pickFiles(): void;
  startImport(inspection: Inspection, target: ImportTarget): void;
}

/** The next launch deletes a copy that cannot be released now. */
function releaseFiles(files: readonly PickedFile[]): void {
  void Promise.allSettled(files.map((file) => file.release()));
}

export function useArchiveImport(): ArchiveImport {
  const runtime = useAppRuntime();
  const playHaptic = useHaptics();
  const action = useAsyncAction();
  const progress = useProgress();
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const [activity, setActivity] = useState<ArchiveImport['activity']>('inspecting');

  useEffect(() => (step.name === 'preview' ? () => releaseFiles(step.files) : undefined), [step]);

  async function pickAndInspect(): Promise<void> {
    setActivity('inspecting');
    const files = await runtime.services.filePicker.pickFiles();
    if (files.length === 0) {
      return;
    }
    const inspection = await progress.track((reporter) => inspectArchives(runtime, files, reporter));
    if (inspection) {
      setStep({ name: 'preview', files, inspection });
    } else {
      releaseFiles(files);
    }
  }

  async function runImport(inspection: Inspection, target: ImportTarget): Promise<void> {
    setActivity('importing');
    const report = await progress.track((reporter) => importArchives(runtime, inspection, target, reporter));
    if (report) {
      playHaptic(report.failedFiles.length > 0 ? 'error' : 'success');
      setStep({ name: 'report', report });
    }
  }

  return {
    step,
    activity,
    progress,
    isPicking: action.isRunning && progress.status === null,
    errorMessage: action.errorMessage,
    pickFiles: () => void action.run(pickAndInspect),
    startImport: (inspection, target) => void action.run(() => runImport(inspection, target)),
  };
}
