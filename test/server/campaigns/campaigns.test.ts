import { describe, expect, test } from 'vitest';
import { byCard } from '../../../dev/payments/testCards';
import { campaignLine, campaignSteps } from '../../../dev/samples/campaignSteps';
import { EVERY_STORE } from '../../../domain/campaigns/campaign';
import {
  deleteCampaignCall,
  reopenCampaignCall,
  stageCampaignCall,
  submitCampaignCall,
} from '../../../domain/campaigns/contracts';
import { retryDraftCall } from '../../../domain/orders/contracts';
import { STAGED_LIFE, stagedRef, sweepStaged } from '../../../functions/src/campaigns/stagedOrder';
import { stageStores } from '../../../functions/src/campaigns/stageStores';
import { readFile } from '../../../functions/src/files/fileStore';
import { addStorePoster, placeCampaign } from '../../support/campaign';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { pdfText } from '../../support/pdfReader';
import { payingCompany } from '../payments/support';

/** A draft of six posters each for Harbour Street and Mill Road, which costs 120.00. */
async function withDraft(options = {}) {
  const company = await inProcessCompany(options);
  await company.addLocation({ id: 'mill', name: 'Mill Road', storeCode: '9' });
  const steps = campaignSteps(company, company.admin);
  const lines = [campaignLine(company.poster, 6)];
  const submit = (staged, requestId?: string) =>
    company.call(company.admin, submitCampaignCall, staged, requestId);
  const destinations = ({ orderId }) => company.all(`orders/${orderId}/destinations`);
  return { company, steps, lines, submit, destinations, draft: await steps.save({ lines }) };
}

describe.concurrent('a campaign', () => {
  test('is one order: approved, reserved and invoiced once, and given back whole', async () => {
    const company = await inProcessCompany({
      settings: { shippingFee: 4_00, freeShippingOver: 35_00, taxRate: 8_8750 },
    });
    const { orderId, campaignId, wobbler } = await placeCampaign(company);
    expect(await company.order(orderId)).toMatchObject({
      status: 'pendingApproval',
      campaign: { id: campaignId, name: 'Spring launch' },
      locationId: null,
      locationIds: ['harbour', 'store101', 'store102'],
      openDestinations: 3,
      subtotal: 100_00,
      shipping: 4_00,
      tax: 9_23,
    });
    expect(await company.all(`orders/${orderId}/destinations`)).toMatchObject([
      { quantities: { poster: 3 }, value: 37_02 },
      { quantities: { poster: 3, wobbler: 10 }, value: 38_10 },
      { quantities: { poster: 3, wobbler: 10 }, value: 38_11 },
    ]);

    await company.advance(orderId, 'approved');
    await company.settle();
    expect(await company.budget()).toMatchObject({ spent: 113_23, awaiting: 0 });
    expect(await company.item(wobbler)).toMatchObject({ stockOnHand: 99_980, reserved: 20 });
    expect(await company.all('invoices')).toMatchObject([
      { amount: 113_23, locationName: '3 stores' },
    ]);
    expect(company.sent.find(mail => /confirmed/.test(mail.subject))?.text).toContain('3 stores');
    const onCampaign = contract => company.call(company.admin, contract, { campaignId });
    expect((await refusalOf(onCampaign(reopenCampaignCall))).message).toContain('still stands');
    expect((await refusalOf(onCampaign(deleteCampaignCall))).message).toContain('submitted');

    await company.advance(orderId, 'cancelled');
    await company.settle();
    expect(await company.budget()).toMatchObject({ spent: 0 });
    expect(await company.item(wobbler)).toMatchObject({ stockOnHand: 100_000, reserved: 0 });
    expect(await company.all('invoices')).toMatchObject([{ status: 'void' }]);

    await onCampaign(reopenCampaignCall);
    const again = await campaignSteps(company, company.admin).submit({
      id: campaignId,
      version: 2,
    });
    expect(again.orderId).not.toBe(orderId);
    expect(await company.budget()).toMatchObject({ awaiting: 113_23 });
  });

  test('is charged to its paying department, whose budget and chain apply', async () => {
    const { company, steps, lines } = await withDraft();
    const payer = { id: 'retail', name: 'Retail', budgetAmount: 90_00 };
    await company.addDepartment(payer, [company.brand]);
    const draft = await steps.save({ lines, departmentId: 'retail' });
    expect((await refusalOf(steps.submit(draft))).message).toBe('Over budget by 30');

    await company.addDepartment({ ...payer, budgetAmount: 120_00 }, [company.brand]);
    await steps.submit(draft);
    expect(await company.all('orders')).toMatchObject([
      { departmentId: 'retail', holder: company.brand.id },
    ]);
    expect(await company.budget()).toMatchObject({ awaiting: 0 });
  });

  test('can be paid by card, and submitted again after a decline', async () => {
    const company = await payingCompany();
    const steps = campaignSteps(company, company.admin);
    const { id } = await steps.save({ lines: [campaignLine(company.poster, 6)] });
    const pay = async (version: number, card) =>
      company.call(company.admin, submitCampaignCall, {
        ...(await steps.stage({ id, version })),
        ...byCard(card),
      });
    const { message, data } = await refusalOf(pay(1, 'decline'));
    expect(message).toBe('Payment declined');
    expect(await company.item(company.poster)).toMatchObject({ reserved: 0 });

    await company.advance(String(data.orderId), 'cancelled');
    await company.call(company.admin, reopenCampaignCall, { campaignId: id });
    const { orderId } = await pay(2, 'success');
    await company.settle();
    expect(await company.invoice(orderId)).toMatchObject({ amount: 60_00, status: 'paid' });
    await company.expectBooksToMatchLedger();
  });

  test('is retried after a decline as the same order, unless its prices, stores or submitter’s role have changed', async () => {
    const company = await payingCompany();
    await company.addLocation({ id: 'mill', name: 'Mill Road', storeCode: '9' });
    await company.addDepartment({ id: 'retail', name: 'Retail', autoApproveUnder: 500_00 });
    const steps = campaignSteps(company, company.admin);
    const draft = await steps.save({
      departmentId: 'retail',
      lines: [campaignLine(company.poster, 6)],
    });
    const staged = await steps.stage(draft);
    const pay = (contract, card) =>
      company.call(company.admin, contract, { ...staged, ...byCard(card) });
    await refusalOf(pay(submitCampaignCall, 'decline'));
    expect((await refusalOf(pay(retryDraftCall, 'decline'))).message).toBe('Payment declined');

    await company.org.ref.update({ shippingFee: 1_00 });
    expect((await refusalOf(pay(retryDraftCall, 'success'))).message).toContain('Edit again');
    await company.org.ref.update({ shippingFee: 0 });

    const mill = company.org.locations.doc('mill');
    await mill.update({ active: false });
    expect((await refusalOf(pay(retryDraftCall, 'success'))).message).toContain(
      'Mill Road is archived',
    );
    await mill.update({ active: true });

    const submitter = company.org.users.doc(company.admin.id);
    await submitter.update({ role: 'orderer' });
    const asOrderer = company.call({ ...company.admin, role: 'orderer' }, retryDraftCall, {
      ...staged,
      ...byCard('success'),
    });
    expect((await refusalOf(asOrderer)).code).toBe('noAccess');
    await submitter.update({ role: 'admin' });

    await pay(retryDraftCall, 'success');
    await company.settle();
    expect(await company.all('orders')).toMatchObject([
      {
        status: 'approved',
        departmentId: 'retail',
        campaign: { id: draft.id },
        openDestinations: 2,
      },
    ]);
    expect(await company.invoice(staged.orderId)).toMatchObject({ amount: 120_00, status: 'paid' });
    expect(await company.item(company.poster)).toMatchObject({ reserved: 12 });
    // Shares are rewritten one at a time, so their keys must sort with those already stored.
    const sortKeys = (await company.all('storeShares')).map(share => share.sortKey);
    expect(sortKeys.sort()).toEqual(['0042 · harbour street', '9 · mill road']);
    await company.expectBooksToMatchLedger();
  });

  test('prints each store’s own artwork in store order, and names a store that fails', async () => {
    const { company, steps } = await withDraft();
    const tooLong = 'The Shops at Riverside Commons and Marina';
    await company.addLocation({ id: 'long', name: tooLong, storeCode: '77' });
    const own = { personalisation: { headline: 'Sale' }, overrides: { harbour: 2 } };
    const lines = [campaignLine(await addStorePoster(company), 1, own)];
    const draft = await steps.save({ lines });
    expect((await refusalOf(steps.submit(draft))).message).toContain(
      `77 · ${tooLong} (Store: Use at most 40 characters)`,
    );
    expect(await company.all('stagedOrders')).toEqual([]);

    const stores = { ...EVERY_STORE, leftOutIds: ['long'] };
    await steps.submit(await steps.save({ lines, stores }, draft));
    await company.org.locations.doc('mill').update({ name: 'Renamed' });
    await company.settle();
    const [{ parts }] = await company.all('printFiles');
    const pages = await pdfText((await readFile(company.context, parts[0].fileId)).bytes);
    expect(pages.map(text => /Mill Road|Harbour Street/.exec(text)?.[0])).toEqual([
      'Mill Road',
      'Harbour Street',
      'Harbour Street',
    ]);
  });

  test('is placed once, however often it is staged or sent', async () => {
    const { company, steps, draft, submit, destinations } = await withDraft();
    const [first, second] = [await steps.stage(draft), await steps.stage(draft)];
    expect(await submit(first, 'once')).toEqual(await submit(first, 'once'));
    expect((await refusalOf(submit(first))).code).toBe('stale');
    expect((await refusalOf(submit(second))).message).toContain('already been submitted');
    expect((await refusalOf(steps.save({}, draft))).message).toContain('already been submitted');
    expect(await company.all('orders')).toHaveLength(1);

    expect(await company.all('stagedOrders')).toMatchObject([{ id: second.orderId }]);
    await sweepStaged(company.context, first.orderId);
    await sweepStaged(company.context, second.orderId);
    expect((await destinations(first)).map(each => each.expiresAt)).toEqual([undefined, undefined]);
    expect(await destinations(second)).toEqual([]);
  });

  test('orders nothing if it is unfinished, lapsed, or no longer what was seen', async () => {
    const { company, steps, draft, lines, submit } = await withDraft();
    const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;
    expect(await codeOf(steps.stage(draft, 119_00))).toBe('priceChanged');

    const seen = { expectedTotal: 120_00, paymentMethod: 'budget' } as const;
    const { orderId } = await company.call(company.admin, stageCampaignCall, {
      ...seen,
      target: draft,
    });
    const staged = { ...seen, orderId };
    expect(await codeOf(submit(staged))).toBe('wrongState');
    await steps.finishStaging(orderId);

    const poster = company.org.items.doc(company.poster.id);
    await poster.update({ unitPrice: 110_000 });
    expect(await codeOf(submit(staged))).toBe('priceChanged');
    await poster.update({ unitPrice: 100_000, stockOnHand: 11 });
    expect(await codeOf(submit(staged))).toBe('outOfStock');
    await poster.update({ stockOnHand: 12 });

    const colleague = await company.addPerson('owen', 'Owen Admin', 'admin');
    expect(await codeOf(company.call(colleague, submitCampaignCall, staged))).toBe('noAccess');
    company.now = Date.now() + STAGED_LIFE;
    expect(await codeOf(submit(staged))).toBe('stale');
    company.now = null;
    await steps.save({ lines, name: 'Summer launch' }, draft);
    expect(await codeOf(submit(staged))).toBe('stale');

    expect(await company.all('orders')).toEqual([]);
    expect(await company.budget()).toMatchObject({ spent: 0, awaiting: 0 });
  });

  test('staged a second time after a crash, it keeps no store from the first', async () => {
    const { company, steps, draft, submit, destinations } = await withDraft();
    const staged = await steps.stage(draft);
    await company.org.locations.doc('mill').update({ active: false });
    await company.addLocation({ id: 'lake', name: 'Lakeside', storeCode: '63' });
    await stageStores(
      company.context,
      (await stagedRef(company.org, staged.orderId).get()).data()!,
    );
    await submit(staged);
    expect((await destinations(staged)).map(({ id }) => id)).toEqual(['harbour', 'lake']);
  });

  test('needs a date, a payer and something to send only when it is submitted', async () => {
    const { steps, lines } = await withDraft();
    const refusalFor = async fields =>
      (await refusalOf(steps.submit(await steps.save({ lines, ...fields })))).message;
    expect(await refusalFor({ inStoreOn: '2001-01-01' })).toContain('in-store date');
    expect(await refusalFor({ departmentId: null })).toContain('paying department');
    expect(await refusalFor({ lines: [] })).toBe('No store gets anything yet');
  });
});
