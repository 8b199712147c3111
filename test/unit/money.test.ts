import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lineAmount, taxOn } from '../../domain/money/amounts';
import { fromDecimalText, fromTypedDecimal, toDecimalText } from '../../domain/money/decimalText';
import { formatBareAmount } from '../../domain/money/format';
import { totalsOf } from '../../domain/orders/totals';

describe('line amounts', () => {
  test.each([
    [2_500, 350, 'USD', 87_50],
    [1, 50, 'USD', 1],
    [1, 49, 'USD', 0],
    [3, 5_000, 'JPY', 2],
    [3, 15, 'KWD', 5],
    [1, 10_050, 'USD', 1_01],
  ])('%i at %i ten-thousandths of %s is %i', (qty, price, currency, amount) => {
    expect(lineAmount(qty, price, currency)).toBe(amount);
  });

  test('are the exact product rounded half up, in any currency', () => {
    const currencies = fc.constantFrom(['JPY', 10_000n], ['USD', 100n], ['KWD', 10n]);
    fc.assert(
      fc.property(
        fc.nat(10_000_000),
        fc.nat(1_000_000_000),
        currencies,
        (qty, price, [currency, scale]) => {
          const error =
            BigInt(lineAmount(qty, price, currency)) * scale - BigInt(qty) * BigInt(price);
          expect(error > -scale / 2n && error <= scale / 2n).toBe(true);
        },
      ),
    );
  });
});

describe('totals', () => {
  const settings = {
    currency: 'USD',
    shippingFee: 12_00,
    freeShippingOver: 500_00,
    taxRate: 88_750,
  };

  test('charge shipping for each destination below the free amount, then tax', () => {
    expect(totalsOf([100_00, 499_99, 500_00], settings)).toEqual({
      subtotal: 1_099_99,
      shipping: 24_00,
      tax: 99_75,
      total: 1_223_74,
    });
  });

  test('round half a cent of tax up', () => {
    expect(taxOn(10, 50_000)).toBe(1);
  });
});

describe('decimal text', () => {
  test('reads back whatever it writes', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.nat(4), (scaled, decimals) => {
        expect(fromDecimalText(toDecimalText(scaled, decimals, 0), decimals)).toBe(scaled);
      }),
    );
  });

  test.each([
    ['1,000.50', '.', 1_000_50],
    ['1.000,50', ',', 1_000_50],
    ['12,5', '.', 12_50],
    ['1 000', '.', 1_000_00],
    ['.5', '.', 50],
    ['1.005', '.', null],
    ['-3', '.', null],
    ['1e3', '.', null],
    ['.', '.', null],
  ] as const)('%s, typed where the mark is "%s", is %s', (typed, mark, amount) => {
    expect(fromTypedDecimal(typed, 2, mark)).toBe(amount);
  });

  test('a bare amount has decimals only where needed', () => {
    expect([30_00, 30_50, 5].map(amount => formatBareAmount(amount, 'USD'))).toEqual([
      '30',
      '30.50',
      '0.05',
    ]);
    expect([formatBareAmount(30, 'JPY'), formatBareAmount(30_500, 'KWD')]).toEqual([
      '30',
      '30.500',
    ]);
  });
});
