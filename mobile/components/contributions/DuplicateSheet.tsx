import { computeDistanceM } from '@pedalane/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createPointMarker } from '@/components/map/pointMarkers';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { MapCanvas } from '@/components/ui/MapCanvas';
import { createPinMarker } from '@/components/ui/mapMarkers';
import { spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import { formatPointName } from '@/lib/format/point';
import { useShortDistanceFormat } from '@/lib/hooks/useShortDistanceFormat';
import { t } from '@/lib/i18n';
import type { DuplicateWarning } from '@/lib/outbox/duplicateWarning';

const MAP_HEIGHT = 150;
const MAP_ZOOM = 17;

interface DuplicateSheetProps {
  warning: DuplicateWarning;
  onConfirm: () => void;
  /** Called after a cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** Shows the existing point beside the user's pin, and asks whether to submit anyway. */
export function DuplicateSheet({
  warning: { existingPoint, confirmedWrite },
  onConfirm,
  onClose,
}: DuplicateSheetProps): ReactNode {
  const theme = useAppTheme();
  const styles = useStyles();
  const formatDistance = useShortDistanceFormat();
  const { draft } = confirmedWrite.body;
  const [cameraTarget] = useState({ center: draft, zoom: MAP_ZOOM });
  const distance = formatDistance(computeDistanceM(draft, existingPoint));
  const facts = [t('contributions.duplicate.distance', { distance }), existingPoint.address];

  return (
    <ConfirmSheet
      title={t('contributions.duplicate.title')}
      message={t('contributions.duplicate.message')}
      confirmLabel={t('contributions.duplicate.confirm')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onCancel={onClose}
    >
      <View style={styles.card}>
        <ListRow
          leading={<CategoryDisc category={existingPoint.category} />}
          title={formatPointName(existingPoint)}
          subtitle={facts.filter(Boolean).join('\n')}
        />
        <View style={styles.map}>
          <MapCanvas
            isInteractive={false}
            cameraTarget={cameraTarget}
            markers={[
              createPointMarker(existingPoint),
              createPinMarker(draft, t('contributions.position.pin'), theme),
            ]}
          />
        </View>
      </View>
    </ConfirmSheet>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  card: {
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  map: { height: MAP_HEIGHT },
}));
