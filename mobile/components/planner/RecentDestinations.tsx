import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import { PressTarget } from '@/components/ui/PressTarget';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { useRecentDestinations } from '@/lib/hooks/useRecentDestinations';
import { t } from '@/lib/i18n';

import { PlaceRow, type PlaceListProps } from './PlaceRow';

interface RecentDestinationsProps extends PlaceListProps {
  maxCount?: number;
}

export function RecentDestinations({ maxCount, ...listProps }: RecentDestinationsProps): ReactNode {
  const { places, clearPlaces } = useRecentDestinations();
  if (places.length === 0) return null;

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="sectionTitle" color="secondaryText">
          {t('planner.recent.title')}
        </AppText>
        <PressTarget
          aria-label={t('planner.recent.clearLabel')}
          onPress={clearPlaces}
          style={styles.clear}
        >
          <AppText variant="secondaryStrong" color="accent">
            {t('planner.recent.clear')}
          </AppText>
        </PressTarget>
      </View>
      <ListSection>
        {places.slice(0, maxCount).map((place, index) => (
          <PlaceRow key={index} place={place} icon="history" {...listProps} />
        ))}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
  },
  clear: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
});
