import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { FastifyCorsOptions } from '@fastify/cors';
import { OperatorError } from '@pedalane/server/commands/runCommand';
import type { FastifyInstance } from 'fastify';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const ANY_ADDRESS = '0.0.0.0';

/** Admits the preview, which has a port of its own, and no page from elsewhere. */
export const PREVIEW_CORS_OPTIONS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
};

export function getLoopbackUrl({ server }: Pick<FastifyInstance, 'server'>): string {
  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}

export function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  if (!lanInterface) {
    throw new OperatorError("--lan found no IPv4 network. Connect to the phone's network.");
  }
  return lanInterface.address;
}

export async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening').catch(() => {
    throw new OperatorError(`Port ${port} is in use. Stop its process, or set DEV_PORT.`);
  });
  await once(server.close(), 'close');
}
