import moment from 'moment-timezone';
import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { amountField, emailField, nameField } from '../fields';
import { imageUrlField } from '../files/images';
import { PAYMENT_METHODS } from '../payments/paymentMethod';
import { ADMINS } from '../users/user';
import { CURRENCY_NAMES } from './currencies';

/** Takes a hex colour as brand guides write it, and gives `#rrggbb`. */
export const brandColourField = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#?([\da-f]{3}){1,2}$/, 'Enter a hex colour, such as #14594a')
  .transform(typed => {
    const digits = typed.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => CURRENCY_NAMES.has(code), 'Choose a currency, such as USD');

const timeZoneField = z
  .string()
  .trim()
  .transform(typed => moment.tz.names().find(name => name.toLowerCase() === typed.toLowerCase()))
  .pipe(z.string('Choose a time zone, such as America/Chicago'));

export const newOrganisationSchema = z.object({
  name: nameField,
  currency: currencyField,
  timeZone: timeZoneField,
  adminName: nameField,
  adminEmail: emailField,
});
export type NewOrganisation = z.output<typeof newOrganisationSchema>;

export const saveBrandingCall = defineContract({
  name: 'saveBranding',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    version: z.int(),
    name: nameField,
    logoUrl: imageUrlField.nullable(),
    primaryColor: brandColourField,
    accentColor: brandColourField,
  }),
  result: returns<null>(),
});

export const CURRENCY_IS_FIXED = 'The currency is fixed once an order exists';

export const saveSettingsCall = defineContract({
  name: 'saveSettings',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({
    version: z.int(),
    currency: currencyField,
    timeZone: timeZoneField,
    /** Both amounts are in the currency given here. */
    shippingFee: amountField,
    freeShippingOver: amountField.nullable(),
    allowedPayments: z
      .array(z.enum(PAYMENT_METHODS))
      .min(1, 'Allow at least one way to pay')
      .transform(chosen => PAYMENT_METHODS.filter(method => chosen.includes(method))),
  }),
  result: returns<null>(),
});
