import type { Selection } from '../cart/cartEntry';
import type { Amount, UnitPrice } from '../money/amounts';
import type { LineArtwork } from '../personalisation/lineArtwork';

export interface OrderLine extends Selection {
  /** The id of the cart line that it came from. */
  id: string;
  sku: string;
  imageUrl: string | null;
  unitPrice: UnitPrice;
  amount: Amount;
  /** Whether approval reserved stock for this line, which is all that it may release. */
  reserved: boolean;
  proofUrl: string | null;
  /** Null unless the item had a template. */
  artwork: LineArtwork | null;
}

export type PersonalisedLine = OrderLine & { artwork: LineArtwork };

export function isPersonalised(line: OrderLine): line is PersonalisedLine {
  return Boolean(line.artwork);
}
