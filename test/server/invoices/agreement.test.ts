import fc from 'fast-check';
import sum from 'lodash/sum';
import { expect, it } from 'vitest';
import { byCard } from '../../../dev/payments/testCards';
import { issueInvoice } from '../../../functions/src/invoices/issue';
import { payingCompany } from '../payments/support';

const carts = fc.record({
  lines: fc.array(
    fc.record({
      qty: fc.integer({ min: 1, max: 1_000 }),
      unitPrice: fc.integer({ min: 1, max: 9_999_999 }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  shippingFee: fc.integer({ min: 1, max: 5_000 }),
  taxRate: fc.integer({ min: 0, max: 27_0000 }),
});

const halfUp = (scaled: bigint, digits: number) =>
  Number((scaled * 10n + 5n * 10n ** BigInt(digits)) / 10n ** BigInt(digits + 1));

it.concurrent.each([
  ['JPY', 0],
  ['USD', 2],
  ['KWD', 3],
])(
  'cart, order, invoice, budget and card agree to the minor unit of %s',
  async (currency, decimals) => {
    const company = await payingCompany({
      settings: { currency },
      department: { autoApproveUnder: 1e12 },
    });
    let spent = 0;
    const agree = fc.asyncProperty(carts, async ({ lines, shippingFee, taxRate }) => {
      const amounts = lines.map(line =>
        halfUp(BigInt(line.qty) * BigInt(line.unitPrice), 4 - decimals),
      );
      const net = sum(amounts) + shippingFee;
      const tax = halfUp(BigInt(net) * BigInt(taxRate), 6);
      const total = net + tax;

      await company.org.ref.update({ shippingFee, taxRate });
      const items = await Promise.all(
        lines.map(({ unitPrice }) =>
          company.addItem({ name: 'Flyer', sku: 'FL', unitPrice, stocked: false }),
        ),
      );
      const wanted = items.map((item, at): [typeof item, number] => [item, lines[at].qty]);
      expect((await company.cartInput(company.rep, wanted)).expectedTotal).toBe(total);
      const order = await company.order(
        (await company.submit(company.rep, wanted, byCard('success'))).orderId,
      );
      spent += order.total;

      const figures = { tax, lines: amounts.map(amount => ({ amount })) };
      expect(order).toMatchObject({ ...figures, total });
      expect(await issueInvoice(company.context, order)).toMatchObject({
        ...figures,
        amount: total,
        paid: total,
      });
      expect((await company.budget()).spent).toBe(spent);
    });
    await fc.assert(agree, { numRuns: 10 });
    await company.expectBooksToMatchLedger();
  },
);
