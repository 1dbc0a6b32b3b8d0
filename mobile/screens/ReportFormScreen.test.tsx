import { screen } from '@testing-library/react-native';

import { getRequestBodies, serveAccountLists, serveCreation } from '@/test/accountActions';
import { createReport } from '@/test/accountFixtures';
import { openMapTab, serveMapData } from '@/test/mapTab';
import { createPoint } from '@/test/pointFixture';
import { createSignedInServices } from '@/test/session';
import { chooseOption, fillField, pressButton } from '@/test/userActions';

const point = createPoint();

beforeEach(async () => {
  serveMapData([point]);
  serveCreation('/reports', serveAccountLists().reports, createReport);
  await openMapTab(await createSignedInServices());
  await pressButton(/Library rack/);
  await pressButton('Report a problem');
});

it('sends the reason and the comment, and opens My Contributions', async () => {
  await chooseOption('Wrong location');
  await fillField('Comment', 'Across the street.');

  await pressButton('Submit');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/reports')).toEqual([
    { pointId: point.id, reason: 'wrongLocation', comment: 'Across the street.' },
  ]);
});

it('requires a reason', async () => {
  await pressButton('Submit');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('refuses a comment of 301 characters', async () => {
  await fillField('Comment', 'a'.repeat(301));

  expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
});
