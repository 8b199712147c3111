import { countOf } from '../../../domain/words';
import { rebuildTotals } from '../reports/rebuildTotals';
import { runCommand } from './connect';
import { namedOrganisation } from './namedOrganisation';

const ORDERS_PER_LINE = 1_000;

runCommand(async () => {
  const { org, name } = await namedOrganisation('reports:rebuild');
  const total = await rebuildTotals(org, counted => {
    if (counted % ORDERS_PER_LINE === 0) console.log(`${countOf(counted, 'order')} so far`);
  });
  return `Rebuilt the reports of ${name} from ${countOf(total, 'order')}.`;
});
