import path from 'node:path';

import type { Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

/** Covers the safe-area update, list measurement and sheet animations that follow a resize. */
const LAYOUT_DELAY_MS = 400;

function listSelectedViewports() {
  const selectedNames = process.env.VIEWPORTS?.split(',') ?? Object.keys(VIEWPORTS);
  return Object.entries(VIEWPORTS).filter(([name]) => selectedNames.includes(name));
}

async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || !image.checkVisibility()),
  );
}

/**
 * Saves the current state as `screenshots/<name>.<viewport>.png` for each viewport, then restores the page's size.
 * `prepare` runs after each resize, for example to scroll.
 */
export async function captureScreen(page: Page, name: string, prepare?: () => Promise<void>): Promise<void> {
  const originalSize = page.viewportSize() ?? VIEWPORTS.phone;
  for (const [viewportName, size] of listSelectedViewports()) {
    await page.setViewportSize(size);
    await waitForLayout(page);
    if (prepare) {
      await prepare();
      await waitForLayout(page);
    }
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${viewportName}.png`) });
  }
  await page.setViewportSize(originalSize);
  await waitForLayout(page);
}
