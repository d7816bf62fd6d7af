import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a flat form, with one message per field. Metro resolves `@hookform/resolvers` to its
 * CommonJS build, which would bundle a second copy of react-hook-form.
 */
export function createSchemaResolver<Values extends FieldValues>(
  schema: z.ZodType<Values>,
): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = result.error.issues.map(({ path, code, message }) => [
      path[0],
      { type: code, message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
  };
}
