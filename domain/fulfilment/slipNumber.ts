import type { Order } from '../orders/order';

export interface SlipNumber {
  orderNumber: string;
  /** A store's place in its campaign, from 1. */
  position: number | null;
}

/** "1042", or for a campaign's store "1042-S17". Without the S, spreadsheets would see a date. */
export function slipNumberOf(
  { number, campaign }: Pick<Order, 'number' | 'campaign'>,
  index: number,
): string {
  return campaign ? `${number}-S${index + 1}` : number;
}

/** Reads what is scanned, typed or found in a carrier's reference field. */
export function readSlipNumber(text: string): SlipNumber | null {
  const written = /^(?:order\s*)?#?\s*(\d{1,9})(?:\W?s(\d{1,6}))?$/i;
  const [, orderNumber, position] = written.exec(text.normalize('NFKC').trim()) ?? [];
  return orderNumber ? { orderNumber, position: position ? Number(position) : null } : null;
}

/** Null where the number names no one destination. */
export function locationOfSlip(order: Order, { position }: SlipNumber): string | null {
  return position === null ? order.locationId : (order.locationIds[position - 1] ?? null);
}
