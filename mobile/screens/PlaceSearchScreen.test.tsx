import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { lastCameraEntry } from '@/lib/hooks/useMapCamera';
import { mockApi } from '@/test/mockApi';
import {
  choosePlace,
  createDeferredReply,
  createSearchResult,
  findCardLabels,
  findRoutes,
  openField,
  openPlanner,
  typeQuery,
} from '@/test/plannerActions';
import { getPositionAt, mockRouteApi, routeDestination, routeOrigin } from '@/test/routeFixtures';
import { pressButton } from '@/test/userActions';

const harbour = createSearchResult({ ...getPositionAt([0, 2000]), label: 'Harbour' });
const hartStreet = createSearchResult({ ...getPositionAt([350, 0]), label: 'Hart Street' });

function getSearchParams() {
  return mockApi.history.get.filter(({ url }) => url === '/geocode').map(({ params }) => params);
}

async function showHarbourResult() {
  mockApi.onGet('/geocode').reply(200, { results: [harbour] });
  const services = await openPlanner();
  await openField('To');
  typeQuery('har');
  await screen.findByText('Harbour');
  return services;
}

async function startSlowSearch(text) {
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onGet('/geocode').reply(waitForReply);
  typeQuery(text);
  await waitFor(() => expect(getSearchParams().at(-1)?.q).toBe(text));
  return sendReply;
}

describe('requests', () => {
  it('sends one request for fast typing', async () => {
    await showHarbourResult();

    ['harb', 'harbo', 'harbou '].forEach(typeQuery);

    await waitFor(() => expect(getSearchParams().map(({ q }) => q)).toEqual(['har', 'harbou']));
  });

  it('searches near the rider', async () => {
    await showHarbourResult();

    expect(getSearchParams()).toEqual([{ q: 'har', lat: routeOrigin.lat, lng: routeOrigin.lng }]);
  });

  it('searches near the last viewed area when location is denied', async () => {
    const center = getPositionAt([0, 9000]);
    await AsyncStorage.setItem(lastCameraEntry.key, JSON.stringify({ center, zoom: 12 }));
    await openPlanner({ access: 'denied' });

    await choosePlace('From', hartStreet);

    expect(getSearchParams()).toMatchObject([center]);
  });

  it('searches near the place in the other field', async () => {
    await openPlanner();
    await choosePlace('To', routeDestination);

    await choosePlace('From', hartStreet);

    expect(getSearchParams().at(-1).lat).toBe(routeDestination.lat);
  });
});

describe('results', () => {
  it('shows the matched text in bold', async () => {
    await showHarbourResult();

    expect(screen.getByText('Har')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
  });

  it('shows the distance of a result', async () => {
    await showHarbourResult();

    expect(screen.getByText('2.0 km')).toBeOnTheScreen();
  });

  it('keeps the results while the next ones load', async () => {
    await showHarbourResult();

    await startSlowSearch('harb');

    expect(screen.getByText('Harbour')).toBeOnTheScreen();
  });

  it('drops the results when the field is cleared', async () => {
    await showHarbourResult();

    await pressButton('Clear text');

    await waitFor(() => expect(screen.queryAllByText('Harbour').length).toBe(0));
  });

  it('ignores the late response of an earlier text', async () => {
    await showHarbourResult();
    const sendLateReply = await startSlowSearch('harb');
    mockApi.onGet('/geocode').reply(200, { results: [hartStreet] });
    typeQuery('hart');
    await screen.findByText('Hart Street');

    await sendLateReply({ results: [harbour] });

    expect(screen.queryByText('Harbour')).toBeNull();
  });

  it('says when nothing is found', async () => {
    await showHarbourResult();
    mockApi.onGet('/geocode').reply(200, { results: [] });

    typeQuery('xyzzy');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  it('shows "No connection" offline', async () => {
    const { connectivity } = await showHarbourResult();
    act(() => connectivity.setOnline(false));

    typeQuery('hart');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('takes the first result of the whole text on the search key', async () => {
    await showHarbourResult();
    mockApi.onGet('/geocode').reply(200, { results: [hartStreet] });
    typeQuery('hart');

    fireEvent(screen.getByRole('searchbox'), 'submitEditing');

    expect(await screen.findByRole('button', { name: 'To: Hart Street' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('starts with the label of the chosen place', async () => {
    await openPlanner();
    await choosePlace('To', routeDestination);

    await openField('To');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('40 Harbour Road');
  });

  it('takes the current location in the field that was pressed last', async () => {
    await openPlanner();
    await openField('From');
    await openField('To');

    fireEvent.press(screen.getByLabelText('Current location'));

    expect(await screen.findByRole('button', { name: 'To: Current location' })).toBeOnTheScreen();
  });
});

describe('recent destinations', () => {
  beforeEach(async () => {
    mockRouteApi();
    await openPlanner();
    await findRoutes();
    await findCardLabels();
    await screen.unmountAsync();
    await openPlanner();
  });

  it('offers a destination again after a restart', async () => {
    await pressButton('40 Harbour Road');

    expect(screen.getByRole('button', { name: 'To: 40 Harbour Road' })).toBeOnTheScreen();
  });

  it('clears the list', async () => {
    await pressButton('Clear recent destinations');

    await waitFor(() => expect(screen.queryAllByText('40 Harbour Road').length).toBe(0));
  });
});
