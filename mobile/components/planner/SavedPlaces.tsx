import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoSavedPoints } from '@/components/account/NoSavedPoints';
import { ListSection } from '@/components/ui/ListSection';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { categoryIcons } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { useSavedPoints } from '@/lib/hooks/useSavedPoints';
import { t } from '@/lib/i18n';
import { convertPointToPlace } from '@/lib/planner/convertPointToPlace';

import { PlaceRow, type PlaceListProps } from './PlaceRow';

/** Leaves out retired points, for which the Point sheet offers no route either. */
export function SavedPlaces(listProps: PlaceListProps): ReactNode {
  const { entries, query } = useSavedPoints();
  const points = entries
    .map(({ record }) => record.write.point)
    .filter(({ status }) => status === 'active');

  if (points.length > 0) {
    return (
      <View style={styles.section}>
        <ListSection title={t('planner.saved.title')}>
          {points.map((point) => (
            <PlaceRow
              key={point.id}
              place={convertPointToPlace(point)}
              icon={categoryIcons[point.category]}
              {...listProps}
            />
          ))}
        </ListSection>
      </View>
    );
  }
  if (query.isLoading) return <LoadingState />;
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <NoSavedPoints />;
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.smd } });
