import { describe, expect, test } from 'vitest';
import { downloadPartCall } from '../../../domain/files/contracts';
import { retryJobCall } from '../../../domain/jobs/job';
import { saveLocationCall, saveStoreAttributeCall } from '../../../domain/locations/contracts';
import { outlineListCall } from '../../../domain/personalisation/contracts';
import {
  exportRecordsCall,
  listImportColumnsCall,
  listImportKindsCall,
  listRefusedRowsCall,
} from '../../../domain/spreadsheets/contracts';
import { amountCell, SHEET_FORMATS, type Cell } from '../../../domain/spreadsheets/table';
import { chunkRef, readFile } from '../../../functions/src/files/fileStore';
import { tableBytes } from '../../../functions/src/spreadsheets/writing/tableBytes';
import type { Company } from '../../support/company';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { uploadAs } from '../../support/personalised';
import { previewFile, runImport, storesCsv } from '../../support/spreadsheets';

async function importFile(...[company, ...file]: Parameters<typeof previewFile>) {
  const preview = await previewFile(company, ...file);
  expect(await runImport(company, await preview.start())).toBe('done');
  return preview;
}

async function reportOn(company: Company, kind: string, ...lines: string[]) {
  const { rows } = await previewFile(company, kind, lines.join('\n'));
  return rows.map(row => (row.outcome === 'refused' ? row.detail : row.outcome));
}

const named = async (company: Company, path: string, name: string) =>
  (await company.all(path)).find(record => (record.name ?? record.displayName) === name);

const addAttribute = (company: Company, name: string, type: any, choices: string[] = []) =>
  company.call(company.admin, saveStoreAttributeCall, {
    target: null,
    name,
    type,
    choices,
    active: true,
  });

describe.concurrent('imports', () => {
  test('the sample files import in order, and then neither they nor exports change anything', async () => {
    const company = await inProcessCompany();
    const { admin } = company;
    await addAttribute(company, 'City', 'choice', ['Large', 'Small']);
    await company.addItem({ sku: '=1+1', name: '-5% “off”', unitPrice: 12_340, stocked: false });
    await company.submit(company.rep, [[company.poster, 5]]);

    const samples = new Map<string, string>();
    for (const { name: kind, exportable } of await company.call(admin, listImportKindsCall, {})) {
      if (!exportable) continue;
      const all = await company.call(admin, listImportColumnsCall, { kind });
      const columns = all.filter(column => column.example !== undefined);
      const headings = columns.map(column => column.label);
      const rows = [
        columns.map(column => column.example!.replace('example.com', `${company.id}.test`)),
      ];
      samples.set(kind, String(await tableBytes({ name: kind, headings, rows }, 'csv')));
      const preview = await importFile(company, kind, samples.get(kind)!);
      expect(preview.match).not.toContain(null);
      expect(preview.rows).toMatchObject([{ outcome: 'created' }]);
    }
    expect((await named(company, 'departments', 'Coast region')).approvers).toEqual([]);
    await importFile(company, 'departments', samples.get('departments')!);
    expect(await named(company, 'departments', 'Coast region')).toMatchObject({
      budgetAmount: 5_000_00,
      approvers: [{ name: 'Sam Reed' }],
    });

    for (const [kind, sample] of samples) {
      expect(await reportOn(company, kind, sample)).toEqual(['unchanged']);
      for (const format of SHEET_FORMATS) {
        const { fileId } = await company.call(admin, exportRecordsCall, { kind, format });
        const { bytes } = await readFile(company.context, fileId);
        const { rows, match } = await previewFile(company, kind, bytes);
        expect(match).not.toContain(null);
        expect(rows.map(row => row.outcome)).toEqual(
          (await company.all(kind)).map(() => 'unchanged'),
        );
      }
    }

    await company.settle();
    const sam = await named(company, 'users', 'Sam Reed');
    const account = await company.context.auth.getUser(sam.id);
    expect(account.customClaims).toMatchObject({ orgId: company.id, role: 'approver' });
    expect((await company.all('emailLogs')).filter(log => log.to === sam.email)).toMatchObject([
      { type: 'invitation', status: 'sent' },
    ]);
  });

  test('an absent column leaves its field alone, and a blank cell clears an optional one', async () => {
    const company = await inProcessCompany();
    const windows = await addAttribute(company, 'Windows', 'number');
    const format = await addAttribute(company, 'Format', 'choice', ['Mall', 'Street']);
    await importFile(company, 'locations', 'store code;WINDOWS;format\n0042;3;mall');
    await importFile(company, 'locations', 'Store code,Department,Format\n0042,,');
    const store = await named(company, 'locations', 'Harbour Street');
    expect(store).toMatchObject({ addressLines: company.store.addressLines, departmentId: null });
    expect(store.attributes).toEqual({ [windows.id]: 3, [format.id]: undefined });
    expect(await company.all('activity')).toContainEqual(
      expect.objectContaining({
        actorName: 'Helen Admin',
        changes: expect.arrayContaining([{ field: 'Profile: Format', from: 'Mall', to: '' }]),
      }),
    );
  });

  test('a name matches however its apostrophes were typed, and a shared one is refused', async () => {
    const company = await inProcessCompany();
    await company.addDepartment({ name: 'Men’s wear' });
    await company.addPerson('twin', 'Priya Brand', 'approver');
    const rows = ["Men's wear,75,", 'East,10,Priya Brand'];
    expect(await reportOn(company, 'departments', 'Name,Budget,Approvers', ...rows)).toEqual([
      'changed',
      'Approvers: “Priya Brand” names several users',
    ]);
    expect(
      await reportOn(company, 'departments', 'Name,Budget', "Men's wear,75", 'Men’s wear,80'),
    ).toEqual([expect.stringContaining('also in row 3'), expect.stringContaining('also in row 2')]);
  });

  test('a list for printing is read as it is shown, and refused with a row of totals', async () => {
    const company = await inProcessCompany();
    const outline = async (...rows: Cell[][]) => {
      const table = { name: 'Offers', headings: ['Product', 'Size', 'Price'], rows };
      const sheet = await uploadAs(
        company,
        company.admin,
        'offers.xlsx',
        await tableBytes(table, 'xlsx'),
      );
      return company.call(company.admin, outlineListCall, { sheet });
    };
    const boots = ['Boots', 'M', amountCell(1_250_50, 'USD')];
    expect((await outline(boots)).columns[2].example).toBe('1,250.50');
    const refusal = await refusalOf(outline(boots, ['Total', null, 1250.5]));
    expect(refusal.message).toContain('Row 3: It looks like a row of totals');
  });

  test('the preview says who could not order, and what could not be ordered', async () => {
    const company = await inProcessCompany();
    const users = `Email,Name,Department\na@${company.id}.test,A,\nb@${company.id}.test,B,North region`;
    expect((await previewFile(company, 'users', users)).consequence).toBe(
      '2 people will be emailed an invitation. 1 orderer cannot order until given a department.',
    );
    const items = 'SKU,Name,Category,Price,Stocked,Stock\nA,A,X,1,,\nB,B,X,1,No,\nC,C,X,1,,5';
    expect((await previewFile(company, 'items', items)).consequence).toMatch(
      /^1 new item will be out of stock/,
    );
  });

  test('the preview gives each refusal its reason, and writes nothing', async () => {
    const [company, rival] = await Promise.all([inProcessCompany(), inProcessCompany()]);
    const { admin, rep } = company;
    await company.addDepartment({ name: 'Closed', active: false });
    const containing = (...texts: string[]) => texts.map(text => expect.stringContaining(text));

    expect(
      await reportOn(
        company,
        'locations',
        'Store code,Name,Address,Department',
        '42,Harbour,1 Quay,',
        'A1,One,1 Quay,',
        'a1,Two,2 Quay,',
        'B1,Three,3 Quay,Closed',
        'B2,Four,4 Quay,Nowhere',
        'B3,#N/A,5 Quay,',
        '1.23457E+12,Six,6 Quay,',
        ',Total,,',
      ),
    ).toEqual(
      containing(
        'differs from “0042” only in leading zeros',
        'also in row 4',
        'also in row 3',
        'Department: Closed is archived',
        'matches no department',
        'Name: its formula gives #N/A',
        'rounded by a spreadsheet',
        'Store code: Required',
      ),
    );
    expect(
      await reportOn(
        company,
        'users',
        'Email,Name,Role,Department,Store',
        `${admin.email},Helen,Orderer,,`,
        `${rival.rep.email},Maya,Orderer,,`,
        'nobody,Nobody,Orderer,,',
        `${rep.email},Maya,Boss,,42`,
        `new@${company.id}.test,New,,Closed,`,
      ),
    ).toEqual(
      containing(
        'demote yourself',
        'another organisation',
        'Email: Enter an email address',
        'Did you mean “0042”?',
        'Department: Closed is archived',
      ),
    );
    expect(
      await reportOn(
        company,
        'departments',
        'Name,Budget,Approvers',
        'North region,,typo@example.com',
        `East,No limit,${rep.email}`,
        'West,,',
        'Total,500,',
      ),
    ).toEqual(
      containing(
        'matches no user',
        'not an active approver',
        'Budget: A new department',
        'row of totals',
      ),
    );
    expect(await company.all('activity')).toEqual([]);
  });

  test('every field of an item and a user is read', async () => {
    const company = await inProcessCompany();
    const { poster, manager } = company;
    const items = [
      'SKU;Name;Category;Price;Price breaks;Min;Max;Step;Reorder point;Bin;Visible to;Status',
      'PO-100;"Big\nposter";POSTERS;1.250;"500 @ 0,45; 1.000 @ $0,035";50;5.000;25;9;A-1;admin;archived',
    ];
    await importFile(company, 'items', items.join('\n'));
    expect(await company.item(poster)).toMatchObject({
      name: 'Big poster',
      category: 'Posters',
      unitPrice: 1_250_0000,
      priceBreaks: [
        { fromQty: 500, unitPrice: 4_500 },
        { fromQty: 1_000, unitPrice: 350 },
      ],
      minQty: 50,
      maxQtyPerOrder: 5_000,
      qtyStep: 25,
      reorderPoint: 9,
      binLocation: 'A-1',
      visibleToRoles: ['admin'],
      active: false,
      stockOnHand: poster.stockOnHand,
    });

    await importFile(
      company,
      'users',
      `Email,Role,Store,Active\n${manager.email.toUpperCase()},ORDERER,,n`,
    );
    await company.settle();
    expect(await named(company, 'users', 'Daniel Manager')).toMatchObject({
      role: 'orderer',
      departmentId: 'north',
      locationId: null,
    });
    expect((await company.context.auth.getUser(manager.id)).disabled).toBe(true);
  });

  test('stock is counted against the shelf, through the stock writer', async () => {
    const company = await inProcessCompany();
    const { poster, rep, admin } = company;
    await company.submit(rep, [[poster, 5]]);
    const { consequence } = await importFile(company, 'items', 'SKU,Stock\nPO-100,40');
    expect(consequence).toContain('stock count of 1 item');
    expect(await company.item(poster)).toMatchObject({ stockOnHand: 35, reserved: 5, version: 1 });
    expect(await company.all('stockEntries')).toContainEqual(
      expect.objectContaining({ kind: 'count', qty: 40, actorName: 'Helen Admin' }),
    );

    const importId = await (await previewFile(company, 'items', 'SKU,Stock\nPO-100,90')).start();
    await company.org.items.doc(poster.id).update({ reserved: 0 });
    await runImport(company, importId);
    expect((await company.item(poster)).stockOnHand).toBe(35);
    expect(await company.call(admin, listRefusedRowsCall, { importId })).toMatchObject([
      { number: 2, detail: expect.stringContaining('changed after the preview') },
    ]);
  });

  test('a colleague’s newer edit is never overwritten, and no code is added twice', async () => {
    const company = await inProcessCompany();
    const rename = (name: string, version: number) =>
      company.call(company.admin, saveLocationCall, {
        ...company.store,
        name,
        target: { id: company.store.id, version },
      });
    const file = 'Store code,Name,Address\n0042,Mine,1 Quay\nN1,One,2 Quay\nN2,Two,3 Quay';
    const outdated = await previewFile(company, 'locations', file);
    await rename('Theirs', 1);
    expect((await refusalOf(outdated.start())).code).toBe('stale');

    const importId = await (await previewFile(company, 'locations', file)).start();
    await rename('Theirs again', 2);
    await company.addLocation({ name: 'First', storeCode: 'n1' });
    await runImport(company, importId);
    const names = (await company.all('locations')).map(({ name }) => name);
    expect(names.sort()).toEqual(['First', 'Theirs again', 'Two']);
    expect(await company.all('imports')).toMatchObject([{ counts: { created: 1, refused: 2 } }]);
  });

  test('an interrupted import is finished, with every row written once', async () => {
    const company = await inProcessCompany();
    const preview = await previewFile(company, 'locations', storesCsv(310));
    const importId = await preview.start('same-request');
    expect(await preview.start('same-request')).toBe(importId);

    const secondBatch = chunkRef(company.org, `${importId}-1`, 0);
    const staged = (await secondBatch.get()).data()!;
    await secondBatch.delete();
    expect(await runImport(company, importId)).toBe('failed');
    expect(await company.all('imports')).toMatchObject([{ done: 300, total: 310 }]);

    await secondBatch.set(staged);
    await company.call(company.admin, retryJobCall, { jobId: importId });
    expect(await runImport(company, importId)).toBe('done');
    expect(await company.all('locations')).toHaveLength(311);
    expect(await company.all('imports')).toMatchObject([{ counts: { created: 310, refused: 0 } }]);
  });

  test('only admins export, and an export is its maker’s alone', async () => {
    const company = await inProcessCompany();
    const input = { kind: 'users', format: 'csv' } as const;
    const { fileId } = await company.call(company.admin, exportRecordsCall, input);
    const refusals = await Promise.all([
      refusalOf(company.call(company.manager, exportRecordsCall, input)),
      refusalOf(company.call(company.rep, downloadPartCall, { fileId, part: 0, orderId: null })),
    ]);
    expect(refusals.map(({ code }) => code)).toEqual(['noAccess', 'noAccess']);
  });
});
