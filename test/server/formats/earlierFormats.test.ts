import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';
import { advanceOrder } from '../../../dev/samples/advanceOrder';
import { SampleOrg } from '../../../dev/samples/SampleOrg';
import { FORMAT_VERSION } from '../../../domain/organisation/organisation';
import { outlineDataCall } from '../../../domain/personalisation/contracts';
import { editTargetOf } from '../../../domain/records';
import { publishTemplateCall } from '../../../domain/templates/contracts';
import { designOf } from '../../../domain/templates/stored';
import { rowsOf } from '../../../functions/src/common/documents';
import { findDifferences } from '../../../functions/src/consistency/findDifferences';
import { readFile } from '../../../functions/src/files/fileStore';
import { activeAdmins } from '../../../functions/src/users/admins';
import { inProcessServices, settlerOf } from '../../support/inProcess';
import { pdfText } from '../../support/pdfReader';
import { importFixture } from './storedCompany';

async function openFixture(version: number, name: string) {
  const company = new SampleOrg(inProcessServices(), randomUUID());
  await importFixture(company.org, version, name);
  const [admin] = rowsOf(await activeAdmins(company.org).get());
  const all = async (path: string) => rowsOf(await company.org.collection<any>(path).get());
  return { company, org: company.org, admin, all };
}

describe.concurrent.each(range(1, FORMAT_VERSION + 1))('a company stored in format %i', version => {
  test('adds up, and its orders can be finished', async () => {
    const { company, org, admin, all } = await openFixture(version, 'ordering');
    expect(await findDifferences(org)).toEqual([]);

    const unfinished = (await all('orders')).filter(
      ({ status, campaign }) => !campaign && !['draft', 'rejected', 'cancelled'].includes(status),
    );
    expect(unfinished).toHaveLength(4);
    for (const { id } of unfinished) await advanceOrder(company, admin, id, 'delivered');
    expect((await org.orders.where('status', '==', 'delivered').get()).size).toBe(4);
  });

  test('prints what was ordered, and its templates and data list open', async () => {
    const { company, org, admin, all } = await openFixture(version, 'artwork');
    const orders = rowsOf(await org.orders.orderBy('number').get());
    for (const { id } of orders) await advanceOrder(company, admin, id, 'approved');
    await settlerOf(company)();
    expect(await findDifferences(org)).toEqual([]);

    const printFiles = await all('printFiles');
    const printed = orders.map(async ({ id }) => {
      const { parts } = printFiles.find(file => file.orderId === id);
      return (await pdfText((await readFile(company.context, parts[0].fileId)).bytes)).join();
    });
    expect(await Promise.all(printed)).toEqual([
      expect.stringMatching(/Harbour Street.*Store 101.*Store 102/s),
      expect.stringContaining('Maya Okafor'),
      expect.stringMatching(/Ann Lee.*Zoë Müller/s),
      expect.stringContaining('Sam Reed'),
    ]);

    const list = { itemId: orders[1].lines[0].itemId, sheet: null };
    expect(await company.call(admin, outlineDataCall, list)).toMatchObject({ rowCount: 2 });
    const templates = await all('templates');
    expect(templates).toHaveLength(4);
    for (const template of templates) {
      const design = { ...designOf(template), name: `New ${template.name}` };
      const edit = { target: editTargetOf(template), design };
      const saved = await company.call(admin, publishTemplateCall, edit);
      expect(saved.publishedNumber).toBe(template.publishedNumber + 1);
    }
  });
});
