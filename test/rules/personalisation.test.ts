import { expect, test } from 'vitest';
import { underRules } from './support';

const FOR_ADMINS = ['dataLists/staff', 'printFiles/cards'];
const FOR_FUNCTIONS = [
  'dataRuns/team',
  'files/portrait',
  'files/portrait/chunks/0',
  'files/portrait/usedBy/mine',
  'orders/mine/frozenArtwork/card',
];

const reps = { ownerId: 'rep', userId: 'rep', orderId: 'mine', readerIds: ['approver'] };
const { whoGets, whoWrites } = underRules(
  Object.fromEntries(['orders/mine', ...FOR_ADMINS, ...FOR_FUNCTIONS].map(path => [path, reps])),
);

test.each(FOR_ADMINS)('%s is read by admins and written by no client', async path => {
  expect(await whoGets(path)).toEqual(['admin']);
  expect(await whoWrites(path)).toEqual([]);
});

test.each(FOR_FUNCTIONS)('%s is reached only through functions, even by its owner', async path => {
  expect(await whoGets(path)).toEqual([]);
  expect(await whoWrites(path)).toEqual([]);
});
