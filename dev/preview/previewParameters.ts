import { z } from 'zod';

/** A comma-separated list. */
const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(',').filter((item) => item !== ''));

/** docs/preview.md describes each parameter. */
export const parametersSchema = z.object({
  sample: listSchema,
  // Not `platform`, which makes Expo's server answer with a native manifest.
  os: z.enum(['ios', 'android']).default('ios'),
  insets: z.enum(['device', 'none']).default('none'),
  time: z.iso.datetime({ offset: true }).optional(),
  camera: z.enum(['granted', 'ask', 'denied-once', 'denied', 'failure']).default('granted'),
  location: z.enum(['granted', 'denied', 'disabled', 'timeout']).default('granted'),
  model: z.enum(['bundled', 'failure', 'fixed']).default('bundled'),
  startup: z.enum(['normal', 'failure', 'newer']).default('normal'),
  disk: z.enum(['free', 'full']).default('free'),
  slow: listSchema,
  pause: listSchema,
  fail: listSchema,
});

export type PreviewParameters = z.output<typeof parametersSchema>;
export type PreviewQuery = z.input<typeof parametersSchema>;

/** Reads the current address on each call, so that `history.replaceState` changes a running preview. */
export function getPreviewParameters(): PreviewParameters {
  return parametersSchema.parse(Object.fromEntries(new URLSearchParams(window.location.search)));
}
