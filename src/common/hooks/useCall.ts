import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Contract, InputOf, ResultOf } from '../../../domain/calls/contract';
import type { Refusal } from '../../../domain/calls/refusal';
import { callServer } from '../api/callServer';
import { newId } from '../utils/newId';

/** Holds one intent's request id from its first attempt until a definite answer. */
export interface Intent {
  requestId: () => string;
  retire: () => void;
}

function intentInMemory(): Intent {
  let id: string | null = null;
  return { requestId: () => (id ??= newId()), retire: () => (id = null) };
}

export interface CallOptions<C extends Contract> {
  onDone?: (result: ResultOf<C>, input: InputOf<C>) => void;
  onRefused?: (refusal: Refusal) => void;
  intent?: Intent;
}

export interface ServerCall<C extends Contract> {
  /** Ignored while a call is under way. Sending again after no answer cannot do it twice. */
  send: (input: InputOf<C>) => void;
  pending: boolean;
  refusal: Refusal | null;
  clearRefusal: () => void;
}

export function useCall<C extends Contract>(
  contract: C,
  options: CallOptions<C> = {},
): ServerCall<C> {
  const [ownIntent] = useState(intentInMemory);
  const { onDone, onRefused, intent = ownIntent } = options;
  const underWay = useRef(false);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: InputOf<C>) => callServer(contract, input, intent.requestId()),
    onSuccess: (result, input) => onDone?.(result, input),
    onError: refusal => onRefused?.(refusal),
    onSettled: (_result, refusal) => {
      underWay.current = false;
      if (!refusal?.retryable) intent.retire();
    },
  });

  const send = (input: InputOf<C>): void => {
    if (underWay.current) return;
    underWay.current = true;
    mutate(input);
  };
  return { send, pending: isPending, refusal: error, clearRefusal: reset };
}
