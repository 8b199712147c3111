import { Refusal } from '../../../domain/calls/refusal';
import type { inviteAgainCall } from '../../../domain/users/contracts';
import type { User } from '../../../domain/users/user';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { queueEmail, requireReachable } from '../emails/queueEmail';

export function queueInvitation(work: Work, user: User, occasion: string): void {
  queueEmail(work, { type: 'invitation', refId: user.id, about: 'Invitation', occasion }, user);
}

export function requireStillInvited(user: User): void {
  if (user.invited) return;
  const advice = 'They can use “Forgot password” on the sign-in screen';
  throw new Refusal('wrongState', `${user.displayName} has already joined. ${advice}`);
}

export const inviteAgain: Handler<typeof inviteAgainCall> = (call, { userId }) =>
  call.commit(async work => {
    const user = found(await work.tx.get(work.org.users.doc(userId)), 'user');
    requireReachable(user);
    requireStillInvited(user);
    queueInvitation(work, user, call.requestId);
    const subject = { kind: 'user', id: user.id, name: user.displayName };
    work.record({ type: 'user.invitedAgain', title: 'Invited again', subject });
    return null;
  });
