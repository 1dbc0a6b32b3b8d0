import type { GeocodeResponse, GeocodeResult, Position, ReverseResponse } from '@pedalane/core';
import type { AxiosInstance } from 'axios';

/** Results near `params.lat` and `params.lng` come first. */
export async function searchPlaces(
  client: AxiosInstance,
  params: { q: string } & Partial<Position>,
  signal?: AbortSignal,
): Promise<GeocodeResult[]> {
  const { data } = await client.get<GeocodeResponse>('/geocode', { params, signal });
  return data.results;
}

/** Returns null when no address is near the position. */
export async function fetchAddress(
  client: AxiosInstance,
  { lat, lng }: Position,
  signal?: AbortSignal,
): Promise<string | null> {
  const { data } = await client.get<ReverseResponse>('/reverse', { params: { lat, lng }, signal });
  return data.address;
}
