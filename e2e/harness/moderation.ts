import {
  createBoxAround,
  formatBoundingBox,
  offsetPosition,
  type Point,
  type PointDraft,
  type PointsResponse,
  type Submission,
  type SubmissionRequest,
} from '@pedalane/core';
import type { Page } from '@playwright/test';

import { LANDMARKS, test as baseTest } from '../fixtures';
import type { Account } from './accounts';
import type { Phone } from './phone';
import { openProfileRow } from './profile';
import { storeSession } from './signIn';

/** Away from the rider's default position, so that no other spec sees the points made here. */
export const TEST_POSITION = offsetPosition(LANDMARKS.library.position, { eastM: 90, northM: -20 });
const TEST_RADIUS_M = 200;

export const DRAFT: PointDraft = {
  ...TEST_POSITION,
  category: 'repair',
  name: 'Chainring Workshop',
  address: '9 Foundry Lane',
  hours: '',
  notes: '',
};

/** Starts the app signed in as `moderator`, and retires the approved points after each test. */
export const test = baseTest.extend<{ moderator: Account; rider: Account }>({
  rider: async ({ createAccount }, use) => use(await createAccount()),
  moderator: [
    async ({ page, createAccount }, use) => {
      const moderator = await createAccount({ displayName: 'Morgan Reed', isModerator: true });
      await storeSession(page, moderator);
      await use(moderator);
      for (const { id } of await listApprovedPoints(moderator)) {
        await moderator.api.patch(`/moderation/points/${id}`, { data: { status: 'retired' } });
      }
    },
    { auto: true },
  ],
});

export async function submitPoint(
  { api }: Account,
  draft: Partial<PointDraft> = {},
  fields: Partial<SubmissionRequest> = {},
): Promise<Submission> {
  const data = { type: 'newPoint', duplicateConfirmed: true, draft: { ...DRAFT, ...draft } };
  const response = await api.post('/submissions', { data: { ...data, ...fields } });
  return (await response.json()) as Submission;
}

export async function approveSubmission(
  { api }: Account,
  { id, version }: Submission,
): Promise<Submission> {
  const data = { expectedVersion: version };
  const response = await api.post(`/moderation/submissions/${id}/approve`, { data });
  return (await response.json()) as Submission;
}

/** Puts a point on the map, and returns its id. */
export async function publishPoint(
  moderator: Account,
  draft: Partial<PointDraft> = {},
): Promise<string | null> {
  const submission = await submitPoint(moderator, draft);
  return (await approveSubmission(moderator, submission)).resultPointId;
}

/** Returns the active points around `TEST_POSITION` that were not imported. */
export async function listApprovedPoints({ api }: Account): Promise<Point[]> {
  const bbox = formatBoundingBox(createBoxAround(TEST_POSITION, TEST_RADIUS_M));
  const response = await api.get('/points', { params: { bbox } });
  const { points } = (await response.json()) as PointsResponse;
  return points.filter(({ source }) => source !== 'import');
}

export async function openFromProfile(page: Page, phone: Phone, rowTitle: string): Promise<void> {
  await phone.launchApp({ position: offsetPosition(TEST_POSITION, { northM: -80 }) });
  await openProfileRow(page, rowTitle);
}

export async function openQueueItem(page: Page, phone: Phone, name = DRAFT.name): Promise<void> {
  await openFromProfile(page, phone, 'Review queue');
  const itemResponse = page.waitForResponse(/\/moderation\/(submissions|reports)\//);
  await page.getByRole('button', { name }).click();
  await itemResponse;
}
