import * as z from 'zod';
import { optionalNameField, textField } from '../fields';
import { MOST_ADDRESS_LINES } from '../locations/contracts';

const partySchema = z.object({
  /** Blank stands for the organisation's name. */
  name: optionalNameField,
  addressLines: z
    .array(optionalNameField)
    .overwrite(lines => lines.filter(Boolean))
    .max(MOST_ADDRESS_LINES, `An address has at most ${MOST_ADDRESS_LINES} lines`),
  taxId: optionalNameField,
});
export type Party = z.infer<typeof partySchema>;

export const billingFieldsSchema = z.object({
  termsDays: z
    .int('Enter a number of days')
    .min(0, 'Cannot be negative')
    .max(365, 'Enter at most 365'),
  seller: partySchema,
  billTo: partySchema,
  paymentInstructions: textField,
});

export interface BillingSettings extends z.infer<typeof billingFieldsSchema> {
  version: number;
}

const UNNAMED: Party = { name: '', addressLines: [], taxId: '' };

/** Its document in `adminSettings`. */
export const BILLING_SETTINGS_ID = 'billing';

export const DEFAULT_BILLING: BillingSettings = {
  version: 0,
  termsDays: 30,
  seller: UNNAMED,
  billTo: UNNAMED,
  paymentInstructions: '',
};

export function namedParty(party: Party, organisationName: string): Party {
  return { ...party, name: party.name || organisationName };
}

export function partyLines({ name, addressLines, taxId }: Party): string[] {
  return [name, ...addressLines, taxId && `Tax number ${taxId}`].filter(Boolean);
}
