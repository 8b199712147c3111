import range from 'lodash/range';
import { expect, it } from 'vitest';
import { byCard } from '../../../dev/payments/testCards';
import type { Wanted } from '../../../dev/samples/SampleOrg';
import { DEFAULT_BILLING } from '../../../domain/invoices/billing';
import { invoicePdfCall, saveBillingCall } from '../../../domain/invoices/contracts';
import { refusalOf } from '../../support/inProcess';
import { pdfText } from '../../support/pdfReader';
import { creditUnits, payingCompany } from '../payments/support';

const NAMES = ['Łukasz Nguyễn & Søn', 'Ольга Παπαδάκη', '株式会社さくら', '김민준'];

it('prints a long invoice over pages, in any script, for its orderer and admins alone', async () => {
  const company = await payingCompany({ settings: { taxRate: 20_0000 } });
  const billTo = { name: NAMES[0], addressLines: [...NAMES.slice(1), 'شركة النور'], taxId: 'PL77' };
  await company.call(company.admin, saveBillingCall, {
    ...DEFAULT_BILLING,
    billTo,
    taxRate: 20_0000,
  });
  const wanted: Wanted = range(200).map(() => [company.poster, 2]);
  const { orderId: id } = await company.submit(company.rep, wanted, byCard('success'));
  await company.advance(id, 'inProduction');
  await creditUnits(company.context, id, 1);
  await company.settle();
  await company.org.ref.update({ name: 'Renamed since' });
  const [note] = await company.all('creditNotes');
  const requests = [
    { kind: 'invoice', id },
    { kind: 'creditNote', id: note.id },
  ] as const;

  const [pages, [creditNote]] = await Promise.all(
    [company.rep, company.admin].map(async (reader, at) => {
      const { base64 } = await company.call(reader, invoicePdfCall, requests[at]);
      return pdfText(Buffer.from(base64, 'base64'));
    }),
  );
  const whole = pages.join('\n');
  expect(whole.match(/Spring poster/g)).toHaveLength(200);
  for (const page of pages) expect(page).toContain('INV-1001');
  for (const page of pages.slice(0, -1)) expect(page).toContain('Unit price');
  for (const name of NAMES) expect(pages[0]).toContain(name);
  expect(whole).not.toMatch(/□|Renamed since/);
  expect(whole).toMatch(/Tax at 20%\s+\$800\.00\s+Total \(USD\)\s+\$4,800\.00/);
  expect(whole).toMatch(/CN-1001.*-\$12\.00.*-\$4,800\.00.*Refund.*Balance\s+\$0\.00/s);
  expect(creditNote).toMatch(/Against invoice INV-1001.*\$12\.00.*Arrived torn/s);

  const colleague = await company.addPerson('colleague', 'Sam Colleague', 'orderer');
  for (const request of requests) {
    for (const other of [colleague, company.manager]) {
      expect((await refusalOf(company.call(other, invoicePdfCall, request))).code).toBe('noAccess');
    }
  }
});
