import { where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { underRules } from './support';

const rules = underRules({
  'reportTotals/2027-01': { book: '2027-01', rowsJson: '[]', contents: [''], revision: 1 },
  'reportShares/order': { day: '2027-01-07', spent: 100, rowsJson: '[]' },
});

test('only the organisation’s own active admins read its totals', async () => {
  expect(await rules.whoGets('reportTotals/2027-01')).toEqual(['admin']);
  expect(await rules.whoLists('reportTotals', where('book', 'in', ['2027-01']))).toEqual(['admin']);
});

test('no client writes totals, or touches the record of what they hold', async () => {
  expect(await rules.whoWrites('reportTotals/2027-01')).toEqual([]);
  expect(await rules.whoWrites('reportShares/order')).toEqual([]);
  expect(await rules.whoGets('reportShares/order')).toEqual([]);
});
