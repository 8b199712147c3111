import { where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { underRules } from './support';

const rules = underRules({
  'orders/o1': { userId: 'rep', readerIds: ['rep', 'approver'] },
  'deliveryProblems/p1': { orderId: 'o1' },
  'storeShares/theirs': { orderId: 'o1', locationId: 'shared' },
  'storeShares/another': { orderId: 'o1', locationId: 'harbour' },
});

test.each([
  ['deliveryProblems/p1', ['rep', 'approver', 'admin']],
  ['storeShares/theirs', ['southRep', 'admin']],
  ['storeShares/another', ['admin']],
])('%s is read by those it concerns and written by nobody', async (path, readers) => {
  expect(await rules.whoGets(path)).toEqual(readers);
  expect(await rules.whoLists(path.split('/')[0])).toEqual(['admin']);
  expect(await rules.whoWrites(path)).toEqual([]);
});

test('staff list their own location’s shares, which does not open the order to them', async () => {
  expect(await rules.whoLists('storeShares', where('locationId', '==', 'shared'))).toEqual([
    'southRep',
    'admin',
  ]);
  expect(await rules.whoGets('orders/o1')).not.toContain('southRep');
});
