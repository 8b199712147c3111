import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { countOf, countUpTo, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { useApprovalsDuty } from '../../approvals/hooks/useApprovals';
import { useCatalog } from '../../catalog/hooks/useCatalog';
import { InvoicesTile } from '../../invoices/components/InvoicesTile';
import { useLatestOrders } from '../../orders/hooks/useOrders';
import { HomeTile, TileGrid } from './HomeTile';

/** Counting stops here, so that Home's reads do not grow with the business. */
const MOST_COUNTED = 10;

function ShipmentsTile(): ReactElement {
  const { open } = useScreens();
  const approved = useLatestOrders(MOST_COUNTED, { status: 'approved' }).data;
  return (
    <HomeTile
      icon={Truck}
      title="Shipments"
      caption={approved && `${countUpTo(approved.length, MOST_COUNTED)} to produce`}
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
        caption={countOf(inCart, 'item')}
        onPress={() => open('Cart')}
      />
      {approves && (
        <HomeTile
          icon={CircleCheck}
          title="Pending approvals"
          caption={`${formatCount(waiting)} waiting`}
          mood={waiting > 0 ? 'caution' : 'brand'}
          onPress={() => open('Approvals')}
        />
      )}
      <HomeTile
        icon={Package}
        title="Orders"
        caption={shipped && `${countUpTo(shipped.length, MOST_COUNTED)} on the way`}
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
