import { NEARBY_POINTS, STALE_STATION, test } from '../fixtures';
import { EMPTY_POSITION, getMarker, zoomOutTo } from '../harness/map';

test('map and point sheets', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await page.getByText('Cycle path').waitFor();
  await captureScreen('map');

  const sheets = {
    'map-station': NEARBY_POINTS.bikeShare,
    'map-point': NEARBY_POINTS.repair,
    'map-station-outdated': STALE_STATION,
  };
  for (const [screenName, { name }] of Object.entries(sheets)) {
    await getMarker(page, name).click();
    await page.getByRole('heading', { name }).waitFor();
    await captureScreen(screenName);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await zoomOutTo(page, phone, 14.5);
  await captureScreen('map-clusters');
});

test('map notices', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ locationAccess: 'denied' });
  await page.getByText('Location is not allowed').waitFor();
  await captureScreen('map-location-denied');

  await phone.launchApp({ position: EMPTY_POSITION });
  await page.getByText('No places here yet').waitFor();
  await captureScreen('map-empty');

  await phone.launchApp();
  await page.getByText('Cycle path').waitFor();
  await phone.updateSettings({ isOnline: false });
  await captureScreen('map-offline');
});
