import { act, fireEvent, screen } from '@testing-library/react-native';

import { DRAFT } from '@/test/accountFixtures';
import { mockApi } from '@/test/mockApi';
import {
  createReportItem,
  createSubmissionItem,
  getItemPath,
  openModeratorProfile,
  openQueue,
  serveQueue,
} from '@/test/moderation';
import { createPoint } from '@/test/pointFixture';
import { renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/session';
import { pressButton, selectTab } from '@/test/userActions';

const firstItem = createSubmissionItem({ draft: { ...DRAFT, name: 'First' } });
const secondItem = createSubmissionItem({ draft: { ...DRAFT, name: 'Second' } });

function serveTwoPages(secondPageStatus = 200) {
  const firstPage = { items: [firstItem], totalCount: 2, nextCursor: 'next' };
  const secondPage = { items: [secondItem], totalCount: 2, nextCursor: null };
  mockApi
    .onGet('/moderation/queue')
    .reply(({ params }) =>
      params.cursor === 'next' ? [secondPageStatus, secondPage] : [200, firstPage],
    );
}

describe('Profile', () => {
  it('counts the items of every page for a moderator', async () => {
    serveTwoPages();

    await openModeratorProfile();

    expect(await screen.findByLabelText('2 waiting')).toBeOnTheScreen();
  });

  it('hides moderation from an ordinary user', async () => {
    await renderApp(await createSignedInServices());

    await selectTab('Profile');

    await screen.findByText('My Contributions');
    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  });
});

it("lists the three types in the server's order", async () => {
  serveQueue([createReportItem(), firstItem, createSubmissionItem({ type: 'business' })]);

  await openQueue();

  const labels = await screen.findAllByText(/^(New point|Business listing|Report)$/);
  expect(labels.map(({ props }) => props.children)).toEqual([
    'Report',
    'New point',
    'Business listing',
  ]);
});

it('flags possible duplicates without mounting a map', async () => {
  serveQueue([createSubmissionItem({ nearbyPoints: [createPoint(), createPoint()] })]);

  await openQueue();

  expect(await screen.findByText('2 nearby')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  serveTwoPages();
  await openQueue();

  fireEvent(await screen.findByText('First'), 'endReached');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

it('retries a page that failed', async () => {
  serveTwoPages(500);
  await openQueue();
  fireEvent(await screen.findByText('First'), 'endReached');
  await screen.findByText('The rest of the list could not be loaded.');
  serveTwoPages();

  await pressButton('Try again');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

it('says so when nothing is waiting', async () => {
  serveQueue([]);

  await openQueue();

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it("shows the server's refusal after the flag is revoked", async () => {
  const message = 'Only moderators can do this.';
  mockApi.onGet('/moderation/queue').reply(403, { code: 'forbidden', message });

  await openQueue();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps the loaded items when the connection is lost', async () => {
  serveQueue([firstItem]);
  const { connectivity } = await openModeratorProfile();
  await screen.findByLabelText('1 waiting');
  act(() => connectivity.setOnline(false));

  await pressButton(/Review queue/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('drops a decided item before the list has loaded again', async () => {
  serveQueue([firstItem, secondItem]);
  mockApi.onPost(`${getItemPath(firstItem)}/approve`).reply(200, firstItem);
  await openQueue();
  await pressButton(/First/);
  mockApi.onGet('/moderation/queue').reply(() => new Promise(() => {}));

  await pressButton('Approve');

  expect(await screen.findByText('1 waiting · oldest first')).toBeOnTheScreen();
  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});
