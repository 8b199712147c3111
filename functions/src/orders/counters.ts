import { setTimeout } from 'node:timers/promises';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { busy } from '../common/answerCall';
import { hasStatus } from '../common/documents';
import type { OrgStore } from '../common/orgStore';

const FIRST_NUMBER = 1001;
const ATTEMPTS = 16;

/** Someone else wrote the document between our read and our conditional write. */
export function isLostRace(error: unknown): boolean {
  const { FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND } = GrpcStatus;
  return hasStatus(error, FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND);
}

/** The series' next number. Takes no lock: the batch fails if someone else got there first. */
export async function claimNumber(
  org: OrgStore,
  series: string,
  batch: WriteBatch,
): Promise<number> {
  const counter = org.collection<{ next: number }>('counters').doc(series);
  const seen = await counter.get();
  const number = seen.data()?.next ?? FIRST_NUMBER;
  const next = { next: number + 1 };
  if (seen.updateTime) batch.update(counter, next, { lastUpdateTime: seen.updateTime });
  else batch.create(counter, next);
  return number;
}

export async function untilRaceIsWon<T>(run: () => Promise<T>): Promise<T> {
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    try {
      return await run();
    } catch (error) {
      if (!isLostRace(error)) throw error;
      await setTimeout(Math.random() * 40 * attempt);
    }
  }
  throw busy();
}
