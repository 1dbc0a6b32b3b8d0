import { convertToPosition, decodePolyline, measureLine, type RouteOption } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import compact from 'lodash/compact';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapHeader } from '@/components/planner/MapHeader';
import { SELECTED_LINE_WIDTH } from '@/components/planner/optionLines';
import { RouteSummary } from '@/components/planner/RouteSummary';
import {
  createDestinationMarker,
  createOriginMarker,
  createStepMarker,
} from '@/components/planner/tripMarkers';
import { createRouteLines } from '@/components/route/routeLines';
import { StepRow } from '@/components/route/StepRow';
import { MapCanvas } from '@/components/ui/MapCanvas';
import { spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import type { CameraTarget } from '@/lib/device/mapView';
import { useLaneShare } from '@/lib/hooks/useLaneShares';
import { t } from '@/lib/i18n';
import type { Place } from '@/lib/planner/place';

const STEP_ZOOM = 17;
const LIST_OVERLAP = 28;

type RouteStepsScreenProps = StaticScreenProps<{ option: RouteOption; destination: Place }>;

export function RouteStepsScreen({ route }: RouteStepsScreenProps): ReactNode {
  const { option, destination } = route.params;
  const theme = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const laneShare = useLaneShare(option.polyline);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [cameraTarget, setCameraTarget] = useState(() => createCameraTarget(option));

  const lines = useMemo(
    () =>
      createRouteLines({
        line: measureLine(decodePolyline(option.polyline)),
        sections: laneShare?.sections,
        width: SELECTED_LINE_WIDTH,
        colors: theme.colors,
      }),
    [option, laneShare, theme],
  );
  const [firstStep] = option.steps;
  const selectedStep = selectedIndex === undefined ? undefined : option.steps[selectedIndex];
  const markers = compact([
    firstStep && createOriginMarker(firstStep, theme),
    createDestinationMarker(destination, theme),
    selectedStep && createStepMarker(selectedStep, theme),
  ]);

  function selectStep(index?: number): void {
    setSelectedIndex(index);
    setCameraTarget(createCameraTarget(option, index));
  }

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <MapCanvas
          cameraTarget={cameraTarget}
          padding={{ top: insets.top + spacing.lg, bottom: LIST_OVERLAP }}
          lines={lines}
          markers={markers}
        />
      </View>
      <MapHeader
        action={{
          icon: 'map-marker-path',
          label: t('planner.steps.showRoute'),
          onPress: () => selectStep(),
        }}
      />
      <View style={styles.list}>
        <FlashList
          data={option.steps}
          renderItem={({ item, index }) => (
            <StepRow
              step={item}
              nextStep={option.steps[index + 1]}
              isSelected={index === selectedIndex}
              onPress={() => selectStep(index)}
            />
          )}
          ListHeaderComponent={
            <RouteSummary option={option} destination={destination} laneShare={laneShare} />
          }
          contentContainerStyle={{
            padding: spacing.smd,
            paddingBottom: insets.bottom + spacing.smd,
          }}
        />
      </View>
    </View>
  );
}

/** Shows the step at `stepIndex`, or the whole route without one. */
function createCameraTarget({ steps, polyline }: RouteOption, stepIndex?: number): CameraTarget {
  const step = stepIndex === undefined ? undefined : steps[stepIndex];
  if (step) return { center: step, zoom: STEP_ZOOM };
  return { fitPositions: decodePolyline(polyline).map(convertToPosition) };
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  screen: { flex: 1 },
  map: { height: '45%' },
  list: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -LIST_OVERLAP,
    borderTopLeftRadius: LIST_OVERLAP,
    borderTopRightRadius: LIST_OVERLAP,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
}));
