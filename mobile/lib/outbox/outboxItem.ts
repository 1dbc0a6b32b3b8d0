import type {
  ErrorResponse,
  Point,
  ReplyRequest,
  ReportRequest,
  SubmissionRequest,
  ThreadRequest,
  UserUpdate,
} from '@pedalane/core';

export type OutboxWrite =
  | { kind: 'submission'; body: SubmissionRequest }
  | { kind: 'report'; body: ReportRequest; point: Point }
  | { kind: 'thread'; body: ThreadRequest }
  | { kind: 'reply'; body: ReplyRequest; threadId: string }
  | { kind: 'savedPoint'; body?: undefined; point: Point }
  | { kind: 'profile'; body: UserUpdate };

export type WriteKind = OutboxWrite['kind'];
export type WriteOfKind<Kind extends WriteKind> = Extract<OutboxWrite, { kind: Kind }>;

/** A resource and its values, whether it is in the outbox, on the server or in both. */
export interface OutboxRecord<Write = OutboxWrite> {
  /** The `Idempotency-Key`. It is not sent once `resourceId` is known. */
  key: string;
  /** Null until the server has answered the POST. */
  resourceId: string | null;
  write: Write;
  /** The owner, or null for a guest. The default is whoever is signed in. */
  userId?: string | null;
}

export interface OutboxItem<Write = OutboxWrite> extends OutboxRecord<Write> {
  /** Unique on the phone, whereas two users can have the same `key`. */
  id: string;
  userId: string | null;
  isDeleted: boolean;
  /** Increases with each edit and deletion. */
  revision: number;
  /** The revision that the server has, or may have while `resourceId` is null. */
  sentRevision: number | null;
  /** A refused item is not sent again until the user changes it. */
  refusal: ErrorResponse | null;
  createdAt: string;
}

/** Returns the record of a resource whose id is known. */
export function createRecord<Write>(resourceId: string, write: Write): OutboxRecord<Write> {
  return { key: resourceId, resourceId, write };
}

/** Returns the record of one field of the user. The field's name serves as its id. */
export function createProfileRecord<Field extends keyof UserUpdate>(
  field: Field,
  value: UserUpdate[Field],
): OutboxRecord {
  return createRecord(field, { kind: 'profile', body: { [field]: value } });
}

export function isSameResource(first: OutboxRecord, second: OutboxRecord): boolean {
  return (
    first.key === second.key ||
    (first.resourceId !== null && first.resourceId === second.resourceId)
  );
}

export function isDelivered({ resourceId, revision, sentRevision }: OutboxItem): boolean {
  return resourceId !== null && sentRevision === revision;
}

/** True for a deleted item that the server cannot have, which needs no request. */
export function isCancelled({ isDeleted, resourceId, sentRevision }: OutboxItem): boolean {
  return isDeleted && resourceId === null && sentRevision === null;
}
