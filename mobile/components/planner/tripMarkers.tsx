import type { Position, RouteStep } from '@pedalane/core';
import { StyleSheet, View } from 'react-native';

import { maneuverIcons } from '@/components/route/maneuverIcons';
import { Icon } from '@/components/ui/Icon';
import { createPinMarker } from '@/components/ui/mapMarkers';
import type { Theme } from '@/constants/appTheme';
import type { MapMarker } from '@/lib/device/mapView';
import { t } from '@/lib/i18n';

const ORIGIN_SIZE = 18;
const STEP_SIZE = 36;

export function createOriginMarker(position: Position, { colors }: Theme): MapMarker {
  return {
    key: 'origin',
    position,
    size: ORIGIN_SIZE,
    accessibilityLabel: t('planner.markers.origin'),
    view: (
      <View
        style={[styles.origin, { borderColor: colors.rider, backgroundColor: colors.onFill }]}
      />
    ),
  };
}

export function createDestinationMarker(position: Position, theme: Theme): MapMarker {
  return createPinMarker(position, t('planner.markers.destination'), theme);
}

export function createStepMarker(step: RouteStep, { colors }: Theme): MapMarker {
  return {
    key: `step-${step.maneuverType}`,
    position: step,
    size: STEP_SIZE,
    zIndex: 30,
    accessibilityLabel: t('planner.markers.step'),
    view: (
      <View
        style={[styles.step, { borderColor: colors.onFill, backgroundColor: colors.accentFill }]}
      >
        <Icon name={maneuverIcons[step.maneuverType]} color="onFill" />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  origin: {
    width: ORIGIN_SIZE,
    height: ORIGIN_SIZE,
    borderRadius: ORIGIN_SIZE / 2,
    borderWidth: 5,
  },
  step: {
    width: STEP_SIZE,
    height: STEP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STEP_SIZE / 2,
    borderWidth: 2,
  },
});
