import type { QueueItem, ReportQueueItem, SubmissionQueueItem } from '@pedalane/core';
import { waitFor } from '@testing-library/react-native';

import { createReport, createSubmission } from './accountFixtures';
import type { FakeServices } from './fakeServices';
import { openMapTab } from './mapTab';
import { mockApi } from './mockApi';
import { createSignedInServices } from './session';
import { pressButton, selectTab } from './userActions';

const queueFields = { authorName: 'Kim Lee', nearbyPoints: [] };

export function createSubmissionItem(
  overrides: Partial<SubmissionQueueItem> = {},
): SubmissionQueueItem {
  return { ...queueFields, ...createSubmission(overrides) };
}

export function createReportItem(overrides: Partial<ReportQueueItem> = {}): ReportQueueItem {
  return { type: 'report', ...queueFields, ...createReport(overrides) };
}

export function getItemPath({ type, id }: QueueItem): string {
  return type === 'report' ? `/moderation/reports/${id}` : `/moderation/submissions/${id}`;
}

export function serveQueue(items: QueueItem[]): void {
  const page = { items, totalCount: items.length, nextCursor: null };
  mockApi.onGet('/moderation/queue').reply(200, page);
  for (const item of items) mockApi.onGet(getItemPath(item)).reply(200, item);
}

/** Accepts `action` on `item` and empties the queue. The result receives each request body. */
export function serveDecision(
  item: QueueItem,
  action: string,
  change: Partial<QueueItem> = {},
): jest.Mock {
  const onDecision = jest.fn();
  mockApi.onPost(`${getItemPath(item)}/${action}`).reply(({ data }) => {
    onDecision(JSON.parse(data as string));
    serveQueue([]);
    return [200, { ...item, ...change }];
  });
  return onDecision;
}

export async function openModeratorProfile(): Promise<FakeServices> {
  const services = await openMapTab(await createSignedInServices({ isModerator: true }));
  await selectTab('Profile');
  return services;
}

export async function openQueue(): Promise<FakeServices> {
  const services = await openModeratorProfile();
  await pressButton(/Review queue/);
  return services;
}

/** Opens the page of `item`, the only item in the queue, and waits for its request. */
export async function openQueueItem(item: QueueItem): Promise<FakeServices> {
  serveQueue([item]);
  const services = await openQueue();
  await pressButton(new RegExp(item.authorName));
  await waitFor(() => {
    expect(mockApi.history.get.map(({ url }) => url)).toContain(getItemPath(item));
  });
  return services;
}
