import { requireMove } from '../../../domain/orders/status';
import type { startProductionCall } from '../../../domain/shipments/contracts';
import type { Handler } from '../common/feature';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';

export const startProduction: Handler<typeof startProductionCall> = (call, { orderId }) =>
  call.commit(async work => {
    const order = await readOrder(work, orderId);
    requireMove(order, 'produce');
    recordOnOrder(work, order, { type: 'order.inProduction', title: 'Production started' });
    return writeOrder(work, order, { ...order, status: 'inProduction' });
  });
