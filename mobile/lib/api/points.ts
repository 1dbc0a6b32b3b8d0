import {
  formatBoundingBox,
  type BoundingBox,
  type Point,
  type PointCategory,
  type PointsResponse,
} from '@pedalane/core';
import type { AxiosInstance } from 'axios';

export interface PointsRequest {
  box: BoundingBox;
  /** Empty for every category. */
  categories: PointCategory[];
}

export async function fetchPoints(
  client: AxiosInstance,
  { box, categories }: PointsRequest,
  signal?: AbortSignal,
): Promise<PointsResponse> {
  const params = { bbox: formatBoundingBox(box), categories: categories.join() };
  return (await client.get<PointsResponse>('/points', { params, signal })).data;
}

export async function fetchPoint(
  client: AxiosInstance,
  id: string,
  signal?: AbortSignal,
): Promise<Point> {
  return (await client.get<Point>(`/points/${id}`, { signal })).data;
}
