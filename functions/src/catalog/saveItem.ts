import type { saveItemCall } from '../../../domain/catalog/contracts';
import { readForUniqueEdit } from '../common/edits';
import type { Handler } from '../common/feature';
import { adjustStock } from '../stock/adjustStock';
import { readItemFacts, writeItem } from './writeItem';

export const saveItem: Handler<typeof saveItemCall> = (call, { target, openingStock, ...fields }) =>
  call.commit(async work => {
    const before = await readForUniqueEdit(work, work.org.items, target, {
      what: 'item',
      field: 'sku',
      label: 'SKU',
      value: fields.sku,
    });
    const item = writeItem(work, before, fields, await readItemFacts(work, [{ before, fields }]));
    if (!before && item.stocked && openingStock > 0) {
      adjustStock(work, item, { kind: 'receive', qty: openingStock, reason: 'Opening stock' });
    }
    return { id: item.id };
  });
