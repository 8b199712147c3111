import { Refusal } from '../../../domain/calls/refusal';
import { countOf } from '../../../domain/words';
import { findDifferences } from '../consistency/findDifferences';
import { runCommand } from './connect';
import { namedOrganisation } from './namedOrganisation';

runCommand(async () => {
  const { org, name } = await namedOrganisation('data:check');
  const differences = await findDifferences(org);
  if (differences.length === 0)
    return `${name}: stock, budgets, invoices, payments, emails and reports agree.`;
  const summary = `${name}: ${countOf(differences.length, 'difference')}. Amounts are in minor units.`;
  throw new Refusal('wrongState', [...differences, summary].join('\n'));
});
