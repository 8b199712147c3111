import type { QuotedLine } from '../../../domain/cart/quote';
import type { OrderLine } from '../../../domain/orders/order';

/** What an order keeps of each line, whatever later happens to the item. */
export function freezeLines(lines: QuotedLine[]): OrderLine[] {
  return lines.map(({ item, problem, ...line }) => ({
    ...line,
    sku: item?.sku ?? '',
    imageUrl: item?.imageUrls[0] ?? null,
    reserved: false,
    proofUrl: null,
  }));
}
