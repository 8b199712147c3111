import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { lineNumber } from '../../../../domain/shipments/shipment';
import { formatDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import type { Block, DocumentCell, DocumentColumn } from '../../pdf/documents/types';

export const TICK_COLUMN: DocumentColumn = { heading: '', share: 0.4 };
export const TICK: DocumentCell = { tickBox: true };

export function figureColumn(heading: string): DocumentColumn {
  return { heading, share: 1.7, align: 'right' };
}

export function lineCell(order: Order, line: OrderLine): DocumentCell {
  const artwork = line.artwork && `Artwork ${lineNumber(order, line)}`;
  return { text: line.itemName, detail: dotted(line.sku, artwork) };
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
