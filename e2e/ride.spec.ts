import { expect, LANDMARKS, test } from './fixtures';
import { startSampleRide } from './harness/ride';

test.beforeEach(async ({ page, phone }) => {
  await phone.launchApp();
  await startSampleRide(page);
  await phone.rideAlongRoute(400);
});

test('acceptance check 11: warns with a haptic cue 80 m off the route', async ({ page, phone }) => {
  await phone.moveOffRoute(80);

  await expect(page.getByRole('alert').filter({ hasText: 'Off route' })).toContainText(
    'You are 80 m from the route',
  );
  const { hapticCues, spokenTexts } = await phone.getDeviceLog();
  expect(hapticCues).toEqual(['warning']);
  expect(spokenTexts).toContain('Off route.');
});

test('re-routes from where the rider is', async ({ page, phone }) => {
  await phone.moveTo(LANDMARKS.theatre.position);

  await page.getByRole('button', { name: 'Re-route from here' }).click();

  await expect(page.getByText('Off route')).toBeHidden();
  expect((await phone.getDeviceLog()).spokenTexts.at(-1)).toMatch(/^New route\./);
});

test('a pan frees the camera, and Recentre returns it to the rider', async ({ page, phone }) => {
  await phone.updateSettings({ hasGpsSignal: false });
  const { center } = await phone.getMapViewport();
  await page.mouse.move(60, 280);
  await page.mouse.down();
  await page.mouse.move(140, 280, { steps: 5 });
  await page.getByRole('button', { name: 'Recentre' }).waitFor();
  await page.mouse.up();

  await page.getByRole('button', { name: 'Recentre' }).click();

  await expect(page.getByRole('button', { name: 'Recentre' })).toBeHidden();
  expect((await phone.getMapViewport()).center).toEqual({
    lat: expect.closeTo(center.lat, 5),
    lng: expect.closeTo(center.lng, 5),
  });
});

test('End returns to the planner with its routes, and releases the wake lock', async ({
  page,
  phone,
}) => {
  await page.getByRole('button', { name: 'End', exact: true }).click();

  await expect(page.getByRole('radio').first()).toBeChecked();
  expect((await phone.getDeviceLog()).wakeLockCount).toBe(0);
});

test('resumes the ride after a restart', async ({ page, phone }) => {
  await phone.launchApp();

  await page.getByRole('button', { name: 'Resume ride' }).click();

  await expect(page.getByText(/km · arrive/)).toBeVisible();
});

test('offers parking on arrival', async ({ page, phone }) => {
  await phone.rideAlongRoute(Infinity);

  await expect(page.getByRole('heading', { name: 'You have arrived' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Bike rack.*\d+ m/ }).first()).toBeVisible();
  expect((await phone.getDeviceLog()).hapticCues).toEqual(['success']);
});
