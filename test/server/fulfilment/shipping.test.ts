import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import { describe, expect, test } from 'vitest';
import { answerProblemCall, reportProblemCall } from '../../../domain/deliveries/problem';
import { addressListCall } from '../../../domain/fulfilment/contracts';
import {
  closeRestCall,
  correctTrackingCall,
  markAllDeliveredCall,
  markDeliveredCall,
} from '../../../domain/shipments/contracts';
import { findDifferences } from '../../../functions/src/consistency/findDifferences';
import { readFile } from '../../../functions/src/files/fileStore';
import { tableBytes } from '../../../functions/src/spreadsheets/writing/tableBytes';
import { placeCampaign } from '../../support/campaign';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { enterOpeningStock } from '../../support/ledgeredStock';
import { previewFile, runImport } from '../../support/spreadsheets';
import { inProduction, print, ship } from './support';

const report = ({ rows }) => rows.map(row => `${row.outcome}: ${row.detail}`);

describe.concurrent('shipping from the desk', () => {
  test('a carrier’s file ships each slip once, and says what it does with every other row', async () => {
    const company = await inProcessCompany();
    await enterOpeningStock(company);
    for (const qty of [2, 3, 4, 5]) await inProduction(company, [[company.poster, qty]]);
    await company.submit(company.rep, [[company.poster, 6]]);
    const file = [
      'Customer Reference,Tracking #,Service Type,Void Indicator',
      '1001,1Z999AA10000000009,Ground,N',
      '1001,1Z999AA10000000009,Ground,Y',
      'Order 1001,1Z999AA10000000001,Ground,N',
      '1001,1z 999 aa1 00 0000 0001,Ground,N',
      '1001,1Z999AA10000000002,Ground,N',
      '#1002,794644790132,FedEx Ground,',
      '1003,7.94645E+11,FedEx Ground,',
      '1003,794644790133,Ground,',
      '1004,,,',
      '1005,1Z999AA10000000005,,',
      '9999,1Z999AA10000000006,,',
    ].join('\n');

    const preview = await previewFile(company, 'tracking', file);
    expect(report(preview)).toEqual([
      'unchanged: This label was voided',
      'unchanged: This label was voided',
      'created: UPS to 0042 · Harbour Street: 2 × Spring poster',
      'unchanged: The same as row 4',
      expect.stringMatching(/^refused: Row 4 ships all of this slip/),
      'created: FedEx to 0042 · Harbour Street: 3 × Spring poster',
      expect.stringMatching(/^refused: A spreadsheet has rounded/),
      expect.stringMatching(/^refused: This number does not show its carrier/),
      'unchanged: No tracking number yet',
      'refused: Start production on order 1005 before shipping it',
      'refused: No order has the number “9999”',
    ]);
    await preview.start();
    await company.settle({ times: 2 });
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 980, reserved: 15 });
    expect(await company.all('shipments')).toHaveLength(2);
    expect(await findDifferences(company.org)).toEqual([]);
    const mail = company.sent.find(({ subject }) => subject === 'Order 1002 has shipped')!;
    expect(mail.html).toContain('href="https://www.fedex.com/fedextrack/?trknbr=794644790132"');

    expect(report(await previewFile(company, 'tracking', file)).join()).not.toContain('created');
    const workbook = {
      name: 'x',
      headings: ['Order', 'Tracking'],
      rows: [[1003, 9.40011189922319e21]],
    };
    const rounded = await previewFile(
      company,
      'tracking',
      Buffer.from(await tableBytes(workbook, 'xlsx')),
    );
    expect(report(rounded)[0]).toMatch(/^refused: A spreadsheet has rounded/);
  });

  test('a row that is shipped by hand during the import is refused, and the others go', async () => {
    const company = await inProcessCompany();
    const first = await inProduction(company, [[company.poster, 2]]);
    await inProduction(company, [[company.poster, 3]]);
    const preview = await previewFile(
      company,
      'tracking',
      'Order,Carrier,Tracking\n1001,Van,A\n1002,Van,B',
    );
    const importId = await preview.start();
    await ship(company, first.id);
    await runImport(company, importId);
    expect(await company.all('imports')).toMatchObject([{ counts: { created: 1, refused: 1 } }]);
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 995, reserved: 0 });
  });

  test('tracking is corrected, and closing the rest gives back stock and money and delivers the order', async () => {
    const company = await inProcessCompany();
    const { admin, poster } = company;
    await enterOpeningStock(company);
    const { id: orderId } = await inProduction(company, [[poster, 8, { id: 'posters' }]]);
    const close = () =>
      company.call(admin, closeRestCall, { orderId, locationId: null, reason: 'Out of print' });
    expect((await refusalOf(close())).code).toBe('wrongState');

    const { shipmentId } = await ship(company, orderId, { quantities: { posters: 5 } });
    await company.settle();
    const tracking = { carrier: 'DHL Express', trackingNumber: '12345 67890' };
    await company.call(admin, correctTrackingCall, { shipmentId, ...tracking });
    await company.settle({ times: 2 });
    expect((await company.order(orderId)).latestTracking).toEqual(tracking);
    const mails = company.sent.filter(({ subject }) => subject.includes('shipped'));
    expect(mails.map(mail => mail.subject)).toEqual([
      'Order 1001 has shipped',
      'Order 1001 has shipped: corrected tracking',
    ]);
    expect(mails[1].text).toMatch(/Track with DHL: https:\S+tracking-id=1234567890/);

    await company.call(admin, markDeliveredCall, { shipmentId });
    expect(await close()).toMatchObject({ status: 'delivered' });
    expect((await refusalOf(close())).code).toBe('wrongState');
    await company.settle();
    expect(await company.item(poster)).toMatchObject({ stockOnHand: 995, reserved: 0 });
    expect(await company.budget()).toMatchObject({ spent: 50_00 });
    expect(await company.all('creditNotes')).toMatchObject([
      { amount: 30_00, reason: 'Out of print' },
    ]);
    expect(await findDifferences(company.org)).toEqual([]);
  });

  test('a campaign’s rows name their store by slip or by code, and one store can be closed', async () => {
    const company = await inProcessCompany();
    const { orderId } = await placeCampaign(company);
    await company.advance(orderId, 'inProduction');
    const rows = ['1001,42,A', '1001-s2,,B', '1001,,C', '1001-S3,0101,D', '1001-S4,,E', '1001,7,F'];
    const file = [
      'Carrier,Slip number,Store code,Tracking number',
      ...rows.map(row => `Van,${row}`),
    ];
    const preview = await previewFile(company, 'tracking', file.join('\n'));
    expect(report(preview)).toEqual([
      'created: Van to 0042 · Harbour Street: 3 × Spring poster',
      'created: Van to 0101 · Store 101: 3 × Spring poster, 10 × Shelf wobbler',
      expect.stringMatching(/^refused: Order 1001 goes to 3 stores/),
      'refused: Slip 1001-S3 is for 0102 · Store 102, not for store 0101',
      'refused: Order 1001 has no slip “1001-S4”',
      'refused: Order 1001 has no store with the code “7”',
    ]);
    await preview.start();
    await company.settle();

    const { id: shipmentId } = (await company.all('shipments')).find(
      each => each.locationId === 'harbour',
    );
    await company.call(company.admin, correctTrackingCall, {
      shipmentId,
      carrier: 'Van',
      trackingNumber: 'Z',
    });
    await company.call(company.admin, closeRestCall, {
      orderId,
      locationId: 'store102',
      reason: 'Shut',
    });
    await company.settle();
    expect(await company.order(orderId)).toMatchObject({
      status: 'shipped',
      openDestinations: 0,
      credited: 35_00,
    });
    const shares = await company.all('storeShares');
    expect(shares.map(share => share.inTransit[0].trackingNumber).sort()).toEqual(['B', 'Z']);
    const toRep = company.sent.filter(mail => mail.to.address === company.rep.email);
    expect(toRep.map(mail => mail.subject)).toEqual([
      'Spring launch has shipped',
      'Spring launch has shipped: corrected tracking',
    ]);
  });

  test('closing a campaign gives one credit note, even if its last store ships meanwhile', async () => {
    const company = await inProcessCompany({ department: { budgetAmount: null } });
    const { orderId } = await placeCampaign(company, { storeCount: 51 });
    await company.advance(orderId, 'inProduction');
    await ship(company, orderId);
    await company.call(company.admin, closeRestCall, { orderId, locationId: null, reason: 'Over' });
    await ship(company, orderId, { locationId: 'store150' });
    await company.settle({ times: 2 });
    expect(await company.all('creditNotes')).toMatchObject([{ amount: 49 * 35_00 }]);
    expect(await company.budget()).toMatchObject({ spent: 65_00 });
  });

  test('a campaign is delivered once, even if its last store is closed by hand meanwhile', async () => {
    const company = await inProcessCompany({ department: { budgetAmount: null } });
    const { orderId } = await placeCampaign(company, { storeCount: 51 });
    await company.advance(orderId, 'inProduction');
    await company.call(company.admin, markDeliveredCall, await ship(company, orderId));
    for (const locationId of [null, 'store150']) {
      await company.call(company.admin, closeRestCall, { orderId, locationId, reason: 'Over' });
    }
    await company.settle();
    expect(countBy(await company.all('activity'), 'title')).toMatchObject({ Delivered: 1 });
    expect(sumBy(await company.all('creditNotes'), 'amount')).toBe(50 * 35_00);
  });

  test('any admin reports for a campaign’s store, and that store hears of its replacement', async () => {
    const company = await inProcessCompany();
    const { admin, rep } = company;
    await company.org.users.doc(admin.id).update({ locationId: null });
    const { orderId } = await placeCampaign(company);
    await company.advance(orderId, 'inProduction');
    const { shipmentId } = await ship(company, orderId);
    const colleague = await company.addPerson('owen', 'Owen Admin', 'admin', { locationId: null });
    const { problemId } = await company.call(colleague, reportProblemCall, {
      shipmentId,
      kind: 'missing',
      quantities: { poster: 1 },
      comment: '',
      photoId: '',
    });
    await company.call(admin, answerProblemCall, {
      problemId,
      remedy: 'replacement',
      carrier: 'Van',
      trackingNumber: 'R',
      comment: '',
    });
    await company.settle();
    const told = company.sent
      .filter(mail => mail.text.includes('A replacement is on its way'))
      .map(mail => mail.to.address);
    expect(told).toContain(rep.email);
    expect(told).not.toContain(admin.email);
    expect(company.sent.filter(mail => mail.subject.endsWith('was answered'))).toMatchObject([
      {
        to: { address: colleague.email },
        text: expect.stringContaining('Missing at 0042 · Harbour Street: 1 × Spring poster'),
      },
    ]);
  });

  test(
    'a campaign of 520 stores is printed, shipped, closed and delivered in a few steps',
    { timeout: 180_000 },
    async () => {
      const company = await inProcessCompany({ department: { budgetAmount: null } });
      const { admin } = company;
      await company.org.items.doc(company.poster.id).update({ stockOnHand: 2_000 });
      const { orderId } = await placeCampaign(company, { storeCount: 520 });
      await company.advance(orderId, 'inProduction');
      const files = await print(company, 'packingSlips', [orderId]);
      expect(files.map(pages => pages.length)).toEqual([500, 20]);
      expect(files[1][0]).toContain('Packing slip 1001-S501');

      const { fileId } = await company.call(admin, addressListCall, {
        orderIds: [orderId],
        format: 'csv',
      });
      const [headings, ...addresses] = String((await readFile(company.context, fileId)).bytes)
        .trim()
        .split(/\r?\n/);
      expect(addresses).toHaveLength(520);
      const booked = addresses
        .slice(0, 400)
        .map((row, at) => `${row}1Z999AA1${String(at).padStart(10, '0')}`);
      await runImport(
        company,
        await (await previewFile(company, 'tracking', [headings, ...booked].join('\n'))).start(),
      );
      await company.call(admin, closeRestCall, {
        orderId,
        locationId: null,
        reason: 'Launch cut short',
      });
      await company.call(admin, markAllDeliveredCall, { orderId });
      await company.settle();

      expect(await company.order(orderId)).toMatchObject({
        status: 'delivered',
        credited: 120 * 35_00,
      });
      expect(sumBy(await company.all(`orders/${orderId}/destinations`), 'credited')).toBe(
        120 * 35_00,
      );
      expect(await company.all('creditNotes')).toMatchObject([
        { amount: 120 * 35_00, lines: [{ qty: 360 }, { qty: 1_200 }] },
      ]);
      expect(await company.all('invoices')).toMatchObject([{ credited: 120 * 35_00 }]);
      expect(await company.all('closings')).toEqual([]);
      expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 800, reserved: 0 });
      expect(countBy(await company.all('storeShares'), 'stage')).toEqual({ delivered: 400 });
      expect((await company.all('activity')).length).toBeLessThan(35);
    },
  );
});
