import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  coveredBy,
  type delegateCall,
  type Delegation,
  type endDelegationCall,
  type findDecidersCall,
} from '../../../domain/approvals/delegation';
import { invalidField } from '../../../domain/calls/refusal';
import { canReadOrder, type Order } from '../../../domain/orders/order';
import { searchKeyOf } from '../../../domain/records';
import { formatDay } from '../../../domain/time/format';
import { instantsOf } from '../../../domain/time/period';
import { canDecide, DECIDERS, type User } from '../../../domain/users/user';
import { found, readAll, rowsOf } from '../common/documents';
import type { Call, Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';

const MOST_FOUND = 50;

const delegationsOf = (org: OrgStore) => org.collection<Delegation>('delegations');
const subjectOf = ({ id, displayName }: User) => ({ kind: 'user', id, name: displayName });

/** The delegation of the order's holder, whether or not it is in force: none or one. */
export function readHoldersDelegation(
  reader: Transaction | Firestore,
  org: OrgStore,
  { holder }: Order,
): Promise<Delegation[]> {
  return readAll(reader, holder ? [delegationsOf(org).doc(holder)] : []);
}

/** Its own readers, and whoever covers for its holder right now. */
export async function mayReadOrder({ db, org, user, clock }: Call, order: Order): Promise<boolean> {
  if (canReadOrder(user, order)) return true;
  const delegations = canDecide(user) ? await readHoldersDelegation(db, org, order) : [];
  return coveredBy(user.id, delegations, clock.now()).length > 0;
}

export const findDeciders: Handler<typeof findDecidersCall> = async ({ org }, { search }) => {
  const key = searchKeyOf(search);
  const deciders = org.users.where('active', '==', true).where('role', 'in', DECIDERS);
  const matching = key ? deciders.where('searchKeys', 'array-contains', key) : deciders;
  const users = rowsOf(await matching.orderBy('sortKey').limit(MOST_FOUND).get());
  return users.map(({ id, displayName }) => ({ id, name: displayName }));
};

export const delegate: Handler<typeof delegateCall> = (
  { commit, user },
  { delegateId, from, to },
) =>
  commit(async ({ tx, org, now, record }) => {
    const [orgDoc, delegateDoc] = await Promise.all([
      tx.get(org.ref),
      tx.get(org.users.doc(delegateId)),
    ]);
    const { timeZone } = found(orgDoc, 'organisation');
    const deputy = delegateDoc.data();
    if (!deputy || !canDecide(deputy) || deputy.id === user.id) {
      throw invalidField('delegateId', 'Choose another approver or administrator');
    }
    const { start: startsAt, end: endsAt } = instantsOf({ from, to }, timeZone);
    if (!(endsAt > now)) throw invalidField('to', 'Choose today or a later date');

    tx.set(delegationsOf(org).doc(user.id), {
      id: user.id,
      approverName: user.displayName,
      delegateId,
      delegateName: deputy.displayName,
      from,
      to,
      startsAt,
      endsAt,
    });
    record({
      type: 'delegation.set',
      title: `Delegated approvals to ${deputy.displayName}`,
      detail: `${formatDay(from)} to ${formatDay(to)}`,
      subject: subjectOf(user),
    });
    return null;
  });

export const endDelegation: Handler<typeof endDelegationCall> = ({ commit, user }) =>
  commit(({ tx, org, record }) => {
    tx.delete(delegationsOf(org).doc(user.id));
    record({ type: 'delegation.ended', title: 'Ended the delegation', subject: subjectOf(user) });
    return null;
  });
