import type { ReactElement } from 'react';
import { OrderProblems } from '../../deliveries/components/OrderProblems';
import { CardNotice } from '../../payments/components/CardNotice';
import { OrderShipments } from '../../shipments/components/OrderShipments';
import { DecisionNotice } from './DecisionNotice';
import { OrderActions } from './OrderActions';
import { OrderPane } from './OrderPane';

export function OrderDetail({ orderId }: { orderId: string }): ReactElement {
  return (
    <OrderPane
      orderId={orderId}
      lead={order => (
        <>
          <DecisionNotice order={order} />
          <CardNotice order={order} />
          <OrderProblems order={order} />
          <OrderShipments order={order} />
        </>
      )}
      actions={order => <OrderActions order={order} />}
    />
  );
}
