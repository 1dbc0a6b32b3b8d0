import type { Position } from '@pedalane/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchAddress } from '@/lib/api/geocoding';

/** `data` is the address at `position`, or null when none is near. Idle while `position` is null. */
export function useReverseLookup(position: Position | null): UseQueryResult<string | null> {
  const client = useHttpClient();
  return useQuery({
    queryKey: ['address', position?.lat, position?.lng],
    queryFn: position ? ({ signal }) => fetchAddress(client, position, signal) : skipToken,
    staleTime: Infinity,
  });
}
