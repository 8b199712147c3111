import isEmpty from 'lodash/isEmpty';
import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import type { Contract, InputOf } from '../../../domain/calls/contract';
import { useCall, type CallOptions } from './useCall';
import { useFields, type Fields } from './useFields';

export interface Submittable {
  submit: () => void;
  pending: boolean;
  dirty: boolean;
  /** A refusal that belongs to no one field. */
  problem: string | undefined;
}

export type CallForm<C extends Contract> = Fields<InputOf<C> & FieldValues> & Submittable;

/** A form for a call's input: the contract validates it, and refusals land on their fields. */
export function useCallForm<C extends Contract>(
  contract: C,
  initial: InputOf<C> & FieldValues,
  onDone: CallOptions<C>['onDone'],
): CallForm<C> {
  const fields = useFields(contract.input as z.ZodType<unknown, typeof initial>, initial);
  const { send, pending, refusal } = useCall(contract, {
    onDone,
    onRefused: refused => fields.showErrors(refused.fields),
  });
  return {
    ...fields,
    submit: () => fields.check(send),
    pending,
    problem: refusal && isEmpty(refusal.fields) ? refusal.message : fields.strayError,
  };
}
