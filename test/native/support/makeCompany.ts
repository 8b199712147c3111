// Run as a process of its own: the Admin SDK does not load under React Native's module resolution.
import { SAMPLE_PASSWORD } from '../../../dev/samples/SampleOrg';
import { connectToEmulators } from '../../../dev/stack/connect';
import { createCompany } from '../../support/company';
import { ports } from '../../support/ports';

async function main() {
  const company = await createCompany(connectToEmulators(ports));
  const { rep, manager, poster } = company;
  const colleague = await company.addPerson('sam', 'Sam Colleague', 'orderer');
  await company.submit(rep, [[poster, 30]]);
  await company.submit(colleague, [[poster, 20]]);
  console.log(JSON.stringify({ rep, colleague, manager, ports, password: SAMPLE_PASSWORD }));
}

main().then(() => process.exit(0));
