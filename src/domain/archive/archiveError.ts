import { ARCHIVE_PROBLEM_MESSAGES } from '../../data/strings/archiveImport';
import { AppError } from '../errors';

export type ArchiveProblem = keyof typeof ARCHIVE_PROBLEM_MESSAGES;

/** A fault of the archive itself, as opposed to one of the device. */
export class ArchiveError extends AppError {
  constructor(
    readonly problem: ArchiveProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, ARCHIVE_PROBLEM_MESSAGES[problem], options);
  }
}
