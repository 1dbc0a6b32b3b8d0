import { SEARCH_QUERY_LENGTH, type GeocodeResult, type Position } from '@pedalane/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { useHttpClient } from '@/contexts/ApiContext';
import { searchPlaces } from '@/lib/api/geocoding';

const DEBOUNCE_MS = 200;

export interface PlaceSearch {
  /** Null before the first response. The previous results stay while the next ones load. */
  results: GeocodeResult[] | null;
  /** True while `results` are not yet those of the current text. */
  isSearching: boolean;
  error: Error | null;
  retrySearch: () => void;
}

/** Results near `focus` come first. */
export function usePlaceSearch(text: string, focus: Position | null): PlaceSearch {
  const client = useHttpClient();
  const query = text.trim().length < SEARCH_QUERY_LENGTH.min ? '' : text.trim();
  const params = { q: useDebouncedQuery(query), lat: focus?.lat, lng: focus?.lng };

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', params],
    // The null of an empty query replaces the previous data, which must not outlive a cleared field.
    queryFn: ({ signal }) => (params.q ? searchPlaces(client, params, signal) : null),
    placeholderData: keepPreviousData,
  });

  return {
    results: query ? (data ?? null) : null,
    isSearching: query !== '' && (isFetching || params.q !== query),
    error: query ? error : null,
    retrySearch: () => void refetch(),
  };
}

function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const updateQuery = debounce(setDebouncedQuery, query ? DEBOUNCE_MS : 0);
    updateQuery(query);
    return () => updateQuery.cancel();
  }, [query]);
  return debouncedQuery;
}
