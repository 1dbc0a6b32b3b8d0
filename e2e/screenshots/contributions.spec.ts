import { NEARBY_POINTS, test } from '../fixtures';
import { getMarker } from '../harness/map';
import {
  DUPLICATE_POSITION,
  fillRepairPoint,
  getTextField,
  getVisibleText,
  openProfileRow,
  postSubmission,
  pressButton,
  VACANT_POSITION,
} from '../harness/profile';
import { storeSession } from '../harness/signIn';

const LONGEST_NAME =
  'Wrenford Community Bicycle Workshop and Tool Library at the Old Weavers’ Hall';

let account;

test.beforeEach(async ({ page, createAccount }) => {
  account = await createAccount({ isModerator: true });
  await storeSession(page, account);
});

test('forms', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await phone.longPressMap(VACANT_POSITION);
  await getTextField(page, 'Name').waitFor();
  await captureScreen('add-point');
  await pressButton(page, 'Submit');
  await captureScreen('add-point-invalid');
  await pressButton(page, 'Back');

  await getMarker(page, NEARBY_POINTS.rack.name).click();
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Wrong location' }).click();
  await captureScreen('report');
  await pressButton(page, 'Back');
  await captureScreen('report-discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Close');

  await openProfileRow(page, 'List your business');
  await captureScreen('business');
  await getTextField(page, 'Message').focus();
  await captureScreen('business-contact');
});

test('decided contributions', async ({ page, phone, captureScreen }) => {
  async function decideSubmission(draft, action, fields = {}) {
    const { id, version } = await postSubmission(account, draft);
    const data = { expectedVersion: version, ...fields };
    return (await account.api.post(`/moderation/submissions/${id}/${action}`, { data })).json();
  }

  await phone.launchApp();
  await openProfileRow(page, 'My Contributions');
  await getVisibleText(page, 'Help other riders').waitFor();
  await captureScreen('contributions-empty');

  const { resultPointId } = await decideSubmission(
    { category: 'rack', name: 'Library racks' },
    'approve',
  );
  await account.api.patch(`/moderation/points/${resultPointId}`, { data: { status: 'retired' } });
  await decideSubmission({ category: 'fuelAir', name: 'Ring Road Fuel' }, 'reject', {
    reason: 'This station removed its air pump last month.',
  });
  await postSubmission(account, { name: LONGEST_NAME, address: '8 Weaver Street' });
  await phone.leaveAndResumeApp();
  await getVisibleText(page, 'Pending').waitFor();
  await captureScreen('contributions');
});

test('unsent contributions', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ position: DUPLICATE_POSITION, isOnline: false });
  await openProfileRow(page, 'My Contributions');
  await captureScreen('contributions-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add a point');
  await pressButton(page, 'Move the pin to my position');
  await fillRepairPoint(page, 'Chain Gang');
  await pressButton(page, 'Submit');
  await getVisibleText(page, 'Waiting to send').waitFor();
  await captureScreen('contributions-waiting');

  await phone.updateSettings({ isOnline: true });
  await getVisibleText(page, 'Not sent').waitFor();
  await captureScreen('contributions-refused');
  await pressButton(page, 'See the existing point');
  await captureScreen('contributions-duplicate');
});

test('request states', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  const heldRoute = new Promise((resolve) => void page.route('**/submissions', resolve));
  await openProfileRow(page, 'My Contributions');
  await captureScreen('contributions-loading');

  await (await heldRoute).fulfill({ status: 502 });
  await getVisibleText(page, 'This could not be loaded').waitFor();
  await captureScreen('contributions-error');
});
