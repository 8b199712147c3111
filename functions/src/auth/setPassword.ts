import type { checkPasswordLinkCall, setPasswordCall } from '../../../domain/auth/contracts';
import { found } from '../common/documents';
import type { OpenHandler } from '../common/feature';
import { transact } from '../common/work';
import { alignAccount } from '../users/alignAccount';
import { openPasswordLink, spendPasswordLink } from './passwordLinks';

export const checkPasswordLink: OpenHandler<typeof checkPasswordLinkCall> = async (call, input) => {
  const { context, user } = await openPasswordLink(call, input.token);
  const { name } = found(await context.org.ref.get(), 'organisation');
  return { email: user.email, organisationName: name, invited: Boolean(user.invited) };
};

export const setPassword: OpenHandler<typeof setPasswordCall> = async (call, input) => {
  const opened = await openPasswordLink(call, input.token);
  const { context, user } = opened;
  await alignAccount(context, user.id);
  await spendPasswordLink(opened, call.requestId);
  // Auth ends the account's other sessions when its password changes.
  await call.auth.updateUser(user.id, { password: input.password, emailVerified: true });

  await transact(context, user, ({ tx, org, record }) => {
    tx.update(org.users.doc(user.id), { invited: false });
    record({
      type: 'user.passwordSet',
      title: user.invited ? 'Accepted the invitation' : 'Reset the password',
      subject: { kind: 'user', id: user.id, name: user.displayName },
    });
  });
  return null;
};
