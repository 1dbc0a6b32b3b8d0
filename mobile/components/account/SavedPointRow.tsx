import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/forms/ErrorText';
import { EntryStatus } from '@/components/outbox/EntryStatus';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { CategoryDisc, IconDisc } from '@/components/ui/IconDisc';
import { ListSection } from '@/components/ui/ListSection';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { describeRequestError } from '@/lib/api/requestError';
import { formatPointName } from '@/lib/format/point';
import { useSetPointSaved, type SavedPointEntry } from '@/lib/hooks/useSavedPoints';
import { useShowPointOnMap } from '@/lib/hooks/useShowPointOnMap';
import { t } from '@/lib/i18n';

export function SavedPointRow({ record, item }: SavedPointEntry): ReactNode {
  const { point } = record.write;
  const showPointOnMap = useShowPointOnMap();
  const { mutate: setSaved, error } = useSetPointSaved(point);
  const name = formatPointName(point);
  const isRetired = point.status === 'retired';
  const description = point.address || t(`common.category.${point.category}`);

  return (
    <ListSection>
      <View style={styles.row}>
        <PressTarget onPress={() => showPointOnMap(point.id)} style={styles.summary}>
          {isRetired ? (
            <IconDisc icon="map-marker-off-outline" tone="neutral" />
          ) : (
            <CategoryDisc category={point.category} />
          )}
          <View style={styles.texts}>
            <AppText
              variant="bodyStrong"
              color={isRetired ? 'secondaryText' : 'text'}
              numberOfLines={2}
            >
              {name}
            </AppText>
            <AppText
              variant="secondary"
              color={isRetired ? 'warning' : 'secondaryText'}
              numberOfLines={2}
            >
              {isRetired ? t('map.sheet.retiredTitle') : description}
            </AppText>
            {item && (
              <View style={styles.status}>
                <EntryStatus item={item} />
              </View>
            )}
            <ErrorText message={error ? describeRequestError(error) : item?.refusal?.message} />
          </View>
        </PressTarget>
        <IconButton
          icon="bookmark"
          label={t('account.saved.removeNamed', { name })}
          onPress={() => setSaved(false)}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingLeft: spacing.md,
    paddingVertical: spacing.smd,
  },
  texts: { flex: 1 },
  status: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
