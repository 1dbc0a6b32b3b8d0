import { offsetPosition } from '@pedalane/core';

import { getMarker } from '../harness/map';
import {
  approveSubmission,
  DRAFT,
  openFromProfile,
  openQueueItem,
  publishPoint,
  submitPoint,
  test,
} from '../harness/moderation';
import { pressButton } from '../harness/profile';

const QUEUE_URL = '**/moderation/queue*';
const LONG_NAME = 'Wrenford Community Bicycle Workshop and Second-Hand Parts Exchange Co-operative';
const BUSINESS_FIELDS = {
  type: 'business',
  contact: 'Ask for Mia, 020 7946 0134',
  message: 'We moved here in March. Anyone may use the pump by the door.',
};

function publishNeighbour(moderator) {
  const position = offsetPosition(DRAFT, { eastM: 18, northM: -9 });
  return publishPoint(moderator, {
    ...position,
    name: 'Old Forge',
    notes: 'Ring at the side door.',
  });
}

test('a business request', async ({ page, phone, rider, moderator, captureScreen }) => {
  const pointId = await publishNeighbour(moderator);
  await submitPoint(rider, { hours: 'Tue–Sat 9:00–18:00' }, BUSINESS_FIELDS);
  await rider.api.post('/reports', { data: { pointId, reason: 'closed' } });
  await submitPoint(rider, { category: 'rack', name: LONG_NAME });
  await openFromProfile(page, phone, 'Review queue');
  await page.getByText('oldest first').waitFor();
  await captureScreen('moderation-queue');

  await pressButton(page, new RegExp(DRAFT.name));
  await captureScreen('moderation-business');
  await page.getByText('Merge into another point').scrollIntoViewIfNeeded();
  await captureScreen('moderation-business-end');

  await pressButton(page, /Old Forge Repair/);
  await captureScreen('moderation-merge');
  await pressButton(page, 'Back');

  await pressButton(page, /Correct before approving/);
  await page.getByRole('switch').click();
  await captureScreen('moderation-correct');
  await pressButton(page, 'Save and approve');
  await page.getByText('Show on map').waitFor();
  await captureScreen('moderation-approved');

  await pressButton(page, 'Back');
  await captureScreen('moderation-profile');
});

test('a report', async ({ page, phone, rider, moderator, captureScreen }) => {
  await publishNeighbour(moderator);
  const pointId = await publishPoint(moderator);
  const comment = 'This is the Old Forge under its new name.';
  await rider.api.post('/reports', { data: { pointId, reason: 'duplicate', comment } });
  await openQueueItem(page, phone);
  await captureScreen('moderation-report');
  await page.getByText('Mark resolved').scrollIntoViewIfNeeded();
  await captureScreen('moderation-report-end');

  const screens = {
    'moderation-merge-target': 'Merge',
    'moderation-dismiss': 'Dismiss',
    'moderation-resolve': /Edit point/,
  };
  for (const [screenName, buttonName] of Object.entries(screens)) {
    await pressButton(page, buttonName);
    await captureScreen(screenName);
    await pressButton(page, 'Back');
  }
});

test('conflicts', async ({ page, phone, rider, moderator, captureScreen }) => {
  const { id } = await submitPoint(rider);
  await openQueueItem(page, phone);
  await phone.updateSettings({ isOnline: false });
  await pressButton(page, 'Approve');
  await captureScreen('moderation-item-offline');
  await phone.updateSettings({ isOnline: true });

  const data = { draft: { name: LONG_NAME } };
  const submission = await (await rider.api.patch(`/submissions/${id}`, { data })).json();
  await pressButton(page, 'Approve');
  await page.getByText('The sender edited this').waitFor();
  await captureScreen('moderation-edited');

  await pressButton(page, 'Reject');
  await pressButton(page, /not open to the public/);
  await approveSubmission(moderator, submission);
  await pressButton(page, 'Reject submission');
  await page.getByRole('heading', { name: 'already decided' }).waitFor();
  await captureScreen('moderation-decided-form');
  await pressButton(page, 'Back');
  await captureScreen('moderation-decided');
});

test('queue states', async ({ page, phone, captureScreen }) => {
  await page.route(QUEUE_URL, () => {});
  await openFromProfile(page, phone, 'Review queue');
  await captureScreen('moderation-queue-loading');

  await page.route(QUEUE_URL, (route) => route.abort());
  await openFromProfile(page, phone, 'Review queue');
  await page.getByRole('heading', { name: 'No connection' }).waitFor();
  await captureScreen('moderation-queue-offline');

  const json = { items: [], totalCount: 0, nextCursor: null };
  await page.route(QUEUE_URL, (route) => route.fulfill({ json }));
  await pressButton(page, 'Try again');
  await page.getByText('All caught up').waitFor();
  await captureScreen('moderation-queue-empty');
});

test('the Point sheet', async ({ page, phone, moderator, captureScreen }) => {
  await publishPoint(moderator, { hours: 'Tue–Sat 9:00–18:00' });
  await phone.launchApp({ position: offsetPosition(DRAFT, { northM: -80 }) });
  await getMarker(page, DRAFT.name).click();
  await captureScreen('moderation-point');

  await pressButton(page, 'Verify');
  await page.getByText('Unverify').waitFor();
  await captureScreen('moderation-point-verified');

  await pressButton(page, 'Retire');
  await captureScreen('moderation-retire');
  await pressButton(page, 'Take it off the map');
  await page.getByText('Put back on the map').waitFor();
  await captureScreen('moderation-retired');
});

test('the inbox', async ({ page, phone, rider, captureScreen }) => {
  const text = 'May I take a cargo bike on the night ferry, and does it need a ticket of its own?';
  await rider.api.post('/threads', { data: { subject: 'Bikes on the ferry', text } });
  await openFromProfile(page, phone, 'Team inbox');
  await page.getByText('Bikes on the ferry').waitFor();
  await captureScreen('moderation-inbox');

  await pressButton(page, /Bikes on the ferry/);
  await page.getByRole('textbox').fill('Yes, and it travels for free.');
  await pressButton(page, 'Send');
  await page.getByText(/^Pedalane team ·/).waitFor();
  await captureScreen('moderation-thread');
});
