import type { RouteStep } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';

import { maneuverIcons } from './maneuverIcons';

const MIN_HEIGHT = 56;

interface StepRowProps {
  step: RouteStep;
  /** The row shows the distance from `step` to this one. */
  nextStep: RouteStep | undefined;
  isSelected?: boolean;
  onPress?: () => void;
}

export function StepRow({ step, nextStep, isSelected = false, onPress }: StepRowProps): ReactNode {
  const styles = useStyles();
  const units = useDistanceUnits();
  const style = [styles.row, isSelected && styles.selected];
  const content = (
    <>
      <IconDisc icon={maneuverIcons[step.maneuverType]} />
      <View style={styles.texts}>
        <AppText>{step.text}</AppText>
        {nextStep && (
          <AppText variant="secondary" color="secondaryText">
            {t('planner.steps.length', {
              distance: formatDistanceLabel(nextStep.startDistanceM - step.startDistanceM, units),
            })}
          </AppText>
        )}
      </View>
    </>
  );

  return onPress ? (
    <PressTarget aria-selected={isSelected} onPress={onPress} style={style}>
      {content}
    </PressTarget>
  ) : (
    <View accessible aria-selected={isSelected} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  row: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
  selected: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
