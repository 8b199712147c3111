import { expect, test } from 'vitest';
import { CatalogSearch } from '../../../src/modules/catalog/services/CatalogSearch';

const item = (name: string, sku: string, description = ''): any => ({
  id: sku,
  version: 1,
  name,
  sku,
  description,
});

const ITEMS = [
  item('A-frame', 'AF-1', 'Holds one poster'),
  item('Café menu', 'ME-2040'),
  item('Spring poster', 'PO-100'),
  item('Spring postcard', 'PC-2041'),
];

test.each([
  ['poster', ['Spring poster', 'A-frame']],
  ['sprng postc', ['Spring postcard']],
  ['CAFE', ['Café menu']],
  ['po-100', ['Spring poster']],
  ['po100', ['Spring poster']],
  ['2040', ['Café menu']],
  ['spring menu', []],
  [' - ', ITEMS.map(({ name }) => name)],
])('“%s” finds %j', (typed, names) => {
  expect(new CatalogSearch().find(ITEMS, typed).map(({ name }) => name)).toEqual(names);
});

test('results follow renamed, restocked and withdrawn items', () => {
  const search = new CatalogSearch();
  search.find(ITEMS, 'spring');
  const renamed = { ...ITEMS[2], name: 'Summer poster', version: 2 };
  const restocked = { ...ITEMS[1], stockOnHand: 5 };
  const changed = [restocked, renamed];
  expect(search.find(changed, 'spring')).toEqual([]);
  expect(search.find(changed, 'summer')).toEqual([renamed]);
  expect(search.find(changed, 'menu')).toEqual([restocked]);
});
