import { Refusal } from '../../../domain/calls/refusal';
import { quoteRefusal, type QuotedLine } from '../../../domain/cart/quote';
import type { OrderLine } from '../../../domain/orders/orderLine';
import { freezeArtwork, type Submission } from '../personalisation/freezeArtwork';

/** An order is one document, which Firestore holds to 1 MiB. */
const MOST_LINE_KILOBYTES = 800;

export interface FrozenLines {
  lines: OrderLine[];
  /** Writes what the lines refer to. Called once the transaction has finished reading. */
  write: () => void;
}

/**
 * What an order keeps of each line, whatever later happens to the item, its template or the brand.
 * It refuses artwork that could not be printed.
 */
export async function freezeLines({
  quoted,
  ...submission
}: Submission & { quoted: QuotedLine[] }): Promise<FrozenLines> {
  const { checked, write } = await freezeArtwork(submission, quoted);
  const refusal = quoteRefusal({
    lines: quoted.map(line => {
      const message = checked.get(line.id)?.problem;
      return { ...line, problem: message ? { code: 'invalid', message } : null };
    }),
  });
  if (refusal) throw refusal;

  const lines = quoted.map(({ item, problem, ...line }) => ({
    ...line,
    sku: item?.sku ?? '',
    imageUrl: item?.imageUrls[0] ?? null,
    reserved: false,
    proofUrl: null,
    artwork: null,
    ...checked.get(line.id)?.frozen,
  }));
  if (Buffer.byteLength(JSON.stringify(lines)) > MOST_LINE_KILOBYTES * 1024) {
    const limit = `An order holds at most ${MOST_LINE_KILOBYTES} KB of personalised text`;
    throw new Refusal('overLimit', `${limit}. Split it into two orders`);
  }
  return { lines, write };
}

/** A template can be published while a cart is open, and what is printed must be what was seen. */
export function requireProofsSeen(lines: OrderLine[], proofsSeen: Record<string, string>): void {
  const seen = new Map(Object.entries(proofsSeen));
  const changed = lines.find(
    ({ id, artwork }) => seen.has(id) && seen.get(id) !== artwork?.sourceId,
  );
  if (!changed) return;
  const advice = 'Check its proof and submit again';
  throw new Refusal('stale', `The design of ${changed.itemName} has changed. ${advice}`);
}
