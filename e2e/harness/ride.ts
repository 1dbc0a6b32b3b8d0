import type { Page } from '@playwright/test';

import { SAMPLE_TRIP } from '../../dev/sample-town/places';
import { choosePlace, findRoutes, openPlanner } from './planner';

/** Plans a trip to the sample destination, and starts its first route. */
export async function startSampleRide(page: Page, originName?: string): Promise<void> {
  await openPlanner(page);
  if (originName) await choosePlace(page, 'From', originName);
  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await findRoutes(page);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'End', exact: true }).waitFor();
}
