import { readFileSync } from 'node:fs';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { DEFAULT_FONT_IDS } from '../../../domain/templates/swatches';
import type { OrgStore } from '../../../functions/src/common/orgStore';
import { defaultFontBytes } from '../../../functions/src/fonts/defaultFonts';

const ANY_ORG = 'ORGANISATION';

export const fixturePath = (version: number, name: string) =>
  `test/server/formats/version${version}/${name}.jsonl`;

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

/** A company's copies of the default fonts are megabytes, so a fixture only names them. */
function shrinkBytes(_key: string, value: any) {
  if (value?.type !== 'Buffer') return value;
  const bytes = Buffer.from(value.data);
  const _font = DEFAULT_FONT_IDS.find(id => defaultFontBytes(id).equals(bytes));
  return _font ? { _font } : { _base64: bytes.toString('base64') };
}

function revive(_key: string, value: any) {
  if (value?._font) return defaultFontBytes(value._font);
  if (value?._base64) return Buffer.from(value._base64, 'base64');
  return value?._seconds === undefined ? value : new Timestamp(value._seconds, value._nanoseconds);
}

/** One line for each of an organisation's documents. */
export async function exportDocuments(org: OrgStore) {
  const documents = await documentsUnder(org.ref);
  const lines = documents.map(document => `${JSON.stringify(document, shrinkBytes)}\n`);
  return lines.join('').replaceAll(org.id, ANY_ORG);
}

export function readFixture(org: OrgStore, version: number, name: string): [string, object][] {
  const text = readFileSync(fixturePath(version, name), 'utf8').replaceAll(ANY_ORG, org.id);
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line, revive));
}

export async function importFixture(org: OrgStore, version: number, name: string) {
  const documents = readFixture(org, version, name);
  await Promise.all(documents.map(([path, data]) => org.ref.firestore.doc(path).set(data)));
}
