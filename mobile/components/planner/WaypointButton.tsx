import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { useWaypoints } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import type { WaypointField } from '@/lib/planner/place';

interface WaypointButtonProps {
  field: WaypointField;
  onPress: () => void;
}

/** A field that is not being edited. */
export function WaypointButton({ field, onPress }: WaypointButtonProps): ReactNode {
  const waypoint = useWaypoints()[field];
  const label = waypoint === 'currentLocation' ? t('planner.currentLocation') : waypoint?.label;
  const value = label ?? t(`planner.fields.${field}.placeholder`);

  return (
    <PressTarget
      aria-label={t('planner.fieldDescription', {
        label: t(`planner.fields.${field}.label`),
        value,
      })}
      onPress={onPress}
      style={styles.button}
    >
      <AppText color={waypoint ? 'text' : 'secondaryText'} numberOfLines={1}>
        {value}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
