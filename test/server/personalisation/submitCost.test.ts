import { expect, test, vi } from 'vitest';
import { freezeLines } from '../../../functions/src/orders/freezeLines';
import { companyWithCard } from './support';

test('a line without a template is frozen without a read or a write', async () => {
  const line = { id: 'a', item: { templateId: null, sku: 'PO-100', imageUrls: [] } };
  const withoutDatabase: any = { call: null, work: null, orderId: 'one', quoted: [line] };
  const { lines, write } = await freezeLines(withoutDatabase);
  write();
  expect(lines).toMatchObject([{ sku: 'PO-100', artwork: null, proofUrl: null }]);
});

test('a submit needs no PDF or image library, and the font reader only for artwork', async () => {
  const { context, id, rep, poster, card } = await companyWithCard();
  async function serverWithout(...libraries: string[]) {
    vi.resetModules();
    for (const name of libraries) vi.doMock(name, () => Promise.reject(new Error(name)));
    const { SampleOrg } = await import('../../../dev/samples/SampleOrg');
    return new SampleOrg(context, id);
  }
  const cards: any = [[card, 50, { personalisation: { name: 'Maya' } }]];

  const light = await serverWithout('sharp', '@cantoo/pdf-lib', '@hyzyla/pdfium', 'heic-decode');
  expect(await light.submit(rep, cards)).toMatchObject({ status: 'approved' });
  const lighter = await serverWithout('fontkit');
  expect(await lighter.submit(rep, [[poster, 1]])).toMatchObject({ status: 'approved' });
  await expect(lighter.submit(rep, cards)).rejects.toThrow();
});
