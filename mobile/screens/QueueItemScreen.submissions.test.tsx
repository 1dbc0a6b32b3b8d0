import { offsetPosition } from '@pedalane/core';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { DRAFT } from '@/test/accountFixtures';
import { getMarkerLabels, serveMapData } from '@/test/mapTab';
import { createSubmissionItem, openQueueItem, serveDecision } from '@/test/moderation';
import { createPoint } from '@/test/pointFixture';
import { chooseOption, fillField, pressButton, selectTab } from '@/test/userActions';

const existingPoint = createPoint({
  ...offsetPosition(DRAFT, { eastM: 4 }),
  category: 'repair',
  name: 'Old Forge',
  hours: 'Mon–Fri',
});
const item = createSubmissionItem({ nearbyPoints: [existingPoint] });

it('shows each nearby point on the map and with its distance', async () => {
  await openQueueItem(item);

  expect(getMarkerLabels()).toContain('Old Forge, Repair');
  expect(screen.getByText('Repair · 4 m')).toBeOnTheScreen();
});

it('shows the contact and message of a business request', async () => {
  const fields = { contact: '020 7946 0134', message: 'Anyone may use our pump.' };

  await openQueueItem(createSubmissionItem({ type: 'business', ...fields }));

  expect(screen.getByText(fields.contact)).toBeOnTheScreen();
  expect(screen.getByText(fields.message)).toBeOnTheScreen();
});

describe('approving', () => {
  it('takes the submission out of the queue', async () => {
    serveDecision(item, 'approve', { status: 'approved' });
    await openQueueItem(item);

    await pressButton('Approve');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('puts the point on the map', async () => {
    serveDecision(item, 'approve').mockImplementation(() => serveMapData([createPoint(DRAFT)]));
    serveMapData([]);
    await openQueueItem(item);
    await pressButton('Approve');
    await screen.findByText('Approved');

    await pressButton('Back');
    await selectTab('Map');

    await waitFor(() => expect(getMarkerLabels()).toEqual(['Spoke & Chain, Repair']));
  });

  it('offers to open the new point', async () => {
    const point = createPoint(DRAFT);
    serveDecision(item, 'approve', { resultPointId: point.id });
    serveMapData([point]);
    await openQueueItem(item);
    await pressButton('Approve');

    await pressButton('Show on map');

    expect(await screen.findByRole('button', { name: 'Route here' })).toBeOnTheScreen();
  });

  it("sends the moderator's corrections", async () => {
    const onDecision = serveDecision(item, 'approve');
    await openQueueItem(item);
    await pressButton('Correct before approving');

    await fillField('Name', 'The Spoke ');
    await fireEventAsync(screen.getByLabelText('Verified badge'), 'valueChange', true);
    await pressButton('Save and approve');

    await screen.findByText('“The Spoke” is on the map.');
    expect(onDecision).toHaveBeenCalledWith({
      expectedVersion: 1,
      draft: { ...DRAFT, name: 'The Spoke' },
      verified: true,
    });
  });

  it('labels the verified switch with the prop that its native view reads', async () => {
    await openQueueItem(item);

    await pressButton('Correct before approving');

    expect(screen.getByLabelText('Verified badge')).toHaveProp('accessibilityLabel');
  });

  it('stays on the item without a connection', async () => {
    const { connectivity } = await openQueueItem(item);
    act(() => connectivity.setOnline(false));

    await pressButton('Approve');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });
});

describe('rejecting', () => {
  it('needs a reason', async () => {
    const onDecision = serveDecision(item, 'reject');
    await openQueueItem(item);
    await pressButton('Reject');

    await pressButton('Reject submission');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(onDecision).not.toHaveBeenCalled();
  });

  it('adds a common reason to the typed one', async () => {
    const onDecision = serveDecision(item, 'reject');
    await openQueueItem(item);
    await pressButton('Reject');

    await fillField('Reason', 'Sorry.');
    await pressButton('This place is not open to the public.');
    await pressButton('Reject submission');

    await screen.findByText('Rejected');
    expect(onDecision).toHaveBeenCalledWith({
      expectedVersion: 1,
      reason: 'Sorry. This place is not open to the public.',
    });
  });
});

describe('merging', () => {
  it('does not offer an empty value in place of a filled one', async () => {
    await openQueueItem(item);

    await pressButton(/Repair · 4 m/);

    expect(screen.getByRole('radio', { name: 'On the map: Mon–Fri' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Proposed: Not given' })).toBeDisabled();
  });

  it('sends the chosen side of each field that differs', async () => {
    const onDecision = serveDecision(item, 'merge');
    await openQueueItem(item);
    await pressButton(/Repair · 4 m/);

    await chooseOption('On the map: Old Forge');
    await chooseOption('Proposed: 4 m to the west');
    await pressButton('Merge into one point');

    await screen.findByText('Merged');
    expect(onDecision).toHaveBeenCalledWith({
      expectedVersion: 1,
      pointId: existingPoint.id,
      draft: { name: 'Old Forge', lat: 52, lng: 5, address: DRAFT.address, hours: 'Mon–Fri' },
    });
  });
});
