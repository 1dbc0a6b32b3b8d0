import { offsetPosition } from '@pedalane/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { outboxEntry } from '@/lib/outbox/outboxStore';
import {
  completeSignIn,
  getRequestBodies,
  openAddPoint,
  openProfile,
  serveAccountLists,
  serveCreation,
  serveSignIn,
} from '@/test/accountActions';
import { createSubmission } from '@/test/accountFixtures';
import { getMapProps } from '@/test/FakeMapView';
import { openMapTab, RIDER_POSITION, serveMapData } from '@/test/mapTab';
import { mockApi } from '@/test/mockApi';
import { createPoint } from '@/test/pointFixture';
import { createSignedInServices, createUser } from '@/test/session';
import { chooseOption, fillField, pressButton } from '@/test/userActions';

const nearbyPosition = offsetPosition(RIDER_POSITION, { eastM: 20 });
const duplicateRefusal = {
  code: 'duplicate_point',
  message: 'A point like this is close by.',
  details: createPoint({ category: 'repair', name: 'Harbour Cycles', ...nearbyPosition }),
};
const limitRefusal = { code: 'too_many_pending', message: 'You have 20 submissions waiting.' };

let lists;

beforeEach(() => {
  serveMapData([]);
  serveSignIn();
  lists = serveAccountLists();
  acceptSubmissions();
  mockApi.onGet('/reverse').reply(200, { address: '4 Mill Street' });
});

function acceptSubmissions() {
  serveCreation('/submissions', lists.submissions, createSubmission);
}

async function fillRepairPoint() {
  await screen.findByDisplayValue('4 Mill Street');
  await chooseOption('Repair');
  await fillField('Name', 'Chain Gang');
}

async function submitRepairPoint(services) {
  await openAddPoint(services);
  await fillRepairPoint();
  await pressButton('Submit');
}

it('submits the pressed position with its address, and opens My Contributions', async () => {
  await submitRepairPoint(await createSignedInServices());

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/submissions')).toMatchObject([
    {
      type: 'newPoint',
      draft: { ...RIDER_POSITION, name: 'Chain Gang', address: '4 Mill Street' },
    },
  ]);
});

it('opens from the empty-area banner with the pin at the centre of the map', async () => {
  await openMapTab();

  await pressButton('Add the first point');

  await screen.findByDisplayValue('4 Mill Street');
  expect(getMapProps().markers).toMatchObject([{ position: RIDER_POSITION }]);
});

it('asks a guest to sign in on submit, and keeps the values of the form', async () => {
  await submitRepairPoint();

  await completeSignIn();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chain Gang');
  expect(screen.getByRole('radio', { name: 'Repair' })).toBeChecked();
});

it('returns to the form after a 401, and submits again with the same key', async () => {
  mockApi.onPost('/submissions').reply(401);
  mockApi.onPatch().reply(200);
  await submitRepairPoint(await createSignedInServices());
  await screen.findByText(/^You were signed out/);
  acceptSubmissions();

  await completeSignIn();
  await pressButton('Submit');

  await screen.findByRole('heading', { name: 'My Contributions' });
  const requests = mockApi.history.post.filter(({ url }) => url === '/submissions');
  expect(new Set(requests.map(({ headers }) => headers['idempotency-key'])).size).toBe(1);
});

it('shows the existing point in the duplicate warning', async () => {
  mockApi.onPost('/submissions').reply(409, duplicateRefusal);

  await submitRepairPoint(await createSignedInServices());

  expect(await screen.findByText('Harbour Cycles')).toBeOnTheScreen();
  expect(screen.getByText('20 m from your pin')).toBeOnTheScreen();
});

it('submits a duplicate after a confirmation', async () => {
  mockApi.onPost('/submissions').reply(409, duplicateRefusal);
  await submitRepairPoint(await createSignedInServices());
  await screen.findByText('Harbour Cycles');
  acceptSubmissions();

  await pressButton('Submit anyway');

  await screen.findByText('Pending');
  expect(getRequestBodies('post', '/submissions')).toMatchObject([
    { duplicateConfirmed: false },
    { duplicateConfirmed: true },
  ]);
});

it("shows the server's message after a refusal", async () => {
  mockApi.onPost('/submissions').reply(409, limitRefusal);

  await submitRepairPoint(await createSignedInServices());

  expect(await screen.findByText(limitRefusal.message)).toBeOnTheScreen();
});

it('removes a refused point from the outbox when the form is discarded', async () => {
  mockApi.onPost('/submissions').reply(409, limitRefusal);
  await submitRepairPoint(await createSignedInServices());
  await screen.findByText(limitRefusal.message);

  await pressButton('Back');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Locate me' });
  expect(await AsyncStorage.getItem(outboxEntry.key)).toBe('[]');
});

it("deletes the signed-out owner's item when the form is discarded after a 401", async () => {
  mockApi.onPost('/submissions').reply(401);
  await submitRepairPoint(await createSignedInServices());
  await screen.findByText(/^You were signed out/);
  await pressButton('Back');

  await pressButton('Back');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Locate me' });
  expect(JSON.parse(await AsyncStorage.getItem(outboxEntry.key))).toMatchObject([
    { userId: createUser().id, isDeleted: true },
  ]);
});

it('stays open and sends nothing when the phone cannot store the point', async () => {
  await openAddPoint(await createSignedInServices());
  await fillRepairPoint();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));

  await pressButton('Submit');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(lists.submissions).toEqual([]);
});

it('shows the error of each required field', async () => {
  await openAddPoint();

  await pressButton('Submit');

  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByText('Enter at least 2 characters.')).toBeOnTheScreen();
});

describe('after the pin is dragged', () => {
  async function dragPin() {
    mockApi.onGet('/reverse').reply(200, { address: '8 Mill Street' });
    await act(async () => getMapProps().markers[0].onDragEnd(nearbyPosition));
  }

  it('updates a prefilled address', async () => {
    await openAddPoint();
    await screen.findByDisplayValue('4 Mill Street');

    await dragPin();

    expect(await screen.findByDisplayValue('8 Mill Street')).toBeOnTheScreen();
  });

  it('keeps a typed address', async () => {
    await openAddPoint();
    await fillField('Address', 'Behind the mill');

    await dragPin();

    await screen.findByRole('button', { name: 'Use 8 Mill Street' });
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Behind the mill');
  });
});

it('sends a business listing request with its contact and message', async () => {
  await openProfile(await createSignedInServices());
  await pressButton('List your business');
  await chooseOption('Bike store');
  await act(async () => getMapProps().onPress(RIDER_POSITION));
  await fillField('Business name', 'Chain Gang');
  await fillField('Phone or e-mail', 'shop@example.com');
  await fillField('Message', 'We lend pumps.');

  await pressButton('Submit');

  await screen.findByText('Pending');
  expect(getRequestBodies('post', '/submissions')).toMatchObject([
    { type: 'business', contact: 'shop@example.com', message: 'We lend pumps.' },
  ]);
});
