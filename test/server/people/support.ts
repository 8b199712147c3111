import { editTargetOf } from '../../../domain/records';
import { saveUserCall, type UserFields } from '../../../domain/users/contracts';
import type { User } from '../../../domain/users/user';
import { inProcessCompany } from '../../support/inProcess';

type Options = NonNullable<Parameters<typeof inProcessCompany>[0]>;

/** A company whose server never waits, with short ways to invite and edit its people. */
export async function peopleCompany(options: Options = {}) {
  const clock = { now: Date.now, wait: async () => {} };
  const company = await inProcessCompany({ ...options, services: { clock, ...options.services } });
  const user = async ({ id }: { id: string }) => (await company.org.users.doc(id).get()).data()!;

  return Object.assign(company, {
    user,
    account: ({ id }: { id: string }) => company.context.auth.getUser(id),

    async invite(fields: Partial<UserFields> = {}) {
      const saved = await company.call(company.admin, saveUserCall, {
        target: null,
        displayName: 'Sam Reed',
        email: `sam@${company.id}.test`,
        role: 'orderer',
        departmentId: 'north',
        locationId: 'harbour',
        active: true,
        ...fields,
      });
      return user(saved);
    },

    async edit(who: User, fields: Partial<UserFields>, by = company.admin) {
      const current = await user(who);
      await company.call(by, saveUserCall, {
        ...current,
        target: editTargetOf(current),
        ...fields,
      });
    },

    /** Sends what is queued, and gives the token in the newest link. */
    async newestToken() {
      await company.settle();
      return company.sent.at(-1)!.text.match(/set-password\/(\w+)/)![1]!;
    },
  });
}
