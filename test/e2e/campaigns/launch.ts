import range from 'lodash/range';
import sum from 'lodash/sum';
import { saveStoreAttributeCall } from '../../../domain/locations/contracts';
import { addStorePoster } from '../../support/campaign';
import type { Company } from '../../support/company';

const TOWNS = ['Camden', 'Conway', 'Roanoke', 'Asheville', 'Stowe', 'Bangor', 'Keene'];
const FORMATS = ['Flagship', 'Mall', 'Outlet'];

export const UNCOUNTED = '1007';
export const UNPRINTABLE = '1013';
export const OVERRIDDEN = '1002';

const STORES = range(1, 401).map(number => {
  const code = String(1_000 + number);
  return {
    code,
    name:
      code === UNPRINTABLE
        ? 'The Shops at Riverside Commons and Marina'
        : `${TOWNS[number % 7]} ${number}`,
    windows: number % 5,
    format: FORMATS[number % 10 === 0 ? 0 : 1 + (number % 2)],
    hasCafe: number % 3 === 0,
  };
});

export const STORES_CSV = [
  'Store code,Name,Address,Department,Windows,Format,Cafe',
  ...STORES.map(({ code, name, windows, format, hasCafe }) =>
    [
      code,
      name,
      `${code} Main Street`,
      'Retail',
      code === UNCOUNTED ? '' : windows,
      format,
      hasCafe ? 'Yes' : 'No',
    ].join(),
  ),
].join('\n');

export const SETTINGS = { shippingFee: 6_00, taxRate: 5_0000 };
export const BUDGET = 50_000_00;
export const OPENING_STOCK = 50_000;

export async function stockTheCatalog(company: Company) {
  await company.addDepartment({ id: 'retail', name: 'Retail' });
  for (const [name, type, choices] of [
    ['Windows', 'number', []],
    ['Format', 'choice', FORMATS],
    ['Cafe', 'yesNo', []],
  ] as const) {
    const attribute = { target: null, name, type, choices: [...choices], active: true };
    await company.call(company.admin, saveStoreAttributeCall, attribute);
  }
  const add = (sku: string, name: string, unitPrice: number, more = {}) =>
    company.addItem({ sku, name, unitPrice, stockOnHand: OPENING_STOCK, ...more });
  return Promise.all([
    add('CL-1', 'Window cling', 70_000, { priceBreaks: [{ fromQty: 1_000, unitPrice: 55_000 }] }),
    add('BN-1', 'Entrance banner', 640_000, { maxQtyPerOrder: 2 }),
    add('WB-1', 'Shelf wobbler', 4_500, { minQty: 10, qtyStep: 5 }),
    add('TT-1', 'Table talker', 16_000),
    add('FL-1', 'Offer flyer', 355, { minQty: 50, qtyStep: 50 }),
    addStorePoster(company),
  ]);
}

/** Worked out from the rules in words, with none of the product's arithmetic. */
function expectations() {
  const stores = STORES.filter(({ code }) => code !== UNPRINTABLE).map(store => ({
    ...store,
    gets: [
      store.code === OVERRIDDEN ? 12 : store.windows + 1,
      store.format === 'Flagship' ? 1 : 0,
      [0, 10, 10, 15, 20][store.windows],
      store.hasCafe ? 8 : 0,
      100,
      1,
    ],
  }));
  const centsEach = [550, 6_400, 45, 160, 3.55, 400];
  const worth = (pieces: number[]) => sum(pieces.map((qty, at) => Math.round(qty * centsEach[at])));
  const pieces = centsEach.map((_, at) => sum(stores.map(store => store.gets[at])));
  return {
    stores: stores.map(store => ({ ...store, cents: (worth(store.gets) + 600) * 1.05 })),
    pieces,
    total: Math.round(((worth(pieces) + 600 * stores.length) * 105) / 100),
  };
}

export const EXPECTED = expectations();

export const dollars = (cents: number) =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
