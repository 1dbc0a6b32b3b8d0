import { setImmediate } from 'node:timers/promises';

import type { Server } from '@pedalane/server/http/types';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** A number is the status with which a proxy answers in place of the server. */
export type RequestOutcome = 'delivered' | 'requestLost' | 'responseLost' | number;

/** Holds each request of the phone until the test decides its outcome. */
export class TestNetwork {
  private readonly pendingRequests: ((outcome: RequestOutcome) => Promise<void>)[] = [];

  constructor(private readonly server: Server) {}

  /** The axios adapter. */
  readonly holdRequest = (config: InternalAxiosRequestConfig): Promise<AxiosResponse> =>
    new Promise((resolve, reject) => {
      this.pendingRequests.push((outcome) =>
        this.sendRequest(config, outcome).then(resolve, reject),
      );
    });

  async countPendingRequests(): Promise<number> {
    await setImmediate();
    return this.pendingRequests.length;
  }

  /** Ends the oldest request, if there is one, and lets the phone react. */
  async settleRequest(outcome: RequestOutcome): Promise<void> {
    await setImmediate();
    await this.pendingRequests.shift()?.(outcome);
    await setImmediate();
  }

  async deliverAllRequests(): Promise<void> {
    while ((await this.countPendingRequests()) > 0) await this.settleRequest('delivered');
  }

  private async sendRequest(
    config: InternalAxiosRequestConfig,
    outcome: RequestOutcome,
  ): Promise<AxiosResponse> {
    if (outcome === 'requestLost') throw new AxiosError('The request was lost');
    if (typeof outcome === 'number') return createResponse(config, outcome, '');

    const { statusCode, body } = await this.server.inject({
      method: config.method,
      url: config.url,
      headers: config.headers.toJSON(true),
      body: config.data as string | undefined,
    });
    if (outcome === 'responseLost') throw new AxiosError('The response was lost');
    return createResponse(config, statusCode, body);
  }
}

/** Throws for an error status, as the adapters of axios do. */
function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: string,
): AxiosResponse {
  const response = { config, status, data, statusText: '', headers: {} };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  return response;
}
