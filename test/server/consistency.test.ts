import { expect, test } from 'vitest';
import { findDifferences } from '../../functions/src/consistency/findDifferences';
import { inProcessCompany } from '../support/inProcess';
import { enterOpeningStock } from '../support/ledgeredStock';

test('the data check finds nothing in sound data, and names each kind of damage', async () => {
  const company = await inProcessCompany();
  const { org, poster } = company;
  await enterOpeningStock(company);
  const { orderId } = await company.submit(company.rep, [[poster, 8]]);
  await company.settle();
  expect(await findDifferences(org)).toEqual([]);

  const { month } = await company.order(orderId);
  await org.items.doc(poster.id).update({ reserved: 7, stockOnHand: 990 });
  await org.spendOf('north').doc(month).update({ spent: 1 });
  await org.collection<any>('invoices').doc(orderId).update({ paid: 5 });
  await org.emailLogs.doc((await company.all('emailLogs'))[0].id).delete();
  await org.collection('reportTotals').doc(month).delete();

  expect(await findDifferences(org)).toEqual(
    expect.arrayContaining([
      `Item ${poster.id}, reserved: 7, but should be 8`,
      `Item ${poster.id}, free: 990, but should be 992`,
      `Department north, spent in ${month}: 1, but should be 8000`,
      'Order 1001, the invoice’s paid: 5, but should be 0',
      'Order 1001, "Order confirmed" emails: 0, but should be 1',
      `Report for ${month}, spend of department:north: 0, but should be 8000`,
    ]),
  );
});
