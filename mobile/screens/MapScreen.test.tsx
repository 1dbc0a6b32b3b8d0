import { offsetPosition } from '@pedalane/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMapProps } from '@/test/FakeMapView';
import { createFakeServices } from '@/test/fakeServices';
import {
  getMarkerLabels,
  openMapTab,
  RIDER_POSITION,
  serveMapData,
  settleCamera,
} from '@/test/mapTab';
import { mockApi } from '@/test/mockApi';
import { createPoint } from '@/test/pointFixture';
import { renderApp } from '@/test/renderApp';
import { pressButton, selectTab } from '@/test/userActions';

const EMPTY_AREA_TITLE = 'No places here yet';
const RACK_LABEL = 'Library rack, Bike rack';
const OTHER_CAMERA = { center: { lat: 48, lng: 11 }, zoom: 14 };

const offsetNorth = (northM) => offsetPosition(RIDER_POSITION, { northM });
const rack = createPoint({ name: 'Library rack', ...offsetNorth(120) });
const workshop = createPoint({ name: 'Fix It', category: 'repair', ...offsetNorth(-200) });
const lane = {
  id: 'w1',
  kind: 'path',
  geohash: '',
  coords: [
    [52, 5],
    [52.001, 5],
  ],
};

const pressChip = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
const leavePointsPending = () => mockApi.onGet('/points').reply(() => new Promise(() => {}));

async function launchWithLocationDenied() {
  const services = createFakeServices();
  services.location.setAccess('denied');
  await renderApp(services);
  await screen.findByText('Location is not allowed');
  return services;
}

beforeEach(() => serveMapData([rack, workshop], [lane]));

describe('acceptance check 1: a fresh install with location allowed', () => {
  it('centres on the device position', async () => {
    await openMapTab();

    expect(getMapProps().cameraTarget.center).toEqual(RIDER_POSITION);
  });

  it('shows no markers when the server has no points', async () => {
    serveMapData([]);

    await openMapTab();

    await screen.findByText(EMPTY_AREA_TITLE);
    expect(getMarkerLabels()).toEqual([]);
  });

  it('shows an unselected chip for each category', async () => {
    await openMapTab();

    for (const name of ['Bike share', 'Guarded', 'Racks', 'Repair', 'Stores', 'Air']) {
      expect(screen.getByRole('checkbox', { name })).not.toBeChecked();
    }
  });
});

describe('acceptance check 2: only the rack chip is on', () => {
  beforeEach(async () => {
    await openMapTab();
    await screen.findByLabelText('Fix It, Repair');
    pressChip('Racks');
  });

  it('shows only rack markers', async () => {
    await waitFor(() => expect(getMarkerLabels()).toEqual([RACK_LABEL]));
  });

  it('opens a sheet with the name and the distance', async () => {
    await pressButton(RACK_LABEL);

    expect(await screen.findByRole('heading', { name: 'Library rack' })).toBeOnTheScreen();
    expect(screen.getByText('Bike rack · 120 m away')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('opens on the world on a first launch with location denied', async () => {
    await launchWithLocationDenied();

    expect(getMapProps().cameraTarget.zoom).toBe(2);
  });

  it('opens on the last viewed area with location denied', async () => {
    await openMapTab();
    settleCamera(OTHER_CAMERA);
    await screen.findByText(EMPTY_AREA_TITLE);
    await screen.unmountAsync();

    await launchWithLocationDenied();

    expect(getMapProps().cameraTarget).toEqual(OTHER_CAMERA);
  });

  it('stays where the rider panned when the first fix arrives later', async () => {
    const { location } = await renderApp();
    await screen.findByText('Finding your position…');
    const { cameraTarget, onGestureStart } = getMapProps();
    act(onGestureStart);

    act(() => location.emitFix(RIDER_POSITION));

    expect(getMapProps().cameraTarget).toBe(cameraTarget);
  });

  it('centres on the latest fix when "Locate me" is pressed', async () => {
    const { location } = await openMapTab();
    act(() => location.emitFix(offsetNorth(900)));

    await pressButton('Locate me');

    expect(getMapProps().cameraTarget.center).toEqual(offsetNorth(900));
  });
});

describe('location denied', () => {
  it('links to the system settings', async () => {
    const { location } = await launchWithLocationDenied();

    await pressButton('Open settings');

    expect(location.openSettings).toHaveBeenCalled();
  });

  it('shows the dismissed explanation again when "Locate me" is pressed', async () => {
    await launchWithLocationDenied();
    await pressButton('Close');
    expect(screen.queryByText('Location is not allowed')).toBeNull();

    await pressButton('Locate me');

    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  it('zooms in when a cluster is pressed', async () => {
    await openMapTab();
    settleCamera({ zoom: 11 });

    await pressButton('2 places, zoom in');
    settleCamera();

    await waitFor(() => expect(getMarkerLabels()).toEqual([RACK_LABEL, 'Fix It, Repair']));
  });

  it.each(['Repair', 'Bike store'])('opens the %s point of two at one position', async (name) => {
    serveMapData([workshop, { ...workshop, id: rack.id, category: 'store' }]);
    await openMapTab();

    await pressButton('2 places at one spot');
    await pressButton(name);

    expect(await screen.findByText(`${name} · 200 m away`)).toBeOnTheScreen();
  });

  it('keeps a marker mounted while the next area loads', async () => {
    await openMapTab();
    const marker = await screen.findByLabelText(RACK_LABEL);
    leavePointsPending();

    settleCamera({ center: offsetNorth(300) });

    await waitFor(() =>
      expect(mockApi.history.filter(({ url }) => url === '/points')).toHaveLength(2),
    );
    expect(marker).toBeOnTheScreen();
  });

  it('says to zoom in when the result is truncated', async () => {
    mockApi.onGet('/points').reply(200, { points: [rack], isTruncated: true });

    await openMapTab();

    expect(await screen.findByText('Zoom in to see every place')).toBeOnTheScreen();
  });

  it('loads the points again when the rider returns to the tab', async () => {
    await openMapTab();
    await screen.findByLabelText(RACK_LABEL);
    await selectTab('Profile');
    serveMapData([workshop]);

    await selectTab('Map');

    await waitFor(() => expect(getMarkerLabels()).toEqual(['Fix It, Repair']));
  });
});

describe('lanes', () => {
  beforeEach(async () => {
    await openMapTab();
    settleCamera({ zoom: 13 });
    await screen.findByText('Cycle path');
  });

  it('are drawn at zoom 13, with a legend', () => {
    expect(getMapProps().lines).toHaveLength(1);
    expect(screen.getByText('Signed route')).toBeOnTheScreen();
  });

  it('are hidden below zoom 13', () => {
    settleCamera({ zoom: 12.9 });

    expect(getMapProps().lines).toEqual([]);
  });

  it('are hidden by their chip', () => {
    pressChip('Lanes');

    expect(getMapProps().lines).toEqual([]);
  });
});

describe('empty-area banner', () => {
  it('is absent while the area loads', async () => {
    leavePointsPending();

    await openMapTab();

    await screen.findByText('Loading places…');
    expect(screen.queryByText(EMPTY_AREA_TITLE)).toBeNull();
  });

  it('is absent after an error', async () => {
    mockApi.onGet('/points').reply(500);

    await openMapTab();

    await screen.findByText('Places could not be loaded');
    expect(screen.queryByText(EMPTY_AREA_TITLE)).toBeNull();
  });

  it('is absent when a filter hides every point', async () => {
    await openMapTab();

    pressChip('Air');

    await screen.findByText('No matching places here');
    expect(screen.queryByText(EMPTY_AREA_TITLE)).toBeNull();
  });

  it('appears when a retry finds the area empty', async () => {
    mockApi.onGet('/points').reply(500);
    await openMapTab();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    serveMapData([]);

    fireEvent.press(retryButton);

    expect(await screen.findByText(EMPTY_AREA_TITLE)).toBeOnTheScreen();
  });
});

describe('offline after a restart', () => {
  let services;

  beforeEach(async () => {
    services = await openMapTab();
    await screen.findByLabelText(RACK_LABEL);
    await screen.unmountAsync();
    services.connectivity.setOnline(false);
    await openMapTab(services);
    await screen.findByText('No connection');
  });

  it('shows the points that were loaded last', () => {
    expect(getMarkerLabels()).toEqual([RACK_LABEL, 'Fix It, Repair']);
  });

  it('opens the sheet of a cached point', async () => {
    await pressButton(RACK_LABEL);

    expect(await screen.findByRole('heading', { name: 'Library rack' })).toBeOnTheScreen();
  });

  it('loads the points again when the connection returns', async () => {
    serveMapData([workshop]);

    act(() => services.connectivity.setOnline(true));

    await waitFor(() => expect(getMarkerLabels()).toEqual(['Fix It, Repair']));
  });
});
