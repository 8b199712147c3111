import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import type { IconType } from '../common/ui';
import type { Route, Tab } from './route';
import { rootOf } from './routes';

const ICONS: Record<Tab, IconType> = {
  home: House,
  catalog: LayoutGrid,
  approvals: CircleCheck,
  orders: Package,
  invoices: ReceiptText,
  reports: ChartColumn,
  admin: Settings,
  account: CircleUser,
};

export interface TabSpec {
  tab: Tab;
  icon: IconType;
  root: Route;
}

export const TABS: TabSpec[] = (Object.keys(ICONS) as Tab[]).flatMap(tab => {
  const root = rootOf(tab);
  return root ? [{ tab, icon: ICONS[tab], root }] : [];
});
