import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/AppButton';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';
import type { FoundRoutes } from '@/lib/hooks/useRouteSearch';
import { t } from '@/lib/i18n';

import { RouteLegend } from './RouteLegend';
import { RouteCard } from './RouteCard';

/** On a shorter screen, stacked cards would leave too little of the map. */
const MIN_STACKED_SCREEN_HEIGHT = 720;

interface RouteCardsProps {
  search: FoundRoutes;
  onSelect: (polyline: string) => void;
}

export function RouteCards({ search, onSelect }: RouteCardsProps): ReactNode {
  const { routes, selectedRoute, isReloadingLanes, reloadLanes } = search;
  const isShortScreen = useSafeAreaFrame().height < MIN_STACKED_SCREEN_HEIGHT;
  const hasLargeText = useHasLargeText();
  const isCompact = isShortScreen && !hasLargeText && routes.length > 1;
  useAnnouncement(t('planner.options.title'));

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('planner.options.title')}
        style={[styles.cards, isCompact && styles.compactCards]}
      >
        {routes.map((route) => (
          <RouteCard
            key={route.option.polyline}
            route={route}
            isCompact={isCompact}
            isSelected={route === selectedRoute}
            onPress={() => onSelect(route.option.polyline)}
          />
        ))}
      </View>
      {selectedRoute.sections ? (
        <RouteLegend />
      ) : (
        <AppButton
          label={t('planner.options.retryLaneShare')}
          icon="refresh"
          variant="text"
          size="small"
          isLoading={isReloadingLanes}
          onPress={reloadLanes}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: 6 }, compactCards: { flexDirection: 'row' } });
