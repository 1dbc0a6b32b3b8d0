import axios, { type AxiosInstance } from 'axios';
import { errorResponseSchema } from '@pedalane/core';

import type { Services } from '@/lib/device/services';

import { ConnectionError, ResponseError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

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
    throw new ResponseError(
      error.response.status,
      errorResponseSchema.safeParse(error.response.data).data,
    );
  });

  return client;
}
