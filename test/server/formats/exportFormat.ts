import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exitWith } from '../../../dev/stack/settings';
import { FORMAT_VERSION } from '../../../domain/organisation/organisation';
import { withTestStack } from '../../support/testStack';
import { artworkCompany } from './artworkCompany';
import { orderingCompany } from './orderingCompany';
import { exportDocuments, fixturePath } from './storedCompany';

const COMPANIES = { ordering: orderingCompany, artwork: artworkCompany };

/** Run once for each format version, when it is released. It never overwrites a fixture. */
async function writeFixtures() {
  for (const [name, makeCompany] of Object.entries(COMPANIES)) {
    const file = fixturePath(FORMAT_VERSION, name);
    if (existsSync(file)) continue;
    const { org } = await makeCompany();
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, await exportDocuments(org));
  }
}

withTestStack('none', writeFixtures).then(() => process.exit(0), exitWith);
