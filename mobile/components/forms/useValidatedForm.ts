import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { describeRequestError } from '@/lib/api/requestError';

interface ValidatedFormOptions<Values, Output> {
  /** A flat object schema, shared with the server. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the parsed values. If it rejects, the form's `status` holds the text to show. */
  onSubmit: (output: Output) => Promise<unknown>;
}

export function useValidatedForm<Values extends FormikValues, Output extends FormikValues>({
  schema,
  initialValues,
  onSubmit,
}: ValidatedFormOptions<Values, Output>): FormikContextType<Values> {
  return useFormik({
    initialValues,
    validate: (values) => getFieldErrors(schema, values),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setStatus(describeRequestError(error));
      }
    },
  });
}

function getFieldErrors(
  schema: z.ZodType<FormikValues>,
  values: FormikValues,
): Record<string, string | undefined> {
  const { error } = schema.safeParse(values);
  return error ? mapValues(z.flattenError(error).fieldErrors, (messages) => messages?.[0]) : {};
}
