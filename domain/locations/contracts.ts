import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField, nameField, optionalNameField } from '../fields';
import { editTargetField } from '../records';
import { ADMINS } from '../users/user';
import { attributeValuesField, storeAttributeFieldsSchema } from './storeAttributes';

export const MOST_ADDRESS_LINES = 8;

export const locationFieldsSchema = z.object({
  name: nameField,
  storeCode: nameField,
  addressLines: z
    .array(optionalNameField)
    .overwrite(lines => lines.filter(Boolean))
    .min(1, 'Enter the address')
    .max(MOST_ADDRESS_LINES, `An address has at most ${MOST_ADDRESS_LINES} lines`),
  departmentId: idField.nullable(),
  attributes: attributeValuesField,
  active: z.boolean(),
});
export type LocationFields = z.output<typeof locationFieldsSchema>;

export const LOCATION_DEFAULTS: Omit<LocationFields, 'name' | 'storeCode' | 'addressLines'> = {
  departmentId: null,
  attributes: {},
  active: true,
};

export const saveLocationCall = defineContract({
  name: 'saveLocation',
  endpoint: 'actions',
  roles: ADMINS,
  input: locationFieldsSchema.extend({ target: editTargetField }),
  result: returns<{ id: string }>(),
});

export const saveStoreAttributeCall = defineContract({
  name: 'saveStoreAttribute',
  endpoint: 'actions',
  roles: ADMINS,
  input: storeAttributeFieldsSchema.safeExtend({ target: editTargetField }),
  result: returns<{ id: string }>(),
});
