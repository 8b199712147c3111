import type { ReactElement } from 'react';
import { ORDER_STATUS_NAMES, type OrderStatus } from '../../../../domain/orders/status';
import { Pill } from '../../../common/ui';
import type { Mood } from '../../../theme';

const MOODS: Record<OrderStatus, Mood> = {
  draft: 'neutral',
  pendingApproval: 'caution',
  approved: 'good',
  rejected: 'danger',
  inProduction: 'info',
  shipped: 'info',
  delivered: 'good',
  cancelled: 'neutral',
};

export function StatusPill({ status }: { status: OrderStatus }): ReactElement {
  return <Pill label={ORDER_STATUS_NAMES[status]} mood={MOODS[status]} />;
}
