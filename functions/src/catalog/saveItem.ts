import type { saveItemCall } from '../../../domain/catalog/contracts';
import { readForEdit, requireUnique } from '../common/edits';
import type { Handler } from '../common/feature';
import { adjustStock } from '../stock/adjustStock';
import { readItemFacts, writeItem } from './writeItem';

export const saveItem: Handler<typeof saveItemCall> = (call, { target, openingStock, ...fields }) =>
  call.commit(async work => {
    const { items } = work.org;
    const before = await readForEdit(work, items, target, 'item');
    await requireUnique(work, items, before, {
      field: 'sku',
      value: fields.sku,
      message: 'Another item, active or archived, has this SKU',
    });
    const item = writeItem(work, before, fields, await readItemFacts(work, [{ before, fields }]));
    if (!before && item.stocked && openingStock > 0) {
      adjustStock(work, item, { kind: 'receive', qty: openingStock, reason: 'Opening stock' });
    }
    return { id: item.id };
  });
