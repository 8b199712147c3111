import range from 'lodash/range';
import { expect, test } from 'vitest';
import {
  checkDataRunCall,
  leaveOutRowsCall,
  outlineDataCall,
  saveDataListCall,
  startDataRunCall,
} from '../../../domain/personalisation/contracts';
import { fileRef } from '../../../functions/src/files/fileStore';
import { makeDataRun, readRows } from '../../../functions/src/personalisation/dataRuns';
import { personalisedLineOf } from '../../../functions/src/personalisation/frozenArtwork';
import { startPrintJob } from '../../../functions/src/personalisation/printJob';
import { refusalOf } from '../../support/inProcess';
import { republishCard, uploadAs } from '../../support/personalised';
import { companyWithCard } from './support';

const ANY_NUMBER = { minQty: 1, qtyStep: 1, unitPrice: 100 };

async function runOf(company, user, sheet: object | null, shared = {}) {
  const data = { itemId: company.card.id, sheet };
  const { match } = await company.call(user, outlineDataCall, data);
  return company.call(user, startDataRunCall, { ...data, match, shared });
}

test.concurrent('a spreadsheet is ordered only once every row has passed', async () => {
  const company = await companyWithCard();
  const { rep, manager, card } = company;
  const csv = 'Phone,Name\n2075550142,Ann Lee\n12,\n\n,#N/A\n,Zoë Müller\n';
  const all = await runOf(company, rep, await uploadAs(company, rep, 'team.csv', csv), {
    title: 'Guide',
  });
  const check = ({ id }, user = rep) =>
    company.call(user, checkDataRunCall, { itemId: card.id, dataRunId: id, fromRow: 0 });
  const order = ({ id }, qty: number, user = rep) =>
    company.submit(user, [[card, qty, { dataRunId: id }]]);

  expect((await check(all)).failing).toEqual([
    { index: 1, label: 'Row 3', reasons: ['Name: Required', 'Phone: Enter a phone number'] },
    { index: 2, label: 'Row 5', reasons: ['Name: Its formula gives #N/A'] },
  ]);
  // Checking only the good end of a run does not pass it.
  await company.call(rep, checkDataRunCall, { itemId: card.id, dataRunId: all.id, fromRow: 3 });
  expect((await refusalOf(order(all, 100))).message).toMatch(/not all passed/);

  const good = await company.call(rep, leaveOutRowsCall, { dataRunId: all.id, rows: [1, 2] });
  await check(good);
  await republishCard(company, design => (design.fields[0].maxLength = 30));
  expect((await refusalOf(order(good, 100))).message).toMatch(/today’s design/);
  expect(await check(good)).toMatchObject({ failing: [], nextRow: 2 });

  expect((await refusalOf(check(good, manager))).code).toBe('notFound');
  expect((await refusalOf(order(good, 100, manager))).message).toMatch(/expired/);
  expect(await company.canDownload(company.admin, good.fileId)).toBe(false);

  const { orderId } = await order(good, 100);
  await company.settle();
  const pages = await company.printed(orderId);
  expect(pages).toHaveLength(4);
  expect(pages[0]).toMatch(/Ann Lee\s+Guide\s+\(207\) 555-0142/);
  expect(pages[2]).toMatch(/Zoë Müller\s+Guide$/);
  expect(await company.canDownload(company.admin, good.fileId, orderId)).toBe(true);
});

test.concurrent('a dataset gives only the rows that the orderer may read', async () => {
  const company = await companyWithCard();
  const { rep, admin } = company;
  await company.addLocation({ name: 'Bay Road', storeCode: '0007', departmentId: 'north' });
  await company.addLocation({ name: 'Cove Lane', storeCode: '0099', departmentId: 'south' });
  const csv = 'Store,Name\n0042,Ann\n0099,Bob\n0007,Cy\n,Di\n';
  const sheet = await uploadAs(company, admin, 'staff.csv', csv);
  const list = { target: null, name: 'Staff', sheet, storeCodeColumn: 0, active: true };
  const { id: listId } = await company.call(admin, saveDataListCall, list);

  async function namesFrom(sourceDataset: object, prefill: object | null = null) {
    await republishCard(company, design => {
      design.sourceDataset = sourceDataset;
      design.fields[0].prefill = prefill;
    });
    const seenBy = async user =>
      (await readRows(company.context, await runOf(company, user, null)))
        .map(row => row.values.name)
        .join();
    return Promise.all([rep, admin].map(seenBy));
  }
  expect(await namesFrom({ kind: 'list', listId })).toEqual(['Ann,Cy', 'Ann,Bob,Cy,Di']);
  expect(await namesFrom({ kind: 'users' })).toEqual([
    'Maya Rep',
    'Daniel Manager,Helen Admin,Maya Rep,Priya Brand',
  ]);
  expect(await namesFrom({ kind: 'locations' }, { from: 'location', property: 'name' })).toEqual([
    'Bay Road,Harbour Street',
    'Bay Road,Cove Lane,Harbour Street',
  ]);
  const [stored] = await company.all('dataLists');
  expect(await company.canDownload(rep, stored.fileId)).toBe(false);

  const expiryOf = async ({ fileId }) =>
    (await fileRef(company.org, fileId).get()).data()!.expiresAt;
  await company.call(admin, saveDataListCall, {
    ...list,
    target: stored,
    name: 'Team',
    sheet: null,
  });
  const [renamed] = await company.all('dataLists');
  expect(await expiryOf(stored)).toBeNull();
  await company.call(admin, saveDataListCall, { ...list, target: renamed });
  const [replaced] = await company.all('dataLists');
  expect(await expiryOf(replaced)).toBeNull();
  expect(await expiryOf(stored)).not.toBeNull();
});

test.concurrent(
  'a cell picks its choice in any case, and one that is no choice is named',
  async () => {
    const company = await companyWithCard();
    const { rep, card } = company;
    await republishCard(company, design =>
      Object.assign(design.fields[0], { type: 'choice', choices: ['Café', 'Deli'] }),
    );
    const sheet = await uploadAs(company, rep, 'counters.csv', 'Name\nCAFE\nDeli\nBar');
    const run = await runOf(company, rep, sheet);
    const rows = await readRows(company.context, run);
    expect(rows.map(row => row.values.name)).toEqual(['Café', 'Deli', 'Bar']);
    const check = { itemId: card.id, dataRunId: run.id, fromRow: 0 };
    expect((await company.call(rep, checkDataRunCall, check)).failing).toEqual([
      { index: 2, label: 'Row 4', reasons: ['Name: "Bar" is not one of the choices'] },
    ]);
  },
);

test.concurrent('rows with their own copies print in proportion, one-up or imposed', async () => {
  const company = await companyWithCard({}, ANY_NUMBER);
  const { rep, card, context } = company;
  const rows = [
    { label: 'Bay', values: { name: 'Bay' }, copies: 10 },
    { label: 'Cove', values: { name: 'Cove' }, copies: 15 },
  ];
  const { run } = await makeDataRun(context, card, { name: 'Stores', ownerId: rep.id, rows });
  const uneven = await refusalOf(company.submit(rep, [[card, 24, { dataRunId: run.id }]]));
  expect(uneven.message).toMatch(/multiple of 5/);

  const { orderId } = await company.submit(rep, [[card, 25, { dataRunId: run.id }]]);
  await company.settle();
  const names = (await company.printed(orderId)).join().match(/Bay|Cove/g);
  expect(names).toEqual(['Bay', 'Bay', 'Cove', 'Cove', 'Cove']);

  const order = await company.order(orderId);
  await startPrintJob(context, personalisedLineOf(order, order.lines[0].id), { sheet: 'A4' });
  await company.settle();
  const imposed = (await company.printFilesOf(orderId)).find(file => file.sheet === 'A4');
  const sides = await company.textOf(imposed.parts[0].fileId);
  expect(sides.map(side => side.match(/Bay|Cove/g))).toEqual([names, null]);
});

test('a long run is split into parts that hold every row once, in order', async () => {
  const company = await companyWithCard({}, ANY_NUMBER);
  const { rep, card, context } = company;
  const names = range(2_510).map(number => `Guest ${number}`);
  const rows = names.map(name => ({ label: name, values: { name }, copies: 1 }));
  const { run } = await makeDataRun(context, card, { name: 'Guests', ownerId: rep.id, rows });
  const { orderId } = await company.submit(rep, [[card, names.length, { dataRunId: run.id }]]);
  await company.settle();

  const [{ parts }] = await company.printFilesOf(orderId);
  expect(parts.map(part => part.lastPiece)).toEqual([2_500, 2_510]);
  expect((await company.printed(orderId)).join().match(/Guest \d+/g)).toEqual(names);
});
