import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, test } from 'vitest';
import {
  allocate,
  allocatorFor,
  inStoreOrder,
  quantityAt,
} from '../../../domain/campaigns/allocate';
import { EVERY_STORE } from '../../../domain/campaigns/campaign';
import { priceAllocation } from '../../../domain/campaigns/price';
import { allocationRefusal } from '../../../domain/campaigns/problems';
import { artworkValuesFor } from '../../../domain/campaigns/storeArtwork';
import { quoteCart } from '../../../domain/cart/quote';
import { quantityProblem } from '../../../domain/catalog/quantity';
import { templateFieldSchema } from '../../../domain/templates/field';

const ATTRIBUTES: any = ['Windows', 'Format', 'Cafe', 'Mall'].map(name => ({
  id: name.toLowerCase(),
  name,
}));
const SETTINGS = { currency: 'USD', shippingFee: 0, freeShippingOver: null, taxRate: 0 };

const itemOf = (more = {}): any => ({
  id: 'poster',
  name: 'Poster',
  unitPrice: 100_000,
  priceBreaks: [],
  minQty: 1,
  qtyStep: 1,
  maxQtyPerOrder: 1_000,
  stocked: false,
  active: true,
  visibleToRoles: ['admin'],
  templateId: null,
  ...more,
});
const storeOf = (id: string, attributes = {}, departmentId = 'north') => ({
  id,
  storeCode: id,
  name: `Store ${id}`,
  addressLines: [],
  departmentId,
  attributes,
});
const lineOf = (quantity = {}, more = {}): any => ({
  id: 'line',
  itemId: 'poster',
  itemName: 'Poster',
  conditions: [],
  quantity: { each: 1, perAttributeId: null, spares: 0, ...quantity },
  personalisation: {},
  overrides: {},
  ...more,
});
const where = (attributeId: string, comparison: string, ...values: unknown[]): any => ({
  attributeId,
  comparison,
  values,
});

function work({
  stores,
  lines = [lineOf()],
  items = [itemOf()],
  choice = {},
  settings = SETTINGS,
}: any) {
  const byId = new Map<string, any>(items.map(item => [item.id, item]));
  const rows = allocate(
    { stores: { ...EVERY_STORE, ...choice }, lines },
    { stores, attributes: ATTRIBUTES, items: byId },
  );
  const quote = priceAllocation(lines, rows, byId, settings);
  const gets = Object.fromEntries(rows.map(row => [row.store.id, quantityAt(row, 0)]));
  return { rows, quote, gets, byId, refusal: allocationRefusal(rows, quote) };
}

describe('rules', () => {
  test('one per window plus one, rounded up to the minimum and step', () => {
    const stores = [0, 4, 5, 9].map(windows => storeOf(`w${windows}`, { windows }));
    const items = [itemOf({ minQty: 5, qtyStep: 3 })];
    const per = (spares: number) => [lineOf({ perAttributeId: 'windows', spares })];
    expect(work({ stores, items, lines: per(1) }).gets).toEqual({ w0: 5, w4: 5, w5: 8, w9: 11 });
    expect(work({ stores, items, lines: per(0) }).gets).toEqual({ w0: 0, w4: 5, w5: 5, w9: 11 });
  });

  test.each([
    [where('windows', 'atLeast', 3), 'b'],
    [where('windows', 'atMost', 2), 'a'],
    [where('windows', 'is', 0), 'a'],
    [where('format', 'is', 'Mall', 'Outlet'), 'b'],
    [where('format', 'isNot', 'Mall', 'Outlet'), 'a'],
    [where('cafe', 'is', false), 'a'],
    [where('mall', 'contains', 'ELYSEE'), 'b'],
  ])('%j chooses store %s', (condition, id) => {
    const stores = [
      storeOf('a', { windows: 0, format: 'Flagship', cafe: false, mall: 'None' }),
      storeOf('b', { windows: 3, format: 'Outlet', cafe: true, mall: 'Champs-Élysées' }),
    ];
    expect(work({ stores, choice: { conditions: [condition] } }).gets).toEqual({ [id]: 1 });
  });

  test('stores come by department or by hand, and leaving out has the last word', () => {
    const stores = [
      storeOf('a'),
      storeOf('b'),
      storeOf('c', {}, 'south'),
      storeOf('d', {}, 'south'),
    ];
    const choice = { departmentIds: ['north'], addedIds: ['b', 'c'], leftOutIds: ['b'] };
    expect(work({ stores, choice }).gets).toEqual({ a: 1, c: 1 });
    expect(work({ stores, choice: { ...choice, byRule: false } }).gets).toEqual({ c: 1 });
  });

  test('a missing attribute names the store, unless nothing depends on it', () => {
    const stores = [
      storeOf('unsure', { cafe: true, windows: 1 }),
      storeOf('ruledOut', { cafe: false }),
      storeOf('uncounted', { cafe: true, format: 'Mall' }),
      storeOf('overridden', { cafe: true, format: 'Mall' }),
      storeOf('constructor', { cafe: true, format: 'Mall', windows: 2 }),
    ];
    const { refusal, gets } = work({
      stores,
      choice: { conditions: [where('format', 'isNot', 'Outlet'), where('cafe', 'is', true)] },
      lines: [lineOf({ perAttributeId: 'windows' }, { overrides: { overridden: 4 } })],
    });
    expect(refusal?.message).toBe(
      'Fix or leave out 2 stores: unsure · Store unsure (Format is not filled in), ' +
        'uncounted · Store uncounted (Windows is not filled in)',
    );
    expect(gets).toEqual({ unsure: 1, uncounted: 0, overridden: 4, constructor: 2 });
  });

  test('the maximum binds a store’s sum of an item, and stock binds the campaign’s', () => {
    const stores = [storeOf('a'), storeOf('b')];
    const twice = (qty: number) => [lineOf({ each: 6 }), lineOf({ each: qty }, { id: 'again' })];
    const limited = { maxQtyPerOrder: 10, stocked: true, stockOnHand: 20 };
    expect(work({ stores, lines: twice(4), items: [itemOf(limited)] }).refusal).toBeNull();
    expect(work({ stores, lines: twice(5), items: [itemOf(limited)] }).refusal?.message).toContain(
      'a · Store a (Poster: 11 is over the maximum of 10)',
    );
    const scarce = [itemOf({ ...limited, stockOnHand: 19 })];
    expect(work({ stores, lines: twice(4), items: scarce }).refusal?.message).toBe(
      'Poster: Only 19 in stock',
    );
  });

  test('5,000 stores are allowed, and one more is refused', () => {
    const stores = Array.from({ length: 5_001 }, (_, at) => storeOf(`s${at}`));
    expect(work({ stores: stores.slice(1) }).refusal).toBeNull();
    expect(work({ stores }).refusal?.message).toBe('A campaign has at most 5,000 stores');
  });

  test('store order counts numbers as numbers', () => {
    const sorted = inStoreOrder(['S10', '100', 'S9', '0042'].map(code => storeOf(code)));
    expect(sorted.map(store => store.id)).toEqual(['0042', '100', 'S9', 'S10']);
  });

  test('shared wording never stands in for a store’s own details', () => {
    const field = (key: string, prefill: unknown = null) =>
      templateFieldSchema.parse({
        key,
        label: key,
        type: 'text',
        maxLength: 40,
        required: true,
        prefill,
      });
    const fields = [
      field('headline'),
      field('store', { from: 'location', property: 'name' }),
      field('mall', { from: 'locationAttribute', attributeId: 'mall' }),
    ];
    const shared = { headline: 'Sale', store: 'Any', mall: 'Any', stray: 'x' };
    expect(artworkValuesFor(storeOf('a'), fields, shared)).toEqual({
      headline: 'Sale',
      store: 'Store a',
    });
  });
});

describe('for any campaign', () => {
  const planned = fc.record({
    item: fc.record({
      unitPrice: fc.nat(300_000),
      priceBreaks: fc.array(fc.record({ fromQty: fc.nat(200), unitPrice: fc.nat(9_999) }), {
        maxLength: 1,
      }),
      minQty: fc.integer({ min: 1, max: 12 }),
      qtyStep: fc.integer({ min: 1, max: 7 }),
      maxQtyPerOrder: fc.integer({ min: 12, max: 60 }),
    }),
    quantity: fc.record({
      each: fc.integer({ min: 1, max: 9 }),
      perAttributeId: fc.constantFrom(null, 'windows'),
      spares: fc.nat(3),
    }),
    overrides: fc.dictionary(fc.constantFrom('s0', 's1', 's2'), fc.nat(70)),
  });
  const campaigns = (maxStores: number) =>
    fc
      .record({
        windows: fc.array(fc.nat(8), { minLength: 1, maxLength: maxStores, size: 'max' }),
        plans: fc.array(planned, { minLength: 1, maxLength: 5 }),
        settings: fc.record({
          currency: fc.constantFrom('USD', 'JPY', 'KWD'),
          shippingFee: fc.nat(2_000),
          freeShippingOver: fc.option(fc.nat(50_000)),
          taxRate: fc.nat(250_000),
        }),
      })
      .map(({ windows, plans, settings }) => ({
        settings,
        stores: windows.map((count, at) => storeOf(`s${at}`, { windows: count })),
        items: plans.map(({ item }, at) => itemOf({ ...item, id: `item${at}` })),
        lines: plans.map(({ quantity, overrides }, at) =>
          lineOf(quantity, { id: `line${at}`, itemId: `item${at}`, overrides }),
        ),
      }));

  test('a share is the least that covers the need and that the store could order itself', () => {
    fc.assert(
      fc.property(campaigns(12), campaign => {
        for (const { store, shares } of work(campaign).rows) {
          shares.forEach(({ qty, problem }, at) => {
            const [item, { quantity, overrides }] = [campaign.items[at], campaign.lines[at]];
            const { each, perAttributeId, spares } = quantity;
            const byRule = perAttributeId ? each * Number(store.attributes.windows) + spares : each;
            const need = overrides[store.id] ?? byRule;
            let least = need === 0 ? 0 : item.minQty;
            while (least < need) least += item.qtyStep;
            expect(qty).toBe(least);
            expect(problem === null).toBe(qty === 0 || quantityProblem(item, qty) === null);
          });
        }
      }),
    );
  });

  test('the grid’s allocator gives, edit after edit, what the server works out afresh', () => {
    fc.assert(
      fc.property(campaigns(12), ({ stores, items, lines }) => {
        const byId = new Map<string, any>(items.map(item => [item.id, item]));
        const estate = { stores, attributes: ATTRIBUTES, items: byId };
        const [first, ...others] = lines;
        const wide = { ...EVERY_STORE, conditions: [where('windows', 'atLeast', 4)] };
        const inGrid = allocatorFor(estate);
        for (const plan of [
          { stores: wide, lines },
          { stores: EVERY_STORE, lines: [...lines, { ...first, id: 'again' }] },
          { stores: EVERY_STORE, lines },
          { stores: EVERY_STORE, lines: [{ ...first, overrides: { s0: 3 } }, ...others] },
        ]) {
          expect(inGrid(plan)).toEqual(allocate(plan, estate));
        }
      }),
    );
  });

  test('prices use each item’s total, and the stores’ shares add up to it exactly', () => {
    fc.assert(
      fc.property(campaigns(40), campaign => {
        const { rows, quote } = work(campaign);
        for (const line of quote.lines) {
          const at = campaign.lines.findIndex(({ id }) => id === line.id);
          const { unitPrice, priceBreaks } = campaign.items[at];
          const reached = priceBreaks.find(({ fromQty }) => line.qty >= fromQty);
          expect(line.qty).toBe(sum(rows.map(row => quantityAt(row, at))));
          expect(line.unitPrice).toBe(reached?.unitPrice ?? unitPrice);
        }
        expect(quote.subtotal).toBe(sum(quote.lines.map(line => line.amount)));
        expect(sum([...quote.values.values()])).toBe(quote.total);
        expect(Math.min(...quote.values.values())).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  test('no store’s share strays from its own goods by more than rounding', () => {
    fc.assert(
      fc.property(campaigns(40), campaign => {
        const { rows, quote } = work({ ...campaign, settings: SETTINGS });
        const priceOf = ({ id }) => quote.lines.find(line => line.id === id)?.unitPrice ?? 0;
        for (const row of rows) {
          const exact = sum(campaign.lines.map((line, at) => quantityAt(row, at) * priceOf(line)));
          const strayed = Math.abs((quote.values.get(row.store.id) ?? 0) - exact / 100);
          expect(strayed).toBeLessThanOrEqual(1.5 * campaign.lines.length);
        }
      }),
    );
  });

  test('with one store it costs what that store’s cart would', () => {
    fc.assert(
      fc.property(campaigns(1), campaign => {
        const { quote, byId } = work(campaign);
        expect(quote.total).toBe(quoteCart(quote.lines, byId, 'admin', campaign.settings).total);
      }),
    );
  });
});
