import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { formatDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import type { Block, DocumentCell, DocumentColumn } from '../../pdf/documents/types';

export const TICK_COLUMN: DocumentColumn = { heading: '', share: 0.4 };
export const TICK: DocumentCell = { tickBox: true };

export function figureColumn(heading: string): DocumentColumn {
  return { heading, share: 1.7, align: 'right' };
}

/** Two lines of one item differ in artwork, which is numbered as its proof and print file are. */
export function lineCell(order: Order, { id, itemName, sku, artwork }: OrderLine): DocumentCell {
  const position = artwork && order.lines.findIndex(line => line.id === id) + 1;
  return { text: itemName, detail: dotted(sku, artwork && `Artwork ${order.number}-${position}`) };
}

export function orderPanel(order: Order): { label: string; lines: string[] } {
  return {
    label: `Order ${order.number}`,
    lines: [
      order.campaign?.name ?? '',
      dotted(order.userName, order.departmentName),
      `Ordered ${formatDay(order.day)}`,
      order.neededBy
        ? `${order.campaign ? 'In store' : 'Needed by'} ${formatDay(order.neededBy)}`
        : '',
    ],
  };
}

export function noteBlocks({ note, userName }: Order): Block[] {
  return note
    ? [{ kind: 'panels', panels: [{ label: `Note from ${userName}`, lines: [note] }] }]
    : [];
}
