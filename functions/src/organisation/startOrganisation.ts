import type { NewOrganisation } from '../../../domain/organisation/contracts';
import {
  CROPMARK_BRANDING,
  FORMAT_VERSION,
  type Organisation,
} from '../../../domain/organisation/organisation';
import type { UserEdit } from '../../../domain/users/contracts';
import type { ServerServices } from '../common/services';
import { orgContext, transact } from '../common/work';
import { saveUser } from '../users/saveUser';
import { recordOrganisation } from './recordOrganisation';

/** Creates an organisation and invites its first admin, in one transaction. */
export async function startOrganisation(
  services: ServerServices,
  { adminName, adminEmail, ...settings }: NewOrganisation,
): Promise<{ orgId: string; email: string }> {
  const context = orgContext(services, services.db.collection('orgs').doc().id);
  const admin: UserEdit = {
    target: null,
    displayName: adminName,
    email: adminEmail,
    role: 'admin',
    departmentId: null,
    locationId: null,
    active: true,
  };
  await saveUser(context, null, admin, writeAdmin =>
    transact(context, null, async work => {
      const saved = await writeAdmin(work);
      const organisation: Organisation = {
        ...CROPMARK_BRANDING,
        ...settings,
        id: work.org.id,
        formatVersion: FORMAT_VERSION,
        shippingFee: 0,
        freeShippingOver: null,
        taxRate: 0,
        allowedPayments: ['budget'],
        version: 1,
        createdAt: work.now,
      };
      work.tx.create(work.org.ref, organisation);
      recordOrganisation(work, null, organisation);
      return saved;
    }),
  );
  return { orgId: context.org.id, email: adminEmail };
}
