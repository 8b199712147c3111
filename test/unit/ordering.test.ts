import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { budgetRefusal, budgetUseOf, describeRemaining } from '../../domain/budgets/budget';
import { monthsOfPeriod } from '../../domain/budgets/periods';
import { quoteCart } from '../../domain/cart/quote';
import { allowedQuantity, quantityProblem, stepQuantity } from '../../domain/catalog/quantity';
import { checkoutToRepeat, planReorder } from '../../domain/orders/reorder';
import { levelAfter, shelfCount } from '../../domain/stock/stockLevel';
import { monthOf, startOfDay } from '../../domain/time/calendar';

const anyRules = fc
  .record({
    minQty: fc.integer({ min: 1, max: 60 }),
    qtyStep: fc.integer({ min: 1, max: 60 }),
    room: fc.nat(300),
  })
  .map(({ room, ...rules }) => ({ ...rules, maxQtyPerOrder: rules.minQty + room }));

const PRICING = { currency: 'USD', shippingFee: 0, freeShippingOver: null, taxRate: 0 };
const flyer: any = {
  id: 'flyer',
  name: 'Flyer',
  active: true,
  visibleToRoles: ['orderer'],
  unitPrice: 1_000,
  priceBreaks: [{ fromQty: 200, unitPrice: 800 }],
  stocked: true,
  stockOnHand: 250,
  minQty: 50,
  qtyStep: 50,
  maxQtyPerOrder: 300,
};
const linesOf = (...quantities: number[]): any[] =>
  quantities.map((qty, id) => ({ id, itemId: 'flyer', itemName: 'Flyer', qty, unitPrice: 1_000 }));
const quote = (lines: any[], item = flyer) =>
  quoteCart(lines, new Map([['flyer', item]]), 'orderer', PRICING);

describe('quantities', () => {
  test('are allowed exactly when the specification’s formula holds', () => {
    fc.assert(
      fc.property(anyRules, fc.nat(400), (rules, qty) => {
        const allowed =
          qty >= rules.minQty &&
          qty <= rules.maxQtyPerOrder &&
          (qty - rules.minQty) % rules.qtyStep === 0;
        expect(quantityProblem(rules, qty) === null).toBe(allowed);
      }),
      { numRuns: 2_000 },
    );
  });

  test('that the stepper and Reorder choose are always allowed', () => {
    fc.assert(
      fc.property(anyRules, fc.nat(400), (rules, qty) => {
        const chosen = [
          allowedQuantity(rules, qty),
          stepQuantity(rules, qty, 1),
          stepQuantity(rules, qty, -1),
        ];
        expect(chosen.map(each => quantityProblem(rules, each))).toEqual([null, null, null]);
      }),
    );
  });

  test('are summed over lines for price breaks, stock and the maximum', () => {
    expect(quote(linesOf(100, 100))).toMatchObject({
      total: 16_00,
      lines: [{ problem: null }, { problem: null }],
    });
    expect(quote(linesOf(150, 150)).lines[0].problem?.message).toBe('Only 250 in stock');
    expect(quote(linesOf(200, 150)).lines[0].problem?.message).toMatch(/at most 300 per order/);
  });
});

describe('Reorder', () => {
  test('gives a cart that can be ordered, and says so whenever it differs', () => {
    const anyQuantities = fc.array(fc.integer({ min: 1, max: 300 }), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(anyRules, fc.nat(500), anyQuantities, (rules, stockOnHand, quantities) => {
        const item = { ...flyer, ...rules, stockOnHand, priceBreaks: [] };
        const order = { lines: linesOf(...quantities), currency: 'USD' };
        const { selections, notices } = planReorder(order, new Map([['flyer', item]]), []);
        expect(quote(selections, item).lines.filter(line => line.problem)).toEqual([]);
        expect(notices.length === 0).toBe(
          String(selections.map(each => each.qty)) === String(quantities),
        );
      }),
    );
  });

  test('keeps where and how, and only for a rejected order the note and a date still ahead', () => {
    const order: any = {
      locationId: 'mill',
      paymentMethod: 'costCentre',
      costCentre: { id: 'retail' },
      neededBy: '2027-03-05',
      note: 'Back door',
    };
    const repeat = (status: string, today: string) => checkoutToRepeat({ ...order, status }, today);
    const same = { locationId: 'mill', paymentMethod: 'costCentre', costCentreId: 'retail' };
    expect(repeat('delivered', '2027-03-05')).toEqual({ ...same, neededBy: null, note: '' });
    expect(repeat('rejected', '2027-03-05').neededBy).toBe('2027-03-05');
    expect(repeat('rejected', '2027-03-06')).toEqual({
      ...same,
      neededBy: null,
      note: 'Back door',
    });
  });
});

describe('budgets', () => {
  const use = (budget: number | null, spent: number, topUps = 0) =>
    budgetUseOf(budget, [{ month: '2027-01', spent, awaiting: 999_00, topUps }]);
  const verdict = (budget: any, total: number, paymentMethod: any = 'budget') =>
    budgetRefusal(budget, { total, currency: 'USD', paymentMethod })?.message;

  test('fit an order of exactly the remainder, whatever awaits approval', () => {
    expect(verdict(use(100_00, 50_00), 50_00)).toBeUndefined();
    expect(verdict(use(100_00, 50_00), 80_50)).toBe('Over budget by 30.50');
    expect(verdict(use(100_00, 50_00, 30_50), 80_50)).toBeUndefined();
  });

  test('say what is left, or how far over they are', () => {
    expect([null, 0, -30_50].map(remaining => describeRemaining(remaining, 'USD'))).toEqual([
      'No limit',
      '$0.00 left',
      '$30.50 over',
    ]);
  });

  test('of 0 are zero, while no limit and cards are not checked', () => {
    expect(verdict(use(0, 0), 1)).toBe('Over budget by 0.01');
    expect(verdict(use(null, 0), 1)).toBeUndefined();
    expect(verdict(use(0, 0), 1, 'card')).toBeUndefined();
  });

  test('run in calendar periods of the organisation’s time zone', () => {
    const newYearInUtc = Date.parse('2027-01-01T03:00:00Z');
    expect(monthOf(newYearInUtc, 'America/New_York')).toBe('2026-12');
    expect(monthOf(newYearInUtc, 'Asia/Tokyo')).toBe('2027-01');
    expect(monthsOfPeriod('2026-11', 'quarter')).toEqual(['2026-10', '2026-11', '2026-12']);
    expect(startOfDay('2027-03-15', 'America/New_York')).toBe(Date.parse('2027-03-15T04:00:00Z'));
  });
});

describe('stock', () => {
  test('counted below what is reserved leaves a shortfall that receipts fill first', () => {
    const short = levelAfter({ stockOnHand: 5, reserved: 10, shortfall: 0 }, 'count', 4);
    expect(short).toEqual({ stockOnHand: 0, reserved: 10, shortfall: 6 });
    expect(levelAfter(short, 'receive', 8)).toEqual({ stockOnHand: 2, reserved: 10, shortfall: 0 });
  });

  test('that is reserved stays on the shelf until it ships, and comes back whole if released', () => {
    fc.assert(
      fc.property(fc.nat(500), fc.nat(500), fc.nat(500), (spare, reserved, qty) => {
        const level = { stockOnHand: spare + qty, reserved, shortfall: 0 };
        const held = levelAfter(level, 'reserve', qty);
        expect(shelfCount(held)).toBe(shelfCount(level));
        expect(levelAfter(held, 'release', qty)).toEqual(level);
        expect(levelAfter(held, 'ship', qty)).toEqual({ ...level, stockOnHand: spare });
      }),
    );
  });
});
