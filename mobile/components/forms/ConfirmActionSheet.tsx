import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { describeRequestError } from '@/lib/api/requestError';

import { ErrorText } from './ErrorText';

interface ConfirmActionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => Promise<void>;
  /** Called after a cancellation, and after `onConfirm` has resolved. */
  onClose: () => void;
}

/** Asks before a destructive action, and stays open with the error if the action fails. */
export function ConfirmActionSheet({
  onConfirm,
  onClose,
  ...texts
}: ConfirmActionSheetProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    >
      {error && <ErrorText message={describeRequestError(error)} />}
    </ConfirmSheet>
  );
}
