import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADJUSTMENT_KINDS, adjustmentProblem } from '../../../domain/stock/adjustment';
import { levelAfter, shelfCount } from '../../../domain/stock/stockLevel';

const adjustments = fc.array(
  fc.record({ kind: fc.constantFrom(...ADJUSTMENT_KINDS), qty: fc.nat(200) }),
);

test('accepted adjustments track the shelf exactly, and leave reservations alone', () => {
  fc.assert(
    fc.property(fc.nat(100), adjustments, (reserved, steps) => {
      let level = { stockOnHand: 0, reserved, shortfall: 0 };
      let shelf = reserved;
      for (const { kind, qty } of steps) {
        if (adjustmentProblem(level, { kind, qty })) continue;
        level = levelAfter(level, kind, qty);
        shelf = { receive: shelf + qty, writeOff: shelf - qty, count: qty }[kind];
        expect(shelfCount(level)).toBe(shelf);
        expect(level).toEqual({
          reserved,
          stockOnHand: Math.max(shelf - reserved, 0),
          shortfall: Math.max(reserved - shelf, 0),
        });
      }
    }),
  );
});
