import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { invalidField } from '../../../domain/calls/refusal';
import type { ItemFields } from '../../../domain/catalog/contracts';
import type { Item } from '../../../domain/catalog/item';
import { isWithdrawnFromAnyone, type Withdrawal } from '../../../domain/catalog/withdrawal';
import { formatUnitPrice } from '../../../domain/money/format';
import type { Template } from '../../../domain/templates/stored';
import { ROLE_NAMES } from '../../../domain/users/user';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import { writeEdit, type Described } from '../common/edits';
import type { Work } from '../common/work';
import { keepReadImages, readPublicImages, type PublicImages } from '../files/keepImages';
import { templatesOf } from '../templates/templateStore';

export interface ItemFacts {
  currency: string;
  /** Those that the items give up or take on. */
  templates: ReadonlyMap<string, Template | undefined>;
  /** Those that the items gain. */
  images: PublicImages;
}

interface ItemEdit {
  before: Item | null;
  fields: ItemFields;
}

const NO_STOCK = { stockOnHand: 0, reserved: 0, shortfall: 0 };

function addedImages({ before, fields }: ItemEdit): string[] {
  return difference(fields.imageUrls, before?.imageUrls ?? []);
}

/** All that `writeItem` needs to know, for any number of edits. */
export async function readItemFacts(work: Work, edits: ItemEdit[]): Promise<ItemFacts> {
  const { tx, org } = work;
  const templates = templatesOf(org);
  const templateIds = edits.flatMap(({ before, fields }) => [
    before?.templateId,
    fields.templateId,
  ]);
  const [orgDoc, templateDocs, images] = await Promise.all([
    tx.get(org.ref),
    Promise.all(uniq(compact(templateIds)).map(id => tx.get(templates.doc(id)))),
    readPublicImages(work, edits.flatMap(addedImages)),
  ]);
  return {
    currency: found(orgDoc, 'organisation').currency,
    templates: new Map(templateDocs.map(doc => [doc.id, doc.data()])),
    images,
  };
}

function describeItem(item: ItemFields, { currency, templates }: ItemFacts): Described {
  const price = (unitPrice: number): string => formatUnitPrice(unitPrice, currency);
  return {
    Name: item.name,
    SKU: item.sku,
    Category: item.category,
    Description: item.description,
    // The ends of the addresses are enough to show that an image was replaced or moved.
    Images: item.imageUrls.map(url => `Image ${url.slice(-4).toUpperCase()}`).join(', '),
    'Unit price': price(item.unitPrice),
    'Price breaks': item.priceBreaks
      .map(({ fromQty, unitPrice }) => `${price(unitPrice)} from ${formatCount(fromQty)}`)
      .join('; '),
    'Minimum quantity': formatCount(item.minQty),
    'Maximum per order': formatCount(item.maxQtyPerOrder),
    'Quantity step': formatCount(item.qtyStep),
    Supply: item.stocked ? 'Stocked' : 'Made to order',
    'Reorder point': formatCount(item.reorderPoint),
    'Bin location': item.binLocation,
    'Visible to': item.visibleToRoles.map(role => ROLE_NAMES[role]).join(', '),
    Template: templates.get(item.templateId ?? '')?.name ?? '',
    Status: item.active ? 'Active' : 'Archived',
  };
}

/**
 * Takes fields that passed their schema, and refuses before it writes anything. A new item has
 * no stock, and an existing one's is left alone: `adjustStock` changes it.
 */
export function writeItem(
  work: Work,
  before: Item | null,
  fields: ItemFields,
  facts: ItemFacts,
): Item {
  if (fields.templateId !== null && !facts.templates.get(fields.templateId)?.publishedVersionId) {
    throw invalidField('templateId', 'Choose a template that has been published');
  }
  keepReadImages(work, addedImages({ before, fields }), facts.images, 'imageUrls');

  const item = writeEdit(work, work.org.items, {
    kind: 'item',
    before,
    fields: before ? fields : { ...fields, ...NO_STOCK },
    labels: [fields.name, fields.sku],
    describe: each => describeItem(each, facts),
  });
  if (before && isWithdrawnFromAnyone(before, item)) {
    const withdrawal = work.org.collection<Withdrawal>('withdrawals').doc(item.id);
    work.tx.set(withdrawal, { id: item.id, updatedAt: work.now });
  }
  return item;
}
