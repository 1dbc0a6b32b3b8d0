import { expect, getSignInCode, test } from './fixtures';
import { openPlanner } from './harness/planner';
import { startSampleRide } from './harness/ride';
import { getServerUrls } from './harness/serverUrls';

test.use({ viewport: { width: 900, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto(getServerUrls().previewUrl, { waitUntil: 'commit' });
  await page.getByRole('heading', { name: 'Pedalane preview' }).waitFor();
});

function getApp(page) {
  return page.getByTitle('Phone').contentFrame();
}

test('the controls ride along the route', async ({ page }) => {
  await startSampleRide(getApp(page));

  await page.getByLabel('Ride along the route').selectOption('90 km/h');

  await expect(page.getByText(/North Quay/)).toBeVisible({ timeout: 60_000 });
});

test('the controls move the rider off the route', async ({ page }) => {
  await startSampleRide(getApp(page));
  await getApp(page).getByRole('button', { name: 'Your position' }).waitFor();

  await page.getByRole('button', { name: 'Move 80 m off it' }).click();

  await expect(getApp(page).getByText('You are 80 m from the route')).toBeVisible();
  await expect(page.getByText('warning')).toBeVisible();
});

test('the controls deny location access', async ({ page }) => {
  await page.getByLabel('Location').selectOption('Denied');

  await expect(getApp(page).getByText('Location is not allowed')).toBeVisible();
});

test('the controls take the app offline', async ({ page }) => {
  await page.getByLabel('Connection').selectOption('Offline');

  await expect(getApp(page).getByText('No connection')).toBeVisible();
});

test('the controls show the last sign-in code', async ({ page, request }) => {
  const email = 'preview@example.com';

  await request.post(`${getServerUrls().apiUrl}/auth/codes`, { data: { email } });

  await expect(page.getByText(`${await getSignInCode(email)} for ${email}`)).toBeVisible();
});

test('a sheet keeps its position when the browser scrolls to one of its buttons', async ({
  page,
}) => {
  await openPlanner(getApp(page));
  const button = getApp(page).getByRole('button', { name: 'Find routes' });
  await expect(button).toBeInViewport({ ratio: 1 });

  const offset = await button.evaluate((element) => {
    const { top } = element.getBoundingClientRect();
    element.scrollIntoView({ block: 'start' });
    return element.getBoundingClientRect().top - top;
  });

  expect(offset).toBe(0);
});
