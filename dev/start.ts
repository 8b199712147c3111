import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import lowerCase from 'lodash/lowerCase';
import { ROLE_NAMES } from '../domain/users/user';
import { DEV_PORT, localUrl, type Ports } from './addresses';
import { TEST_CARDS } from './payments/testCards';
import { ALDER, emailOf, ZEST } from './samples/companies';
import { SAMPLE_PASSWORD } from './samples/SampleOrg';
import { connectToEmulators } from './stack/connect';
import { hasSavedData } from './stack/emulators';
import { withLocalStack } from './stack/localStack';
import { checkPrerequisites } from './stack/prerequisites';
import { configuredPorts, emulatorEnvironment, exitWith, ROOT } from './stack/settings';

function printLogins() {
  console.log(`\nTest logins, all with the password ${SAMPLE_PASSWORD}`);
  for (const company of [ALDER, ZEST]) {
    console.log(`  ${company.settings.name}`);
    for (const [login, name, role] of company.people.slice(0, 4)) {
      console.log(`    ${emailOf(company, login).padEnd(22)}${name}, ${ROLE_NAMES[role]}`);
    }
  }
}

function printFirstStep(ports: Ports) {
  const variables = Object.entries(emulatorEnvironment(ports)).map(pair => pair.join('='));
  const command = [
    ...variables,
    'npm run org:create -- --name "Acme Stores" --currency USD --time-zone America/Chicago',
    '--admin-name "Ana Ruiz" --admin-email ana@acme.test',
  ];
  console.log('\nTo create an organisation, run this in another terminal with your own details.');
  console.log(`Its first admin's invitation arrives in the inbox.\n\n  ${command.join(' \\\n  ')}`);
}

function printTestCards() {
  console.log('\nTest cards, with any future expiry, security code and name');
  for (const [outcome, number] of Object.entries(TEST_CARDS)) {
    console.log(`  ${number}  ${lowerCase(outcome)}`);
  }
}

async function seedSamples(ports: Ports) {
  console.log('Adding the sample organisations…');
  const { seed } = await import('./samples/seed');
  await seed(connectToEmulators(ports));
}

async function main() {
  const { values: flags } = parseArgs({
    options: { empty: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const ports = configuredPorts(DEV_PORT);
  await checkPrerequisites(ports);

  // `--empty` has data of its own, so trying it never costs the sample data.
  const kept = path.join(ROOT, '.cache', `${flags.empty ? 'own' : 'sample'}-data-${ports.app}`);
  const dataFolder = path.join(kept, 'firebase');
  const readyMark = path.join(kept, 'ready');
  const fresh = flags.reset || !existsSync(readyMark) || !hasSavedData(dataFolder);
  if (fresh) rmSync(kept, { recursive: true, force: true });
  mkdirSync(kept, { recursive: true });

  console.log('Starting the emulators…');
  await withLocalStack({ ports, app: 'reloading', dataFolder }, async () => {
    if (fresh && !flags.empty) await seedSamples(ports);
    writeFileSync(readyMark, '');

    console.log(`\nCropmark  ${localUrl(ports.app)}\nInbox     ${localUrl(ports.inbox)}`);
    if (flags.empty) printFirstStep(ports);
    else printLogins();
    printTestCards();
    console.log('\nCtrl-C stops everything and keeps the data.');
    await new Promise(() => {});
  });
}

main().catch(exitWith);
