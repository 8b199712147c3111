import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/orders/order';
import { markDeliveredCall } from '../../../../domain/shipments/contracts';
import { describeContents, type Shipment } from '../../../../domain/shipments/shipment';
import { dayOf } from '../../../../domain/time/calendar';
import { formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { announce, Button, Column, IconTile, Notice, Panel, Row, Txt } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { ReceiptActions } from '../../deliveries/components/ReceiptActions';

export function ShipmentPanel({
  order,
  shipment,
}: {
  order: Order;
  shipment: Shipment;
}): ReactElement {
  const { user, organisation } = useMembership();
  const today = useToday();
  const deliver = useCall(markDeliveredCall, { onDone: () => announce('Marked as delivered') });
  const { id, carrier, trackingNumber, quantities, shippedAt, deliveredAt } = shipment;
  const day = (at: number): string => formatShortDay(dayOf(at, organisation.timeZone), today);

  return (
    <Panel inset role="group" aria-label="Shipment">
      <Row wrap>
        <IconTile icon={deliveredAt ? PackageCheck : Truck} mood={deliveredAt ? 'good' : 'info'} />
        <Column gap="none" style={styles.words}>
          <Txt kind="strong" selectable>
            {dotted(carrier, trackingNumber)}
          </Txt>
          <Txt kind="small">
            {dotted(
              `Sent ${day(shippedAt)}`,
              deliveredAt ? `Arrived ${day(deliveredAt)}` : 'On its way',
            )}
          </Txt>
          <Txt kind="small">
            {dotted(shipment.replacement && 'Replacement', describeContents(order, quantities))}
          </Txt>
        </Column>
        {user.role === 'admin' && deliveredAt === null && (
          <Button
            label="Mark delivered"
            small
            online
            pending={deliver.pending}
            onPress={() => deliver.send({ shipmentId: id })}
          />
        )}
      </Row>
      <ReceiptActions order={order} shipment={shipment} />
      <Notice mood="danger" message={deliver.refusal?.message} />
    </Panel>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
