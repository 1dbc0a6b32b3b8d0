import { expect, NEARBY_POINTS, test } from './fixtures';
import { getMarker } from './harness/map';
import {
  DUPLICATE_POSITION,
  fillRepairPoint,
  getTextField,
  getVisibleText,
  openProfile,
  openProfileRow,
  postSubmission,
  pressButton,
  VACANT_POSITION,
} from './harness/profile';
import { stallRequests } from './harness/responses';
import { completeSignIn, storeSession } from './harness/signIn';

async function listSubmissions({ api }) {
  return (await (await api.get('/submissions')).json()).submissions;
}

test('asks a guest to sign in on submit, and keeps the values of the form', async ({
  page,
  phone,
  createAccount,
}) => {
  const { email } = await createAccount();
  await phone.launchApp();
  await phone.longPressMap(VACANT_POSITION);
  await fillRepairPoint(page, 'Chain Gang');

  await pressButton(page, 'Submit');
  await completeSignIn(page, email);

  await expect(getTextField(page, 'Name')).toHaveValue('Chain Gang');
  await expect(page.getByRole('radio', { name: 'Repair' })).toBeChecked();
});

test.describe('signed in', () => {
  let account;

  test.beforeEach(async ({ page, createAccount }) => {
    account = await createAccount();
    await storeSession(page, account);
  });

  test('shows the repair point 20 m away, and submits after a confirmation', async ({
    page,
    phone,
  }) => {
    await phone.launchApp();
    // The marker of the existing point would cover the position.
    await page.getByRole('checkbox', { name: 'Bike share' }).click();
    await getMarker(page, NEARBY_POINTS.repair.name).waitFor({ state: 'detached' });
    await phone.longPressMap(DUPLICATE_POSITION);
    await fillRepairPoint(page, 'Chain Gang');

    await pressButton(page, 'Submit');

    await expect(page.getByRole('dialog')).toContainText(NEARBY_POINTS.repair.name);
    expect(await listSubmissions(account)).toEqual([]);

    await pressButton(page, 'Submit anyway');

    await expect(getVisibleText(page, 'Pending')).toBeVisible();
  });

  test('edits the name of a pending submission, and then deletes it', async ({ page, phone }) => {
    await postSubmission(account);
    await phone.launchApp();
    await openProfileRow(page, 'My Contributions');

    await pressButton(page, 'Edit');
    await getTextField(page, 'Name').fill('Chain Reaction');
    await pressButton(page, 'Save changes');

    await expect(getVisibleText(page, 'Pending')).toBeVisible();
    expect(await listSubmissions(account)).toMatchObject([{ draft: { name: 'Chain Reaction' } }]);

    await pressButton(page, 'Delete');
    await pressButton(page, 'Yes, delete');

    await expect(
      getVisibleText(page, 'No contributions yet. Long-press the map to add a point.'),
    ).toBeVisible();
    await expect.poll(() => listSubmissions(account)).toEqual([]);
  });

  test('stores a submission once when the response is lost', async ({ page, phone }) => {
    await phone.launchApp();
    await phone.longPressMap(VACANT_POSITION);
    await fillRepairPoint(page, 'Chain Gang');
    await page.route(
      '**/submissions',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );

    await pressButton(page, 'Submit');

    await getVisibleText(page, 'Pending').waitFor();
    await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
    expect(await listSubmissions(account)).toHaveLength(1);
  });

  test('stores a submission once after a double tap', async ({ page, phone }) => {
    await phone.launchApp();
    await phone.longPressMap(VACANT_POSITION);
    await fillRepairPoint(page, 'Chain Gang');

    await page.getByRole('button', { name: 'Submit' }).dblclick();

    await getVisibleText(page, 'Pending').waitFor();
    expect(await listSubmissions(account)).toHaveLength(1);
  });

  test('keeps a submission whose form is left while it is being sent', async ({ page, phone }) => {
    await phone.launchApp();
    await phone.longPressMap(VACANT_POSITION);
    await fillRepairPoint(page, 'Chain Gang');
    await stallRequests(page, '**/submissions');
    await pressButton(page, 'Submit');

    await pressButton(page, 'Back');

    await openProfileRow(page, 'My Contributions');
    await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  });

  test("holds a waiting submission through another user's session", async ({
    page,
    phone,
    createAccount,
  }) => {
    async function switchUser({ email }) {
      await pressButton(page, 'Sign out');
      await pressButton(page, 'Yes, sign out');
      await pressButton(page, 'Sign in');
      await phone.updateSettings({ isOnline: true });
      await completeSignIn(page, email);
    }

    const otherAccount = await createAccount();
    await phone.launchApp({ isOnline: false });
    await phone.longPressMap(VACANT_POSITION);
    await fillRepairPoint(page, 'Chain Gang');
    await pressButton(page, 'Submit');
    await getVisibleText(page, 'Waiting to send').waitFor();
    await pressButton(page, 'Back');
    await openProfile(page);

    await switchUser(otherAccount);
    await switchUser(account);

    await expect.poll(() => listSubmissions(account)).toHaveLength(1);
    expect(await listSubmissions(otherAccount)).toEqual([]);
  });

  test('reports a problem with a point', async ({ page, phone }) => {
    await phone.launchApp();
    await getMarker(page, NEARBY_POINTS.rack.name).click();
    await pressButton(page, 'Report a problem');

    await page.getByRole('radio', { name: 'Wrong location' }).click();
    await pressButton(page, 'Submit');

    await expect(getVisibleText(page, 'Open')).toBeVisible();
    await expect(getVisibleText(page, 'Report · Wrong location')).toBeVisible();
  });

  test('requests a business listing', async ({ page, phone }) => {
    await phone.launchApp();
    await openProfileRow(page, 'List your business');

    await pressButton(page, 'Move the pin to my position');
    await fillRepairPoint(page, 'Chain Gang');
    await getTextField(page, 'Phone or e-mail').fill('+44 20 7946 0000');
    await pressButton(page, 'Submit');

    await expect(getVisibleText(page, 'Pending')).toBeVisible();
    expect(await listSubmissions(account)).toMatchObject([
      { type: 'business', contact: '+44 20 7946 0000' },
    ]);
  });
});
