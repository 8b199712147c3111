import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
} from 'react-hook-form';
import type * as z from 'zod';

/** What every field component takes. */
export interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Fields<Values extends FieldValues> {
  values: Values;
  bind: <Name extends Path<Values>>(name: Name) => Bound<PathValue<Values, Name>>;
  /** Validates, and passes the values on as typed if they are good. */
  check: (onValid: (values: Values) => void) => void;
  showErrors: (messages: Record<string, string>) => void;
  /** The first error that no bound field shows. */
  strayError: string | undefined;
  dirty: boolean;
}

function messagesIn(errors: object, prefix = ''): [path: string, message: string][] {
  return Object.entries(errors).flatMap(([key, error]: [string, FieldError | undefined]) => {
    if (typeof error?.message === 'string') return [[prefix + key, error.message]];
    return error ? messagesIn(error, `${prefix}${key}.`) : [];
  });
}

/** A form whose rules are a zod schema. */
export function useFields<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  initial: NoInfer<Values>,
): Fields<Values> {
  const resolver = zodResolver(schema, undefined, { raw: true }) as Resolver<Values>;
  const form = useForm({ resolver, defaultValues: initial as DefaultValues<Values> });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty, isSubmitted } = form.formState;
  const [boundNames] = useState(() => new Set<string>());
  const messages = messagesIn(errors);
  const belongsTo = (path: string, name: string): boolean => `${path}.`.startsWith(`${name}.`);

  return {
    values,
    dirty: isDirty,
    bind(name) {
      boundNames.add(name);
      const held: unknown = get(values, name);
      return {
        value: held as PathValue<Values, typeof name>,
        error: messages.find(([path]) => belongsTo(path, name))?.[1],
        onChange(value) {
          form.setValue(name, value, { shouldDirty: true });
          if (isSubmitted) void form.trigger();
        },
      };
    },
    check: onValid => void form.handleSubmit(valid => onValid(valid))(),
    showErrors(refused) {
      for (const [name, message] of Object.entries(refused)) {
        form.setError((name || 'root') as Path<Values>, { message });
      }
    },
    strayError: messages.find(
      ([path]) => ![...boundNames].some(name => belongsTo(path, name)),
    )?.[1],
  };
}
