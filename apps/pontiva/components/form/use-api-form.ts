import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { explain, problemOf } from '@/lib/problems';

interface ApiFormOptions<Values extends FieldValues, Checked, Result> {
  /**
   * The operation's own body schema, so that the form and the server refuse the same things. A form
   * in the first download goes without, and shows the server's refusals alone.
   */
  schema?: z.ZodType<Checked, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  send: (values: Checked) => Promise<Result>;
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
export function useApiForm<Values extends FieldValues, Checked, Result>({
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
  const {
    mutate,
    isPending,
    error: lastError,
  } = useMutation({
    mutationFn: (values: Checked) => send(values),
    meta: { showsErrors: true },
    onSuccess: (result) => {
      form.reset(form.getValues());
      onDone?.(result);
    },
    onError: (error) => {
      const atFields = Object.entries(problemOf(error)?.errors ?? {}).filter(
        ([name]) => get(form.getValues(), name) !== undefined,
      );
      for (const [name, message] of atFields)
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      if (atFields.length === 0) setFailure(explain(error));
    },
  });

  function submit(): void {
    if (isPending) return;
    setFailure(undefined);
    void form.handleSubmit((values) => mutate(values))();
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
