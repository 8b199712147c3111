import { Refusal } from '../../../domain/calls/refusal';
import { idField } from '../../../domain/fields';
import { countOf } from '../../../domain/words';
import { found } from '../common/documents';
import { OrgStore } from '../common/orgStore';
import { rebuildTotals } from '../reports/rebuildTotals';
import { operatorServices, runCommand } from './connect';

const USAGE = 'Usage: npm run reports:rebuild -- <organisation id>';
const ORDERS_PER_LINE = 1_000;

runCommand(async () => {
  const [given, ...extra] = process.argv.slice(2);
  const orgId = idField.safeParse(given).data;
  if (!orgId || extra.length > 0) throw new Refusal('invalid', USAGE);

  const org = new OrgStore(operatorServices().db, orgId);
  const { name } = found(await org.ref.get(), 'organisation');
  const total = await rebuildTotals(org, counted => {
    if (counted % ORDERS_PER_LINE === 0) console.log(`${countOf(counted, 'order')} so far`);
  });
  return `Rebuilt the reports of ${name} from ${countOf(total, 'order')}.`;
});
