import { LANDMARKS, SAMPLE_TRIP, test } from '../fixtures';
import { EMPTY_POSITION } from '../harness/map';
import { choosePlace, findRoutes, getField, openPlanner } from '../harness/planner';
import { editResponses, stallRequests } from '../harness/responses';

test('planning a route', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await openPlanner(page);
  await captureScreen('planner-empty');

  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await findRoutes(page);
  await page.getByRole('radiogroup').waitFor();
  await captureScreen('planner-options');

  await page.getByRole('button', { name: 'Steps' }).click();
  await page.getByRole('button', { name: /^Turn/ }).first().click();
  await captureScreen('planner-steps');
});

test('choosing a place', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await openPlanner(page);
  for (const { name } of [LANDMARKS.museum, LANDMARKS.university]) {
    await choosePlace(page, 'To', name);
    await findRoutes(page);
  }
  await phone.launchApp();
  await openPlanner(page);
  await captureScreen('planner-recent');

  await getField(page, 'To').click();
  await page.getByRole('searchbox').fill('cen');
  await page.getByText(LANDMARKS.library.name).first().waitFor();
  await captureScreen('planner-search');

  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await captureScreen('planner-saved');

  await page.getByRole('button', { name: 'Choose on map' }).click();
  await page.getByRole('button', { name: 'Set as destination', disabled: false }).waitFor();
  await captureScreen('planner-picker');
});

test('failures', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ locationAccess: 'denied' });
  await openPlanner(page);
  await captureScreen('planner-denied');

  await getField(page, 'From').click();
  await captureScreen('planner-search-denied');

  await page.getByRole('button', { name: 'Back' }).click();
  await choosePlace(page, 'From', SAMPLE_TRIP.origin.name);
  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await phone.updateSettings({ isOnline: false });
  await findRoutes(page);
  await captureScreen('planner-offline');

  await page.route('**/lanes/corridor', (route) => route.abort());
  await phone.updateSettings({ isOnline: true });
  await page.getByRole('radiogroup').waitFor();
  await captureScreen('planner-no-lanes');
});

test('searches without a result', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ position: EMPTY_POSITION });
  await openPlanner(page);
  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await findRoutes(page);
  await page.getByText('No bicycle route found').waitFor();
  await captureScreen('planner-no-route');

  await getField(page, 'To').click();
  await page.getByRole('searchbox').fill('Xylophone');
  await page.getByText('No places found').waitFor();
  await captureScreen('planner-search-empty');

  await phone.updateSettings({ isOnline: false });
  await page.getByRole('searchbox').fill('Station');
  await page.getByRole('heading', { name: 'No connection' }).waitFor();
  await captureScreen('planner-search-offline');
});

test('a slow route search', async ({ page, phone, captureScreen }) => {
  await stallRequests(page, '**/routes');
  await phone.launchApp();
  await openPlanner(page);
  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await findRoutes(page);
  await captureScreen('planner-loading');
});

test('long routes with every warning', async ({ page, phone, captureScreen }) => {
  await editResponses(page, '**/routes', ({ options }) => ({
    options: options.map((option) => ({
      ...option,
      distanceM: option.distanceM * 45,
      durationS: option.durationS * 45,
      routeWarnings: ['stairs', 'ferry', 'dismount'],
    })),
  }));
  await phone.launchApp();
  await openPlanner(page);
  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await findRoutes(page);
  await page.getByRole('radiogroup').waitFor();
  await captureScreen('planner-warnings');
});
