import { useState, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { Button, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ConfirmReceipt } from './ConfirmReceipt';
import { ReportProblemDialog } from './ReportProblemDialog';

/** What the orderer can say about a shipment. */
export function ReceiptActions({
  order,
  shipment,
}: {
  order: Order;
  shipment: Shipment;
}): ReactElement | null {
  const { user } = useMembership();
  const [reporting, setReporting] = useState(false);
  if (order.userId !== user.id) return null;
  return (
    <Row wrap gap="sm">
      {/* Admins have Mark delivered for the same. */}
      {shipment.deliveredAt === null && user.role !== 'admin' && (
        <ConfirmReceipt shipmentId={shipment.id} />
      )}
      <Button
        label="Report a problem"
        look="outline"
        small
        online
        onPress={() => setReporting(true)}
      />
      {reporting && (
        <ReportProblemDialog
          order={order}
          shipment={shipment}
          onClose={() => setReporting(false)}
        />
      )}
    </Row>
  );
}
