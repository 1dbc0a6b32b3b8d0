import { computeDistanceM, offsetPosition } from '@pedalane/core';

import { expect, NEARBY_POINTS, SAMPLE_TRIP, STALE_STATION, test } from './fixtures';
import { EMPTY_POSITION, getMarker, getPointMarkers, zoomOutTo } from './harness/map';

const GREY_TEXT_COLOR = 'rgb(91, 102, 97)';
const riderPosition = SAMPLE_TRIP.origin.position;

test('a fresh install centres on the device, with the chips and no demo markers', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ position: EMPTY_POSITION });

  await expect(page.getByText('No places here yet')).toBeVisible();
  expect(computeDistanceM((await phone.getMapViewport()).center, EMPTY_POSITION)).toBeLessThan(5);
  await expect(getPointMarkers(page)).toHaveCount(0);
  await expect(page.getByRole('checkbox')).toContainText([
    'Lanes',
    'Bike share',
    'Guarded',
    'Racks',
    'Repair',
    'Stores',
    'Air',
  ]);
});

test('the rack chip leaves only racks, and an approved rack opens with its distance', async ({
  page,
  phone,
  createAccount,
}) => {
  const { api } = await createAccount({ isModerator: true });
  const position = offsetPosition(riderPosition, { eastM: -180 });
  const draft = { category: 'rack', name: 'Dyers Yard', ...position };
  const response = await api.post('/submissions', { data: { type: 'newPoint', draft } });
  const { id, version } = await response.json();
  await api.post(`/moderation/submissions/${id}/approve`, { data: { expectedVersion: version } });
  await phone.launchApp();
  await getMarker(page, NEARBY_POINTS.repair.name).waitFor();

  await page.getByRole('checkbox', { name: 'Racks' }).click();

  await expect(getPointMarkers(page).and(page.getByLabel(/^(?!.*Bike rack)/))).toHaveCount(0);
  await getMarker(page, draft.name).click();
  await expect(page.getByRole('heading', { name: draft.name })).toBeVisible();
  await expect(page.getByText('Bike rack · 180 m away')).toBeVisible();
});

test('counts that are 20 minutes old are grey and may be outdated', async ({ page, phone }) => {
  await phone.launchApp();

  await getMarker(page, STALE_STATION.name).click();

  await expect(page.getByText('may be outdated')).toBeVisible();
  const bikeTile = page.getByText(/^bikes?$/).locator('..');
  await expect(bikeTile.getByText(/^\d+$/)).toHaveCSS('color', GREY_TEXT_COLOR);
});

test('a station of the feed shows fresh counts', async ({ page, phone }) => {
  await phone.launchApp();

  await getMarker(page, NEARBY_POINTS.bikeShare.name).click();

  await expect(page.getByText(/^Updated at/)).toBeVisible();
  await expect(page.getByText('may be outdated')).toBeHidden();
});

test('"Route here" fills in the destination', async ({ page, phone }) => {
  const { name } = NEARBY_POINTS.repair;
  await phone.launchApp();
  await getMarker(page, name).click();

  await page.getByRole('button', { name: 'Route here' }).click();

  await expect(page.getByRole('button', { name: `To: ${name}` })).toBeVisible();
});

test('a press on a cluster zooms in', async ({ page, phone }) => {
  await phone.launchApp();
  await zoomOutTo(page, phone, 11);

  await getMarker(page, 'places, zoom in').first().click();

  await expect.poll(async () => (await phone.getMapViewport()).zoom).toBeGreaterThan(12);
});

test('a restart without a connection shows the points that were loaded last', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await getMarker(page, NEARBY_POINTS.rack.name).waitFor();

  await phone.launchApp({ isOnline: false });

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(getMarker(page, NEARBY_POINTS.rack.name)).toBeVisible();
});
