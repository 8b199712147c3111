import { noAccess } from '../../../domain/calls/refusal';
import type { cancelOrderCall } from '../../../domain/orders/contracts';
import { canManageOrder } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import type { Handler } from '../common/feature';
import { changeStockOfLines, readItems } from '../stock/orderStock';
import { decideOnOrder } from './decideOnOrder';
import { recordOnOrder, writeOrder } from './orderStore';

export const cancelOrder: Handler<typeof cancelOrderCall> = (call, { orderId, reason }) =>
  decideOnOrder(call, orderId, async (work, order) => {
    if (!canManageOrder(call.user, order)) throw noAccess();
    requireMove(order, 'cancel');
    const reserved = order.lines.filter(line => line.reserved);
    const items = await readItems(work, reserved);

    const title = order.status === 'draft' ? 'Draft discarded' : 'Cancelled';
    recordOnOrder(work, order, { type: 'order.cancelled', title, detail: reason });
    changeStockOfLines(work, items, reserved, { kind: 'release', reason: 'Cancelled', order });
    const lines = order.lines.map(line => ({ ...line, reserved: false }));
    return writeOrder(work, order, { ...order, lines, status: 'cancelled', holder: null });
  });
