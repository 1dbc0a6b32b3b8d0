import { screen } from '@testing-library/react-native';

import {
  completeSignIn,
  getRequestBodies,
  openProfile,
  requestCode,
  serveSignIn,
} from '@/test/accountActions';
import { mockApi } from '@/test/mockApi';
import { fillField, pressButton } from '@/test/userActions';

beforeEach(async () => {
  serveSignIn({ units: 'mi' });
  await openProfile();
  await pressButton('Sign in');
});

it('signs in with the sixth digit, whatever the case and spacing of the input', async () => {
  await requestCode(' Ada@Example.com ');

  await fillField('Six-digit code', ' 123 456 ');

  expect(await screen.findByText('Ada Moss')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/sessions')).toEqual([
    { email: 'ada@example.com', code: '123456', units: 'km' },
  ]);
});

it('replaces typed digits with a pasted code', async () => {
  await requestCode();
  await fillField('Six-digit code', '12');

  await fillField('Six-digit code', '12654321');

  await screen.findByText('Ada Moss');
  expect(getRequestBodies('post', '/auth/sessions')).toMatchObject([{ code: '654321' }]);
});

it("takes the account's units", async () => {
  await completeSignIn();

  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

it('says when the mail cannot be sent', async () => {
  mockApi.onPost('/auth/codes').reply(503, { code: 'mail_unavailable', message: 'Mail is down.' });

  await requestCode();

  expect(await screen.findByText('Mail is down.')).toBeOnTheScreen();
});

it('clears a wrong code and says why', async () => {
  mockApi.onPost('/auth/sessions').reply(400, { code: 'invalid_code', message: 'Wrong code.' });
  await requestCode();

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a timeout', async () => {
  mockApi.onPost('/auth/sessions').timeout();
  await requestCode();

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

it('sends a new code on request', async () => {
  await requestCode();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(getRequestBodies('post', '/auth/codes')).toHaveLength(2);
});

it('goes back from the code to the address', async () => {
  await requestCode();
  await screen.findByLabelText('Six-digit code');

  await pressButton('Back');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
});
