import { pointUpdateSchema, type Point, type PointUpdate } from '@pedalane/core';
import type { FormikContextType } from 'formik';
import { z } from 'zod';

import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { pickChangedValues } from '@/lib/moderation/pickChangedValues';

/**
 * Validates and submits only the changed fields of `point`. So an imported point can stay without a
 * name, and another moderator's change to a different field is not overwritten.
 */
export function usePointUpdateForm(
  point: Point,
  onSubmit: (update: PointUpdate) => Promise<void>,
): FormikContextType<Point> {
  return useValidatedForm({
    schema: z.preprocess((values: Point) => pickChangedValues(values, point), pointUpdateSchema),
    initialValues: point,
    onSubmit,
  });
}
