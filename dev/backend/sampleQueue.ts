import {
  createBoxAround,
  formatBoundingBox,
  offsetPosition,
  type PointsResponse,
  type Position,
  type ReportRequest,
  type ReverseResponse,
  type submissionRequestSchema,
  type ThreadRequest,
} from '@pedalane/core';
import { deleteAccount } from '@pedalane/server/auth/deleteAccount';
import { ApiClient } from '@pedalane/server/test/apiClient';
import type { z } from 'zod';

import type { Backend } from './startBackend';
import { createTestAccount } from './testAccounts';

const SEARCH_RADIUS_M = 1500;

/** Replaces the sample submissions, report and contact thread, through the API. */
export async function restoreSampleQueue(backend: Backend): Promise<void> {
  const { startPosition } = backend;
  const rider = await recreateAuthor(backend, 'ines@example.com', 'Inês Duarte');
  const shopOwner = await recreateAuthor(backend, 'tom@example.com', 'Tom Okafor');

  await submitWithAddress(rider, {
    type: 'newPoint',
    draft: {
      ...offsetPosition(startPosition, { eastM: 320, northM: 140 }),
      category: 'rack',
      name: 'Racks by the bakery',
      notes: 'Eight new stands under the awning.',
    },
  });
  await submitWithAddress(shopOwner, {
    type: 'business',
    draft: {
      ...offsetPosition(startPosition, { eastM: -180, northM: 260 }),
      category: 'repair',
      name: 'Okafor & Daughter',
      hours: 'Tue–Sat 9:00–18:00',
    },
    contact: 'tom@example.com',
    message: 'We fix punctures while you wait, and anyone may use our pump.',
  });
  await rider.postJson('/threads', {
    subject: 'A new cycle path is missing',
    text: 'The path behind the school opened last month. Could you add it to the map?',
  } satisfies ThreadRequest);
  await addItemsAboutExistingPoint(rider, startPosition);
}

async function addItemsAboutExistingPoint(rider: ApiClient, center: Position): Promise<void> {
  const bbox = formatBoundingBox(createBoxAround(center, SEARCH_RADIUS_M));
  const { points } = await rider.getJson<PointsResponse>(`/points?bbox=${bbox}&categories=store`);
  const store = points.find(({ name }) => name.length > 1);
  if (!store) return;

  await rider.postJson('/reports', {
    pointId: store.id,
    reason: 'wrongInfo',
    comment: 'They close at 17:00 on Saturdays.',
  } satisfies ReportRequest);
  await submitWithAddress(rider, {
    type: 'newPoint',
    draft: {
      ...offsetPosition(store, { eastM: 15 }),
      category: 'store',
      name: store.name,
      hours: 'Mon–Sat 9:30–18:30',
      notes: 'Sells second-hand bikes too.',
    },
  });
}

/** Fills in the address by reverse lookup, as the app's form does. */
async function submitWithAddress(
  author: ApiClient,
  request: z.input<typeof submissionRequestSchema>,
): Promise<void> {
  const { lat, lng } = request.draft;
  const { address } = await author.getJson<ReverseResponse>(`/reverse?lat=${lat}&lng=${lng}`);
  const draft = { ...request.draft, address: address ?? '' };
  await author.postJson('/submissions', { ...request, draft, duplicateConfirmed: true });
}

/** Deleting the previous account deletes what it left in the queue. */
async function recreateAuthor(
  { database, apiServer }: Backend,
  email: string,
  displayName: string,
): Promise<ApiClient> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user) await deleteAccount(database, user.id);
  const token = await createTestAccount(database, { email, displayName, isModerator: false });
  return new ApiClient(apiServer, { authorization: `Bearer ${token}` });
}
