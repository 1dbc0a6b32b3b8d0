import axios, { type AxiosInstance } from 'axios';
import { errorResponseSchema, GUEST_TOKEN_HEADER, type ErrorResponse } from '@pedalane/core';

import type { Services } from '@/lib/device/services';
import type { SessionStore } from '@/lib/session/sessionStore';

import { ConnectionError, ResponseError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';
/** No other call gets the guest token, so it cannot link a guest's searches and routes. */
const GUEST_TOKEN_PATHS = ['/threads', '/auth/sessions'];

class RejectedTokenError extends ResponseError {
  constructor(
    readonly token: string,
    response?: ErrorResponse,
  ) {
    super(401, response);
  }
}

/** Creates the app's one HTTP client. It rejects with a `ConnectionError` or a `ResponseError`. */
export function createHttpClient({
  apiUrl,
  connectivity,
}: Pick<Services, 'apiUrl' | 'connectivity'>): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use((request) => {
    if (!connectivity.isOnline()) throw new ConnectionError('The device is offline');
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!axios.isAxiosError(error)) throw error;
    if (!error.response) throw new ConnectionError(error.message);
    const { status, config } = error.response;
    const body = errorResponseSchema.safeParse(error.response.data).data;
    const authorization = config.headers.get('authorization');
    if (status === 401 && typeof authorization === 'string') {
      throw new RejectedTokenError(authorization.slice(BEARER_PREFIX.length), body);
    }
    throw new ResponseError(status, body);
  });

  return client;
}

/** Sends the tokens of `sessionStore` with the requests of `client`, and reports a 401 to it. */
export function authorizeRequests(client: AxiosInstance, sessionStore: SessionStore): void {
  client.interceptors.request.use((request) => {
    const { session, guestToken } = sessionStore.getCredentials();
    if (!request.headers.has('authorization')) {
      request.headers.set(createAuthorizationHeader(session?.token));
    }
    if (GUEST_TOKEN_PATHS.some((path) => request.url?.startsWith(path))) {
      request.headers.set(GUEST_TOKEN_HEADER, guestToken);
    }
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (error instanceof RejectedTokenError) sessionStore.expireToken(error.token);
    throw error;
  });
}

/** Fixes the sender of one request, whoever is signed in when it leaves. Axios omits `false`. */
export function createAuthorizationHeader(token: string | undefined): {
  authorization: string | false;
} {
  return { authorization: token !== undefined && BEARER_PREFIX + token };
}
