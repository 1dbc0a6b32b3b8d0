import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingButton } from '@/components/ui/IconButton';
import { FloatingNotice } from '@/components/ui/Notice';
import { GUTTER, MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { providesPosition } from '@/lib/device/location';
import type { AreaState } from '@/lib/hooks/useAreaState';
import { useLocationAccess } from '@/lib/hooks/useLocationAccess';
import { t } from '@/lib/i18n';
import { useTabBarClearance } from '@/navigation/useTabBarClearance';

import { AreaHint, AreaNotice } from './AreaMessages';
import { MapHint } from './MapHint';

/** The strip above the tab bar that holds Google's logo and the OpenStreetMap credit. */
const ATTRIBUTION_HEIGHT = 32;

interface MapOverlayProps {
  chips: ReactNode;
  legend: ReactNode;
  areaState: AreaState;
  isSheetOpen: boolean;
  isLocating: boolean;
  onLocate: () => void;
  onAddPoint: () => void;
}

/** The controls and messages that float over the Map tab. */
export function MapOverlay({
  chips,
  legend,
  areaState,
  isSheetOpen,
  isLocating,
  onLocate,
  onAddPoint,
}: MapOverlayProps): ReactNode {
  const { location } = useServices();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const access = useLocationAccess();
  const isLocationBlocked = access === 'denied' || access === 'switchedOff';
  const [isLocationNoticeDismissed, setIsLocationNoticeDismissed] = useState(false);

  return (
    <>
      <View style={[styles.top, { top: insets.top }]}>
        {chips}
        <View style={styles.controlRow}>
          <View style={styles.hint}>
            {isLocating && providesPosition(access) ? (
              <MapHint text={t('map.hint.locating')} />
            ) : (
              <AreaHint {...areaState} />
            )}
          </View>
          <FloatingButton
            icon={isLocationBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
            label={t('map.locateMe')}
            onPress={() => {
              setIsLocationNoticeDismissed(false);
              onLocate();
            }}
          />
        </View>
      </View>
      {!isSheetOpen && (
        <View style={[styles.bottom, { bottom: tabBarClearance + ATTRIBUTION_HEIGHT }]}>
          {legend}
          <AreaNotice {...areaState} onAddPoint={onAddPoint} />
          {isLocationBlocked && !isLocationNoticeDismissed && (
            <FloatingNotice
              icon="crosshairs-off"
              tone="neutral"
              title={t(`map.location.${access}.title`)}
              message={t(`map.location.${access}.message`)}
              action={{ label: t('common.openSettings'), onPress: location.openSettings }}
              onDismiss={() => setIsLocationNoticeDismissed(true)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  controlRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  hint: {
    position: 'absolute',
    top: 10,
    left: MIN_TOUCH_TARGET + GUTTER,
    right: MIN_TOUCH_TARGET + GUTTER,
    pointerEvents: 'none',
  },
  bottom: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
