import type { ReactElement } from 'react';
import { correctTrackingCall } from '../../../../domain/shipments/contracts';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, Txt } from '../../../common/ui';
import { TrackingFields } from './TrackingFields';

interface Props {
  shipment: Shipment;
  onClose: () => void;
}

export function CorrectTrackingDialog({ shipment, onClose }: Props): ReactElement {
  const { id: shipmentId, carrier, trackingNumber, deliveredAt } = shipment;
  const form = useCallForm(correctTrackingCall, { shipmentId, carrier, trackingNumber }, () => {
    announce('Tracking corrected');
    onClose();
  });
  return (
    <FormDialog title="Correct tracking" form={form} onClose={onClose}>
      <TrackingFields carrier={form.bind('carrier')} trackingNumber={form.bind('trackingNumber')} />
      {deliveredAt === null && (
        <Txt ink="quiet">Whoever is waiting for it gets the new number by email.</Txt>
      )}
    </FormDialog>
  );
}
