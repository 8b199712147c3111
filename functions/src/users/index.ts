import type { Activity } from '../../../domain/activity/activity';
import { inviteAgainCall, saveUserCall } from '../../../domain/users/contracts';
import { ofType, serve, type Feature } from '../common/feature';
import { alignAccount } from './alignAccount';
import { inviteAgain } from './invitations';
import { moveOrdersOn } from './moveOrdersOn';
import { saveUserFromEditor } from './saveUser';
import { STANDING_FIELDS } from './writeUser';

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
