import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { LocationAccess } from '@/lib/device/location';

/**
 * Returns undefined until the access is known. It is read again whenever the app comes to the
 * foreground, since the rider may have changed it in the system settings.
 */
export function useLocationAccess(refetchIntervalMs?: number): LocationAccess | undefined {
  const { location } = useServices();
  return useQuery({
    queryKey: ['locationAccess'],
    queryFn: location.requestAccess,
    refetchInterval: refetchIntervalMs,
  }).data;
}
