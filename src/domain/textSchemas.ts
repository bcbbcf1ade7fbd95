import { z } from 'zod';

import {
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OBSERVER_NAME_LENGTH,
  MAX_SURVEY_NAME_LENGTH,
} from '../../constants/limits';
import { COMMON_STRINGS } from '../data/strings/common';
import { SURVEY_STRINGS } from '../data/strings/surveys';
import { AppError } from './errors';
import { countCodePoints, normalizeName } from './names';

function createTextSchema(normalize: (text: string) => string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: (issue) => COMMON_STRINGS.formatTooLong(maxLength, countCodePoints(String(issue.input))),
    });
}

/** SQLite bindings end a string at U+0000, so it is removed. */
function normalizeMemo(text: string): string {
  return text.replace(/\0/g, '');
}

// Each schema outputs the stored form of its text, and its issue messages are Japanese UI text.
export const nameSchema = createTextSchema(normalizeName, MAX_NAME_LENGTH);
export const memoSchema = createTextSchema(normalizeMemo, MAX_MEMO_LENGTH);
export const observerNameSchema = createTextSchema(normalizeName, MAX_OBSERVER_NAME_LENGTH);
export const surveyNameSchema = createTextSchema(normalizeName, MAX_SURVEY_NAME_LENGTH).min(
  1,
  SURVEY_STRINGS.nameRequired,
);

/** Returns the stored form of `text`, or throws an AppError that carries the first issue's message. */
export function parseText(schema: z.ZodString, text: string): string {
  const result = schema.safeParse(text);
  if (result.success) {
    return result.data;
  }
  throw new AppError(
    `text of length ${text.length} failed validation`,
    result.error.issues[0]?.message ?? COMMON_STRINGS.unexpectedError,
  );
}
