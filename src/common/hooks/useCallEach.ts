import { useRef, useState } from 'react';
import type { Contract, InputOf, ResultOf } from '../../../domain/calls/contract';
import type { Refusal } from '../../../domain/calls/refusal';
import { callServer } from '../api/callServer';
import { asRefusal } from '../api/failures';
import { newId } from '../utils/newId';

export interface Task<C extends Contract> {
  id: string;
  title: string;
  subtitle?: string;
  input: InputOf<C>;
}

export type Outcome<C extends Contract> =
  { result: ResultOf<C>; refusal?: undefined } | { refusal: Refusal };

export interface EachCall<C extends Contract> {
  /** Sends every task that has no definite answer yet. */
  run: () => void;
  pending: boolean;
  outcomes: ReadonlyMap<string, Outcome<C>>;
  unanswered: number;
}

/** One call for each task. They go one at a time, since they would queue for the same stock anyway. */
export function useCallEach<C extends Contract>(contract: C, tasks: Task<C>[]): EachCall<C> {
  const [batchId] = useState(newId);
  const [outcomes, setOutcomes] = useState(new Map<string, Outcome<C>>());
  const [pending, setPending] = useState(false);
  const underWay = useRef(false);
  const open = tasks.filter(({ id }) => !outcomes.has(id) || outcomes.get(id)?.refusal?.retryable);

  const run = async (): Promise<void> => {
    if (underWay.current) return;
    underWay.current = true;
    setPending(true);
    for (const { id, input } of open) {
      const outcome = await callServer(contract, input, `${batchId}-${id}`).then(
        (result): Outcome<C> => ({ result }),
        (error: unknown) => ({ refusal: asRefusal(error) }),
      );
      setOutcomes(known => new Map(known).set(id, outcome));
      if (outcome.refusal?.code === 'unreachable') break;
    }
    underWay.current = false;
    setPending(false);
  };
  return { run: () => void run(), pending, outcomes, unanswered: open.length };
}
