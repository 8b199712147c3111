import isEqual from 'lodash/isEqual';
import { localUrl, PROJECT_ID } from '../../dev/addresses';
import { SetupProblem } from '../../dev/stack/settings';
import declared from '../../firestore.indexes.json';
import { QUIET_PROJECT } from '../support/inProcess';
import { ports } from '../support/ports';

async function indexesUsedIn(project: string): Promise<any[]> {
  const database = `projects/${project}/databases/(default)`;
  const url = `${localUrl(ports.firestore)}/emulator/v1/projects/${project}:indexUsage?database=${database}`;
  const { reports = [] } = await (await fetch(url)).json();
  return reports.map(({ index }: any) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter((field: any) => field.fieldPath !== '__name__'),
  }));
}

async function indexUsage() {
  const used = (await Promise.all([PROJECT_ID, QUIET_PROJECT].map(indexesUsedIn))).flat();
  return {
    used,
    missing: used.filter(index => !declared.indexes.some(each => isEqual(each, index))),
  };
}

/** The emulator needs no indexes and production does, so the queries that ran are checked here. */
export async function checkIndexes() {
  const { used, missing } = await indexUsage();
  if (missing.length > 0) {
    const list = missing.map(index => JSON.stringify(index)).join(',\n');
    throw new SetupProblem(`firestore.indexes.json lacks:\n${list}`);
  }
  console.log(`firestore.indexes.json serves all ${used.length} compound queries that ran.`);
}
