import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepRow } from '@/components/route/StepRow';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import type { RunningRide } from '@/lib/hooks/useRideSession';
import { t } from '@/lib/i18n';
import { getUpcomingStepIndex, isRerouting } from '@/lib/ride/selectors';

interface StepsSheetProps {
  ride: RunningRide;
  topClearance: number;
  onClose: () => void;
}

/** The steps that are still ahead. The banner stays visible above them. */
export function StepsSheet({
  ride: { state, session },
  topClearance,
  onClose,
}: StepsSheetProps): ReactNode {
  const { steps } = state.route.option;
  const upcomingIndex = state.hasJoinedRoute ? getUpcomingStepIndex(state) : 0;
  // A long route has hundreds of rows, and the sheet renders for every fix.
  const rows = useMemo(
    () =>
      steps.map(
        (step, index) =>
          index >= upcomingIndex && (
            <StepRow
              key={index}
              step={step}
              nextStep={steps[index + 1]}
              isSelected={index === upcomingIndex}
            />
          ),
      ),
    [steps, upcomingIndex],
  );

  const buttons = (
    <View style={styles.buttons}>
      {state.fix && (
        <AppButton
          label={t('ride.reroute')}
          variant="secondary"
          size="large"
          isLoading={isRerouting(state)}
          onPress={session.requestReroute}
          style={styles.rerouteButton}
        />
      )}
      <AppButton
        label={t('common.close')}
        size="large"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );

  return (
    <Sheet footer={buttons} topClearance={topClearance} onDismiss={onClose}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t('ride.steps')}
      </AppText>
      <View>{rows}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  rerouteButton: { flexGrow: 1, flexShrink: 1 },
  closeButton: { flexGrow: 1 },
});
