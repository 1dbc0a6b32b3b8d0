import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@pedalane/core';
import { createTransport } from 'nodemailer';

/** Shorter than the app's request timeout, so that the rider learns why no code arrives. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  /** Rejects with an error that holds neither `email` nor `code`, so that it can be logged. */
  sendSignInCode: (email: string, code: string) => Promise<void>;
}

interface SmtpError {
  code?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendSignInCode: async (email, code) => {
      await transport
        .sendMail({
          from: senderAddress,
          to: { name: '', address: email },
          subject: `${code} is your Pedalane sign-in code`,
          text: [
            `Your sign-in code is ${code}.`,
            `Enter it in the Pedalane app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
            'If you did not ask for it, you can ignore this message.',
          ].join('\n\n'),
        })
        .catch(throwRedactedError);
    },
  };
}

/** Drops the original message, which quotes the SMTP reply and with it the recipient. */
function throwRedactedError({ code, responseCode }: SmtpError): never {
  throw new Error(`SMTP delivery failed (code: ${code}, responseCode: ${responseCode ?? 'none'})`);
}
