import { collection, collectionGroup, getDocs, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { MEMBERS, underRules } from './support';

const line = (id: string, more = {}) => ({
  id,
  itemId: 'poster',
  itemName: 'Poster',
  qty: 2,
  personalisation: { name: 'Maya' },
  dataRunId: null,
  addedAt: 1,
  removed: false,
  ...more,
});

const NORTH = ['rep', 'colleague', 'approver', 'admin'];
const ORDER_READERS = ['rep', 'approver', 'admin'];
const ofOrder = { orderId: 'o1' };
const everyRole = ['orderer', 'approver', 'admin'];

/** Each document that only the server writes, and who may read it. */
const SERVER_WRITTEN: [path: string, data: object, readers: string[]][] = [
  ['departments/north', { approvalChain: ['approver'] }, NORTH],
  ['departments/north/spend/2027-01', { spent: 1 }, NORTH],
  ['locations/harbour', { departmentId: 'north' }, ['rep', 'colleague', 'admin']],
  ['locations/shared', { departmentId: null }, ['southRep', 'admin']],
  ['items/poster', { active: true, visibleToRoles: everyRole }, MEMBERS],
  [
    'items/forApprovers',
    { active: true, visibleToRoles: ['approver'] },
    ['approver', 'otherApprover', 'admin'],
  ],
  ['items/inactive', { active: false, visibleToRoles: everyRole }, ['admin']],
  ['orders/o1', { userId: 'rep', readerIds: ['rep', 'approver', 'colleague'] }, ORDER_READERS],
  ['orders/o1/destinations/harbour', ofOrder, ORDER_READERS],
  ['approvalActions/a1', ofOrder, ORDER_READERS],
  ['shipments/s1', ofOrder, ORDER_READERS],
  ['activity/onOrder', ofOrder, ORDER_READERS],
  ['activity/audit', { orderId: null }, ['admin']],
  ['stockEntries/e1', ofOrder, ['admin']],
  ['stockAlerts/poster', {}, ['admin']],
  ['emailLogs/m1', { userId: 'rep' }, ['admin']],
  ['jobs/j1', {}, ['admin']],
  ['lightTurns/j1-1', {}, []],
  ['heavyTurns/j1-1', {}, []],
  ['receipts/r1', {}, []],
  ['counters/orders', {}, []],
  ['files/f1', { access: 'public', ownerId: 'rep' }, []],
  ['files/f1/chunks/0', {}, []],
  ['files/f1/usedBy/o1', {}, []],
];

const rules = underRules({
  '': { name: 'Acme' },
  'users/rep/cart/kept': line('kept'),
  'users/rep/cart/gone': line('gone', { removed: true }),
  ...Object.fromEntries(SERVER_WRITTEN),
});

test.each(SERVER_WRITTEN)('%s: who reads, lists and writes it', async (path, _, readers) => {
  const readAsItsParent = path.split('/').length > 2;
  expect(await rules.whoGets(path)).toEqual(readers);
  expect(await rules.whoLists(path.replace(/\/[^/]+$/, ''))).toEqual(
    readers.filter(person => person === 'admin' || readAsItsParent),
  );
  expect(await rules.whoWrites(path)).toEqual([]);
});

test('members read their organisation, and nobody lists or writes organisations', async () => {
  expect(await rules.whoGets('')).toEqual(MEMBERS);
  expect(await rules.whoSets('', { name: 'Mine' })).toEqual([]);
  expect(await rules.whoDeletes('')).toEqual([]);
  for (const root of ['orgs', 'rateLimits']) {
    expect(await rules.whoCan(db => getDocs(collection(db, root)))).toEqual([]);
  }
  expect(await rules.whoCan(db => getDocs(collectionGroup(db, 'orders')))).toEqual([]);
});

test('a user reads their own record, and cannot give themselves a role', async () => {
  expect(await rules.whoGets('users/rep')).toEqual(['rep', 'admin']);
  expect(await rules.whoGets('users/demotedAdmin')).toEqual(['admin', 'demotedAdmin']);
  expect(await rules.whoGets('users/disabledAdmin')).toEqual(['admin']);
  expect(await rules.whoLists('users')).toEqual(['admin']);
  expect(await rules.whoWrites('users/rep')).toEqual([]);
});

test.each([
  [
    'items',
    [where('active', '==', true), where('visibleToRoles', 'array-contains', 'orderer')],
    ['rep', 'colleague', 'southRep', 'admin'],
  ],
  ['items', [where('visibleToRoles', 'array-contains', 'orderer')], ['admin']],
  ['orders', [where('userId', '==', 'rep')], ['rep', 'admin']],
  ['orders', [where('readerIds', 'array-contains', 'approver')], ['approver', 'admin']],
  ['departments', [where('approvalChain', 'array-contains', 'approver')], ['approver', 'admin']],
  ['locations', [where('departmentId', '==', 'north')], ['rep', 'colleague', 'admin']],
  ['activity', [where('orderId', '==', 'o1')], ORDER_READERS],
  ['shipments', [where('orderId', '==', 'o1')], ORDER_READERS],
])('a filtered list of %s is open to those it concerns (%#)', async (path, filters, readers) => {
  expect(await rules.whoLists(path, ...filters)).toEqual(readers);
});

describe('a cart', () => {
  test('is read and written by its owner alone', async () => {
    expect(await rules.whoGets('users/rep/cart/kept')).toEqual(['rep']);
    expect(await rules.whoLists('users/rep/cart')).toEqual(['rep']);
    expect(await rules.whoSets('users/rep/cart/added', line('added'))).toEqual(['rep']);
    expect(await rules.whoSets('users/rep/cart/kept', line('kept', { qty: 3 }))).toEqual(['rep']);
    expect(await rules.whoSets('users/disabledAdmin/cart/added', line('added'))).toEqual([]);
  });

  test('never loses a removal mark', async () => {
    expect(await rules.whoSets('users/rep/cart/gone', line('gone'))).toEqual([]);
    expect(await rules.whoDeletes('users/rep/cart/gone')).toEqual([]);
  });

  test.each([
    ['a price', { unitPrice: 1 }],
    ['another id', { id: 'other' }],
    ['no quantity', { qty: 0 }],
    ['a fraction', { qty: 1.5 }],
    ['a long name', { itemName: 'x'.repeat(201) }],
    ['too much text', { personalisation: { name: 'x'.repeat(40_001) } }],
    ['a nested value', { personalisation: { name: { deep: 'x'.repeat(40_001) } } }],
  ])('refuses a line with %s', async (_, change) => {
    expect(await rules.whoSets('users/rep/cart/bad', line('bad', change))).toEqual([]);
  });
});
