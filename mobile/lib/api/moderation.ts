import type {
  ApproveRequest,
  MergeRequest,
  Point,
  PointUpdate,
  QueueItem,
  QueueResponse,
  RejectRequest,
  Report,
  ResolveRequest,
  Submission,
} from '@pedalane/core';
import type { AxiosInstance } from 'axios';

type DecisionOf<Action, Request> = { action: Action } & Omit<Request, 'expectedVersion'>;

export type Decision =
  | DecisionOf<'approve', ApproveRequest>
  | DecisionOf<'reject' | 'dismiss', RejectRequest>
  | DecisionOf<'merge', MergeRequest>
  | DecisionOf<'resolve', ResolveRequest>;

export async function fetchQueuePage(
  client: AxiosInstance,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<QueueResponse> {
  const params = { cursor };
  return (await client.get<QueueResponse>('/moderation/queue', { params, signal })).data;
}

/** Returns the current version of `item`, in any status. */
export async function fetchQueueItem<Item extends QueueItem>(
  client: AxiosInstance,
  item: Item,
  signal: AbortSignal,
): Promise<Item> {
  return (await client.get<Item>(getItemPath(item), { signal })).data;
}

/** The server refuses `decision` unless `item` is undecided and still has this `version`. */
export async function postDecision(
  client: AxiosInstance,
  item: QueueItem,
  { action, ...fields }: Decision,
): Promise<Submission | Report> {
  const body = { ...fields, expectedVersion: item.version };
  return (await client.post<Submission | Report>(`${getItemPath(item)}/${action}`, body)).data;
}

export async function patchPoint(
  client: AxiosInstance,
  id: string,
  update: PointUpdate,
): Promise<Point> {
  return (await client.patch<Point>(`/moderation/points/${id}`, update)).data;
}

function getItemPath({ type, id }: QueueItem): string {
  return `/moderation/${type === 'report' ? 'reports' : 'submissions'}/${id}`;
}
