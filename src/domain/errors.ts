import { COMMON_STRINGS } from '../data/strings/common';

/** A failure that the user can act on. `message` is for developers and `userMessage` is shown. */
export class AppError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class StorageFullError extends AppError {
  constructor(message: string, options?: ErrorOptions) {
    super(message, COMMON_STRINGS.storageFull, options);
  }
}

export function getUserMessage(
  error: unknown,
  defaultMessage: string = COMMON_STRINGS.unexpectedError,
): string {
  return error instanceof AppError ? error.userMessage : defaultMessage;
}
