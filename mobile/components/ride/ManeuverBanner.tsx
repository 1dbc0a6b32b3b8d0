import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { maneuverIcons } from '@/components/route/maneuverIcons';
import { Icon } from '@/components/ui/Icon';
import { iconSizes, spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';
import type { UpcomingManeuver } from '@/lib/ride/selectors';

import { RideText } from './RideText';

const ICON_SIZE = 64;
const IMMEDIATE_DISTANCE_M = 8;

export function ManeuverBanner({ step, distanceM, closeStep }: UpcomingManeuver): ReactNode {
  const styles = useStyles();
  const units = useDistanceUnits();

  return (
    <View accessible style={styles.banner}>
      <View style={styles.maneuver}>
        <Icon name={maneuverIcons[step.maneuverType]} size={ICON_SIZE} color="onFill" />
        <View style={styles.texts}>
          <RideText variant="rideDistance" color="onFill">
            {distanceM < IMMEDIATE_DISTANCE_M
              ? t('ride.now')
              : formatDistanceLabel(distanceM, units)}
          </RideText>
          <RideText variant="rideInstruction" color="onFill" numberOfLines={3}>
            {step.text}
          </RideText>
        </View>
      </View>
      {closeStep && (
        <View style={styles.closeStep}>
          <Icon name={maneuverIcons[closeStep.maneuverType]} size={iconSizes.tab} color="onFill" />
          <RideText
            variant="bodyStrong"
            color="onFill"
            numberOfLines={1}
            style={styles.closeStepText}
          >
            {t('ride.then', { instruction: lowerFirst(closeStep.text) })}
          </RideText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, floatingShadow }) => ({
  banner: { borderRadius: radii.xl, backgroundColor: colors.accentFill, boxShadow: floatingShadow },
  maneuver: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.md,
    paddingTop: spacing.smd,
  },
  texts: { flex: 1 },
  closeStep: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: colors.scrim,
  },
  closeStepText: { flexShrink: 1 },
}));
