import { where } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { MEMBERS, underRules } from './support';

const DOCUMENTS = {
  'invoices/one': { userId: 'rep', orderId: 'one', status: 'unpaid' },
  'creditNotes/one': { userId: 'rep', orderId: 'one' },
  'orders/one': { userId: 'rep', readerIds: ['rep', 'approver'], cardState: 'due' },
  'orders/one/credits/one': { amount: 1 },
  'costCentres/open': { active: true },
  'costCentres/archived': { active: false },
  'adminSettings/billing': { termsDays: 30 },
  'accounts/one': { userId: 'rep', attempts: [] },
  'paymentLeases/one': { until: 0 },
  'counters/invoices': { next: 1002 },
};

describe('the rules for money', () => {
  const { whoGets, whoLists, whoWrites } = underRules(DOCUMENTS);

  it.each(['invoices', 'creditNotes'])('open %s to their orderer and admins alone', async path => {
    expect(await whoGets(`${path}/one`)).toEqual(['rep', 'admin']);
    expect(await whoLists(path, where('userId', '==', 'rep'))).toEqual(['rep', 'admin']);
    expect(await whoLists(path, where('orderId', '==', 'one'))).toEqual(['admin']);
  });

  it('open active cost centres to members, and the billing settings to admins', async () => {
    expect(await whoLists('costCentres', where('active', '==', true))).toEqual(MEMBERS);
    expect(await whoGets('costCentres/archived')).toEqual(['admin']);
    expect(await whoGets('adminSettings/billing')).toEqual(['admin']);
  });

  it('keep card attempts from everyone', async () => {
    expect(await whoGets('accounts/one')).toEqual([]);
  });

  it('let no client write any of it', async () => {
    expect((await Promise.all(Object.keys(DOCUMENTS).map(whoWrites))).flat()).toEqual([]);
  });
});
