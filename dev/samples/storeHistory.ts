import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { DEFAULT_BILLING } from '../../domain/invoices/billing';
import { invoiceFor } from '../../domain/invoices/issue';
import type { Order } from '../../domain/orders/order';
import type { Organisation } from '../../domain/organisation/organisation';
import { EMPTY_ACCOUNT, type Account } from '../../domain/payments/account';
import { dayOf } from '../../domain/time/calendar';
import { addToMonth } from '../../functions/src/budgets/monthSpend';
import type { OrgStore } from '../../functions/src/common/orgStore';
import { transact, type OrgContext } from '../../functions/src/common/work';
import { invoicesOf } from '../../functions/src/invoices/invoiceStore';
import { claimNumber } from '../../functions/src/orders/counters';
import { accountRef } from '../../functions/src/payments/books';
import { commitWithoutLocks } from '../../functions/src/reports/optimistic';
import { postShares, sharesOf, type Standing } from '../../functions/src/reports/postShares';
import type { PastOrder } from './pastOrder';

const ORDERS_PER_COMMIT = 200;

/** The claim is never committed, so the number stays free. */
export const nextOrderNumber = (org: OrgStore) =>
  claimNumber(org, 'orders', org.ref.firestore.batch());

function paidOnDelivery(order: Order, organisation: Organisation) {
  const day = dayOf(order.updatedAt, organisation.timeZone);
  const account: Account = {
    ...EMPTY_ACCOUNT,
    transfers: [{ kind: 'payment', amount: order.total, day, reference: 'Bank transfer' }],
  };
  const issuedAt = order.statusAt.approved!;
  return {
    account,
    invoice: invoiceFor({ order, account, organisation, billing: DEFAULT_BILLING, issuedAt }),
  };
}

/** Writes past orders with their shipments, paid invoices, report totals and budget spend. */
export async function storeHistory(
  context: OrgContext,
  organisation: Organisation,
  history: PastOrder[],
) {
  const { db, org } = context;
  const counters = org.collection('counters');
  for (const some of chunk(history, ORDERS_PER_COMMIT)) {
    await commitWithoutLocks(org, async batch => {
      const firstInvoice = await claimNumber(org, 'invoices', batch);
      batch.set(counters.doc('invoices'), { next: firstInvoice + some.length });
      batch.set(counters.doc('orders'), { next: Number(some.at(-1)!.order.number) + 1 });

      const posted = await db.getAll(...some.map(past => sharesOf(org).doc(past.order.id)));
      const standings = some.map(({ order, destination, shipment }, index) => {
        const { account, invoice } = paidOnDelivery(order, organisation);
        batch.set(org.orders.doc(order.id), order);
        batch.set(org.destinationsOf(order.id).doc(destination.id), destination);
        batch.set(org.shipments.doc(shipment.id), shipment);
        batch.set(accountRef(org, order.id), account);
        batch.set(invoicesOf(org).doc(order.id), {
          ...invoice,
          number: `INV-${firstInvoice + index}`,
        });
        return { order, destinations: [destination], posted: posted[index] as Standing['posted'] };
      });
      await postShares(batch, org, standings);
    });
  }
  const orders = history.map(past => past.order);
  await transact(context, null, work => {
    for (const group of Object.values(groupBy(orders, each => [each.departmentId, each.month]))) {
      addToMonth(work, group[0].departmentId, group[0].month, { spent: sumBy(group, 'total') });
    }
  });
}
