import { where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { DAY } from '../../domain/time/durations';
import { underRules } from './support';

const now = Date.now();
const cover = (delegateId: string, fromDay: number) => ({
  delegateId,
  startsAt: now + fromDay * DAY,
  endsAt: now + (fromDay + 2) * DAY,
});
const heldBy = (holder: string) => ({ userId: 'rep', readerIds: ['rep', holder], holder });

const rules = underRules({
  'delegations/approver': cover('otherApprover', -1),
  'delegations/back': cover('otherApprover', -3),
  'delegations/leaving': cover('otherApprover', 1),
  'delegations/careless': cover('colleague', -1),
  'orders/covered': heldBy('approver'),
  'orders/ended': heldBy('back'),
  'orders/early': heldBy('leaving'),
  'orders/demoted': heldBy('careless'),
  'activity/a': { orderId: 'covered' },
  'topUpRequests/r': { userId: 'rep' },
});

test('a delegate reads the orders that they cover, only on the days and while an approver', async () => {
  expect(await rules.whoGets('orders/covered')).toEqual([
    'rep',
    'approver',
    'otherApprover',
    'admin',
  ]);
  expect(await rules.whoGets('activity/a')).toEqual(['rep', 'approver', 'otherApprover', 'admin']);
  expect(await rules.whoLists('orders', where('holder', '==', 'approver'))).toEqual([
    'otherApprover',
    'admin',
  ]);
  for (const id of ['ended', 'early', 'demoted'])
    expect(await rules.whoGets(`orders/${id}`)).toEqual(['rep', 'admin']);
});

test.each([
  ['delegations/approver', ['approver', 'otherApprover', 'admin']],
  ['topUpRequests/r', ['rep', 'admin']],
])('%s is read by those it names and written by nobody', async (path, readers) => {
  expect(await rules.whoGets(path)).toEqual(readers);
  expect(await rules.whoLists(path.split('/')[0])).toEqual(['admin']);
  expect(await rules.whoWrites(path)).toEqual([]);
});
