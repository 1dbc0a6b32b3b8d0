import { pointSchema, type ErrorResponse, type Point } from '@pedalane/core';

import type { OutboxWrite, WriteOfKind } from './outboxItem';

export interface DuplicateWarning {
  existingPoint: Point;
  /** The refused submission with the flag that makes the server accept it. */
  confirmedWrite: WriteOfKind<'submission'>;
}

/** Returns undefined unless the duplicate guard caused `refusal`. */
export function parseDuplicateWarning(
  write: OutboxWrite,
  refusal: ErrorResponse | undefined,
): DuplicateWarning | undefined {
  if (write.kind !== 'submission' || refusal?.code !== 'duplicate_point') return undefined;
  return {
    existingPoint: pointSchema.parse(refusal.details),
    confirmedWrite: { ...write, body: { ...write.body, duplicateConfirmed: true } },
  };
}
