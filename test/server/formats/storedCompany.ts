import { readFileSync } from 'node:fs';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { OrgStore } from '../../../functions/src/common/orgStore';

const ANY_ORG = 'ORGANISATION';

export const fixturePath = (version: number) => `test/server/formats/version${version}.jsonl`;

async function documentsUnder(ref: DocumentReference): Promise<unknown[]> {
  const data = (await ref.get()).data();
  const below = (
    await Promise.all((await ref.listCollections()).map(each => each.listDocuments()))
  ).flat();
  return [
    ...(data ? [[ref.path, data]] : []),
    ...(await Promise.all(below.map(documentsUnder))).flat(),
  ];
}

/** One line for each of an organisation's documents. */
export async function exportDocuments(org: OrgStore) {
  const lines = (await documentsUnder(org.ref)).map(document => `${JSON.stringify(document)}\n`);
  return lines.join('').replaceAll(org.id, ANY_ORG);
}

function revive(_key: string, value: any) {
  if (value?._seconds !== undefined) return new Timestamp(value._seconds, value._nanoseconds);
  return value?.type === 'Buffer' ? Buffer.from(value.data) : value;
}

export async function importFixture(org: OrgStore, version: number) {
  const lines = readFileSync(fixturePath(version), 'utf8')
    .replaceAll(ANY_ORG, org.id)
    .trim()
    .split('\n');
  const documents = lines.map(line => JSON.parse(line, revive));
  await Promise.all(documents.map(([path, data]) => org.ref.firestore.doc(path).set(data)));
}
