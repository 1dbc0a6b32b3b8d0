import { test } from '../fixtures';
import {
  getTextField,
  getVisibleText,
  openProfileRow,
  pressButton,
  sendContactMessage,
} from '../harness/profile';
import { storeSession } from '../harness/signIn';

test('contact', async ({ page, phone, createAccount, captureScreen }) => {
  const account = await createAccount({ isModerator: true });
  await storeSession(page, account);
  await phone.launchApp();
  await openProfileRow(page, 'Contact');
  await getVisibleText(page, 'Talk to the team').waitFor();
  await captureScreen('contact-empty');

  await pressButton(page, 'New message');
  await captureScreen('contact-form');
  await pressButton(page, 'Back');

  await sendContactMessage(page, 'River path is missing');
  await getVisibleText(page, 'Open').waitFor();
  const { threads } = await (await account.api.get('/threads')).json();
  await account.api.post(`/moderation/threads/${threads[0].id}/messages`, {
    data: { text: 'Thanks for telling us. It will be in the next map update, on Friday.' },
  });
  await phone.leaveAndResumeApp();
  await getVisibleText(page, 'Answered').waitFor();
  await phone.updateSettings({ isOnline: false });
  await sendContactMessage(page, 'Another path');
  await getVisibleText(page, 'Waiting to send').waitFor();
  await captureScreen('contact-list');

  await pressButton(page, /River path is missing/);
  await getTextField(page, 'Write a reply').fill('Great, thank you!');
  await pressButton(page, 'Send');
  await captureScreen('contact-thread');
});
