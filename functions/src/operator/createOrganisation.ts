import { parseArgs } from 'node:util';
import camelCase from 'lodash/camelCase';
import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import { Refusal } from '../../../domain/calls/refusal';
import {
  newOrganisationSchema,
  type NewOrganisation,
} from '../../../domain/organisation/contracts';
import { startOrganisation } from '../organisation/startOrganisation';
import { operatorServices, runCommand } from './connect';

const USAGE = `Usage:
  npm run org:create -- --name "Acme Stores" --currency USD --time-zone America/Chicago \\
    --admin-name "Ana Ruiz" --admin-email ana@acme.example`;

function misuse(problems: string[]): Refusal {
  return new Refusal('invalid', `${problems.join('\n')}\n\n${USAGE}`);
}

function givenFlags(): object {
  const flags = Object.keys(newOrganisationSchema.shape).map(kebabCase);
  const text = { type: 'string', default: '' } as const;
  try {
    return parseArgs({ options: Object.fromEntries(flags.map(flag => [flag, text])) }).values;
  } catch (error) {
    throw misuse([(error as Error).message]);
  }
}

function wantedOrganisation(): NewOrganisation {
  const given = mapKeys(givenFlags(), (_value, flag) => camelCase(flag));
  const { data, error } = newOrganisationSchema.safeParse(given);
  if (data) return data;
  throw misuse(error.issues.map(({ path, message }) => `--${kebabCase(path.join())}: ${message}`));
}

runCommand(async () => {
  const wanted = wantedOrganisation();
  const { orgId, email } = await startOrganisation(operatorServices(), wanted);
  return `Created ${wanted.name} (${orgId}). An invitation is on its way to ${email}.`;
});
