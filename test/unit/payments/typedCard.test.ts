import { expect, it } from 'vitest';
import {
  detailsOf,
  slashedExpiry,
  spacedNumber,
  typedCardSchema,
} from '../../../src/modules/payments/services/typedCard';

const year = new Date().getFullYear() + 2;
const CARD = {
  number: '4242 4242 4242 4242',
  expiry: `04/${year % 100}`,
  securityCode: '123',
  holderName: 'Maya Rep',
};

it.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['4242 ', '4242'],
])('groups the number %s as the card does', (typed, shown) => {
  expect(spacedNumber(typed)).toBe(shown);
});

it.each([
  ['429', '04/29'],
  ['1/29', '01/29'],
  ['12 / 2029', '12/29'],
  ['12/', '12'],
  ['1', '1'],
])('reads the expiry %s as %s', (typed, shown) => {
  expect(slashedExpiry(typed)).toBe(shown);
});

it.each([
  [{ number: '4242 4242 4242 4241' }, 'number'],
  [{ expiry: '13/40' }, 'expiry'],
  [{ expiry: '01/20' }, 'expiry'],
  [{ number: '3782 822463 10005' }, 'securityCode'],
  [{ holderName: ' ' }, 'holderName'],
])('refuses %o beside its field', (change, field) => {
  const { issues } = typedCardSchema.safeParse({ ...CARD, ...change }).error!;
  expect([...new Set(issues.map(issue => issue.path[0]))]).toEqual([field]);
});

it('hands the tokeniser plain figures', () => {
  expect(detailsOf(typedCardSchema.parse(CARD))).toMatchObject({
    number: '4242424242424242',
    expiryMonth: 4,
    expiryYear: year,
  });
});
