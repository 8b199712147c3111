import type { Activity } from '../../../domain/activity/activity';
import { inviteAgainCall, saveUserCall, USER_LABELS } from '../../../domain/users/contracts';
import { ofType, serve, type Feature } from '../common/feature';
import { alignAccount } from './alignAccount';
import { inviteAgain } from './invitations';
import { moveOrdersOn } from './moveOrdersOn';
import { saveUserFromEditor } from './saveUser';

/** The fields that say whether someone can approve. */
const STANDING_FIELDS = [USER_LABELS.role, USER_LABELS.active];

function changesStanding({ type, changes }: Activity): boolean {
  return type === 'user.changed' && changes.some(({ field }) => STANDING_FIELDS.includes(field));
}

export const users: Feature = {
  useCases: [serve(saveUserCall, saveUserFromEditor), serve(inviteAgainCall, inviteAgain)],
  reactions: [
    {
      to: ofType('user.created', 'user.changed'),
      run: (context, { subject }) => alignAccount(context, subject.id),
    },
    { to: changesStanding, run: (context, { subject }) => moveOrdersOn(context, subject.id) },
  ],
};
