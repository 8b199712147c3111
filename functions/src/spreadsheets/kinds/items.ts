import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type * as z from 'zod';
import { invalidField } from '../../../../domain/calls/refusal';
import { ITEM_DEFAULTS, itemFieldsSchema } from '../../../../domain/catalog/contracts';
import type { Item, PriceBreak } from '../../../../domain/catalog/item';
import { cellText } from '../../../../domain/spreadsheets/cellText';
import {
  entriesOf,
  groupName,
  PROSE,
  TEXT,
  unitPriceIn,
  WHOLE_NUMBER,
  yesOrNo,
  type CellType,
} from '../../../../domain/spreadsheets/cellTypes';
import { unreadable } from '../../../../domain/spreadsheets/numbers';
import { RecordIndex } from '../../../../domain/spreadsheets/RecordIndex';
import { stockFigureField } from '../../../../domain/stock/contracts';
import { shelfCount } from '../../../../domain/stock/stockLevel';
import { ROLE_NAMES, ROLES, type Role } from '../../../../domain/users/user';
import { countOf } from '../../../../domain/words';
import { readItemFacts, writeItem } from '../../catalog/writeItem';
import { adjustStock } from '../../stock/adjustStock';
import { templatesOf } from '../../templates/templateStore';
import { fieldColumn, type RecordColumn } from '../records/recordColumn';
import { recordKind } from '../records/recordKind';
import { activeColumn, ROLE } from './sharedColumns';

/** `shelf` is null where there is no figure to go by. */
const rowSchema = itemFieldsSchema.safeExtend({ shelf: stockFigureField.nullable() });
type ItemRow = z.output<typeof rowSchema>;

const ROLE_LIST: CellType<Role[]> = {
  read: cell =>
    /^(all|everyone)$/i.test(cell.text) ? [...ROLES] : entriesOf(cell).map(role => ROLE.read(role)),
  write: roles => roles.map(role => ROLE_NAMES[role]).join(', '),
};

function priceBreaksIn(currency: string): CellType<PriceBreak[]> {
  const price = unitPriceIn(currency);
  return {
    read: cell =>
      entriesOf(cell, /[;|\n]/).map(entry => {
        const [qty, each, extra] = entriesOf(entry, /[:=@]/);
        if (!qty || !each || extra) throw unreadable(entry, 'should look like “500 @ 0.45”');
        return { fromQty: WHOLE_NUMBER.read(qty), unitPrice: price.read(each) };
      }),
    write: breaks =>
      breaks
        .map(({ fromQty, unitPrice }) => `${fromQty} @ ${cellText(price.write(unitPrice))}`)
        .join('; '),
    blank: [],
    numeric: true,
  };
}

function itemColumns(
  currency: string,
  category: CellType<string>,
  template: CellType<string | null>,
): RecordColumn<ItemRow>[] {
  return [
    fieldColumn('sku', TEXT, {
      label: 'SKU',
      aliases: ['Item code', 'Product code', 'Item number', 'Item no', 'Code'],
      required: true,
      hint: 'A SKU that exists changes that item. Any other adds one',
      example: 'FL-900',
    }),
    fieldColumn('name', TEXT, {
      label: 'Name',
      aliases: ['Item name', 'Product name', 'Item', 'Product', 'Title'],
      hint: 'A new item needs one',
      example: 'Opening hours flyer',
    }),
    fieldColumn('category', category, {
      label: 'Category',
      hint: 'A new item needs one',
      example: 'Flyers',
    }),
    fieldColumn('unitPrice', unitPriceIn(currency), {
      label: 'Unit price',
      aliases: ['Price', 'Price each'],
      hint: `In ${currency}, with up to four decimals. A new item needs one`,
      example: '0.50',
    }),
    fieldColumn('priceBreaks', priceBreaksIn(currency), {
      label: 'Price breaks',
      hint: 'Each quantity with its unit price, such as 500 @ 0.45; 1000 @ 0.40',
      example: '500 @ 0.45; 1000 @ 0.40',
    }),
    fieldColumn('stocked', yesOrNo(['stocked'], ['made to order']), {
      label: 'Stocked',
      aliases: ['Supply'],
      hint: 'No for an item that is made to order',
      example: 'Yes',
    }),
    fieldColumn('shelf', WHOLE_NUMBER, {
      label: 'Stock on the shelf',
      aliases: ['Stock', 'Stock on hand', 'On hand', 'On the shelf'],
      hint: 'Recorded as a stock count, so include reserved units. Blank leaves stock alone',
      example: '2000',
    }),
    fieldColumn('reorderPoint', WHOLE_NUMBER, {
      label: 'Reorder point',
      aliases: ['Reorder level'],
      hint: 'Admins are alerted when free stock falls to this',
      example: '200',
    }),
    fieldColumn('minQty', WHOLE_NUMBER, {
      label: 'Minimum quantity',
      aliases: ['Minimum', 'Min', 'Min quantity'],
      hint: 'The fewest on one line of an order',
      example: '50',
    }),
    fieldColumn('maxQtyPerOrder', WHOLE_NUMBER, {
      label: 'Maximum per order',
      aliases: ['Maximum quantity', 'Maximum', 'Max', 'Max qty', 'Max quantity'],
      hint: 'The most in one order',
      example: '2000',
    }),
    fieldColumn('qtyStep', WHOLE_NUMBER, {
      label: 'Quantity step',
      aliases: ['Step'],
      hint: 'Quantities rise from the minimum by this much',
      example: '50',
    }),
    fieldColumn('binLocation', TEXT, {
      label: 'Bin location',
      aliases: ['Bin'],
      hint: 'Where it is kept in the warehouse',
      example: 'A-12',
    }),
    fieldColumn('visibleToRoles', ROLE_LIST, {
      label: 'Visible to',
      aliases: ['Roles', 'Visibility'],
      hint: 'Everyone, or any of Orderer, Approver and Administrator',
      example: 'Everyone',
    }),
    fieldColumn('templateId', template, {
      label: 'Template',
      hint: 'The name of a published template',
      example: '',
    }),
    activeColumn('No archives the item'),
    fieldColumn('description', PROSE, {
      label: 'Description',
      hint: 'Shown on the item’s page',
      example: 'A5, printed on both sides',
    }),
  ];
}

export const itemsKind = recordKind<Item, ItemRow>({
  name: 'items',
  title: 'Items',
  noun: 'item',
  description: 'Prices, limits and stock. Rows match on the SKU.',
  records: org => org.items,
  codeField: 'sku',
  nameField: 'name',
  schema: rowSchema,
  defaults: { ...ITEM_DEFAULTS, shelf: null },
  derive: item => ({ shelf: item.stocked ? shelfCount(item) : null }),
  alsoReads: ['stockOnHand', 'reserved', 'shortfall'],

  async open({ org, currency, list }) {
    const [items, templates] = await Promise.all([
      list(org.items, 'category'),
      list(templatesOf(org), 'name'),
    ]);
    const category = groupName(items.map(item => item.category));
    const template = new RecordIndex(templates, ({ name }) => name).reference('template');
    return { columns: itemColumns(currency, category, template) };
  },

  consequence(changes) {
    const counted = changes.filter(({ target, set }) => target && 'shelf' in set).length;
    const empty = changes.filter(({ target, set }) => !target && set.stocked && !set.shelf).length;
    const warnings = [
      counted > 0 &&
        `This replaces the stock count of ${countOf(counted, 'item')}. If the file’s figures are out of date, ignore that column.`,
      empty > 0 &&
        `${countOf(empty, 'new item')} will be out of stock, with an alert emailed for each. Fill in “Stock on the shelf”, or put No under “Stocked” for what is made to order.`,
    ];
    return compact(warnings).join('\n') || null;
  },

  async writer(work, edits) {
    const facts = await readItemFacts(work, edits);
    return ({ before, fields: { shelf, ...fields } }) => {
      const onlyCounted = before && isEqual(pick(before, Object.keys(fields)), fields);
      const item = onlyCounted ? before : writeItem(work, before, fields, facts);
      if (shelf === null || shelf === shelfCount(item)) return;
      if (!item.stocked) throw invalidField('shelf', 'An item that is made to order has no stock');
      adjustStock(work, item, { kind: 'count', qty: shelf, reason: 'Imported from a spreadsheet' });
    };
  },
});
