import type { ReactElement } from 'react';
import { Page, Panel } from '../../../common/ui';
import { OrderDetail } from '../components/OrderDetail';

/** One order on top of another tab's screen, so that Back returns there. */
export function OrderScreen({ orderId }: ScreenParams['Order']): ReactElement {
  return (
    <Page title="Order" back>
      <Panel grow>
        <OrderDetail orderId={orderId} />
      </Panel>
    </Page>
  );
}
