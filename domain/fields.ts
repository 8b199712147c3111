import * as z from 'zod';
import { LIMITS } from './limits';
import { formatCount } from './words';

const tooLong = (limit: number): string => `Use at most ${formatCount(limit)} characters`;

/** Safe as one segment of a Firestore path, where ids like `__x__` are reserved. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Choose one from the list');

export const optionalNameField = z
  .string()
  .trim()
  .max(LIMITS.nameLength, tooLong(LIMITS.nameLength));
export const nameField = optionalNameField.min(1, 'Required');

export const textField = z.string().trim().max(LIMITS.textLength, tooLong(LIMITS.textLength));

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, tooLong(254))
  .pipe(z.email('Enter an email address'));

export const amountField = z
  .int('Enter an amount')
  .min(0, 'Cannot be negative')
  .max(LIMITS.amount, 'This amount is too large');

export const quantityField = z
  .int('Enter a whole number')
  .min(1, 'Enter at least 1')
  .max(LIMITS.quantity, `Enter at most ${formatCount(LIMITS.quantity)}`);

export const dayField = z.iso.date('Enter a date');
