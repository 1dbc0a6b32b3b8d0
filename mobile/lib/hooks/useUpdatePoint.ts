import type { PointUpdate } from '@pedalane/core';
import { useQueryClient } from '@tanstack/react-query';

import { useHttpClient } from '@/contexts/ApiContext';
import { patchPoint } from '@/lib/api/moderation';
import { invalidatePointQueries } from '@/lib/moderation/queryKeys';

/** Returns a function that saves a moderator's change and shows it in the Point sheet at once. */
export function useUpdatePoint(pointId: string): (update: PointUpdate) => Promise<void> {
  const client = useHttpClient();
  const queryClient = useQueryClient();

  return async function updatePoint(update) {
    queryClient.setQueryData(['points', 'id', pointId], await patchPoint(client, pointId, update));
    invalidatePointQueries(queryClient);
  };
}
