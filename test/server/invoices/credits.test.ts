import { describe, expect, test } from 'vitest';
import { answerProblemCall, reportProblemCall } from '../../../domain/deliveries/problem';
import { addShipmentCall, closeRestCall } from '../../../domain/shipments/contracts';
import { placeCampaign } from '../../support/campaign';
import { inProcessCompany } from '../../support/inProcess';

const tracking = { carrier: 'UPS', trackingNumber: '1Z' };

describe.concurrent('a credit', () => {
  test('gives back the shipping of a store that was sent nothing, and of no other', async () => {
    const company = await inProcessCompany({ settings: { shippingFee: 5_00, taxRate: 10_0000 } });
    const { admin } = company;
    const { orderId } = await placeCampaign(company);
    await company.advance(orderId, 'inProduction');
    const ship = (locationId, quantities) =>
      company.call(admin, addShipmentCall, { orderId, locationId, quantities, ...tracking });
    await ship('harbour', null);
    await ship('store101', { poster: 3 });
    await company.call(admin, closeRestCall, { orderId, locationId: null, reason: 'Closed down' });
    await company.settle();

    expect(await company.all(`orders/${orderId}/destinations`)).toMatchObject([
      { id: 'harbour', value: 38_50, credited: 0 },
      { id: 'store101', value: 44_00, credited: 5_50 },
      { id: 'store102', value: 44_00, credited: 44_00 },
    ]);
    expect(await company.all('creditNotes')).toMatchObject([
      { subtotal: 40_00, shipping: 5_00, tax: 4_50, amount: 49_50 },
    ]);
    expect((await company.budget()).spent).toBe(77_00);
  });

  test('of pieces that cost nothing still takes them out of the reports', async () => {
    const company = await inProcessCompany();
    const { rep, admin } = company;
    const leaflet = await company.addItem({ name: 'Leaflet', sku: 'LF-100', unitPrice: 0 });
    const { orderId } = await company.submit(rep, [[leaflet, 8]]);
    const [line] = (await company.advance(orderId, 'delivered')).lines;
    const [{ id: shipmentId }] = await company.all('shipments');
    const { problemId } = await company.call(rep, reportProblemCall, {
      shipmentId,
      kind: 'missing',
      quantities: { [line.id]: 3 },
      comment: '',
      photoId: '',
    });
    await company.settle();
    const answer = { problemId, remedy: 'credit', comment: '', ...tracking } as const;
    await company.call(admin, answerProblemCall, answer);
    await company.settle();

    const [{ rowsJson }] = await company.all('reportShares');
    expect(JSON.parse(rowsJson)).toContainEqual([`item:${leaflet.id}`, 0, 1, 5]);
  });
});
