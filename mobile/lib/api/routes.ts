import type { RouteRequest, RouteResponse } from '@pedalane/core';
import type { AxiosInstance } from 'axios';

export async function fetchRoutes(
  client: AxiosInstance,
  request: RouteRequest,
  signal?: AbortSignal,
): Promise<RouteResponse> {
  const { data } = await client.post<RouteResponse>('/routes', request, { signal });
  return data;
}
