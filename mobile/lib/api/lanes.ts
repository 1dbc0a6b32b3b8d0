import {
  formatBoundingBox,
  type BoundingBox,
  type CorridorResponse,
  type LaneSegment,
  type LanesResponse,
} from '@pedalane/core';
import type { AxiosInstance } from 'axios';

export async function fetchLanes(
  client: AxiosInstance,
  box: BoundingBox,
  signal?: AbortSignal,
): Promise<LanesResponse> {
  const params = { bbox: formatBoundingBox(box) };
  const { data } = await client.get<LanesResponse>('/lanes', { params, signal });
  return data;
}

export async function fetchCorridorLanes(
  client: AxiosInstance,
  polylines: string[],
  signal?: AbortSignal,
): Promise<LaneSegment[]> {
  const { data } = await client.post<CorridorResponse>(
    '/lanes/corridor',
    { polylines },
    { signal },
  );
  return data.lanes;
}
