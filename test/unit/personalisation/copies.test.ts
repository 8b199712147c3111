import fc from 'fast-check';
import range from 'lodash/range';
import { expect, test } from 'vitest';
import { quantityProblem } from '../../../domain/catalog/quantity';
import { planReorder } from '../../../domain/orders/reorder';
import { copiesRules } from '../../../domain/personalisation/copies';
import { piecesOfSet, setsIn, setSizeOf } from '../../../domain/personalisation/dataRun';
import { declaredValues } from '../../../domain/personalisation/values';

const upTo = (max: number) => fc.integer({ min: 1, max });

test('the copies on offer are exactly those whose total the item allows', () => {
  const anyRules = fc.record({ minQty: upTo(60), qtyStep: upTo(50), maxQtyPerOrder: upTo(900) });
  fc.assert(
    fc.property(anyRules, upTo(40), (item, rows) => {
      const rules = copiesRules(item, rows);
      const offered = rules ? range(rules.minQty, rules.maxQtyPerOrder + 1, rules.qtyStep) : [];
      const possible = range(1, item.maxQtyPerOrder / rows + 1);
      expect(offered).toEqual(possible.filter(copies => !quantityProblem(item, copies * rows)));
    }),
  );
});

test('printing a set as often as it says gives every row its copies', () => {
  fc.assert(
    fc.property(fc.array(upTo(12), { minLength: 1 }), upTo(50), (shares, times) => {
      const rows = shares.map((share, at) => ({
        label: '',
        values: { at: String(at) },
        copies: share * times,
      }));
      const set = piecesOfSet(rows);
      expect(set).toHaveLength(setSizeOf(rows));
      const printed = rows.map(
        row => set.filter(piece => piece === row.values).length * setsIn(rows),
      );
      expect(printed).toEqual(rows.map(row => row.copies));
    }),
  );
});

test('a field named after something that objects inherit starts empty', () => {
  const fields: any = [{ key: 'constructor' }, { key: 'name' }];
  expect(declaredValues(fields, { name: ' Ann ', logo: 'x' })).toEqual({ name: 'Ann' });
});

const card = { id: 'card', name: 'Card', templateId: 't', unitPrice: 1, priceBreaks: [] };
const personalisation = { name: 'Ann', portrait: 'photo:0.5:0.5:1' };

function reordered(artwork: object, item = {}, isOwn = true) {
  const line = { itemId: 'card', qty: 150, unitPrice: 1, personalisation, artwork };
  const today: any = { ...card, minQty: 50, qtyStep: 50, maxQtyPerOrder: 1_000, ...item };
  const order: any = { lines: [line], currency: 'USD' };
  return planReorder(order, new Map([['card', today]]), [], { isOwn });
}

test('a reordered run keeps whole copies of every row under new limits', () => {
  const artwork = { photos: [], run: { id: 'team', setSize: 3 } };
  const { selections } = reordered(artwork, { minQty: 100, qtyStep: 100 });
  expect(selections).toMatchObject([{ qty: 300, dataRunId: 'team', personalisation }]);
  const byAdmin = reordered(artwork, {}, false);
  expect(byAdmin).toEqual({ selections: [], notices: [expect.stringContaining('its rows')] });
});

test('a reorder says so when it cannot keep a photo or the personalisation', () => {
  const artwork = { photos: [{ fileId: 'photo' }], run: null };
  const byAdmin = reordered(artwork, {}, false);
  expect(byAdmin.selections[0].personalisation).toEqual({ name: 'Ann' });
  expect(byAdmin.notices).toEqual(['Card: its photo is not yours and was left off.']);
  const plain = reordered(artwork, { templateId: null });
  expect(plain.selections[0].personalisation).toEqual({});
  expect(plain.notices).toEqual(['Card: it is no longer personalised.']);
});
