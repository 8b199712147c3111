import { createHash, randomBytes } from 'node:crypto';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { SET_PASSWORD_PATH } from '../../../domain/auth/contracts';
import { Refusal } from '../../../domain/calls/refusal';
import type { EmailLog } from '../../../domain/emails/emailLog';
import { MINUTE } from '../../../domain/time/durations';
import type { User } from '../../../domain/users/user';
import { found, rowsOf } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import type { ServerServices } from '../common/services';
import { orgContext, transact, type OrgContext, type Work } from '../common/work';
import { requireStillAddressed } from '../emails/queueEmail';

/** How long the request that spent a link may be sent again, if its answer was lost. */
const TIME_TO_FINISH = 10 * MINUTE;

/** One for each user, so a newer link replaces the older. No client can read it. */
interface PasswordLink {
  orgId: string;
  userId: string;
  tokenHash: string;
  /** The request that used it. */
  spentBy: string | null;
  expiresAt: Timestamp;
}

export interface OpenedLink {
  context: OrgContext;
  link: PasswordLink;
  user: User;
}

function linksIn(db: Firestore): CollectionReference<PasswordLink> {
  return db.collection('passwordLinks').withConverter<PasswordLink>({
    toFirestore: (link: PasswordLink) => link,
    fromFirestore: stored => stored.data() as PasswordLink,
  });
}

function linkOf(org: OrgStore, userId: string): DocumentReference<PasswordLink> {
  return linksIn(org.ref.firestore).doc(userId);
}

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function deadLink(): Refusal {
  return new Refusal('notFound', 'This link has expired, was used, or was replaced by a newer one');
}

/** Makes the link for an email that is about to be sent, and returns its path. */
export async function issuePasswordLink(
  context: OrgContext,
  { userId, to }: EmailLog,
  lifeMs: number,
): Promise<string> {
  // Hex, because mail programs drop a dash or underscore from the end of a link.
  const token = randomBytes(32).toString('hex');
  await transact(context, null, async ({ tx, org, now }) => {
    requireStillAddressed(found(await tx.get(org.users.doc(userId)), 'user'), { to });
    tx.set(linkOf(org, userId), {
      orgId: org.id,
      userId,
      tokenHash: hashOf(token),
      spentBy: null,
      expiresAt: Timestamp.fromMillis(now + lifeMs),
    });
  });
  return SET_PASSWORD_PATH.replace(':token', token);
}

export function cancelPasswordLink({ tx, org }: Work, userId: string): void {
  tx.delete(linkOf(org, userId));
}

/** Finds whose link it is, and changes nothing. */
export async function openPasswordLink(
  call: ServerServices & { requestId: string },
  token: string,
): Promise<OpenedLink> {
  const matching = linksIn(call.db).where('tokenHash', '==', hashOf(token));
  const [link] = rowsOf(await matching.limit(1).get());
  if (!link || link.expiresAt.toMillis() <= call.clock.now()) throw deadLink();
  if (link.spentBy !== null && link.spentBy !== call.requestId) throw deadLink();

  const context = orgContext(call, link.orgId);
  const user = (await context.org.users.doc(link.userId).get()).data();
  if (!user?.active) throw deadLink();
  return { context, link, user };
}

/** Of several requests that opened one link, only the first gets past this. */
export function spendPasswordLink({ context, link }: OpenedLink, requestId: string): Promise<void> {
  return transact(context, null, async ({ tx, org, now }) => {
    const ref = linkOf(org, link.userId);
    const current = (await tx.get(ref)).data();
    if (current?.tokenHash !== link.tokenHash) throw deadLink();
    if (current.spentBy === requestId) return;
    if (current.spentBy !== null) throw deadLink();
    tx.update(ref, { spentBy: requestId, expiresAt: Timestamp.fromMillis(now + TIME_TO_FINISH) });
  });
}
