import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { expect, it } from 'vitest';
import { chargesToCredit } from '../../../domain/invoices/charges';
import { lineAmount, taxOn } from '../../../domain/money/amounts';
import { addQuantities } from '../../../domain/shipments/shipment';

const orders = fc.record({
  currency: fc.constantFrom('JPY', 'USD', 'KWD'),
  taxRate: fc.integer({ min: 0, max: 27_0000 }),
  lines: fc.array(
    fc.record({
      unitPrice: fc.integer({ min: 0, max: 999_999 }),
      /** The line is credited in these parts. */
      parts: fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1, maxLength: 5 }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  /** How much less than its own units a rounded share of a split order is worth. */
  shortBy: fc.integer({ min: 0, max: 2 }),
});

it('crediting every unit, in any parts, gives back the goods and their tax and never more', () => {
  const property = fc.property(orders, ({ currency, taxRate, shortBy, ...given }) => {
    const lines = given.lines.map((line, at) => ({ ...line, id: `l${at}`, qty: sum(line.parts) }));
    const goods = sumBy(lines, line => lineAmount(line.qty, line.unitPrice, currency));
    const value = Math.max(goods + taxOn(goods, taxRate) - shortBy, 0);
    const order: any = { currency, taxRate, lines, total: value + 500, credited: 0 };
    const quantities = Object.fromEntries(lines.map(line => [line.id, line.qty]));
    const destination: any = {
      quantities,
      shipped: quantities,
      value,
      credited: 0,
      creditedUnits: {},
    };

    for (const units of lines.flatMap(line => line.parts.map(qty => ({ [line.id]: qty })))) {
      const credit = chargesToCredit(order, destination, units);
      expect(credit.amount).toBe(sumBy(credit.lines, 'amount') + credit.tax);
      expect(Math.min(credit.subtotal, credit.tax)).toBeGreaterThanOrEqual(0);
      order.credited = destination.credited += credit.amount;
      destination.creditedUnits = addQuantities(destination.creditedUnits, units);
    }
    expect(order.credited).toBe(value);
    expect(() => chargesToCredit(order, destination, { l0: 1 })).toThrow('Only 0 left to credit');
  });
  fc.assert(property, { numRuns: 300 });
});
