import { expect, NEARBY_POINTS, test, SAMPLE_TRIP } from './fixtures';
import { getMarker } from './harness/map';
import { getField, openPlanner, choosePlace, findRoutes } from './harness/planner';
import {
  getTextField,
  getVisibleText,
  openProfile,
  openProfileRow,
  pressButton,
} from './harness/profile';
import { completeSignIn, storeSession } from './harness/signIn';

test('saves a point after sign-in, and offers it in the planner', async ({
  page,
  phone,
  createAccount,
}) => {
  const { name } = NEARBY_POINTS.rack;
  await phone.launchApp();
  await getMarker(page, name).click();
  await pressButton(page, 'Save');
  await completeSignIn(page, (await createAccount()).email);
  await page.getByRole('button', { name: 'Remove from saved points' }).waitFor();
  await pressButton(page, 'Close');

  await openPlanner(page);
  await getField(page, 'To').click();
  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await pressButton(page, new RegExp(`^${name}`));

  await expect(getField(page, 'To')).toContainText(name);
});

test('stores the units with the account', async ({ page, phone, createAccount }) => {
  const account = await createAccount();
  await storeSession(page, account);
  await phone.launchApp();
  await openProfile(page);

  await page.getByRole('radio', { name: 'Miles' }).click();

  await expect
    .poll(async () => (await account.api.get('/me')).json())
    .toMatchObject({ units: 'mi' });
});

test('keeps a changed name once the server has it', async ({ page, phone, createAccount }) => {
  await storeSession(page, await createAccount());
  await phone.launchApp();
  await openProfileRow(page, 'Change your name');

  await getTextField(page, 'Name').fill('Alex Stone');
  await pressButton(page, 'Save changes');

  await page.getByRole('heading', { name: 'Profile' }).waitFor();
  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  await expect(getVisibleText(page, 'Alex Stone')).toBeVisible();
});

test('deletes the account after a confirmation', async ({ page, phone, createAccount }) => {
  const account = await createAccount();
  await storeSession(page, account);
  await phone.launchApp();

  await openProfileRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await account.api.get('/me', { failOnStatusCode: false })).status()).toBe(401);
});

test('completes an account deletion whose response was lost', async ({
  page,
  phone,
  createAccount,
}) => {
  await storeSession(page, await createAccount());
  await phone.launchApp();
  await openPlanner(page);
  await choosePlace(page, 'To', SAMPLE_TRIP.destination.name);
  await findRoutes(page);
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await openProfileRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await getVisibleText(page, 'No connection').waitFor();

  await phone.launchApp();

  await openPlanner(page);
  await getVisibleText(page, 'Ride more on bike lanes').waitFor();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeHidden();
});

test('opens sign-in when the server no longer accepts the token', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await storeSession(page, account);
  await account.api.delete('/me');

  await phone.launchApp();

  await expect(getVisibleText(page, /^You were signed out/)).toBeVisible();
});
