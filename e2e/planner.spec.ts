import { containsPosition } from '@pedalane/core';

import { expect, LANDMARKS, SAMPLE_TRIP, test } from './fixtures';
import { choosePlace, findRoutes, getField, openPlanner } from './harness/planner';

const { origin, destination } = SAMPLE_TRIP;

async function planSampleTrip(page) {
  await openPlanner(page);
  await choosePlace(page, 'From', origin.name);
  await choosePlace(page, 'To', destination.name);
  await findRoutes(page);
  await page.getByRole('radiogroup').waitFor();
}

test('two addresses 3 km apart give up to three cards, sorted by lane share', async ({
  page,
  phone,
}) => {
  await phone.launchApp();

  await planSampleTrip(page);

  const cardTexts = await page.getByRole('radio').allInnerTexts();
  const percents = cardTexts.map((text) => Number(/(\d+)% on bike lanes/.exec(text)[1]));
  expect([1, 2, 3]).toContain(cardTexts.length);
  for (const text of cardTexts) expect(text).toMatch(/^\d+ min\s+\d\.\d km/);
  expect(percents).toEqual([...percents].sort((left, right) => right - left));
});

test('with location denied, "Current location" is disabled', async ({ page, phone }) => {
  await phone.launchApp({ locationAccess: 'denied' });
  await openPlanner(page);

  await getField(page, 'From').click();

  await expect(page.getByRole('button', { name: 'Current location' })).toBeDisabled();
});

test('with location denied, address entry still gives routes', async ({ page, phone }) => {
  await phone.launchApp({ locationAccess: 'denied' });

  await planSampleTrip(page);

  await expect(page.getByRole('radio').first()).toBeChecked();
});

test('a position chosen on the map gets its address', async ({ page, phone }) => {
  await phone.launchApp({ position: destination.position });
  await openPlanner(page);
  await getField(page, 'To').click();
  await page.getByRole('button', { name: 'Choose on map' }).click();

  await page.getByRole('button', { name: 'Set as destination' }).click();

  await expect(getField(page, 'To')).toHaveText(destination.name);
});

test('a start outside the imported regions gives no route, and the reason', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ position: { lat: origin.position.lat + 0.5, lng: origin.position.lng } });
  await openPlanner(page);
  await choosePlace(page, 'To', LANDMARKS.townHall.name);

  await findRoutes(page);

  await expect(page.getByText('No bicycle route found between these places.')).toBeVisible();
  await expect(page.getByText('The start is outside')).toBeVisible();
});

test.describe('on a 320 × 568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the selected route fits between the fields and the sheet', async ({ page, phone }) => {
    await phone.launchApp();
    await planSampleTrip(page);

    await page.getByRole('radio').last().click();

    await expect(async () => {
      const { box } = await phone.getMapViewport();
      const { positions } = (await phone.getMapLines()).find(({ key }) => key === 'route-casing');
      expect(positions.filter((position) => !containsPosition(box, position))).toEqual([]);
    }).toPass();
  });

  test('every card shows without scrolling', async ({ page, phone }) => {
    await phone.launchApp();

    await planSampleTrip(page);

    await expect(async () => {
      const card = await page.getByRole('radio').last().boundingBox();
      const button = await page.getByRole('button', { name: 'Steps' }).boundingBox();
      expect(card.y + card.height).toBeLessThan(button.y);
    }).toPass();
  });
});
