import sumBy from 'lodash/sumBy';
import * as z from 'zod';
import { selectionSchema } from '../cart/cartEntry';
import { dayField, idField, nameField, quantityField, textField } from '../fields';
import { LIMITS } from '../limits';
import type { StoreAttribute } from '../locations/storeAttributes';
import type { OrderStatus } from '../orders/status';
import type { Editable } from '../records';
import { formatCount } from '../words';
import { attributeName, conditionSchema } from './condition';

export const MOST_CONDITIONS = 10;
const MOST_DEPARTMENTS = 500;
const MOST_OVERRIDES = 10_000;

export const TOO_MANY_STORES = `A campaign has at most ${formatCount(LIMITS.campaignLocations)} stores`;

export const countField = z
  .int('Enter a whole number')
  .min(0, 'Cannot be negative')
  .max(LIMITS.quantity, `Enter at most ${formatCount(LIMITS.quantity)}`);

const conditionsField = z
  .array(conditionSchema)
  .max(MOST_CONDITIONS, `Use at most ${MOST_CONDITIONS} conditions`);
const storeIdsField = z.array(idField).max(LIMITS.campaignLocations, TOO_MANY_STORES);

const storeChoiceSchema = z.object({
  /** False when only the stores added by hand take part. */
  byRule: z.boolean(),
  /** Empty for every department. */
  departmentIds: z
    .array(idField)
    .max(MOST_DEPARTMENTS, `Choose at most ${MOST_DEPARTMENTS} departments`),
  conditions: conditionsField,
  addedIds: storeIdsField,
  leftOutIds: storeIdsField,
});
export type StoreChoice = z.infer<typeof storeChoiceSchema>;

export const EVERY_STORE: StoreChoice = {
  byRule: true,
  departmentIds: [],
  conditions: [],
  addedIds: [],
  leftOutIds: [],
};

const quantityRuleSchema = z.object({
  each: quantityField,
  /** The number attribute that `each` is multiplied by. Null for a fixed quantity. */
  perAttributeId: idField.nullable(),
  /** Added only to a quantity per attribute. */
  spares: countField,
});
export type QuantityRule = z.infer<typeof quantityRuleSchema>;

const campaignLineSchema = selectionSchema
  .pick({ itemId: true, itemName: true, personalisation: true })
  .extend({
    id: idField,
    conditions: conditionsField,
    quantity: quantityRuleSchema,
    /** Quantities set by hand, by location id. */
    overrides: z.record(idField, countField),
  });
export type CampaignLine = z.infer<typeof campaignLineSchema>;

/** A draft needs only a name. */
export const campaignFieldsSchema = z.object({
  name: nameField,
  inStoreOn: dayField.nullable(),
  /** The department that pays. */
  departmentId: idField.nullable(),
  note: textField,
  stores: storeChoiceSchema,
  lines: z
    .array(campaignLineSchema)
    .max(LIMITS.campaignItems, `A campaign has at most ${LIMITS.campaignItems} items`)
    .refine(
      lines => new Set(lines.map(line => line.id)).size === lines.length,
      'A line is listed twice',
    )
    .refine(
      lines => sumBy(lines, line => Object.keys(line.overrides).length) <= MOST_OVERRIDES,
      `A campaign has at most ${formatCount(MOST_OVERRIDES)} quantities set by hand`,
    ),
});
export type CampaignFields = z.infer<typeof campaignFieldsSchema>;

export interface Campaign extends Editable, CampaignFields {
  /** Null while it is a draft. */
  orderId: string | null;
}

export function fieldsOf(campaign: CampaignFields): CampaignFields {
  const { name, inStoreOn, departmentId, note, stores, lines } = campaign;
  return { name, inStoreOn, departmentId, note, stores, lines };
}

export function copyOf(campaign: CampaignFields): CampaignFields {
  const name = `Copy of ${campaign.name}`.slice(0, LIMITS.nameLength);
  return { ...fieldsOf(campaign), name, inStoreOn: null };
}

/** A campaign whose order came to nothing can be a draft again. */
export function canReopen({ status }: { status: OrderStatus }): boolean {
  return status === 'cancelled' || status === 'rejected';
}

/** "2 per store", or "1 × Windows + 1 spare". */
export function describeQuantity(rule: QuantityRule, attributes: StoreAttribute[]): string {
  const each = formatCount(rule.each);
  if (rule.perAttributeId === null) return `${each} per store`;
  const spares = rule.spares > 0 ? ` + ${formatCount(rule.spares)} spare` : '';
  return `${each} × ${attributeName(attributes, rule.perAttributeId)}${spares}`;
}
