import { Refusal } from '../../../domain/calls/refusal';
import { idField } from '../../../domain/fields';
import { found } from '../common/documents';
import { OrgStore } from '../common/orgStore';
import { operatorServices } from './connect';

/** The organisation whose id is the command's one argument. */
export async function namedOrganisation(script: string): Promise<{ org: OrgStore; name: string }> {
  const [given, ...extra] = process.argv.slice(2);
  const orgId = idField.safeParse(given).data;
  if (!orgId || extra.length > 0) {
    throw new Refusal('invalid', `Usage: npm run ${script} -- <organisation id>`);
  }
  const org = new OrgStore(operatorServices().db, orgId);
  return { org, name: found(await org.ref.get(), 'organisation').name };
}
