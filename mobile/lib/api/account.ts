import type {
  Point,
  SavedPointsResponse,
  SessionRequest,
  SessionResponse,
  User,
} from '@pedalane/core';
import type { AxiosInstance } from 'axios';

import { createAuthorizationHeader } from './httpClient';

export async function requestSignInCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/codes', { email });
}

export async function createSession(
  client: AxiosInstance,
  request: SessionRequest,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/sessions', request)).data;
}

/** Also resolves when `token` has expired or is already revoked. */
export async function revokeToken(client: AxiosInstance, token: string): Promise<void> {
  await client.delete('/auth/sessions/current', {
    headers: createAuthorizationHeader(token),
    validateStatus: (status) => status === 204 || status === 401,
  });
}

export async function fetchUser(client: AxiosInstance, signal?: AbortSignal): Promise<User> {
  return (await client.get<User>('/me', { signal })).data;
}

export async function deleteUser(client: AxiosInstance): Promise<void> {
  await client.delete('/me');
}

export async function fetchSavedPoints(
  client: AxiosInstance,
  signal?: AbortSignal,
): Promise<Point[]> {
  return (await client.get<SavedPointsResponse>('/me/saved-points', { signal })).data.points;
}
