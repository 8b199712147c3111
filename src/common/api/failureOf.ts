import type { Refusal } from '../../../domain/calls/refusal';

export interface Retriable {
  error: Refusal | null;
  refetch: () => unknown;
}

/** The first error among several reads, and a retry of just those that failed. */
export function failureOf(reads: Retriable[]): Retriable {
  const failed = reads.filter(read => read.error);
  return { error: failed[0]?.error ?? null, refetch: () => failed.map(read => read.refetch()) };
}
