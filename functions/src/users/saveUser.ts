import { invalidField } from '../../../domain/calls/refusal';
import {
  ADDRESS_TAKEN_ELSEWHERE,
  type saveUserCall,
  type UserEdit,
} from '../../../domain/users/contracts';
import type { Call, Handler } from '../common/feature';
import { transact, type Actor, type OrgContext } from '../common/work';
import { addressesTakenElsewhere } from './addresses';
import { alignAccount } from './alignAccount';
import { writeUser } from './writeUser';

/** Creates and invites a user, or changes one, along with their Auth account and its claims. */
export async function saveUser(
  context: OrgContext,
  actor: Actor | null,
  edit: UserEdit,
  commit: Call['commit'] = body => transact(context, actor, body),
): Promise<{ id: string }> {
  const taken = await addressesTakenElsewhere(context, [edit.email]);
  if (taken.size > 0) throw invalidField('email', ADDRESS_TAKEN_ELSEWHERE);

  const saved = await commit(async work => ({ id: (await writeUser(work, edit)).id }));
  await alignAccount(context, saved.id);
  return saved;
}

export const saveUserFromEditor: Handler<typeof saveUserCall> = async (call, edit) => {
  // A new address ends the old password, so a slip here would lock the admin out.
  if (edit.target?.id === call.user.id && edit.email !== call.user.email) {
    throw invalidField('email', 'Ask another administrator to change your own address');
  }
  return saveUser(call, call.user, edit, call.commit);
};
