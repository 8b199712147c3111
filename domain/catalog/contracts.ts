import uniq from 'lodash/uniq';
import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField, nameField, optionalNameField, quantityField, textField } from '../fields';
import { imageUrlField } from '../files/images';
import { LIMITS } from '../limits';
import { editTargetField } from '../records';
import { stockFigureField } from '../stock/contracts';
import { ADMINS, ROLES } from '../users/user';

export const MOST_ITEM_IMAGES = 10;
export const MOST_PRICE_BREAKS = 20;

const unitPriceField = z
  .int('Enter a price, with at most four decimals')
  .min(0, 'Cannot be negative')
  .max(LIMITS.amount, 'This price is too large');

/** What an admin edits. Stock is not among it: only the stock writer changes that. */
export const itemFieldsSchema = z
  .object({
    sku: nameField,
    name: nameField,
    description: textField,
    category: nameField,
    imageUrls: z
      .array(imageUrlField)
      .max(MOST_ITEM_IMAGES, `An item has at most ${MOST_ITEM_IMAGES} images`)
      .overwrite(uniq),
    unitPrice: unitPriceField,
    priceBreaks: z
      .array(z.object({ fromQty: quantityField, unitPrice: unitPriceField }))
      .max(MOST_PRICE_BREAKS, `An item has at most ${MOST_PRICE_BREAKS} price breaks`),
    minQty: quantityField,
    maxQtyPerOrder: quantityField,
    qtyStep: quantityField,
    stocked: z.boolean(),
    reorderPoint: stockFigureField,
    binLocation: optionalNameField,
    visibleToRoles: z
      .array(z.enum(ROLES))
      .min(1, 'Choose at least one role')
      .overwrite(chosen => ROLES.filter(role => chosen.includes(role))),
    templateId: idField.nullable(),
    active: z.boolean(),
  })
  .superRefine(({ minQty, maxQtyPerOrder, priceBreaks }, context) => {
    const refuse = (message: string, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', path, message });
    if (maxQtyPerOrder < minQty) refuse('Cannot be below the minimum', 'maxQtyPerOrder');
    priceBreaks.forEach(({ fromQty }, index) => {
      const previous = priceBreaks[index - 1];
      if (fromQty > (previous?.fromQty ?? minQty)) return;
      const floor = previous ? 'the break before it' : 'the minimum quantity';
      refuse(`A price break must start above ${floor}`, 'priceBreaks', index, 'fromQty');
    });
  });
export type ItemFields = z.output<typeof itemFieldsSchema>;

/** What a new item starts from. It has no default for its SKU, name, category or price. */
export const ITEM_DEFAULTS: Omit<ItemFields, 'sku' | 'name' | 'category' | 'unitPrice'> = {
  description: '',
  imageUrls: [],
  priceBreaks: [],
  minQty: 1,
  maxQtyPerOrder: 1_000,
  qtyStep: 1,
  stocked: true,
  reorderPoint: 0,
  binLocation: '',
  visibleToRoles: [...ROLES],
  templateId: null,
  active: true,
};

export const saveItemCall = defineContract({
  name: 'saveItem',
  endpoint: 'actions',
  roles: ADMINS,
  input: itemFieldsSchema.safeExtend({
    target: editTargetField,
    /** Received as the first stock entry of a new, stocked item. */
    openingStock: stockFigureField.default(0),
  }),
  result: returns<{ id: string }>(),
});
