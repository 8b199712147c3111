import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withQuantities } from '../../domain/approvals/lowering';
import { lineAmount } from '../../domain/money/amounts';
import { totalsOf } from '../../domain/orders/totals';

test('lowering never raises the total, even below the free-shipping amount', () => {
  const anyLine = fc.record({
    qty: fc.integer({ min: 1, max: 5_000 }),
    cut: fc.nat(5_000),
    unitPrice: fc.nat(200_000),
  });
  const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(
      anyLines,
      fc.constantFrom('JPY', 'USD', 'KWD'),
      fc.nat(250_000),
      (given, currency, taxRate) => {
        const lines = given.map((line, at) => ({
          ...line,
          id: `l${at}`,
          amount: lineAmount(line.qty, line.unitPrice, currency),
        }));
        const goods = lines.reduce((sum, line) => sum + line.amount, 0);
        const totals = totalsOf([goods], {
          currency,
          taxRate,
          shippingFee: 50_000,
          freeShippingOver: goods,
        });
        const kept = Object.fromEntries(
          lines.map(line => [line.id, Math.max(line.qty - line.cut, 0)]),
        );

        const lowered = withQuantities({ ...totals, lines, currency, taxRate } as any, kept);
        expect(lowered.total).toBeLessThanOrEqual(totals.total);
        expect(lowered.lines.map(line => line.qty)).toEqual(Object.values(kept).filter(Boolean));
        expect(lowered.total).toBe(
          lowered.lines.reduce((sum, line) => sum + line.amount, lowered.shipping + lowered.tax),
        );
      },
    ),
  );
});
