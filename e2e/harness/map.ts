import { offsetPosition } from '@pedalane/core';
import { expect, type Locator, type Page } from '@playwright/test';

import { SAMPLE_TRIP } from '../fixtures';
import type { Phone } from './phone';

/** Outside the sample town. */
export const EMPTY_POSITION = offsetPosition(SAMPLE_TRIP.origin.position, { northM: 8000 });

export function getPointMarkers(page: Page): Locator {
  return page.locator('.maplibregl-map').getByRole('button', { name: /^(?!Your position)./ });
}

export function getMarker(page: Page, name: string): Locator {
  return getPointMarkers(page).and(page.getByLabel(name));
}

/** Zooms out in steps until the zoom is at most `maxZoom`. */
export async function zoomOutTo(page: Page, phone: Phone, maxZoom: number): Promise<void> {
  await getPointMarkers(page).first().waitFor();
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect((await phone.getMapViewport())?.zoom).toBeLessThanOrEqual(maxZoom);
  }).toPass({ intervals: [300] });
}
