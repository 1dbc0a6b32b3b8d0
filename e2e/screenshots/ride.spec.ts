import { LANDMARKS, SAMPLE_TRIP, test } from '../fixtures';
import { startSampleRide } from '../harness/ride';

test('riding to the destination', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await startSampleRide(page);
  await phone.rideAlongRoute(700);
  await captureScreen('ride');

  await phone.moveOffRoute(80);
  await captureScreen('ride-off-route');

  await phone.moveOffRoute(0);
  await page.getByRole('button', { name: 'Steps' }).click();
  await captureScreen('ride-steps');

  await phone.rideAlongRoute(Infinity);
  await page
    .getByRole('button', { name: /Bike rack.*\d+ m/ })
    .first()
    .waitFor();
  await captureScreen('ride-arrival');
});

test('riding with poor reception', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ position: LANDMARKS.theatre.position });
  await startSampleRide(page, SAMPLE_TRIP.origin.name);
  await phone.updateSettings({ isOnline: false });
  await page.getByRole('button', { name: 'Re-route from here' }).click();
  await captureScreen('ride-offline-before-start');

  await phone.moveOffRoute(0);
  while (await page.getByText(/^Then |^You have arrived/).isHidden())
    await phone.rideAlongRoute(100);
  await phone.updateSettings({ accuracyM: 90 });
  await page.getByText('Weak GPS signal').waitFor();
  await phone.updateSettings({ hasGpsSignal: false });
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(90, 300, { steps: 3 });
  await page.getByRole('button', { name: 'Recentre' }).waitFor();
  await page.mouse.up();
  await captureScreen('ride-weak-signal');

  await phone.launchApp();
  await page.getByText('Resume your ride?').waitFor();
  await captureScreen('ride-resume');
});

test('riding without location', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ locationAccess: 'denied' });
  await startSampleRide(page, SAMPLE_TRIP.origin.name);
  await captureScreen('ride-location-denied');
});

test('riding along a long street name, and arriving offline', async ({
  page,
  phone,
  captureScreen,
}) => {
  await page.route('**/routes', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'Canal Street',
      'Gran Via de les Corts Catalanes (lateral muntanya)',
    );
    await route.fulfill({ response, body });
  });
  await phone.launchApp();
  await startSampleRide(page);
  await phone.rideAlongRoute(3400);
  await captureScreen('ride-long-text');

  await phone.updateSettings({ isOnline: false });
  await phone.rideAlongRoute(Infinity);
  await page.getByText('Parking could not be loaded').waitFor();
  await captureScreen('ride-arrival-offline');
});
