import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { underRules } from './support';

const rules = underRules({
  '': { name: 'Acme' },
  'emailLogs/one': { userId: 'rep' },
  'jobs/one': { status: 'failed' },
  'activity/one': { orderId: null, actorId: 'rep' },
});

test.each(['passwordLinks', 'addressOwners', 'rateLimits'])('no client reaches %s', async path => {
  expect(await rules.whoCan((db, me) => getDoc(doc(db, path, me)))).toEqual([]);
  expect(await rules.whoCan(db => getDocs(collection(db, path)))).toEqual([]);
  expect(await rules.whoCan((db, me) => setDoc(doc(db, path, me), { orgId: 'acme' }))).toEqual([]);
});

test.each(['emailLogs', 'jobs', 'activity'])(
  'only admins read %s, and nobody writes',
  async path => {
    expect(await rules.whoLists(path)).toEqual(['admin']);
    expect(await rules.whoGets(`${path}/one`)).toEqual(['admin']);
    expect(await rules.whoWrites(`${path}/one`)).toEqual([]);
  },
);

test('roles and settings are written by the server alone', async () => {
  expect(await rules.whoWrites('users/rep')).toEqual([]);
  expect(await rules.whoSets('', { name: 'Mine' })).toEqual([]);
});
