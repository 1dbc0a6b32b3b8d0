import { SEARCH_QUERY_LENGTH, type GeocodeResult, type Position } from '@pedalane/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { useHttpClient } from '@/contexts/ApiContext';
import { useStoredValue } from '@/contexts/LocalStoreContext';
import { searchPlaces } from '@/lib/api/geocoding';

import { lastCameraEntry } from './useMapCamera';

const DEBOUNCE_MS = 200;
/** The centre of a wider view says nothing about where the rider is. */
const MIN_FOCUS_ZOOM = 7;

export interface PlaceSearch {
  /** Null before the first response. The previous results stay while the next ones load. */
  results: GeocodeResult[] | null;
  /** True while `results` are not yet those of the current text. */
  isSearching: boolean;
  error: Error | null;
  retrySearch: () => void;
}

/** Results near `position` come first, or near the last viewed area when it is null. */
export function usePlaceSearch(text: string, position: Position | null): PlaceSearch {
  const client = useHttpClient();
  const lastCamera = useStoredValue(lastCameraEntry);
  const focus = position ?? (lastCamera.zoom >= MIN_FOCUS_ZOOM ? lastCamera.center : null);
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
