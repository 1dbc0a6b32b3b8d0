import { randomUUID } from 'node:crypto';

import { expect, test } from './fixtures';
import {
  getTextField,
  getVisibleText,
  openProfileRow,
  pressButton,
  sendContactMessage,
} from './harness/profile';
import { completeSignIn } from './harness/signIn';

async function listOpenThreads({ api }, subject) {
  const { threads } = await (await api.get('/moderation/threads?limit=100')).json();
  return threads.filter((thread) => thread.subject === subject);
}

test('keeps a message through a restart while offline, and sends it once back online', async ({
  page,
  phone,
  createAccount,
}) => {
  const moderator = await createAccount({ isModerator: true });
  const subject = randomUUID();
  await phone.launchApp({ isOnline: false });
  await openProfileRow(page, 'Contact');
  await sendContactMessage(page, subject);
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await phone.launchApp({ isOnline: false });
  await openProfileRow(page, 'Contact');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await phone.updateSettings({ isOnline: true });

  await expect(getVisibleText(page, 'Open')).toBeVisible();
  expect(await listOpenThreads(moderator, subject)).toHaveLength(1);
});

test("shows a guest the team's answer, and sends the reply", async ({
  page,
  phone,
  createAccount,
}) => {
  const moderator = await createAccount({ isModerator: true });
  const subject = randomUUID();
  await phone.launchApp();
  await openProfileRow(page, 'Contact');
  await sendContactMessage(page, subject);
  await getVisibleText(page, 'Open').waitFor();
  const [{ id }] = await listOpenThreads(moderator, subject);
  await moderator.api.post(`/moderation/threads/${id}/messages`, {
    data: { text: 'We added it.' },
  });
  await phone.leaveAndResumeApp();

  await pressButton(page, /Pedalane team: We added it/);
  await getTextField(page, 'Write a reply').fill('Thanks');
  await pressButton(page, 'Send');

  await expect
    .poll(() => listOpenThreads(moderator, subject))
    .toMatchObject([{ messages: [{}, {}, { text: 'Thanks' }] }]);
});

test("moves a guest's thread to the account on sign-in", async ({ page, phone, createAccount }) => {
  const { email, api } = await createAccount();
  await phone.launchApp();
  await openProfileRow(page, 'Contact');
  await sendContactMessage(page, 'River path');
  await getVisibleText(page, 'Open').waitFor();
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign in');
  await completeSignIn(page, email);

  expect(await (await api.get('/threads')).json()).toMatchObject({
    threads: [{ subject: 'River path' }],
  });
});
