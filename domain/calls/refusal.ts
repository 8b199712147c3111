import type * as z from 'zod';

export type RefusalCode =
  | 'signedOut'
  | 'noAccess'
  | 'invalid'
  | 'notFound'
  | 'overLimit'
  /** The record is not in a state that allows this. */
  | 'wrongState'
  /** Someone else changed the record since the caller read it. */
  | 'stale'
  | 'requestReused'
  | 'priceChanged'
  | 'overBudget'
  | 'outOfStock'
  | 'noApprover'
  | 'paymentDeclined'
  /** Nothing was decided: send the same request again. */
  | 'busy'
  /** No answer arrived, so the request may or may not have been carried out. */
  | 'unreachable';

export interface RefusalDetails {
  /** Messages by input path, such as `lines.0.qty`. */
  fields?: Record<string, string>;
  data?: Record<string, string | number | boolean | null>;
}

/** An expected "no", with a message fit to show the user. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly fields: Record<string, string>;
  readonly data: NonNullable<RefusalDetails['data']>;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.fields = details.fields ?? {};
    this.data = details.data ?? {};
  }

  get retryable(): boolean {
    return this.code === 'busy' || this.code === 'unreachable';
  }
}

export function invalidField(path: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [path]: message } });
}

export function noAccess(): Refusal {
  return new Refusal('noAccess', 'No access');
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const fields: Record<string, string> = {};
  for (const issue of parsed.error.issues.slice(0, 50)) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  const [path, message] = Object.entries(fields)[0] ?? ['', 'Invalid input'];
  throw new Refusal('invalid', path ? `${message} (${path})` : message, { fields });
}
