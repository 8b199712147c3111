import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { expect, it } from 'vitest';
import { byCard, type TestCard } from '../../../dev/payments/testCards';
import { decideApprovalCall } from '../../../domain/approvals/contracts';
import { retryJobCall } from '../../../domain/jobs/job';
import { cancelOrderCall, submitOrderCall } from '../../../domain/orders/contracts';
import { payInvoiceCall } from '../../../domain/payments/contracts';
import { refusalOf } from '../../support/inProcess';
import { faultyServer } from './faultyServer';
import { payingCompany, paymentOf } from './support';

async function stage(failAt: number) {
  const company = await payingCompany();
  const server = faultyServer(company, failAt);
  async function submit(posters: number, card: TestCard): Promise<string> {
    const input = await company.cartInput(company.rep, [[company.poster, posters]], byCard(card));
    return (await server.call(company.rep, submitOrderCall, input)).orderId;
  }
  return { ...server, company, submit };
}

interface Journey {
  run: (stage: Stage) => Promise<void>;
  ledger: { captured: number; refunded: number }[];
  invoices: object[];
  creditNotes: object[];
}
type Stage = Awaited<ReturnType<typeof stage>>;

const JOURNEYS: Record<string, Journey> = {
  'charged, then cancelled': {
    async run({ company, submit, call }) {
      const orderId = await submit(8, 'success');
      await call(company.rep, cancelOrderCall, { orderId, reason: '' });
    },
    ledger: [{ captured: 80_00, refunded: 80_00 }],
    invoices: [{ number: 'INV-1001', status: 'paid', balance: 0 }],
    creditNotes: [{ number: 'CN-1001', amount: 80_00 }],
  },
  'held, then rejected': {
    async run({ company, submit, call }) {
      const orderId = await submit(30, 'success');
      await call(company.manager, decideApprovalCall, {
        orderId,
        step: 0,
        decision: 'reject',
        comment: 'No',
      });
    },
    ledger: [{ captured: 0, refunded: 0 }],
    invoices: [],
    creditNotes: [],
  },
  'invoiced, then paid': {
    async run({ company, call, settle }) {
      const { orderId } = await company.submit(company.rep, [[company.poster, 8]]);
      await settle();
      await call(
        company.rep,
        payInvoiceCall,
        paymentOf({ id: orderId, balance: 80_00 }, 'success'),
      );
    },
    ledger: [{ captured: 80_00, refunded: 0 }],
    invoices: [{ number: 'INV-1001', status: 'paid', balance: 0 }],
    creditNotes: [],
  },
};

async function trial({ run, ...expected }: Journey, failAt: number) {
  const staged = await stage(failAt);
  const { company, crossings } = staged;
  await run(staged);
  await staged.settle();
  const [ledger, invoices, creditNotes] = await Promise.all([
    company.ledger(),
    company.all('invoices'),
    company.all('creditNotes'),
  ]);
  const where = `failing at ${failAt}: ${crossings[failAt - 1]}`;
  expect({ ledger, invoices, creditNotes }, where).toMatchObject(expected);
  await company.expectBooksToMatchLedger();
  return crossings;
}

it.each(Object.keys(JOURNEYS))('%s: the books match the ledger wherever it fails', async name => {
  const crossings = await trial(JOURNEYS[name], 0);
  expect(crossings).toContain('after authorise');
  for (const some of chunk(range(1, crossings.length + 1), 16)) {
    await Promise.all(some.map(failAt => trial(JOURNEYS[name], failAt)));
  }
});

it('finishes a payment that the app gave up on, once the gateway is back', async () => {
  const company = await payingCompany();
  const gateway = company.context.gateway!;
  const { authorise } = gateway;
  gateway.authorise = () => Promise.reject(new Error('Timed out'));
  company.context.clock.wait = async () => {};
  const refusal = await refusalOf(
    company.submit(company.rep, [[company.poster, 8]], byCard('success')),
  );
  expect(refusal.retryable).toBe(true);
  await company.settle();
  const [job] = await company.all('jobs');
  expect(job).toMatchObject({ title: 'Payment for order 1001', status: 'failed' });

  gateway.authorise = authorise;
  const { orderId } = job.state;
  await company.org
    .collection('paymentLeases')
    .doc(orderId)
    .set({ until: Date.now() - 1 });
  await company.call(company.admin, retryJobCall, { jobId: job.id });
  await company.settle();
  expect(await company.order(orderId)).toMatchObject({ status: 'approved', cardState: 'paid' });
  await company.expectBooksToMatchLedger();
});

it.each(['authorise', 'capture'] as const)(
  'cancelling during %s leaves the payer whole',
  async during => {
    const company = await payingCompany();
    const invoice = await company.invoiced(8);
    const gateway = company.context.gateway!;
    const send = gateway[during];
    gateway[during] = async (request: any) => {
      await company.advance(invoice.id, 'cancelled');
      return send(request);
    };
    await Promise.allSettled([company.pay(invoice, 'success')]);
    await company.settle();

    const taken = during === 'capture' ? 80_00 : 0;
    expect(await company.ledger()).toMatchObject([{ held: 0, captured: taken, refunded: taken }]);
    expect(await company.invoice(invoice.id)).toMatchObject({
      status: taken ? 'paid' : 'void',
      credited: taken,
    });
    await company.expectBooksToMatchLedger();
  },
);
