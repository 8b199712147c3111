import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatBareAmount } from '../../../domain/money/format';
import { brandColourField, newOrganisationSchema } from '../../../domain/organisation/contracts';
import { restateAmount } from '../../../domain/organisation/restateAmount';

const currency = fc.constantFrom('USD', 'JPY', 'KWD');

test('a restated amount is the same figure, and can be restated back', () => {
  fc.assert(
    fc.property(fc.nat(1e6), fc.nat(3), currency, currency, (digits, zeros, from, to) => {
      const amount = digits * 10 ** zeros;
      const restated = restateAmount(amount, from, to);
      fc.pre(restated !== null);
      expect(Number(formatBareAmount(restated, to))).toBe(Number(formatBareAmount(amount, from)));
      expect(restateAmount(restated, to, from)).toBe(amount);
    }),
  );
});

test('an amount is never rounded into another currency', () => {
  expect(restateAmount(1_000_00, 'USD', 'JPY')).toBe(1_000);
  expect(restateAmount(4_50, 'USD', 'JPY')).toBeNull();
  expect(restateAmount(1e12, 'JPY', 'KWD')).toBeNull();
  expect(restateAmount(NaN, 'USD', 'EUR')).toBeNull();
});

test('colours are read as brand guides write them', () => {
  const read = (typed: string) => brandColourField.safeParse(typed).data;
  expect([' #14594A ', '14594a', '#0AF'].map(read)).toEqual(['#14594a', '#14594a', '#00aaff']);
  expect(['green', '#1459', '#14594a;color:red'].filter(read)).toEqual([]);
});

test('currencies and time zones are read in any letter case, and unknown ones refused', () => {
  const { currency, timeZone } = newOrganisationSchema.shape;
  expect([currency.parse('gbp'), timeZone.parse('europe/london')]).toEqual([
    'GBP',
    'Europe/London',
  ]);
  expect(currency.safeParse('ABC').success).toBe(false);
  expect(timeZone.safeParse('Mars/Olympus').error?.issues[0]?.message).toMatch(
    /^Choose a time zone/,
  );
});
