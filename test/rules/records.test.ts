import { expect, test } from 'vitest';
import { MEMBERS, underRules } from './support';

const FOR_ADMINS = {
  'topUps/first': { departmentId: 'north', amount: 100 },
  'adminSettings/storeAttributes': { attributes: [] },
  'stockEntries/first': { itemId: 'poster' },
  'stockAlerts/poster': { itemId: 'poster', resolved: false },
};
const rules = underRules({ ...FOR_ADMINS, 'withdrawals/poster': { id: 'poster', updatedAt: 1 } });

test.each(Object.keys(FOR_ADMINS))('only admins read %s, and nobody writes it', async path => {
  expect(await rules.whoGets(path)).toEqual(['admin']);
  expect(await rules.whoWrites(path)).toEqual([]);
});

test('members read withdrawals, and nobody writes them', async () => {
  expect(await rules.whoLists('withdrawals')).toEqual(MEMBERS);
  expect(await rules.whoWrites('withdrawals/poster')).toEqual([]);
});
