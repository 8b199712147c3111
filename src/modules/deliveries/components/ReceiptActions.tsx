import { useState, type ReactElement } from 'react';
import { canReportProblem } from '../../../../domain/deliveries/problem';
import type { Order } from '../../../../domain/orders/order';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { Button } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ConfirmReceipt } from './ConfirmReceipt';
import { ReportProblemDialog } from './ReportProblemDialog';

/** What can be said about a shipment from the receiving end. */
export function ReceiptActions({
  order,
  shipment,
}: {
  order: Order;
  shipment: Shipment;
}): ReactElement | null {
  const { user } = useMembership();
  const [reporting, setReporting] = useState(false);
  if (!canReportProblem(user, order)) return null;
  return (
    <>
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
    </>
  );
}
