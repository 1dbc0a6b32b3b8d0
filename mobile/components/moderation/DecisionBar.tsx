import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/forms/ErrorText';
import { AppButton, type ButtonAction } from '@/components/ui/AppButton';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { describeRequestError } from '@/lib/api/requestError';

interface DecisionBarProps {
  rejectAction: ButtonAction;
  acceptAction: ButtonAction & { icon: IconName };
  isPending: boolean;
  error: Error | null;
}

export function DecisionBar({
  rejectAction,
  acceptAction,
  isPending,
  error,
}: DecisionBarProps): ReactNode {
  return (
    <>
      {error && <ErrorText message={describeRequestError(error)} />}
      <View style={styles.row}>
        <AppButton
          {...rejectAction}
          variant="dangerSecondary"
          isDisabled={isPending}
          style={styles.rejectButton}
        />
        <AppButton {...acceptAction} isLoading={isPending} style={styles.acceptButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rejectButton: { flexGrow: 1 },
  acceptButton: { flexGrow: 3 },
});
