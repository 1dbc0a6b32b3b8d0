import type { PointDraft, Report, Submission, Thread, ThreadMessage } from '@pedalane/core';

import { createPoint } from './pointFixture';
import { createUser } from './session';

const CREATION_TIME = '2026-01-02T09:00:00.000Z';

export const DRAFT: PointDraft = {
  category: 'repair',
  name: 'Spoke & Chain',
  lat: 52,
  lng: 5,
  address: '4 Mill Street',
  hours: '',
  notes: '',
};

const undecidedFields = {
  userId: createUser().id,
  version: 1,
  createdAt: CREATION_TIME,
  decidedAt: null,
};

export function createSubmission(overrides: Partial<Submission> = {}): Submission {
  return {
    ...undecidedFields,
    id: crypto.randomUUID(),
    type: 'newPoint',
    draft: DRAFT,
    contact: null,
    message: null,
    status: 'pending',
    rejectReason: null,
    resultPointId: null,
    ...overrides,
  };
}

export function createReport({
  point = createPoint(),
  ...overrides
}: Partial<Report> = {}): Report {
  return {
    ...undecidedFields,
    id: crypto.randomUUID(),
    pointId: point.id,
    point,
    reason: 'closed',
    comment: '',
    status: 'open',
    dismissReason: null,
    ...overrides,
  };
}

export function createMessage(overrides: Partial<ThreadMessage> = {}): ThreadMessage {
  return {
    id: crypto.randomUUID(),
    from: 'user',
    text: 'The harbour lane is not shown.',
    at: CREATION_TIME,
    ...overrides,
  };
}

export function createThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: crypto.randomUUID(),
    userId: null,
    subject: 'Missing lane',
    messages: [createMessage()],
    status: 'open',
    lastMessageAt: CREATION_TIME,
    ...overrides,
  };
}
