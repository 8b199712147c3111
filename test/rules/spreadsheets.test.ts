import { expect, test } from 'vitest';
import { underRules } from './support';

const rules = underRules({
  'imports/first': { fileName: 'stores.csv' },
  'imports/first/refusals/preview-0': { rows: [] },
});

test('only admins read imports, and nobody writes them', async () => {
  expect(await rules.whoLists('imports')).toEqual(['admin']);
  expect(await rules.whoWrites('imports/first')).toEqual([]);
});

test('refused rows are reached only through the server', async () => {
  expect(await rules.whoGets('imports/first/refusals/preview-0')).toEqual([]);
  expect(await rules.whoWrites('imports/first/refusals/preview-0')).toEqual([]);
});
