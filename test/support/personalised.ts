import sharp from 'sharp';
import { startUploadCall, uploadPartCall } from '../../domain/files/contracts';
import { CHUNK_BYTES, chunkCountOf } from '../../domain/files/storedFile';
import { editTargetOf } from '../../domain/records';
import { publishTemplateCall } from '../../domain/templates/contracts';
import { STARTER_IDS } from '../../domain/templates/starterIds';
import { designOf } from '../../domain/templates/stored';
import { templatesOf } from '../../functions/src/templates/templateStore';
import type { Company } from './company';
import { addStarters } from './starters';

/** The starter business card as an item: 0.20 each, from 50 in 50s. */
export async function addCard(company: Company, more = {}) {
  await addStarters(company);
  return company.addItem({
    name: 'Business card',
    sku: 'BC-100',
    category: 'Stationery',
    templateId: STARTER_IDS.businessCard,
    stocked: false,
    unitPrice: 2_000,
    minQty: 50,
    qtyStep: 50,
    maxQtyPerOrder: 5_000,
    ...more,
  });
}

/** What publishes the card again, once `change` has altered its design in place. */
export async function changedCard(company: Company, change: (design: any) => unknown) {
  const template = (await templatesOf(company.org).doc(STARTER_IDS.businessCard).get()).data()!;
  const design = designOf(template);
  change(design);
  return { target: editTargetOf(template), design };
}

export const republishCard = async (company: Company, change: (design: any) => unknown) =>
  company.call(company.admin, publishTemplateCall, await changedCard(company, change));

/** A change that gives the card a photo one inch square. */
export function withPortrait(design) {
  design.fields.push({
    key: 'portrait',
    label: 'Portrait',
    type: 'image',
    maxLength: 200,
    required: false,
  });
  design.pages[0].elements.push({
    id: 'portrait',
    type: 'image',
    source: { kind: 'field', key: 'portrait' },
    x: 170,
    y: 60,
    width: 72,
    height: 72,
  });
}

export const plainPhoto = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#c00' } })
    .jpeg()
    .toBuffer();

export async function uploadAs(company: Company, user, name: string, content: Buffer | string) {
  const bytes = Buffer.from(content);
  const { fileId } = await company.call(user, startUploadCall, { name, size: bytes.length });
  for (let part = 0; part < chunkCountOf(bytes.length); part++) {
    const base64 = bytes.toString('base64', part * CHUNK_BYTES, (part + 1) * CHUNK_BYTES);
    await company.call(user, uploadPartCall, { fileId, part, base64 });
  }
  return { fileId };
}
