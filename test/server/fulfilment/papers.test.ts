import { describe, expect, test } from 'vitest';
import {
  imposeLineCall,
  oneSlipCall,
  startPaperworkCall,
} from '../../../domain/fulfilment/contracts';
import { placeCampaign } from '../../support/campaign';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { addCard } from '../../support/personalised';
import { inProduction, pagesOf, print, ship } from './support';

describe.concurrent('the desk’s papers', () => {
  test('list only what has yet to leave, summed by SKU in the order of the bins', async () => {
    const company = await inProcessCompany();
    const { admin, poster } = company;
    const [flyer, banner, card] = await Promise.all([
      company.addItem({ name: 'Flyer', sku: 'FL-1', binLocation: 'A10', unitPrice: 1_000 }),
      company.addItem({ name: 'Banner', sku: 'ZZ-1', binLocation: 'A2' }),
      addCard(company),
    ]);
    const first = await inProduction(company, [
      [flyer, 30, { id: 'flyers' }],
      [poster, 2],
    ]);
    const second = await inProduction(
      company,
      [
        [flyer, 5],
        [flyer, 7],
        [banner, 1],
        [card, 100, { personalisation: { name: 'Maya Okafor' } }],
      ],
      { note: 'Leave at the back door', neededBy: '2099-03-04' },
    );
    const cancelled = await company.submit(company.rep, [[flyer, 500]]);
    await company.advance(cancelled.orderId, 'cancelled');
    const { shipmentId } = await ship(company, first.id, { quantities: { flyers: 10 } });
    const orderIds = [first.id, second.id, first.id, cancelled.orderId];

    const [[pickList]] = await print(company, 'pickList', orderIds);
    expect(pickList).toMatch(
      /2 orders.*A2 ZZ-1 Banner 1 for 1002 1 A10 FL-1 Flyer 20 for 1001, 12 for 1002 32 PO-100 Spring poster 2 for 1001 2 Made to order.*BC-100 Business card 100 for 1002 100/,
    );

    const [tickets] = await print(company, 'jobTickets', orderIds);
    expect(tickets[0]).toContain('Flyer FL-1 Pick from stock 20');
    expect(tickets.slice(1).join()).toMatch(
      /Leave at the back door.*1002-4 Business card.*100 pieces · 3.5 × 2 in/,
    );

    const [slips] = await print(company, 'packingSlips', orderIds);
    expect(slips).toHaveLength(2);
    expect(slips[0]).toMatch(
      /Fernhill Stores Packing slip 1001.*18 Harbour Street.*Ordered Sent earlier Enclosed Flyer FL-1 30 10 20/,
    );
    expect(slips[1]).toContain('Business card BC-100 · Artwork 1002-4');
    expect(slips.join()).not.toContain('$');
    const ofShipment = { orderId: first.id, locationId: 'harbour', shipmentId };
    const [slip] = await pagesOf(company, await company.call(admin, oneSlipCall, ofShipment));
    expect(slip).toContain('Ordered To follow Enclosed Flyer FL-1 30 20 10');
    const next = await ship(company, first.id, { quantities: { flyers: 15 } });
    const ofNext = { ...ofShipment, shipmentId: next.shipmentId };
    const [nextSlip] = await pagesOf(company, await company.call(admin, oneSlipCall, ofNext));
    expect(nextSlip).toContain('Ordered Sent separately To follow Enclosed Flyer FL-1 30 10 5 15');

    const nothing = { paper: 'pickList' as const, orderIds: [cancelled.orderId] };
    expect((await refusalOf(company.call(admin, startPaperworkCall, nothing))).code).toBe(
      'wrongState',
    );
  });

  test('give a campaign one pick list and a slip for each store, and refuse a sheet that is too small', async () => {
    const company = await inProcessCompany();
    const { orderId } = await placeCampaign(company, { personalised: true });
    const impose = () =>
      company.call(company.admin, imposeLineCall, { orderId, lineId: 'own', sheet: 'A4' });
    expect((await refusalOf(impose())).code).toBe('wrongState');
    await company.advance(orderId, 'approved');
    expect((await refusalOf(impose())).message).toBe('Store poster is too large for A4');

    const [[pickList]] = await print(company, 'pickList', [orderId]);
    expect(pickList).toMatch(/Spring poster 9 for 1001 9 WB-100 Shelf wobbler 20 for 1001 20/);
    const [tickets] = await print(company, 'jobTickets', [orderId]);
    expect(tickets.join()).toContain('3 versions');
    const [slips] = await print(company, 'packingSlips', [orderId]);
    expect(slips.map(slip => /Packing slip (\S+) Ship to (\d+)/.exec(slip)!.slice(1))).toEqual([
      ['1001-S1', '0042'],
      ['1001-S2', '0101'],
      ['1001-S3', '0102'],
    ]);
    expect(slips.map(slip => slip.includes('Shelf wobbler'))).toEqual([false, true, true]);
  });
});
