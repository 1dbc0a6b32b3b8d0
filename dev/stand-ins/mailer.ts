import type { Mailer } from '@pedalane/server/auth/mailer';
import type { FastifyInstance } from 'fastify';

export interface SentCode {
  email: string;
  code: string;
}

/** Returns a mailer that sends nothing. `GET /sign-in-codes` lists its codes, oldest first. */
export function createStandInMailer(
  standInServer: FastifyInstance,
  onSend: (sentCode: SentCode) => Promise<void>,
): Mailer {
  const sentCodes: SentCode[] = [];
  standInServer.get('/sign-in-codes', () => sentCodes);
  return {
    sendSignInCode: (email, code) => {
      sentCodes.push({ email, code });
      return onSend({ email, code });
    },
  };
}
