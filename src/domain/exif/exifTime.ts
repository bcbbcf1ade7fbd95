import { load as loadTags } from 'exifreader';
import { z } from 'zod';

import type { Observation } from '../../../types/models';
import type { Clock } from '../../../types/services';
import { appendDeviceOffset, toZonedTime } from '../dateTime';

/** In order of preference. Only the first is certain to be the capture time. */
const TIME_TAGS = [
  { dateTag: 'DateTimeOriginal', offsetTag: 'OffsetTimeOriginal', timeSource: 'exif' },
  { dateTag: 'DateTimeDigitized', offsetTag: 'OffsetTimeDigitized', timeSource: 'manual-needed' },
  { dateTag: 'DateTime', offsetTag: 'OffsetTime', timeSource: 'manual-needed' },
] as const;

type OffsetTag = (typeof TIME_TAGS)[number]['offsetTag'];

/** `2026:05:10 10:15:30`. Some cameras separate the date fields with hyphens. */
const EXIF_DATE_PATTERN = /^((?:19|20)\d\d)[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;

const localTimeSchema = z.iso.datetime({ local: true });
const offsetSchema = z.string().regex(/^[+-](0\d|1[0-4]):[0-5]\d$/);

/** Returns `value` as a local time, or undefined when it is blank or not a calendar date. */
function parseExifDate(value: unknown): string | undefined {
  const match = typeof value === 'string' ? EXIF_DATE_PATTERN.exec(value) : null;
  if (!match) {
    return undefined;
  }
  const [, year, month, day, time] = match;
  return localTimeSchema.safeParse(`${year}-${month}-${day}T${time}`).data;
}

function readFileOffset(fileBytes: Uint8Array, offsetTag: OffsetTag): string | undefined {
  try {
    const tags = loadTags(new Uint8Array(fileBytes).buffer, { includeTags: { exif: [offsetTag] } });
    return offsetSchema.safeParse(tags[offsetTag]?.description).data;
  } catch {
    // exifreader throws for an unknown format, and for some headers that end after `fileBytes`.
    return undefined;
  }
}

export function readExifTime(
  exif: Record<string, unknown>,
  fileBytes: Uint8Array,
  clock: Clock,
): Pick<Observation, 'observedAt' | 'timeSource'> {
  for (const { dateTag, offsetTag, timeSource } of TIME_TAGS) {
    const localTime = parseExifDate(exif[dateTag]);
    if (localTime) {
      // Android's picker never returns the offset tags.
      const offset = offsetSchema.safeParse(exif[offsetTag]).data ?? readFileOffset(fileBytes, offsetTag);
      return { observedAt: offset ? localTime + offset : appendDeviceOffset(localTime, clock), timeSource };
    }
  }
  return { observedAt: toZonedTime(clock.getCurrentTime(), clock), timeSource: 'manual-needed' };
}
