import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { Button, Column, Dialog, Txt } from '../../../common/ui';
import { AddressesButton, PaperButtons } from './PaperButtons';

export function OrderPapers({ order }: { order: Order }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Paperwork"
        icon={FileText}
        look="outline"
        grow
        online
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="Paperwork" width={420} onClose={() => setOpen(false)}>
          <Txt ink="quiet">For all that order {order.number} has yet to ship.</Txt>
          <Column gap="sm">
            <PaperButtons orders={[order]} />
            <AddressesButton orders={[order]} />
          </Column>
        </Dialog>
      )}
    </>
  );
}
