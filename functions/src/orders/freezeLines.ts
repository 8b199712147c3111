import type { QuotedLine } from '../../../domain/cart/quote';
import type { OrderLine } from '../../../domain/orders/orderLine';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';

export interface FrozenLines {
  lines: OrderLine[];
  /** Writes what the lines refer to. Called once the transaction has finished reading. */
  write: () => void;
}

/** What an order keeps of each line, whatever later happens to the item. */
export function freezeLines({
  quoted,
}: {
  call: Call;
  work: Work;
  orderId: string;
  quoted: QuotedLine[];
}): Promise<FrozenLines> {
  const lines = quoted.map(({ item, problem, ...line }) => ({
    ...line,
    sku: item?.sku ?? '',
    imageUrl: item?.imageUrls[0] ?? null,
    reserved: false,
    proofUrl: null,
  }));
  return Promise.resolve({ lines, write: () => {} });
}
