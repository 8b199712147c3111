import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import noop from 'lodash/noop';
import type { OrgContext, Work } from '../../common/work';

/** Reads for real and drops every write, so that a preview can ask the editors' own writers. */
export function rehearsal({ db, org, clock }: OrgContext): Work {
  const tx: Record<keyof Transaction, unknown> = {
    get: (source: DocumentReference | Query) => source.get(),
    getAll: (...refs: DocumentReference[]) => db.getAll(...refs),
    create: noop,
    set: noop,
    update: noop,
    delete: noop,
  };
  return { tx: tx as Transaction, org, now: clock.now(), actorName: '', record: noop };
}
