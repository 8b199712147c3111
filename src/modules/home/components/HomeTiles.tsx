import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { invoiceStateOf } from '../../../../domain/invoices/invoice';
import { countOf, countUpTo, formatCount } from '../../../../domain/words';
import { useNow } from '../../../common/hooks/useNow';
import { useScreens } from '../../../common/hooks/useScreens';
import { useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { useApprovalsDuty } from '../../approvals/hooks/useApprovals';
import { useCatalog } from '../../catalog/hooks/useCatalog';
import { useSoonestDue } from '../../invoices/hooks/useInvoices';
import { useLatestOrders } from '../../orders/hooks/useOrders';
import { HomeTile, TileGrid } from './HomeTile';

/** Counting stops here, so that Home's reads do not grow with the business. */
const MOST_COUNTED = 10;

/** "3 unpaid", "10+ unpaid" or "None unpaid". */
function counted({ length }: unknown[], state: string): string {
  return `${length > 0 ? countUpTo(length, MOST_COUNTED) : 'None'} ${state}`;
}

function InvoicesTile(): ReactElement {
  const { open } = useScreens();
  const now = useNow();
  const unpaid = useSoonestDue(MOST_COUNTED).data;
  const overdue = unpaid?.filter(invoice => invoiceStateOf(invoice, now) === 'overdue') ?? [];
  return (
    <HomeTile
      icon={ReceiptText}
      title="Invoices"
      caption={
        overdue.length > 0 ? counted(overdue, 'overdue') : unpaid && counted(unpaid, 'unpaid')
      }
      mood={overdue.length > 0 ? 'caution' : 'brand'}
      onPress={() => open('Invoices')}
    />
  );
}

function ShipmentsTile(): ReactElement {
  const { open } = useScreens();
  const approved = useLatestOrders(MOST_COUNTED, { status: 'approved' }).data;
  return (
    <HomeTile
      icon={Truck}
      title="Shipments"
      caption={approved && counted(approved, 'to produce')}
      onPress={() => open('Shipments')}
    />
  );
}

export function HomeTiles(): ReactElement {
  const { open } = useScreens();
  const isAdmin = useMembership().user.role === 'admin';
  const items = useCatalog().data;
  const inCart = useCartEntries().length;
  const { approves, waiting } = useApprovalsDuty();
  const shipped = useLatestOrders(MOST_COUNTED, { status: 'shipped' }).data;
  return (
    <TileGrid>
      <HomeTile
        icon={LayoutGrid}
        title="Catalog"
        caption={items && countOf(items.length, 'item')}
        onPress={() => open('Catalog')}
      />
      <HomeTile
        icon={ShoppingCart}
        title="Cart"
        caption={inCart > 0 ? countOf(inCart, 'item') : 'Empty'}
        onPress={() => open('Cart')}
      />
      {approves && (
        <HomeTile
          icon={CircleCheck}
          title="Pending approvals"
          caption={`${waiting > 0 ? formatCount(waiting) : 'None'} waiting`}
          mood={waiting > 0 ? 'caution' : 'brand'}
          onPress={() => open('Approvals')}
        />
      )}
      <HomeTile
        icon={Package}
        title="Orders"
        caption={shipped && counted(shipped, 'on the way')}
        onPress={() => open('Orders')}
      />
      {isAdmin && <ShipmentsTile />}
      <InvoicesTile />
      {isAdmin && (
        <HomeTile
          icon={ChartColumn}
          title="Reports"
          caption="Live usage"
          onPress={() => open('Reports')}
        />
      )}
      {isAdmin && (
        <HomeTile
          icon={Settings}
          title="Admin"
          caption="People and items"
          onPress={() => open('Admin')}
        />
      )}
    </TileGrid>
  );
}
