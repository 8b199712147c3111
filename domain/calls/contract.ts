import * as z from 'zod';
import { idField } from '../fields';
import type { Role } from '../users/user';

/**
 * The deployed callables. Each costs a cold start, so beyond the first five, calls share one by
 * the libraries they load: `media` for images and fonts, `documents` for PDFs and spreadsheets.
 */
export const ENDPOINTS = [
  'submitOrder',
  'decideApproval',
  'cancelOrder',
  'addShipment',
  'markDelivered',
  'actions',
  'media',
  'documents',
] as const;
export type Endpoint = (typeof ENDPOINTS)[number];

/** One server call, declared once for both ends. */
export interface Contract<Schema extends z.ZodType = z.ZodType, Result = unknown> {
  name: string;
  endpoint: Endpoint;
  /** `anyone` needs no sign-in. */
  roles: readonly Role[] | 'anyone';
  input: Schema;
  result: Result | undefined;
}

export type InputOf<C extends Contract> = z.input<C['input']>;
export type ParsedInputOf<C extends Contract> = z.output<C['input']>;
export type ResultOf<C extends Contract> = Exclude<C['result'], undefined>;

/** Carries a contract's result type; it has no value at run time. */
export function returns<Result>(): Result | undefined {
  return undefined;
}

export function defineContract<Schema extends z.ZodType, Result>(
  contract: Contract<Schema, Result>,
): Contract<Schema, Result> {
  return contract;
}

export const callRequestSchema = z.object({
  call: z.string().max(100),
  /** Made once per intent and kept through retries, so that a write happens once. */
  requestId: idField,
  input: z.unknown(),
});
export type CallRequest = z.infer<typeof callRequestSchema>;
