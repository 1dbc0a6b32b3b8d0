import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer';

const SENDER_ADDRESS = 'Pedalane <sign-in@pedalane.test>';

async function startSmtpServer(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
    onData: async (stream, { envelope, user }, callback) => {
      messages.push({
        credentials: user,
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
    ...options,
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { host: `127.0.0.1:${server.server.address().port}`, messages };
}

function rejectRecipient({ address }, _session, callback) {
  callback(new Error(`No mailbox for ${address}`));
}

function sendCode(smtpUrl) {
  return createSmtpMailer(smtpUrl, SENDER_ADDRESS).sendSignInCode('ada@example.test', '042917');
}

describe('createSmtpMailer', () => {
  it('addresses the mail from the sender to the rider', async () => {
    const { host, messages } = await startSmtpServer();

    await sendCode(`smtp://${host}`);

    expect(messages).toMatchObject([
      { sender: 'sign-in@pedalane.test', recipients: ['ada@example.test'] },
    ]);
  });

  it('puts the code in the subject and the body', async () => {
    const { host, messages } = await startSmtpServer();

    await sendCode(`smtp://${host}`);

    expect(messages[0].source).toContain('Subject: 042917 is your Pedalane sign-in code');
    expect(messages[0].source).toContain('Your sign-in code is 042917.');
  });

  it('authenticates with the credentials in smtpUrl', async () => {
    const { host, messages } = await startSmtpServer();

    await sendCode(`smtp://pedalane:p%40ss@${host}`);

    expect(messages[0].credentials).toBe('pedalane:p@ss');
  });

  it('rejects with the response code of a refusal', async () => {
    const { host } = await startSmtpServer({ onRcptTo: rejectRecipient });

    await expect(sendCode(`smtp://${host}`)).rejects.toThrow('responseCode: 550');
  });

  it('keeps the recipient out of the error', async () => {
    const { host } = await startSmtpServer({ onRcptTo: rejectRecipient });

    const error = await sendCode(`smtp://${host}`).catch((reason) => reason);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('ada@example.test');
  });
});
