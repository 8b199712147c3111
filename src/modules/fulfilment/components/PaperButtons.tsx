import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import {
  addressListCall,
  PAPER_NAMES,
  PAPERS,
  type Paper,
} from '../../../../domain/fulfilment/contracts';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised } from '../../../../domain/orders/orderLine';
import { callServer } from '../../../common/api/callServer';
import { Button, type IconType } from '../../../common/ui';
import { ExportButton } from '../../spreadsheets/components/ExportButton';
import { PaperworkDialog } from './PaperworkDialog';
import { PressDialog } from './PressDialog';

const ICONS: Record<Paper, IconType> = {
  pickList: ListChecks,
  jobTickets: ClipboardList,
  packingSlips: ScanBarcode,
};

interface Props {
  orders: Order[];
  small?: boolean;
}

/** All that can be printed for one order or many. */
export function PaperButtons({ orders, small }: Props): ReactElement {
  const [open, setOpen] = useState<Paper | 'press' | null>(null);
  const close = (): void => setOpen(null);
  const look = { look: 'outline', small, online: true } as const;
  return (
    <>
      {PAPERS.map(paper => (
        <Button
          key={paper}
          {...look}
          label={PAPER_NAMES[paper]}
          icon={ICONS[paper]}
          onPress={() => setOpen(paper)}
        />
      ))}
      {orders.some(order => order.lines.some(isPersonalised)) && (
        <Button {...look} label="Print files" icon={Layers} onPress={() => setOpen('press')} />
      )}
      {open === 'press' && <PressDialog orders={orders} onClose={close} />}
      {open && open !== 'press' && (
        <PaperworkDialog paper={open} orderIds={orders.map(({ id }) => id)} onClose={close} />
      )}
    </>
  );
}

export function AddressesButton({ orders, small }: Props): ReactElement {
  const orderIds = orders.map(({ id }) => id);
  return (
    <ExportButton
      label="Addresses"
      small={small}
      makeFile={format => callServer(addressListCall, { orderIds, format })}
    />
  );
}
