import {
  offsetPosition,
  type PointDraft,
  type Position,
  type Report,
  type Submission,
  type Thread,
  type ThreadMessage,
} from '@pedalane/core';
import type { LightMyRequestResponse } from 'fastify';
import type { Insertable, Selectable } from 'kysely';

import type { Database, Tables } from '../src/database/connection';
import type { ApiClient } from './apiClient';

export const DRAFT: PointDraft = {
  category: 'repair',
  name: 'Spoke & Chain',
  lat: 55.68,
  lng: 12.57,
  address: '',
  hours: '',
  notes: '',
};

export const NEW_POINT_REQUEST = { type: 'newPoint', draft: DRAFT };

export const BUSINESS_REQUEST = {
  type: 'business',
  draft: DRAFT,
  contact: '+45 5550 1234',
  message: 'We lend a pump to anyone.',
};

export const THREAD_REQUEST = { subject: 'Missing lane', text: 'The harbour lane is not shown.' };

export function offsetFromDraft(eastM: number): Position {
  return offsetPosition(DRAFT, { eastM });
}

/** Inserts an active point with the category and position of `DRAFT`, and returns its id. */
export async function insertTestPoint(
  database: Database,
  values: Partial<Insertable<Tables['points']>> = {},
): Promise<string> {
  const { id } = await database
    .insertInto('points')
    .values({ ...DRAFT, name: 'Harbour Cycles', source: 'import', ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function listPointRows(database: Database): Promise<Selectable<Tables['points']>[]> {
  return database.selectFrom('points').selectAll().orderBy('name').execute();
}

export function submitPoint(
  client: ApiClient,
  draft: Partial<PointDraft> = {},
): Promise<Submission> {
  return client.postJson('/submissions', { type: 'newPoint', draft: { ...DRAFT, ...draft } });
}

export function submitReport(client: ApiClient, pointId: string): Promise<Report> {
  return client.postJson('/reports', { pointId, reason: 'closed' });
}

export function startThread(client: ApiClient): Promise<Thread> {
  return client.postJson('/threads', THREAD_REQUEST);
}

export function answerThread(moderator: ApiClient, threadId: string): Promise<ThreadMessage> {
  return moderator.postJson(`/moderation/threads/${threadId}/messages`, { text: 'We added it.' });
}

export function decideSubmission(
  moderator: ApiClient,
  { id, version }: Submission,
  action: 'approve' | 'reject' | 'merge',
  fields: object = {},
): Promise<LightMyRequestResponse> {
  const body = { expectedVersion: version, ...fields };
  return moderator.post(`/moderation/submissions/${id}/${action}`, body);
}

export function decideReport(
  moderator: ApiClient,
  { id, version }: Report,
  action: 'resolve' | 'dismiss' | 'merge',
  fields: object = {},
): Promise<LightMyRequestResponse> {
  const body = { expectedVersion: version, ...fields };
  return moderator.post(`/moderation/reports/${id}/${action}`, body);
}
