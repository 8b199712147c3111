import { Refusal } from '../../../domain/calls/refusal';
import { requireMove } from '../../../domain/orders/status';
import { awaitsPayment } from '../../../domain/payments/cardState';
import type { startProductionCall } from '../../../domain/shipments/contracts';
import type { Handler } from '../common/feature';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';

export const startProduction: Handler<typeof startProductionCall> = (call, { orderId }) =>
  call.commit(async work => {
    const order = await readOrder(work, orderId);
    requireMove(order, 'produce');
    if (awaitsPayment(order)) {
      const message = `Order ${order.number} cannot go into production until it is paid`;
      throw new Refusal('wrongState', message);
    }
    recordOnOrder(work, order, { type: 'order.inProduction', title: 'Production started' });
    return writeOrder(work, order, { ...order, status: 'inProduction' });
  });
