import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import { canShipTo, locationLabel, type Location } from '../../../domain/locations/location';
import {
  formatAttributeValue,
  STORE_ATTRIBUTES_ID,
  type StoreAttributeSettings,
} from '../../../domain/locations/storeAttributes';
import { fold } from '../../../domain/records';
import type { Sheet } from '../../../domain/spreadsheets/sheet';
import type { TemplateField } from '../../../domain/templates/field';
import type { TemplateDesign } from '../../../domain/templates/template';
import { readAll, rowsOf } from '../common/documents';
import type { Call } from '../common/feature';
import { dataListsOf } from './dataLists';
import { readJson } from './personalFiles';

/** Rows to order from, whatever they came from. */
export interface Dataset extends Sheet {
  /** For each row, where it has a better name than its number. */
  labels?: string[];
  /** For each column, the prefill that means the same. */
  prefills?: TemplateField['prefill'][];
}

type Column<T> = [heading: string, prefill: TemplateField['prefill'], cell: (record: T) => string];

/** One more than the limit, so that passing it is refused and not cut short. */
const MOST_READ = LIMITS.importRows + 1;

function tabulate<T extends { sortKey: string }>(
  fileName: string,
  records: T[],
  labelOf: (record: T) => string,
  columns: Column<T>[],
): Dataset {
  const sorted = sortBy(records, record => record.sortKey);
  return {
    fileName,
    headings: columns.map(([heading]) => heading),
    prefills: columns.map(([, prefill]) => prefill),
    labels: sorted.map(labelOf),
    rows: sorted.map((record, index) => ({
      number: index + 1,
      cells: columns.map(([, , cell]) => cell(record)),
      numeric: [],
      problem: null,
    })),
  };
}

async function readableLocations({ db, org, user }: Call): Promise<Location[]> {
  const listed =
    user.role === 'admin'
      ? org.locations.where('active', '==', true)
      : org.locations.where('departmentId', '==', user.departmentId ?? '');
  const [inList, own] = await Promise.all([
    listed.limit(MOST_READ).get(),
    readAll(db, user.locationId ? [org.locations.doc(user.locationId)] : []),
  ]);
  return uniqBy([...rowsOf(inList), ...own], 'id').filter(location => canShipTo(user, location));
}

async function locationsDataset(call: Call): Promise<Dataset> {
  const [locations, settings] = await Promise.all([
    readableLocations(call),
    call.org.collection<StoreAttributeSettings>('adminSettings').doc(STORE_ATTRIBUTES_ID).get(),
  ]);
  const attributes = (settings.data()?.attributes ?? []).filter(({ active }) => active);
  return tabulate('Locations', locations, locationLabel, [
    ['Location', { from: 'location', property: 'name' }, place => place.name],
    ['Store code', { from: 'location', property: 'storeCode' }, place => place.storeCode],
    ['Address', { from: 'location', property: 'addressLines' }, at => at.addressLines.join('\n')],
    ...attributes.map(({ id, name }): Column<Location> => [
      name,
      { from: 'locationAttribute', attributeId: id },
      place => formatAttributeValue(place.attributes[id]),
    ]),
  ]);
}

async function usersDataset({ org, user }: Call): Promise<Dataset> {
  const users =
    user.role === 'admin'
      ? rowsOf(await org.users.where('active', '==', true).limit(MOST_READ).get())
      : [user];
  return tabulate('People', users, person => person.displayName, [
    ['Name', { from: 'user', property: 'displayName' }, person => person.displayName],
    ['Email', { from: 'user', property: 'email' }, person => person.email],
  ]);
}

async function listDataset(call: Call, listId: string): Promise<Dataset> {
  const list = (await dataListsOf(call.org).doc(listId).get()).data();
  if (!list?.active) {
    throw new Refusal('wrongState', 'This design’s list has been archived. Ask an administrator');
  }
  const sheet = { ...(await readJson<Sheet>(call, list.fileId)), fileName: list.name };
  const column = list.storeCodeColumn;
  if (column === null || call.user.role === 'admin') return sheet;
  const codes = new Set((await readableLocations(call)).map(({ storeCode }) => fold(storeCode)));
  codes.delete('');
  return { ...sheet, rows: sheet.rows.filter(({ cells }) => codes.has(fold(cells[column] ?? ''))) };
}

/** The rows of a template's dataset that the caller may read. */
export async function readDataset(call: Call, { sourceDataset }: TemplateDesign): Promise<Dataset> {
  if (!sourceDataset) throw new Refusal('invalid', 'Choose a spreadsheet');
  if (sourceDataset.kind === 'list') return listDataset(call, sourceDataset.listId);
  return sourceDataset.kind === 'users' ? usersDataset(call) : locationsDataset(call);
}
