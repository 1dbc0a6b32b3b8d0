import type { QueueItem } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { joinFacts } from '@/lib/format/facts';
import { formatPointName } from '@/lib/format/point';
import { t } from '@/lib/i18n';
import { formatByline } from '@/lib/moderation/formatItemTexts';
import { getItemPoint } from '@/lib/moderation/queueItem';

import { ItemTypeLabel } from './ItemTypeLabel';
import { PositionPreview } from './PositionPreview';

export function QueueCard({ item, onPress }: { item: QueueItem; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const point = getItemPoint(item);
  const nearbyCount = item.nearbyPoints.length;

  return (
    <PressTarget onPress={onPress} style={styles.card}>
      <PositionPreview point={point} nearbyPoints={item.nearbyPoints} />
      <View style={styles.texts}>
        <View style={styles.labels}>
          <ItemTypeLabel type={item.type} />
          {nearbyCount > 0 && (
            <StatusLabel
              tone="warning"
              label={t('moderation.queue.nearbyCount', { total: nearbyCount })}
            />
          )}
        </View>
        <View>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {formatPointName(point)}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {formatSummary(item)}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {formatByline(item.authorName, item.createdAt)}
        </AppText>
      </View>
    </PressTarget>
  );
}

function formatSummary(item: QueueItem): string {
  const facts =
    item.type === 'report'
      ? [t(`contributions.report.reasons.${item.reason}`), item.comment]
      : [t(`common.category.${item.draft.category}`), item.draft.address];
  return joinFacts(facts);
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.smd,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
