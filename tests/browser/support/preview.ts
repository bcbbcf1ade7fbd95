import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { INITIAL_TIME } from '../../../dev/fakes/fakeClock';
import { parametersSchema, type PreviewQuery } from '../../../dev/preview/previewParameters';
import type { SurveySeed } from '../../../dev/sampleData/seedRecords';

export const BEE_PHOTO_PATH = path.resolve(__dirname, '../../../dev/assets/honey-bee.jpg');

const BUNDLE_TIMEOUT_MS = 240_000;
const SEED_TIMEOUT_MS = 90_000;

export interface PreviewOptions extends PreviewQuery {
  /** Surveys to store before the launch, in addition to `sample`. */
  surveys?: SurveySeed[];
}

/** Opens the preview, by default with a device's safe areas and the clock at INITIAL_TIME, and waits for it to render. */
export async function openPreview(
  page: Page,
  { surveys = [], ...query }: PreviewOptions = {},
): Promise<void> {
  parametersSchema.strict().parse(query);
  const search = new URLSearchParams({ insets: 'device', time: INITIAL_TIME, ...query });
  await page.addInitScript((previewSurveys) => Object.assign(window, { previewSurveys }), surveys);
  const [bundle] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto(`/?${search}`),
  ]);
  if (!bundle.ok()) {
    // Chromium discards the body of a failed script, so the message needs a second request.
    const details = await page.request.get(bundle.url());
    throw new Error(`Metro answered ${bundle.status()}: ${await details.text()}`);
  }
  await page.locator('#root > *').first().waitFor({ state: 'attached', timeout: SEED_TIMEOUT_MS });
}

/** Changes `disk`, `startup`, `slow`, `pause` or `fail` without a reload. An empty string clears a list. */
export async function setPreviewParameters(page: Page, query: PreviewQuery): Promise<void> {
  const url = new URL(page.url());
  Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, value));
  await page.evaluate((href) => history.replaceState(null, '', href), url.href);
}

/** Screens below the top of the stack stay in the page, so this matches visible text only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openSurvey(page: Page, name: string): Promise<void> {
  return getVisibleText(page, name).click();
}

/** Runs `openPicker`, which opens the photo or file picker, and chooses `files`. */
export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}

/** Runs `share`, which opens the share sheet, and returns the file. A report arrives as HTML. */
export async function receiveSharedFile(
  page: Page,
  share: () => Promise<void>,
): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export function scrollToText(
  page: Page,
  text: string | RegExp,
  block: ScrollLogicalPosition = 'start',
): Promise<void> {
  return getVisibleText(page, text).evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
}
