import { expect, test } from 'vitest';
import { underRules } from './support';

const { whoGets, whoLists, whoWrites } = underRules({
  'campaigns/spring': { name: 'Spring launch', orderId: 'placed' },
  'orders/placed': {
    userId: 'admin',
    readerIds: ['admin', 'approver'],
    holder: 'approver',
    locationId: null,
    locationIds: ['shared'],
  },
  'orders/placed/destinations/shared': { orderId: 'placed', quantities: { poster: 3 } },
  'closings/placed': { storeCount: 50 },
  'stagedOrders/waiting': { ownerId: 'admin' },
  'orders/waiting/destinations/shared': { orderId: 'waiting', quantities: { poster: 3 } },
});

test('only admins read campaigns', async () => {
  expect(await whoGets('campaigns/spring')).toEqual(['admin']);
  expect(await whoLists('campaigns')).toEqual(['admin']);
});

test('an allocation is read by its order’s approvers, and not by the staff of a store in it', async () => {
  expect(await whoGets('orders/placed')).toEqual(['approver', 'admin']);
  expect(await whoLists('orders/placed/destinations')).toEqual(['approver', 'admin']);
  expect(await whoLists('orders/waiting/destinations')).toEqual(['admin']);
});

test.each(['stagedOrders/waiting', 'closings/placed'])('only the server reads %s', async path => {
  expect(await whoGets(path)).toEqual([]);
});

test.each([
  'campaigns/spring',
  'orders/placed/destinations/shared',
  'stagedOrders/waiting',
  'closings/placed',
])('only the server writes %s', async path => {
  expect(await whoWrites(path)).toEqual([]);
});
