import { offsetPosition, type Position } from '@pedalane/core';
import times from 'lodash/times';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapHeader } from '@/components/planner/MapHeader';
import { MapCanvas } from '@/components/ui/MapCanvas';
import { createPinMarker } from '@/components/ui/mapMarkers';
import { GUTTER, spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import type { CameraTarget, MapMarker } from '@/lib/device/mapView';
import { t } from '@/lib/i18n';

const CONTENT_OVERLAP = 28;
const CIRCLE_SEGMENT_COUNT = 64;

interface MapDetailPageProps extends PropsWithChildren {
  /** The pin's position. It is read once, like `zoom` and `radiusM`: change `key` to move it. */
  center: Position;
  zoom: number;
  /** The radius of the circle around the pin. */
  radiusM: number;
  markers: MapMarker[];
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
}

/** A map in the top 40% of the screen, and scrolling content that overlaps it. */
export function MapDetailPage({
  center,
  zoom,
  radiusM,
  markers,
  footer,
  children,
}: MapDetailPageProps): ReactNode {
  const theme = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>({ center, zoom });
  const [circle] = useState(() => computeCirclePositions(center, radiusM));
  const bottomPadding = { paddingBottom: insets.bottom + spacing.smd };

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <MapCanvas
          cameraTarget={cameraTarget}
          padding={{ top: insets.top, bottom: CONTENT_OVERLAP }}
          markers={[...markers, createPinMarker(center, t('contributions.position.pin'), theme)]}
          lines={[
            { key: 'radius', positions: circle, color: theme.colors.accent, width: 1.5, zIndex: 1 },
          ]}
        />
      </View>
      <MapHeader
        action={{
          icon: 'map-marker-radius-outline',
          label: t('moderation.centerMap'),
          onPress: () => setCameraTarget({ center, zoom }),
        }}
      />
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={[styles.content, !footer && bottomPadding]}>
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </View>
  );
}

function computeCirclePositions(center: Position, radiusM: number): Position[] {
  return times(CIRCLE_SEGMENT_COUNT + 1, (index) => {
    const angleRad = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return offsetPosition(center, {
      eastM: radiusM * Math.sin(angleRad),
      northM: radiusM * Math.cos(angleRad),
    });
  });
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  screen: { flex: 1 },
  map: { height: '40%', backgroundColor: colors.map.land },
  panel: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -CONTENT_OVERLAP,
    borderTopLeftRadius: CONTENT_OVERLAP,
    borderTopRightRadius: CONTENT_OVERLAP,
    backgroundColor: colors.page,
    // The outline separates the panel from the dark map, on which a shadow does not show.
    boxShadow: `0 -1px 0 ${colors.divider}, ${floatingShadow}`,
  },
  content: { gap: 20, paddingHorizontal: GUTTER, paddingVertical: 20 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.smd,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
