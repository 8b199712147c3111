import { describe, expect, test } from 'vitest';
import {
  answerProblemCall,
  confirmReceiptCall,
  reportProblemCall,
} from '../../../domain/deliveries/problem';
import { markInstalledCall } from '../../../domain/rollout/storeShare';
import { addShipmentCall } from '../../../domain/shipments/contracts';
import { placeCampaign } from '../../support/campaign';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

describe.concurrent('deliveries', () => {
  test('only the orderer reports, and no more pieces than were sent', async () => {
    const company = await inProcessCompany();
    const { rep, admin, poster } = company;
    const { orderId } = await company.submit(rep, [[poster, 8]]);
    const [line] = (await company.advance(orderId, 'delivered')).lines;
    const [{ id: shipmentId }] = await company.all('shipments');
    const report = (qty, more = {}, user = rep) =>
      company.call(user, reportProblemCall, {
        shipmentId,
        kind: 'missing',
        quantities: { [line.id]: qty },
        comment: '',
        photoId: '',
        ...more,
      });
    const answer = ({ problemId }, remedy) =>
      company.call(admin, answerProblemCall, {
        problemId,
        remedy,
        carrier: 'UPS',
        trackingNumber: '2Z',
        comment: 'Sorry',
      });

    expect((await refusalOf(report(1, {}, company.manager))).code).toBe('noAccess');
    expect((await refusalOf(report(1, { kind: 'damaged' }))).fields).toEqual({
      photoId: 'Add a photo of the damage',
    });
    expect((await refusalOf(report(1, { photoId: 'not-mine' }))).fields).toHaveProperty('photoId');
    const [five, three] = [await report(5), await report(3)];
    expect((await refusalOf(report(1))).message).toBe('At most 0 more can be reported');

    await answer(five, 'replacement');
    expect(await company.item(poster)).toMatchObject({ stockOnHand: 987, reserved: 0 });
    expect((await company.budget()).spent).toBe(80_00);
    expect((await refusalOf(answer(five, 'credit'))).message).toBe(
      'Helen Admin has already answered',
    );
    await answer(three, 'credit');
    expect((await company.budget()).spent).toBe(50_00);
    expect((await company.order(orderId)).status).toBe('delivered');
  });

  test('a store hears of and acts on its own share of a campaign alone', async () => {
    const company = await inProcessCompany();
    const { orderId, stores } = await placeCampaign(company);
    const locationId = stores[1].id;
    const clerk = await company.addPerson('clerk', 'Cal Clerk', 'orderer', { locationId });
    await company.advance(orderId, 'inProduction');
    const parcel = { orderId, locationId, carrier: 'UPS', trackingNumber: '1Z', quantities: null };
    const { shipmentId } = await company.call(company.admin, addShipmentCall, parcel);
    await company.settle({ times: 2 });

    const shares = async () => (await company.all('storeShares')).map(share => share.stage).sort();
    expect(await shares()).toEqual(['preparing', 'preparing', 'shipped']);
    const announced = company.sent.filter(email => email.subject === 'Spring launch has shipped');
    expect(announced.map(email => email.to.name)).toEqual(['Cal Clerk']);

    expect(
      (await refusalOf(company.call(company.rep, confirmReceiptCall, { shipmentId }))).code,
    ).toBe('noAccess');
    expect(
      (await refusalOf(company.call(clerk, markInstalledCall, { orderId, photoId: 'p' }))).code,
    ).toBe('wrongState');
    await company.call(clerk, confirmReceiptCall, { shipmentId });
    expect(await shares()).toEqual(['delivered', 'preparing', 'preparing']);
  });

  test('stores see a campaign only while it stands approved', async () => {
    const company = await inProcessCompany();
    const { orderId } = await placeCampaign(company);
    for (const [status, count] of [
      ['pendingApproval', 0],
      ['approved', 3],
      ['cancelled', 0],
    ] as const) {
      await company.advance(orderId, status);
      await company.settle();
      expect(await company.all('storeShares')).toHaveLength(count);
    }
  });
});
