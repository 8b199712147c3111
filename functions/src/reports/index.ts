import type { Feature } from '../common/feature';
import { followOrder } from './countOrders';

export const reports: Feature = {
  reactions: [{ to: activity => activity.orderId !== null, run: followOrder }],
};
