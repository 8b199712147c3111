import { saveBillingCall } from '../../domain/invoices/contracts';
import { saveCostCentreCall } from '../../domain/payments/contracts';
import { PAYMENT_METHODS } from '../../domain/payments/paymentMethod';
import { DAY } from '../../domain/time/durations';
import { byCard } from '../payments/testCards';
import { advanceOrder } from './advanceOrder';
import type { Wanted } from './SampleOrg';
import type { SeededCompany } from './SeededCompany';

const COST_CENTRES = [
  ['4100', 'Retail marketing'],
  ['4200', 'Store openings'],
  ['4300', 'Events and sponsorship'],
  ['5100', 'Recruitment'],
];

async function setUpBilling({ company, sample, people: { admin } }: SeededCompany) {
  const { name, taxRate = 0 } = company.settings;
  const addressLines = company.stores[0].slice(3);
  await sample.org.ref.update({ allowedPayments: [...PAYMENT_METHODS] });
  await sample.call(admin, saveBillingCall, {
    version: 0,
    taxRate,
    termsDays: 14,
    seller: { name: `${name} Print Services`, addressLines, taxId: '123456789' },
    billTo: {
      name: `${name} Retail`,
      addressLines: ['Accounts payable', ...addressLines],
      taxId: '',
    },
    paymentInstructions: 'Pay by transfer to account 00012345, quoting the invoice number.',
  });
  const ids = [];
  for (const [code, name] of COST_CENTRES) {
    const fields = { target: null, code, name, active: true };
    ids.push((await sample.call(admin, saveCostCentreCall, fields)).id);
  }
  return ids;
}

/** Allows every method, and places an order by cost centre, one by card and one that is declined. */
export async function seedBilling(seeded: SeededCompany) {
  const { sample, people, items } = seeded;
  const startedAt = sample.now;
  const [costCentreId] = await setUpBilling(seeded);
  const item = items.find(
    each => each.visibleToRoles.includes('orderer') && each.stockOnHand > 3 * each.reorderPoint,
  )!;
  const wanted: Wanted = [[item, item.minQty + item.qtyStep]];
  const submit = (daysAgo: number, payment: object) => {
    sample.now = Date.now() - daysAgo * DAY;
    return sample.submit(people.rep, wanted, payment);
  };

  const charged = await submit(28, { paymentMethod: 'costCentre', costCentreId });
  await advanceOrder(sample, people.admin, charged.orderId, 'delivered');
  const paid = await submit(26, byCard('success'));
  await advanceOrder(sample, people.admin, paid.orderId, 'delivered');
  await submit(1, byCard('decline')).catch(error => {
    if (error.code !== 'paymentDeclined') throw error;
  });
  sample.now = startedAt;
}
