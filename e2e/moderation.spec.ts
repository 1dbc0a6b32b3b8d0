import { offsetPosition } from '@pedalane/core';

import { expect } from './fixtures';
import { getMarker } from './harness/map';
import {
  approveSubmission,
  DRAFT,
  listApprovedPoints,
  openFromProfile,
  openQueueItem,
  publishPoint,
  submitPoint,
  test,
  TEST_POSITION,
} from './harness/moderation';
import { Phone } from './harness/phone';
import { pressButton } from './harness/profile';
import { storeSession } from './harness/signIn';

const PAGE_SIZE = 50;
const nearbyPosition = offsetPosition(TEST_POSITION, { eastM: 12 });

test('an approved submission appears on the map of a second user', async ({
  page,
  phone,
  browser,
  rider,
  createAccount,
}) => {
  await submitPoint(rider);
  const secondPage = await browser.newPage();
  const secondPhone = new Phone(secondPage, { position: nearbyPosition });
  await storeSession(secondPage, await createAccount());
  await secondPhone.launchApp();
  await secondPhone.waitForMap();
  await openQueueItem(page, phone);
  await expect(getMarker(secondPage, DRAFT.name)).toBeHidden();

  await pressButton(page, 'Approve');
  await page.getByText(`“${DRAFT.name}” is on the map.`).waitFor();
  await secondPhone.leaveAndResumeApp();

  await expect(getMarker(secondPage, DRAFT.name)).toBeVisible();
  const { submissions } = await (await rider.api.get('/submissions')).json();
  expect(submissions).toMatchObject([{ status: 'approved' }]);
  await secondPage.close();
});

test('scrolling reaches an item on the second page', async ({ page, phone, rider, moderator }) => {
  const data = { pointId: await publishPoint(moderator), reason: 'closed' };
  for (let index = 0; index < PAGE_SIZE; index++) await rider.api.post('/reports', { data });
  await submitPoint(rider, { name: 'Newest item' });
  await openFromProfile(page, phone, 'Review queue');
  await page.getByText('oldest first').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Newest item').isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
});

test('a corrected draft is approved and shown on the map', async ({ page, phone, rider }) => {
  await submitPoint(rider);
  await openQueueItem(page, phone);

  await pressButton(page, /Correct before approving/);
  await page.getByRole('textbox', { name: 'Name' }).fill('The Chainring');
  await page.getByRole('switch', { name: 'Verified badge' }).click();
  await pressButton(page, 'Save and approve');
  await pressButton(page, 'Show on map');

  await expect(page.getByRole('heading', { name: 'The Chainring' })).toBeVisible();
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('a rejection gives the sender its reason', async ({ page, phone, rider }) => {
  await submitPoint(rider);
  await openQueueItem(page, phone);

  await pressButton(page, 'Reject');
  await page.getByRole('textbox', { name: 'Reason' }).fill('It is a private garage.');
  await pressButton(page, 'Reject submission');

  await page.getByText('Rejected', { exact: true }).waitFor();
  const { submissions } = await (await rider.api.get('/submissions')).json();
  expect(submissions).toMatchObject([{ rejectReason: 'It is a private garage.' }]);
});

test('a merge leaves one point with the chosen values', async ({
  page,
  phone,
  rider,
  moderator,
}) => {
  await publishPoint(moderator, { ...nearbyPosition, name: 'Old Forge', hours: 'Mon–Fri' });
  await submitPoint(rider, { notes: 'Free pump.' });
  await openQueueItem(page, phone);

  await pressButton(page, /Old Forge Repair · 12 m/);
  await page.getByRole('radio', { name: 'On the map: Old Forge' }).click();
  await pressButton(page, 'Merge into one point');

  await page.getByText('Merged', { exact: true }).waitFor();
  expect(await listApprovedPoints(rider)).toMatchObject([
    { ...nearbyPosition, name: 'Old Forge', hours: 'Mon–Fri', notes: 'Free pump.' },
  ]);
});

test('a reported duplicate merges into a point 80 m away', async ({
  page,
  phone,
  rider,
  moderator,
}) => {
  const pointId = await publishPoint(moderator, { notes: 'Free pump.' });
  await publishPoint(moderator, { ...offsetPosition(DRAFT, { eastM: 80 }), name: 'Old Forge' });
  await rider.api.post('/reports', { data: { pointId, reason: 'duplicate' } });
  await openQueueItem(page, phone);

  await pressButton(page, 'Merge');
  await pressButton(page, /Old Forge Repair · 80 m/);
  await pressButton(page, 'Merge into one point');

  await page.getByText('Merged', { exact: true }).waitFor();
  expect(await listApprovedPoints(rider)).toMatchObject([
    { name: 'Old Forge', notes: 'Free pump.' },
  ]);
});

test('the second of two moderators is told, and one point exists', async ({
  page,
  phone,
  rider,
  createAccount,
}) => {
  const submission = await submitPoint(rider);
  await openQueueItem(page, phone);
  await approveSubmission(await createAccount({ isModerator: true }), submission);

  await pressButton(page, 'Approve');

  await expect(page.getByText('A moderator has already decided this')).toBeVisible();
  expect(await listApprovedPoints(rider)).toHaveLength(1);
});

test("the sender's edit refuses the decision and is shown", async ({ page, phone, rider }) => {
  const { id } = await submitPoint(rider);
  await openQueueItem(page, phone);
  await rider.api.patch(`/submissions/${id}`, { data: { draft: { name: 'Cheap Tyres' } } });

  await pressButton(page, 'Approve');

  await expect(page.getByRole('alert')).toContainText('The sender edited this');
  await expect(page.getByRole('heading', { name: 'Cheap Tyres' })).toBeVisible();
  expect(await listApprovedPoints(rider)).toEqual([]);
});

test('a point that is retired in its sheet leaves the map', async ({ page, phone, moderator }) => {
  await publishPoint(moderator);
  await phone.launchApp({ position: nearbyPosition });
  await getMarker(page, DRAFT.name).click();

  await pressButton(page, 'Retire');
  await pressButton(page, 'Take it off the map');

  await expect(page.getByText('No longer listed', { exact: true })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getMarker(page, DRAFT.name)).toBeHidden();
});

test("an answer closes a thread, and the rider's reply opens it again", async ({
  page,
  phone,
  rider,
}) => {
  const data = { subject: 'Night ferry', text: 'May I take a bike on it?' };
  const { id } = await (await rider.api.post('/threads', { data })).json();
  await openFromProfile(page, phone, 'Team inbox');
  await pressButton(page, /Night ferry/);

  await page.getByRole('textbox', { name: 'Write an answer' }).fill('Yes, for free.');
  await pressButton(page, 'Send');
  await page.getByText(/^Pedalane team ·/).waitFor();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Night ferry/ })).toBeHidden();

  await rider.api.post(`/threads/${id}/messages`, { data: { text: 'A tandem too?' } });
  await phone.leaveAndResumeApp();
  await expect(page.getByRole('button', { name: /Night ferry A tandem too/ })).toBeVisible();
});
