import { afterEach, expect, test, vi } from 'vitest';
import { byCard } from '../../../dev/payments/testCards';
import { startUploadCall } from '../../../domain/files/contracts';
import { exportInvoicesCall } from '../../../domain/invoices/contracts';
import { LIMITS } from '../../../domain/limits';
import { retryDraftCall } from '../../../domain/orders/contracts';
import { exportTableCall } from '../../../domain/spreadsheets/contracts';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

// No schema shows these limits, since they count what is stored. Each is lowered to be in reach.
const lower = (limit: keyof typeof LIMITS, to: number) =>
  vi.spyOn(LIMITS, limit, 'get').mockReturnValue(to as never);

afterEach(() => vi.restoreAllMocks());

test.each([
  { contract: startUploadCall, input: { name: 'a.csv', size: 1 } },
  {
    contract: exportTableCall,
    input: { table: { name: 'A', headings: ['A'], rows: [] }, format: 'csv' },
  },
])('$contract.name is rationed by user and hour', async ({ contract, input }) => {
  lower('uploadsPerHour', 2);
  const company = await inProcessCompany();
  const send = (user = company.rep) => company.call(user, contract, input as never);

  company.now = Date.UTC(2030, 0, 1, 9, 59);
  for (const user of [company.rep, company.rep, company.admin]) await send(user);
  expect((await refusalOf(send())).message).toMatch(/at most 2 files an hour/);
  company.now = Date.UTC(2030, 0, 1, 10);
  expect(await send()).toHaveProperty('fileId');
});

test('cards can be tried only so often for one order', async () => {
  lower('cardAttemptsPerOrder', 2);
  const company = await inProcessCompany({ settings: { allowedPayments: ['card'] } });
  await refusalOf(company.submit(company.rep, [[company.poster, 1]], byCard('decline')));
  const [{ id: orderId, total: expectedTotal }] = await company.all('orders');
  const retry = () =>
    refusalOf(
      company.call(company.rep, retryDraftCall, { orderId, expectedTotal, ...byCard('decline') }),
    );

  expect((await retry()).code).toBe('paymentDeclined');
  expect((await retry()).message).toMatch(/at most 2 times/);
});

test('an export holds only so many invoices', async () => {
  const company = await inProcessCompany();
  for (const qty of [1, 2]) await company.submit(company.rep, [[company.poster, qty]]);
  await company.settle();
  const exportAll = () =>
    company.call(company.admin, exportInvoicesCall, {
      from: '2000-01-01',
      to: '2999-01-01',
      by: 'department',
      totalsOnly: false,
      format: 'csv',
    });

  lower('invoicesExported', 2);
  expect(await exportAll()).toHaveProperty('fileId');
  lower('invoicesExported', 1);
  expect((await refusalOf(exportAll())).code).toBe('overLimit');
});
