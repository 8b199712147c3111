import type { ReactElement } from 'react';
import { confirmReceiptCall } from '../../../../domain/deliveries/problem';
import { useCall } from '../../../common/hooks/useCall';
import { announce, Button, FieldError } from '../../../common/ui';

export function ConfirmReceipt({ shipmentId }: { shipmentId: string }): ReactElement {
  const { send, pending, refusal } = useCall(confirmReceiptCall, {
    onDone: () => announce('Receipt confirmed'),
  });
  return (
    <>
      <Button
        label="Confirm receipt"
        small
        online
        pending={pending}
        onPress={() => send({ shipmentId })}
      />
      <FieldError message={refusal?.message} />
    </>
  );
}
