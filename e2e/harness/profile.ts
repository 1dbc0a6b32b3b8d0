import { offsetPosition, type PointDraft, type Submission } from '@pedalane/core';
import type { Locator, Page } from '@playwright/test';

import { NEARBY_POINTS, SAMPLE_TRIP } from '../fixtures';
import type { Account } from './accounts';

/** In view at launch, and more than 30 m from every point. */
export const VACANT_POSITION = offsetPosition(SAMPLE_TRIP.origin.position, { eastM: -60 });
export const DUPLICATE_POSITION = offsetPosition(NEARBY_POINTS.repair.position, { eastM: -20 });

export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens beneath the visible one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openProfile(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
}

export async function openProfileRow(page: Page, title: string): Promise<void> {
  await openProfile(page);
  await pressButton(page, new RegExp(`^${title}`));
}

export async function fillRepairPoint(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: 'Repair' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

export async function sendContactMessage(page: Page, subject: string): Promise<void> {
  await pressButton(page, 'New message');
  await getTextField(page, 'Subject').fill(subject);
  await getTextField(page, 'Message').fill('The new cycle path along the river is not on the map.');
  await pressButton(page, 'Send');
}

export async function postSubmission(
  { api }: Account,
  draft: Partial<PointDraft> = {},
): Promise<Submission> {
  const data = {
    type: 'newPoint',
    draft: { category: 'repair', name: 'Chain Gang', ...VACANT_POSITION, ...draft },
    duplicateConfirmed: true,
  };
  return (await (await api.post('/submissions', { data })).json()) as Submission;
}
