import type { Transaction } from 'firebase-admin/firestore';
import type { Activity } from '../../../domain/activity/activity';
import { searchKeysOf, type Instant } from '../../../domain/records';
import type { User } from '../../../domain/users/user';
import { runContendedTransaction } from './contention';
import { OrgStore } from './orgStore';
import type { ServerServices } from './services';

/** The services, narrowed to one organisation. */
export interface OrgContext extends ServerServices {
  org: OrgStore;
}

export type Actor = Pick<User, 'id' | 'displayName'>;

export type Happening = Pick<Activity, 'type' | 'title' | 'subject'> &
  Partial<Pick<Activity, 'detail' | 'orderId' | 'refId' | 'changes' | 'actorId' | 'actorName'>>;

/** One attempt at a transaction. Firestore wants every read made before the first write. */
export interface Work {
  tx: Transaction;
  org: OrgStore;
  now: Instant;
  actorName: string;
  /** Appends to the activity stream. */
  record: (happening: Happening) => void;
}

export const BY_THE_SYSTEM = { actorId: null, actorName: 'Cropmark' } as const;

export function orgContext(services: ServerServices, orgId: string): OrgContext {
  return { ...services, org: new OrgStore(services.db, orgId) };
}

/** `actor` is null when the system acts. `body` may run more than once. */
export function transact<T>(
  { db, org, clock }: OrgContext,
  actor: Actor | null,
  body: (work: Work) => Promise<T> | T,
): Promise<T> {
  const by = actor ? { actorId: actor.id, actorName: actor.displayName } : BY_THE_SYSTEM;
  return runContendedTransaction(db, org.id, async tx => {
    const now = clock.now();
    const prefix = org.activity.doc().id;
    let count = 0;
    const record = (happening: Happening): void => {
      // Records of one instant sort by id, in the order they were made.
      const id = `${prefix}-${String(count++).padStart(4, '0')}`;
      const blank = { detail: '', orderId: null, refId: null, changes: [] };
      const activity = { id, at: now, ...blank, ...by, ...happening };
      const searchKeys = searchKeysOf([activity.subject.name, activity.actorName]);
      tx.create(org.activity.doc(id), { ...activity, searchKeys });
    };
    return await body({ tx, org, now, actorName: by.actorName, record });
  });
}
