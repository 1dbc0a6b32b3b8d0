import type { LightMyRequestResponse } from 'fastify';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import type { Server } from '../src/http/types';

type Headers = Record<string, string>;
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls `server` with the same `headers` on every request. */
export class ApiClient {
  constructor(
    private readonly server: Server,
    readonly headers: Headers = {},
  ) {}

  withHeaders(headers: Headers): ApiClient {
    return new ApiClient(this.server, { ...this.headers, ...headers });
  }

  sendRequest(method: Method, url: string, body?: object): Promise<LightMyRequestResponse> {
    return this.server.inject({ method, url, body, headers: this.headers });
  }

  get(url: string): Promise<LightMyRequestResponse> {
    return this.sendRequest('GET', url);
  }

  post(url: string, body: object): Promise<LightMyRequestResponse> {
    return this.sendRequest('POST', url, body);
  }

  put(url: string): Promise<LightMyRequestResponse> {
    return this.sendRequest('PUT', url);
  }

  patch(url: string, body: object): Promise<LightMyRequestResponse> {
    return this.sendRequest('PATCH', url, body);
  }

  delete(url: string): Promise<LightMyRequestResponse> {
    return this.sendRequest('DELETE', url);
  }

  /** Returns the response body, and throws for an error status. */
  async getJson<Body>(url: string): Promise<Body> {
    return parseSuccessBody(await this.get(url));
  }

  /** Returns the response body, and throws for an error status. */
  async postJson<Body>(url: string, body: object): Promise<Body> {
    return parseSuccessBody(await this.post(url, body));
  }
}

function parseSuccessBody<Body>(response: LightMyRequestResponse): Body {
  if (response.statusCode >= 400) {
    throw new Error(`Request failed with status ${response.statusCode}: ${response.body}`);
  }
  return response.json<Body>();
}

/** Returns the status, followed by the error code if there is one: "201", "409 duplicate_point". */
export function formatStatus(response: LightMyRequestResponse): string {
  if (response.statusCode < 400) return String(response.statusCode);
  return `${response.statusCode} ${response.json<{ code: string }>().code}`;
}

/** Sends `requestCount` requests at once, and counts the responses by `formatStatus`. */
export async function countParallelStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<LightMyRequestResponse>,
): Promise<Record<string, number>> {
  return countBy(await Promise.all(times(requestCount, sendRequest)), formatStatus);
}
