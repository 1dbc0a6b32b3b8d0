import { NEARBY_POINTS, test } from '../fixtures';
import { getMarker } from '../harness/map';
import { getField, openPlanner } from '../harness/planner';
import {
  getTextField,
  getVisibleText,
  openProfile,
  openProfileRow,
  postSubmission,
  pressButton,
} from '../harness/profile';
import { storeSession } from '../harness/signIn';

test('guest profile and sign-in', async ({ page, phone, createAccount, captureScreen }) => {
  await phone.launchApp();
  await openProfile(page);
  await captureScreen('profile-guest');

  await pressButton(page, 'Saved points');
  await captureScreen('saved-signed-out');

  await pressButton(page, 'Sign in');
  await captureScreen('sign-in-email');

  await getTextField(page, 'E-mail address').fill((await createAccount()).email);
  await pressButton(page, 'Send code');
  await getTextField(page, 'Six-digit code').fill('482');
  await captureScreen('sign-in-code');

  await getTextField(page, 'Six-digit code').fill('482000');
  await getVisibleText(page, /^That code is not right/).waitFor();
  await captureScreen('sign-in-wrong-code');
});

test('profile and saved points', async ({ page, phone, createAccount, captureScreen }) => {
  const account = await createAccount({ isModerator: true });
  const { id } = await postSubmission(account, { name: 'Old Mill Cycles' });
  const approval = await account.api.post(`/moderation/submissions/${id}/approve`, {
    data: { expectedVersion: 1 },
  });
  const { resultPointId } = await approval.json();
  await account.api.put(`/me/saved-points/${resultPointId}`);
  await account.api.patch(`/moderation/points/${resultPointId}`, { data: { status: 'retired' } });
  await storeSession(page, account);
  await phone.launchApp();

  await getMarker(page, NEARBY_POINTS.bikeShare.name).click();
  await pressButton(page, 'Save');
  await captureScreen('saved-point-sheet');
  await pressButton(page, 'Close');

  await openProfileRow(page, 'Saved points');
  await captureScreen('saved-list');
  await pressButton(page, 'Back');
  await captureScreen('profile');

  await pressButton(page, 'Change your name');
  await captureScreen('profile-name');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen('profile-deletion');
  await pressButton(page, 'Cancel');

  await openPlanner(page);
  await getField(page, 'To').click();
  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await captureScreen('saved-in-planner');
});
