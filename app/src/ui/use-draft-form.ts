import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { keep, readKept } from '@/data/kept';

/** A form whose unsaved values are kept as they are typed, and come back at the next visit. */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  { resolver, defaultValues }: { resolver?: Resolver<Values>; defaultValues: Values },
) {
  const [draft, setDraft] = useState(() => readKept<Partial<Values>>(key));
  const form = useForm<Values>({
    resolver,
    // A draft from an earlier release may lack a field.
    defaultValues: { ...defaultValues, ...draft } as DefaultValues<Values>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && keep(key, values),
      }),
    [key, subscribe],
  );

  const discard = () => keep(key, undefined);
  function startOver() {
    form.reset(defaultValues);
    discard();
    setDraft(undefined);
  }
  return { form, restored: draft !== undefined, discard, startOver };
}
