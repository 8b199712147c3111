import { expect, test } from 'vitest';
import { queuedOf } from '../../../src/modules/fulfilment/services/queued';

const orders: any = ['2030-01-01', '2030-01-02', '2030-01-03', null].map((neededBy, at) => ({
  number: String(1001 + at),
  neededBy,
  lines: [],
}));
const seen = (hasMore: boolean, more = {}) =>
  queuedOf({ orders, depth: 2, hasMore }, { size: 900, search: '', today: '2030-02-01', ...more });

test('a queue that was read whole is listed and counted from its rows', () => {
  expect(seen(false)).toEqual({ orders, reach: null, count: '4', lateCount: '3' });
});

test('a longer one lists only as far as it is sure of the order, and marks partial counts', () => {
  expect(seen(true)).toEqual({
    orders: orders.slice(0, 2),
    reach: 2,
    count: '900',
    lateCount: '2+',
  });
  expect(seen(true, { size: undefined }).count).toBe('2+');
  expect(seen(true, { search: '1002' }).count).toBe('1+');
});
