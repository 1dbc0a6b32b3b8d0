import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryActions } from '@/components/outbox/EntryActions';
import { EntryNote } from '@/components/outbox/EntryNote';
import { EntryStatusRow } from '@/components/outbox/EntryStatus';
import { RefusalNotice } from '@/components/outbox/RefusalNotice';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { ListSection } from '@/components/ui/ListSection';
import { spacing } from '@/constants/layout';
import { getDecision, summarizeContribution } from '@/lib/format/contribution';
import type { ContributionEntry } from '@/lib/hooks/useContributions';
import { useShowPointOnMap } from '@/lib/hooks/useShowPointOnMap';
import { t } from '@/lib/i18n';

const DISC_SIZE = 44;

export function ContributionCard({ record, resource, item }: ContributionEntry): ReactNode {
  const navigation = useNavigation();
  const showPointOnMap = useShowPointOnMap();
  const { write } = record;
  const { category, title, subtitle } = summarizeContribution(write);
  const { reason, resultPointId } = getDecision(resource);

  function openForm(): void {
    if (write.kind === 'submission') {
      navigation.navigate('SubmissionForm', {
        type: write.body.type,
        record: { ...record, write },
      });
    } else {
      navigation.navigate('ReportForm', { point: write.point, record: { ...record, write } });
    }
  }

  return (
    <ListSection isPadded>
      <EntryStatusRow item={item} serverStatus={resource?.status} time={resource?.createdAt} />
      <View style={styles.heading}>
        <CategoryDisc category={category} size={DISC_SIZE} />
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="secondary" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </AppText>
          {write.kind === 'report' && write.point.status === 'retired' && (
            <AppText variant="secondary" color="warning">
              {t('map.sheet.retiredTitle')}
            </AppText>
          )}
        </View>
      </View>
      {reason && <EntryNote title={t('contributions.decisionReason')} text={reason} />}
      {item && <RefusalNotice key={item.id} item={item} />}
      {!resource?.decidedAt && <EntryActions record={record} title={title} onEdit={openForm} />}
      {resultPointId && (
        <AppButton
          size="small"
          variant="secondary"
          icon="map-marker-outline"
          label={t('contributions.showOnMap')}
          onPress={() => showPointOnMap(resultPointId)}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.smd },
  texts: { flex: 1 },
});
