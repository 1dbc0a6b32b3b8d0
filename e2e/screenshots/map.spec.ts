import {
  POINT_ADDRESS_LENGTH,
  POINT_HOURS_LENGTH,
  POINT_NAME_LENGTH,
  POINT_NOTES_LENGTH,
} from '@pedalane/core';

import { NEARBY_POINTS, STALE_STATION, test } from '../fixtures';
import { EMPTY_POSITION, getMarker, zoomOutTo } from '../harness/map';
import { editResponses, stallRequests } from '../harness/responses';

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

test('map requests that are slow or fail', async ({ page, phone, captureScreen }) => {
  await stallRequests(page, '**/points?*');
  await phone.launchApp();
  await page.getByText('Loading places…').waitFor();
  await captureScreen('map-loading');

  await page.route('**/points?*', (route) => route.fulfill({ status: 500 }));
  await phone.launchApp();
  await page.getByText('Places could not be loaded').waitFor();
  await captureScreen('map-failed');
});

test('points at one position, and the longest texts', async ({ page, phone, captureScreen }) => {
  const fillText = ({ max }) => ''.padEnd(max, 'Wrenford community cycle workshop ');
  await editResponses(page, '**/points?*', ({ points }) => ({
    points: points.slice(0, 3).map((point) => ({ ...point, ...NEARBY_POINTS.repair.position })),
    isTruncated: false,
  }));
  await editResponses(page, '**/points/*', (point) => ({
    ...point,
    name: fillText(POINT_NAME_LENGTH),
    address: fillText(POINT_ADDRESS_LENGTH),
    hours: fillText(POINT_HOURS_LENGTH),
    notes: fillText(POINT_NOTES_LENGTH),
    verified: true,
  }));
  await phone.launchApp();

  await getMarker(page, '3 places at one spot').click();
  await captureScreen('map-stack');

  await page.getByRole('button').last().click();
  await page.getByText('Verified').waitFor();
  await captureScreen('map-point-long');
});

test('a render error', async ({ page, phone, captureScreen }) => {
  await editResponses(page, '**/points/*', (point) => ({ ...point, name: { isText: false } }));
  await phone.launchApp();

  await getMarker(page, NEARBY_POINTS.repair.name).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('crash');
});
