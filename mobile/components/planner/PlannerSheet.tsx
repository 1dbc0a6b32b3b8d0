import type { Position } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import type { RouteSearch } from '@/lib/hooks/useRouteSearch';

import { FindRoutesButton } from './FindRoutesButton';
import { PlanSuggestions } from './PlanSuggestions';
import { RouteActions } from './RouteActions';
import { RouteCards } from './RouteCards';
import { SearchFailureNotice } from './SearchFailureNotice';

interface PlannerSheetProps {
  search: RouteSearch;
  riderPosition: Position | null;
  topClearance: number;
  onCoveredHeightChange: (height: number) => void;
  onSelectRoute: (polyline: string) => void;
}

export function PlannerSheet({
  search,
  riderPosition,
  onSelectRoute,
  ...sheetProps
}: PlannerSheetProps): ReactNode {
  if (search.status === 'found') {
    const actions = (
      <RouteActions option={search.selectedRoute.option} destination={search.trip.destination} />
    );
    return (
      <Sheet key="options" hasTabBar collapsedContentHeight={0} footer={actions} {...sheetProps}>
        <RouteCards search={search} onSelect={onSelectRoute} />
      </Sheet>
    );
  }

  const button = (
    <FindRoutesButton
      isSearching={search.status === 'searching'}
      hasPositionFix={riderPosition !== null}
    />
  );
  return (
    <Sheet hasTabBar footer={button} {...sheetProps}>
      {search.status === 'idle' && <PlanSuggestions riderPosition={riderPosition} />}
      {search.status === 'failed' && (
        <View style={styles.notice}>
          <SearchFailureNotice search={search} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
