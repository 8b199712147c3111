import { invalidField, Refusal } from '../calls/refusal';
import { quoteRefusal, type Quote } from '../cart/quote';
import { LIMITS } from '../limits';
import { locationLabel } from '../locations/location';
import type { Day } from '../time/calendar';
import { countOf, formatCount } from '../words';
import type { StoreRow } from './allocate';
import { TOO_MANY_STORES, type CampaignFields } from './campaign';

const MOST_NAMED = 5;

/** What a draft may go without, but an order may not. */
export function detailsRefusal(
  { inStoreOn, departmentId }: CampaignFields,
  today: Day,
): Refusal | null {
  if (inStoreOn === null || inStoreOn < today) {
    return invalidField('inStoreOn', 'Choose an in-store date of today or later');
  }
  return departmentId ? null : invalidField('departmentId', 'Choose the paying department');
}

export function storesRefusal(stores: { label: string; reasons: string[] }[]): Refusal {
  const named = stores
    .slice(0, MOST_NAMED)
    .map(({ label, reasons }) => `${label} (${reasons.join('; ')})`);
  const unnamed = stores.length - named.length;
  const others = unnamed > 0 ? ` and ${formatCount(unnamed)} more` : '';
  const advice = `Fix or leave out ${countOf(stores.length, 'store')}`;
  return new Refusal('invalid', `${advice}: ${named.join(', ')}${others}`);
}

/** Why an allocation cannot be ordered, or null if it can. */
export function allocationRefusal(rows: StoreRow[], quote: Quote): Refusal | null {
  if (rows.length > LIMITS.campaignLocations) return new Refusal('overLimit', TOO_MANY_STORES);
  const troubled = rows
    .filter(row => row.problems.length > 0)
    .map(({ store, problems }) => ({ label: locationLabel(store), reasons: problems }));
  if (troubled.length > 0) return storesRefusal(troubled);
  if (quote.lines.length === 0) return new Refusal('invalid', 'No store gets anything yet');
  return quoteRefusal(quote);
}
