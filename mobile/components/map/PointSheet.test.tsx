import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { lightColors } from '@/constants/colors';
import { formatClockTime } from '@/lib/format/time';
import { getMapProps } from '@/test/FakeMapView';
import { getMarkerLabels, openMapTab, serveMapData } from '@/test/mapTab';
import { mockApi } from '@/test/mockApi';
import { createPoint } from '@/test/pointFixture';
import { pressButton } from '@/test/userActions';

const MINUTE_MS = 60_000;
const greyText = { color: lightColors.secondaryText };

function createStation({ ageMs = 0, ...counts } = {}) {
  const station = createPoint({ category: 'bikeShare', name: 'Market Square' });
  const reportedAt = new Date(Date.now() - ageMs).toISOString();
  const status = { pointId: station.id, bikesAvailable: 7, docksAvailable: 12, reportedAt };
  return { ...station, stationStatus: { ...status, ...counts } };
}

async function openSheet(point) {
  serveMapData([point]);
  await openMapTab();
  await pressButton(new RegExp(point.name || point.address));
  await screen.findByRole('button', { name: 'Route here' });
}

it('shows the address, hours, notes and verified badge', async () => {
  const details = { address: '4 Mill Street', hours: 'Open 24 hours', notes: 'Covered.' };

  await openSheet(createPoint({ ...details, verified: true }));

  for (const text of [...Object.values(details), 'Verified']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('names an unnamed point by its category and street', async () => {
  await openSheet(createPoint({ name: '', address: 'Mill Street' }));

  expect(screen.getByRole('heading', { name: 'Bike rack, Mill Street' })).toBeOnTheScreen();
});

it('shows a point that was retired after the map loaded as no longer listed', async () => {
  const point = createPoint();
  serveMapData([point]);
  mockApi.onGet(`/points/${point.id}`).reply(200, { ...point, status: 'retired' });
  await openMapTab();

  await pressButton(/Library rack/);

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  expect(getMarkerLabels()).toEqual([]);
});

it('closes when the map is pressed', async () => {
  await openSheet(createPoint());

  act(() => getMapProps().onPress());

  expect(screen.queryByRole('button', { name: 'Route here' })).toBeNull();
});

it('closes on the back button, and shows the tab bar again', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet(createPoint());
  expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('opens the planner with the point as its destination', async () => {
  await openSheet(createPoint({ name: 'Library rack' }));

  await pressButton('Route here');

  expect(await screen.findByRole('tab', { name: 'Route planner' })).toBeSelected();
});

describe('station availability', () => {
  it('shows fresh counts in colour, with the time of the report', async () => {
    const station = createStation();
    const time = formatClockTime(new Date(station.stationStatus.reportedAt));

    await openSheet(station);

    expect(screen.getByText('7')).toHaveStyle({ color: lightColors.accent });
    expect(screen.getByText(`Updated at ${time}`, { exact: false })).toBeOnTheScreen();
  });

  it('acceptance check 10: greys out counts that are 20 minutes old', async () => {
    await openSheet(createStation({ ageMs: 20 * MINUTE_MS }));

    expect(screen.getByText('7')).toHaveStyle(greyText);
    expect(screen.getByText('12')).toHaveStyle(greyText);
    expect(screen.getByText('may be outdated')).toBeOnTheScreen();
  });

  it('greys out the counts when they become 15 minutes old in an open sheet', async () => {
    await openSheet(createStation({ ageMs: 14 * MINUTE_MS }));
    expect(screen.getByText('7')).not.toHaveStyle(greyText);

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText('7')).toHaveStyle(greyText);
  });

  it('omits the docks when the feed counts none', async () => {
    await openSheet(createStation({ docksAvailable: null }));

    expect(screen.queryByText(/free dock/)).toBeNull();
  });

  it('says that there is no live availability without a status', async () => {
    await openSheet({ ...createStation(), stationStatus: null });

    expect(screen.getByText('No live availability for this station')).toBeOnTheScreen();
  });
});
