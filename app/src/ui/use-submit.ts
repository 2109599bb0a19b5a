import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '#core/api-error.ts';
import { focusFirstError } from '@/platform/focus';
import { useAction } from './use-action';

/**
 * Checks the form, then saves it once. What the server says of a field appears beside that field,
 * found through `fieldFor` if the form names it otherwise; any other failure is a toast. The first
 * field with an error takes the focus.
 */
export function useSubmit<Form extends FieldValues>(
  form: UseFormReturn<Form>,
  save: (values: Form) => unknown,
  fieldFor: Record<string, Path<Form>> = {},
) {
  const { run, busy } = useAction(() =>
    form
      .handleSubmit(save)()
      .catch((error: unknown) => {
        const refused = Object.entries((error instanceof ApiError && error.body.fields) || {})
          .map(([name, code]) => [fieldFor[name] ?? (name as Path<Form>), code] as const)
          .filter(([name]) => name in form.getValues());
        if (refused.length === 0) throw error;
        for (const [name, message] of refused) {
          form.setError(name, { message }, { shouldFocus: true });
        }
      })
      .finally(focusFirstError),
  );
  return { submit: run, busy };
}
