import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { explain, problemOf } from '@/lib/problems';
import { changedValues, errorWithoutField } from './form-state';

interface ApiFormOptions<Values extends FieldValues, Checked, Result> {
  /**
   * The operation's own body schema, so that the form and the server refuse the same things. A form
   * in the first download goes without, and shows the server's refusals alone.
   */
  schema?: z.ZodType<Checked, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** An edit sends only the `changes`, so that it keeps what someone else has saved meanwhile. */
  send: (values: Checked, changes: Partial<Checked>) => Promise<Result>;
  onDone?: (result: Result) => void;
}

export interface Submission {
  submit: () => void;
  sending: boolean;
  /** A failure that belongs to no field. */
  failure: string | undefined;
  /** Something was typed that has not been saved. */
  unsaved: boolean;
}

export type ApiForm<Values extends FieldValues, Checked = unknown> = UseFormReturn<
  Values,
  unknown,
  Checked
> &
  Submission & {
    /** The code with which the server refused the latest try. */
    refusal: string | undefined;
  };

/** A form that is checked by the contract, sent to the server, and shows each refusal at its field. */
export function useApiForm<Values extends FieldValues, Checked extends FieldValues, Result>({
  schema,
  defaultValues,
  send,
  onDone,
}: ApiFormOptions<Values, Checked, Result>): ApiForm<Values, Checked> {
  const form = useForm<Values, unknown, Checked>({
    resolver: schema && standardSchemaResolver(schema),
    defaultValues,
  });
  const [failure, setFailure] = useState<string>();
  // A second Enter can come before React has rendered the first.
  const submitting = useRef(false);

  function showRefusal(error: unknown): void {
    const refused = Object.entries(problemOf(error)?.errors ?? {}) as [FieldPath<Values>, string][];
    if (refused.length === 0) setFailure(explain(error));
    for (const [name, message] of refused) {
      form.setError(name, { message }, { shouldFocus: true });
      if (!errorWithoutField(form.getFieldState(name).error)) continue;
      form.clearErrors(name);
      setFailure(message);
    }
  }

  const {
    mutateAsync,
    isPending,
    error: lastError,
  } = useMutation({
    mutationFn: ({ checked, typed }: { checked: Checked; typed: Values }) =>
      send(checked, changedValues(checked, typed, form.formState.defaultValues)),
    meta: { showsErrors: true },
    onSuccess: (result, { typed }) => {
      // What was typed while the server worked is still unsaved.
      form.reset(typed, { keepValues: true });
      onDone?.(result);
    },
    onError: showRefusal,
  });

  function submit(): void {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(undefined);
    void form
      .handleSubmit(
        // A refusal has been shown by the time that it gets here.
        (checked) => mutateAsync({ checked, typed: form.getValues() }).catch(() => undefined),
        (errors) => setFailure(errorWithoutField(errors)),
      )()
      .finally(() => (submitting.current = false));
  }

  return {
    ...form,
    submit,
    sending: isPending,
    failure,
    refusal: problemOf(lastError)?.code,
    unsaved: form.formState.isDirty,
  };
}
