import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import {
  locationOfSlip,
  readSlipNumber,
  type SlipNumber,
} from '../../../../domain/fulfilment/slipNumber';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, Page, Panel, StateMessage } from '../../../common/ui';
import { OrderDetail } from '../../orders/components/OrderDetail';
import { SlipStoreContext } from '../../shipments/hooks/useSlipStore';
import { useOrderNumbered } from '../hooks/useDesk';

function NoSuchSlip(): ReactElement {
  return (
    <StateMessage
      icon={SearchX}
      mood="neutral"
      title="No order has this number"
      advice="Check it against the number above the slip’s barcode."
      action={{ label: 'Try another', onPress: useScreens().back }}
    />
  );
}

function OrderOfSlip({ slip }: { slip: SlipNumber }): ReactElement {
  return (
    <Loaded from={useOrderNumbered(slip.orderNumber)} skeleton={{ rows: 5, height: 72 }}>
      {([order]) => {
        const locationId = order ? locationOfSlip(order, slip) : null;
        if (!order || (slip.position !== null && !locationId)) return <NoSuchSlip />;
        return (
          <SlipStoreContext value={locationId}>
            <OrderDetail orderId={order.id} />
          </SlipStoreContext>
        );
      }}
    </Loaded>
  );
}

/** The order that a packing slip's number names, turned to that store if it is a campaign's. */
export function SlipScreen({ slip: written }: ScreenParams['Slip']): ReactElement {
  const slip = readSlipNumber(written);
  return (
    <Page title={slip?.position ? `Slip ${written.toUpperCase()}` : 'Order'} back>
      <Panel grow>{slip ? <OrderOfSlip slip={slip} /> : <NoSuchSlip />}</Panel>
    </Page>
  );
}
