import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellText } from '../../../domain/spreadsheets/cellText';
import { findDecimalMark, readNumber } from '../../../domain/spreadsheets/numbers';
import { unitPriceCell } from '../../../domain/spreadsheets/table';

const cents = (text: string, currency = 'USD') =>
  readNumber({ text, decimalMark: null }, 2, currency);

test.each([
  ['$1,234.50', 'USD', 1_234_50],
  ['US$ 12', 'USD', 12_00],
  ['12.5 usd', 'USD', 12_50],
  ['.5', 'USD', 50],
  ['1.250E+03', 'USD', 1_250_00],
  ['１２．５', 'USD', 12_50],
  ['$ -', 'USD', 0],
  ['1,000,000', 'USD', 1_000_000_00],
  ['1.234,50 €', 'EUR', 1_234_50],
  ['1\u202f234,5', 'EUR', 1_234_50],
  ['0,500', 'EUR', 50],
  ['CHF 1’234.50', 'CHF', 1_234_50],
  ['kr.50', 'DKK', 50_00],
  ['₹1,23,456', 'INR', 123_456_00],
])('%s in %s is read exactly', (text, currency, expected) => {
  expect(cents(text, currency)).toBe(expected);
});

test.each([
  ['€12', 'is not an amount in USD'],
  ['5k', 'is not an amount in USD'],
  ['-5', 'cannot be negative'],
  ['($5.00)', 'cannot be negative'],
  ['1,250', 'could have decimals or thousands'],
  ['0.125', 'has more than 2 decimals'],
  ['12 50', 'is not a number'],
  ['1.2.2027', 'is not a number'],
  ['2027-01-05', 'is not a number'],
  ['99999999999999999999', 'is too large'],
])('%s is refused', (text, reason) => {
  expect(() => cents(text)).toThrow(reason);
});

test('a file’s other numbers settle an ambiguous one, unless they disagree', () => {
  expect(findDecimalMark(['1.250', '0,45']).decimalMark).toBe(',');
  expect(findDecimalMark(['1,250', '2,000,000']).decimalMark).toBe('.');
  expect(findDecimalMark(['7', '1.250', '0,45', '0.45'])).toEqual({
    decimalMark: null,
    ambiguousNumber: '1.250',
  });
});

test('a price reads back from any region’s format, and from our own without a question', () => {
  const regions = { 'en-US': '.', 'de-DE': ',', 'fr-FR': ',', 'de-CH': '.', 'en-IN': '.' } as const;
  const prices = fc.oneof(
    fc.nat(2_000_000_000),
    fc.nat(999_999).map(thousandths => thousandths * 10),
  );
  fc.assert(
    fc.property(prices, fc.constantFrom(...Object.entries(regions)), (price, [locale, mark]) => {
      const style = { style: 'currency', currency: 'EUR', maximumFractionDigits: 4 } as const;
      const text = (price / 10_000).toLocaleString(locale, style);
      expect(readNumber({ text, decimalMark: mark }, 4, 'EUR')).toBe(price);
      const exported = cellText(unitPriceCell(price, 'EUR'));
      expect(readNumber({ text: exported, decimalMark: null }, 4, 'EUR')).toBe(price);
    }),
  );
});
