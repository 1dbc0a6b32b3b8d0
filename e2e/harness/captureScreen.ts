import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './outputDirectory';

const SCREENS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screens');
const POLL_INTERVAL_MS = 150;

/** Writes `<fileStem>.<colour scheme>.png` for each of `colorSchemes`. */
export async function captureScreen(
  page: Page,
  fileStem: string,
  colorSchemes: ('light' | 'dark')[],
): Promise<void> {
  await mkdir(SCREENS_DIRECTORY, { recursive: true });
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    const filePath = path.join(SCREENS_DIRECTORY, `${fileStem}.${colorScheme}.png`);
    await writeFile(filePath, await takeStableScreenshot(page));
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Waits until no visible map is busy and two consecutive screenshots are equal. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  const busyMaps = page.locator('.maplibregl-map[aria-busy="true"]:visible');
  let image: Buffer = Buffer.alloc(0);

  async function isScreenStable(): Promise<boolean> {
    if ((await busyMaps.count()) > 0) return false;
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    return image.equals(previousImage);
  }

  await expect
    .poll(isScreenStable, {
      message: 'The screen must stop changing',
      intervals: [POLL_INTERVAL_MS],
    })
    .toBe(true);
  return image;
}
