import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { completeSignIn, serveSignIn } from '@/test/accountActions';
import { DRAFT } from '@/test/accountFixtures';
import { mockApi } from '@/test/mockApi';
import {
  createReportItem,
  createSubmissionItem,
  getItemPath,
  openQueueItem,
  serveDecision,
  serveQueue,
} from '@/test/moderation';
import { createPoint } from '@/test/pointFixture';
import { fillField, pressButton } from '@/test/userActions';

const item = createSubmissionItem();
const editedItem = { ...item, version: 2, draft: { ...DRAFT, name: 'Cheap Tyres' } };

/** Refuses the next decision with `code`, and serves `currentItem` from now on. */
function refuseNextDecision(currentItem, code, message = 'Refused.') {
  mockApi.onPost().replyOnce(409, { code, message });
  mockApi.onGet(getItemPath(currentItem)).reply(200, currentItem);
}

describe("after the owner's edit", () => {
  beforeEach(() => openQueueItem(item));

  it('shows the new text beside the previous one', async () => {
    refuseNextDecision(editedItem, 'version_conflict');

    await pressButton('Approve');

    expect(await screen.findByText('The sender edited this')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Cheap Tyres' })).toBeOnTheScreen();
    expect(screen.getByText(`Before: ${DRAFT.name}`)).toBeOnTheScreen();
  });

  it('applies the next decision to the new version', async () => {
    refuseNextDecision(editedItem, 'version_conflict');
    await pressButton('Approve');
    await screen.findByText('The sender edited this');
    const onDecision = serveDecision(editedItem, 'approve');

    fireEvent.press(await screen.findByRole('button', { name: 'Approve', disabled: false }));

    await screen.findByText('Approved');
    expect(onDecision).toHaveBeenCalledWith({ expectedVersion: 2 });
  });

  it("keeps the moderator's corrections, and updates the other fields", async () => {
    await pressButton('Correct before approving');
    await fillField('Notes', 'Free pump.');
    refuseNextDecision(editedItem, 'version_conflict');

    await pressButton('Save and approve');

    expect(await screen.findByDisplayValue('Cheap Tyres')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Free pump.')).toBeOnTheScreen();
  });
});

it('keeps the version that the moderator read when the connection returns', async () => {
  const { connectivity } = await openQueueItem(item);
  const onDecision = serveDecision(item, 'approve');
  serveQueue([editedItem]);

  await act(async () => connectivity.setOnline(false));
  await act(async () => connectivity.setOnline(true));
  await pressButton('Approve');

  await screen.findByText('Approved');
  expect(onDecision).toHaveBeenCalledWith({ expectedVersion: 1 });
  expect(mockApi.history.get.filter(({ url }) => url === getItemPath(item))).toHaveLength(1);
});

it('closes the retire question to show an edited report', async () => {
  const report = createReportItem({ reason: 'closed' });
  await openQueueItem(report);
  refuseNextDecision({ ...report, version: 2, comment: 'Only for lunch.' }, 'version_conflict');
  await pressButton('Retire point');

  await pressButton('Take it off the map');

  await screen.findAllByText('Only for lunch.');
  await waitFor(() => expect(screen.queryByText(/^Retire “/)).not.toBeOnTheScreen());
});

describe("after another moderator's decision", () => {
  beforeEach(async () => {
    await openQueueItem(item);
    refuseNextDecision({ ...item, status: 'merged' }, 'already_decided');
  });

  it('names that decision, and offers no other', async () => {
    await pressButton('Approve');

    expect(await screen.findByText('The first decision stands: Merged.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Approve|Reject|Merge/ })).not.toBeOnTheScreen();
  });

  it('leads from a filled form back to the queue', async () => {
    serveQueue([]);
    await pressButton('Reject');
    await fillField('Reason', 'A private garage.');
    await pressButton('Reject submission');

    await pressButton('Back to the queue');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

it('says so when the owner has deleted the item', async () => {
  await openQueueItem(item);
  const notFound = { code: 'not_found', message: 'This contribution no longer exists.' };
  mockApi.onPost().reply(404, notFound);
  mockApi.onGet(getItemPath(item)).reply(404, notFound);

  await pressButton('Approve');

  expect(await screen.findByText('The sender withdrew this')).toBeOnTheScreen();
});

it('shows the refusal of a merge into a point that was just retired', async () => {
  await openQueueItem({ ...item, nearbyPoints: [createPoint()] });
  await pressButton(/Bike rack · 0 m/);
  refuseNextDecision(item, 'point_retired', 'This point is no longer listed.');

  await pressButton('Merge into one point');

  expect(await screen.findByText('This point is no longer listed.')).toBeOnTheScreen();
});

it('keeps the reason through a sign-in after the session has expired', async () => {
  await openQueueItem(item);
  await pressButton('Reject');
  await fillField('Reason', 'A private garage.');
  mockApi.onPost().replyOnce(401, { code: 'unauthenticated', message: 'Sign in again.' });
  serveSignIn({ isModerator: true });

  await pressButton('Reject submission');
  await completeSignIn();

  expect(screen.getByDisplayValue('A private garage.')).toBeOnTheScreen();
});
