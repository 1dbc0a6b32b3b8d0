import type { Locator, Page } from '@playwright/test';

type FieldLabel = 'From' | 'To';

export async function openPlanner(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Route planner' }).click();
}

export function getField(page: Page, label: FieldLabel): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}: `) });
}

/** Types `name` into a field, and presses the first row with all its words, in any order. */
export async function choosePlace(page: Page, label: FieldLabel, name: string): Promise<void> {
  await getField(page, label).click();
  await page.getByRole('searchbox').fill(name);
  const rows = page.getByRole('button', { name: /^(?!From: |To: )/ });
  const matchingRows = name
    .split(' ')
    .reduce((locator, word) => locator.filter({ hasText: word }), rows);
  await matchingRows.first().click();
}

export async function findRoutes(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Find routes' }).click();
}
