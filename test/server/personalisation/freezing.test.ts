import { expect, test } from 'vitest';
import { testToken } from '../../../dev/payments/testCards';
import { retryJobCall } from '../../../domain/jobs/job';
import { LIMITS } from '../../../domain/limits';
import { retryDraftCall } from '../../../domain/orders/contracts';
import {
  acceptPhotoCall,
  frozenSourceCall,
  itemTemplateCall,
  proofPdfCall,
} from '../../../domain/personalisation/contracts';
import { formatPhotoValue } from '../../../domain/templates/photoValue';
import { fileRef } from '../../../functions/src/files/fileStore';
import { makeDataRun } from '../../../functions/src/personalisation/dataRuns';
import { brandKitRef } from '../../../functions/src/templates/templateStore';
import { refusalOf } from '../../support/inProcess';
import { plainPhoto, republishCard, uploadAs, withPortrait } from '../../support/personalised';
import { companyWithCard } from './support';

const maya = { personalisation: { name: 'Maya Okafor', phone: '2075550142' } };
const reword = design => (design.pages[0].elements.find(e => e.id === 'name').text = 'Dr {{name}}');

test.concurrent(
  'an order prints what was submitted, whatever changes before approval',
  async () => {
    const company = await companyWithCard();
    const { rep, manager, admin, card } = company;
    const sneaky = { personalisation: { ...maya.personalisation, brand: 'Rival' } };
    const { orderId } = await company.submit(rep, [[card, 1_000, sneaky]]);
    await company.settle();
    expect(await company.printFilesOf(orderId)).toEqual([]);

    await republishCard(company, reword);
    await brandKitRef(company.org).update({ phoneFormat: { country: 'US', style: 'dots' } });
    await company.advance(orderId, 'approved');
    const later = await company.submit(rep, [[card, 50, maya]]);
    await company.settle({ times: 2 });

    const [front, back, ...rest] = await company.printed(orderId);
    expect(front).toMatch(/^Maya Okafor\s+\(207\) 555-0142/m);
    expect([back, rest]).toEqual(['Fernhill Stores', []]);
    expect((await company.printed(later.orderId))[0]).toMatch(/Dr Maya Okafor\s+207\.555\.0142/);

    const [line] = (await company.order(orderId)).lines;
    expect(line).toMatchObject({ proofUrl: `orders/proofs/${orderId}/${line.id}` });
    expect(line.personalisation).toEqual(maya.personalisation);
    const address = { orderId, lineId: line.id };
    const proof = await company.call(manager, proofPdfCall, { ...address, row: 0 });
    expect((await company.textOf(proof.fileId))[0]).toBe(front);

    const colleague = await company.addPerson('sam', 'Sam Reed', 'orderer');
    expect((await refusalOf(company.call(colleague, frozenSourceCall, address))).code).toBe(
      'noAccess',
    );
    const [{ parts }] = await company.printFilesOf(orderId);
    expect(await company.canDownload(admin, parts[0].fileId)).toBe(true);
    expect(await company.canDownload(rep, parts[0].fileId, orderId)).toBe(false);
  },
);

test.concurrent(
  'the server refuses what would not print, and hides a hidden template',
  async () => {
    const company = await companyWithCard();
    const { rep, card, poster } = company;
    for (const [personalisation, reason] of [
      [{}, 'Name: Required'],
      [{ name: 'x'.repeat(33) }, 'Name: Use at most 32 characters'],
      [{ name: 'Maya 漢' }, 'Name: The font has no "漢"'],
      [{ name: 'Maya', title: 'W'.repeat(40) }, 'Job title: This text does not fit'],
      [{ name: 'Maya', phone: '12' }, 'Phone: Enter a phone number'],
    ] as const) {
      const refusal = await refusalOf(company.submit(rep, [[card, 50, { personalisation }]]));
      expect(refusal.fields).toEqual({ 'lines.0': reason });
    }
    const plain = await refusalOf(company.submit(rep, [[poster, 1, maya]]));
    expect(plain.message).toMatch(/No longer personalised/);
    expect(await company.all('orders')).toEqual([]);

    await company.org.items.doc(card.id).update({ visibleToRoles: ['admin'] });
    const hidden = await refusalOf(company.call(rep, itemTemplateCall, { itemId: card.id }));
    expect(hidden.code).toBe('noAccess');
  },
);

test.concurrent(
  'a photo is its owner’s alone until ordered, and a failed job resumes',
  async () => {
    const company = await companyWithCard();
    const { rep, manager, admin, card } = company;
    await republishCard(company, withPortrait);
    const upload = await uploadAs(company, rep, 'me.jpg', await plainPhoto(400, 300));
    const { fileId, previewFileId } = await company.call(rep, acceptPhotoCall, upload);
    const cardAt = (zoom: number): any => {
      const portrait = formatPhotoValue({ fileId, x: 0.2, y: 0.5, zoom });
      return [[card, 1_000, { personalisation: { name: 'Maya', portrait } }]];
    };

    expect(await company.canDownload(admin, previewFileId)).toBe(false);
    expect((await refusalOf(company.submit(manager, cardAt(1)))).message).toMatch(
      /image is missing/,
    );
    expect((await refusalOf(company.submit(rep, cardAt(3)))).message).toMatch(
      /too coarse.*100 dpi/,
    );

    const { orderId } = await company.submit(rep, cardAt(2));
    expect(await company.canDownload(manager, previewFileId, orderId)).toBe(true);
    const file = (await fileRef(company.org, fileId).get()).data()!;
    expect(file.expiresAt).toBeNull();

    await fileRef(company.org, fileId).delete();
    await company.advance(orderId, 'approved');
    await company.settle();
    const [job] = (await company.all('jobs')).filter(({ status }) => status === 'failed');
    await fileRef(company.org, fileId).set(file);
    await company.call(admin, retryJobCall, { jobId: job.id });
    await company.settle();
    const made = await company.printFilesOf(orderId);
    expect(made).toMatchObject([{ id: job.id, complete: true }]);
    expect((await fileRef(company.org, made[0].parts[0].fileId).get()).get('expiresAt')).toBeNull();

    // As when a worker dies between recording its part and finishing its job.
    await company.org.jobs.doc(job.id).update({ status: 'failed' });
    await company.call(admin, retryJobCall, { jobId: job.id });
    await company.settle();
    expect(await company.printFilesOf(orderId)).toEqual(made);
  },
);

test.concurrent('a line’s photos are limited in all, and one used twice counts once', async () => {
  const company = await companyWithCard();
  const { rep, card } = company;
  await republishCard(company, design => {
    withPortrait(design);
    const { elements } = design.pages[0];
    design.fields.push({ ...design.fields.at(-1), key: 'shop', label: 'Shop' });
    elements.push({ ...elements.at(-1), id: 'shop', source: { kind: 'field', key: 'shop' } });
  });
  async function heavyPhoto() {
    const upload = await uploadAs(company, rep, 'me.jpg', await plainPhoto(400, 300));
    const { fileId } = await company.call(rep, acceptPhotoCall, upload);
    await fileRef(company.org, fileId).update({ size: LIMITS.artworkImageBytes });
    return formatPhotoValue({ fileId, x: 0.5, y: 0.5, zoom: 1 });
  }
  const [one, other] = [await heavyPhoto(), await heavyPhoto()];
  const valuesWith = (portrait: string, shop: string) => ({ name: 'Maya', portrait, shop });
  const lineOf = (personalisation): any => [card, 50, { personalisation }];

  const values = valuesWith(one, other);
  const run = { name: 'Staff', ownerId: rep.id, rows: [{ label: 'Row 1', values, copies: 1 }] };
  for (const attempt of [
    () => company.submit(rep, [lineOf(values)]),
    () => company.call(rep, proofPdfCall, { itemId: card.id, values }),
    () => makeDataRun(company.context, card, run),
  ]) {
    expect((await refusalOf(attempt())).message).toContain('photos can be at most 250 MB');
  }
  await company.submit(rep, [lineOf(valuesWith(one, one)), lineOf(valuesWith(other, other))]);
  expect(await company.all('orders')).toHaveLength(1);
});

test.concurrent('a declined draft keeps its artwork when it is retried', async () => {
  const company = await companyWithCard({ settings: { allowedPayments: ['budget', 'card'] } });
  const { rep, card } = company;
  const declined = { paymentMethod: 'card', cardToken: testToken('decline') };
  const refusal = await refusalOf(company.submit(rep, [[card, 50, maya]], declined));
  expect(refusal.code).toBe('paymentDeclined');
  await republishCard(company, reword);

  const [{ id: orderId, total }] = await company.all('orders');
  await company.call(rep, retryDraftCall, {
    orderId,
    paymentMethod: 'budget',
    expectedTotal: total,
  });
  await company.settle();
  expect((await company.printed(orderId))[0]).toMatch(/^Maya Okafor/m);
});

test.concurrent('a design published after the proof was seen is not ordered unseen', async () => {
  const company = await companyWithCard();
  const { rep, card } = company;
  const lookAtProof = () => company.call(rep, itemTemplateCall, { itemId: card.id });
  const submitAfter = ({ sourceId }) =>
    company.submit(rep, [[card, 50, { ...maya, id: 'line' }]], { proofsSeen: { line: sourceId } });

  const before = await lookAtProof();
  await republishCard(company, reword);
  expect((await refusalOf(submitAfter(before))).message).toMatch(/has changed. Check its proof/);
  expect((await submitAfter(await lookAtProof())).status).toBe('approved');
});
