import { offsetPosition } from '@pedalane/core';
import { screen } from '@testing-library/react-native';

import { serveMapData } from '@/test/mapTab';
import { createReportItem, openQueueItem, serveDecision } from '@/test/moderation';
import { createPoint } from '@/test/pointFixture';
import { fillField, pressButton } from '@/test/userActions';

it('resolves a report with the edited fields of its point', async () => {
  const item = createReportItem({ reason: 'wrongInfo' });
  const onDecision = serveDecision(item, 'resolve');
  await openQueueItem(item);
  await pressButton('Edit point');

  await fillField('Opening hours', 'Until 17:00');
  await pressButton('Save and resolve');

  await screen.findByText('Resolved');
  expect(onDecision).toHaveBeenCalledWith({
    expectedVersion: 1,
    pointUpdate: { hours: 'Until 17:00' },
  });
});

it('resolves a report by retiring its point', async () => {
  const item = createReportItem({ reason: 'closed' });
  const onDecision = serveDecision(item, 'resolve');
  await openQueueItem(item);

  await pressButton('Retire point');
  await pressButton('Take it off the map');

  await screen.findByText('Resolved');
  expect(onDecision).toHaveBeenCalledWith({
    expectedVersion: 1,
    pointUpdate: { status: 'retired' },
  });
});

it('resolves a report on a retired point without changing the point', async () => {
  const item = createReportItem({ point: createPoint({ status: 'retired' }) });
  const onDecision = serveDecision(item, 'resolve');
  await openQueueItem(item);
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();

  await pressButton('Mark resolved');

  await screen.findByText('Resolved');
  expect(onDecision).toHaveBeenCalledWith({ expectedVersion: 1 });
});

it('dismisses a report with a reason', async () => {
  const item = createReportItem();
  const onDecision = serveDecision(item, 'dismiss');
  await openQueueItem(item);
  await pressButton('Dismiss');

  await fillField('Reason', 'It is open again.');
  await pressButton('Dismiss report');

  await screen.findByText('Dismissed');
  expect(onDecision).toHaveBeenCalledWith({ expectedVersion: 1, reason: 'It is open again.' });
});

describe('a reported duplicate', () => {
  const item = createReportItem({ reason: 'duplicate' });
  const twin = createPoint({ ...offsetPosition(item.point, { northM: 80 }), name: 'Twin rack' });

  beforeEach(async () => {
    serveMapData([item.point, twin]);
    await openQueueItem(item);
    await pressButton('Merge');
  });

  it('is not offered as its own merge target', async () => {
    await screen.findByText('Twin rack');

    expect(screen.queryByText('Library rack')).not.toBeOnTheScreen();
  });

  it('merges into a point beyond 30 m, which keeps its values', async () => {
    const onDecision = serveDecision(item, 'merge');

    await pressButton(/Bike rack · 80 m/);
    await pressButton('Merge into one point');

    await screen.findByText('Merged');
    expect(onDecision).toHaveBeenCalledWith({
      expectedVersion: 1,
      pointId: twin.id,
      draft: { name: twin.name, lat: twin.lat, lng: twin.lng },
    });
  });
});
