import { expect, test } from 'vitest';
import { underRules } from './support';

const FOR_ADMINS = {
  'templates/card': { name: 'Card', publishedVersionId: 'first' },
  'templateVersions/first': { templateId: 'card', number: 1 },
  'adminSettings/brandKit': { version: 1 },
};
const rules = underRules({ ...FOR_ADMINS, 'files/font-inter': { checkedAs: 'font' } });

test.each(Object.keys(FOR_ADMINS))('%s is read by admins and written by the server', async path => {
  expect(await rules.whoGets(path)).toEqual(['admin']);
  expect(await rules.whoLists(path.split('/')[0])).toEqual(['admin']);
  expect(await rules.whoWrites(path)).toEqual([]);
});

test('no client can mark a file as checked', async () => {
  expect(await rules.whoWrites('files/font-inter')).toEqual([]);
});
