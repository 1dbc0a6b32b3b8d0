import type { ResultType } from '@pedalane/core';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListSection } from '@/components/ui/ListSection';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { categoryIcons, type IconName } from '@/constants/icons';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { PlaceSearch } from '@/lib/hooks/usePlaceSearch';
import { useRecentDestinations } from '@/lib/hooks/useRecentDestinations';
import { t } from '@/lib/i18n';

import { PlaceRow, type PlaceListProps } from './PlaceRow';

const resultIcons: Record<ResultType, IconName> = {
  address: 'map-marker',
  street: 'road-variant',
  district: 'home-group',
  town: 'city-variant',
  station: 'train',
  ferryTerminal: 'ferry',
  park: 'tree',
  school: 'school',
  shop: 'storefront',
  food: 'silverware-fork-knife',
  landmark: 'domain',
  ...categoryIcons,
};

interface SearchResultsProps extends PlaceListProps {
  search: PlaceSearch;
  query: string;
}

export function SearchResults({ search, ...rowProps }: SearchResultsProps): ReactNode {
  const { results, isSearching, error, retrySearch } = search;
  useAnnouncement(results?.length === 0 ? t('planner.search.noResultsTitle') : undefined);

  if (error) return <ErrorState error={error} onRetry={retrySearch} />;
  if (!results) return isSearching ? <LoadingState /> : <SearchHint />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        tone="neutral"
        title={t('planner.search.noResultsTitle')}
        message={t('planner.search.noResultsMessage')}
      />
    );
  }
  return (
    <ListSection>
      {results.map((result, index) => (
        <PlaceRow key={index} place={result} icon={resultIcons[result.resultType]} {...rowProps} />
      ))}
    </ListSection>
  );
}

function SearchHint(): ReactNode {
  if (useRecentDestinations().places.length > 0) return null;
  return (
    <EmptyState
      icon="magnify"
      title={t('planner.search.hintTitle')}
      message={t('planner.search.hintMessage')}
    />
  );
}
