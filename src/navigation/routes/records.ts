import Boxes from 'lucide-react-native/icons/boxes';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import Tags from 'lucide-react-native/icons/tags';
import { LINKED_SCREENS } from '../../../domain/emails/screenPaths';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Departments: object;
    Locations: object;
    Items: object;
    Stock: { itemId?: string; show?: 'alerts' };
  }
}

const FOR_ADMINS = { place: 'admin', roles: ADMINS } as const;

export const RECORD_ROUTES: Route[] = [
  route('Departments', {
    ...FOR_ADMINS,
    title: 'Departments',
    path: 'admin/departments',
    admin: { group: 'Company', description: 'Budgets and approval chains', icon: Network },
    load: async () =>
      (await import('../../modules/departments/screens/DepartmentsScreen')).DepartmentsScreen,
  }),
  route('Locations', {
    ...FOR_ADMINS,
    title: 'Locations',
    path: 'admin/locations',
    admin: { group: 'Company', description: 'Addresses and store profiles', icon: MapPin },
    load: async () =>
      (await import('../../modules/locations/screens/LocationsScreen')).LocationsScreen,
  }),
  route('Items', {
    ...FOR_ADMINS,
    title: 'Items',
    path: 'admin/items',
    admin: { group: 'Catalog', description: 'Prices, limits and images', icon: Tags },
    load: async () => (await import('../../modules/catalog/screens/ItemsScreen')).ItemsScreen,
  }),
  route('Stock', {
    ...FOR_ADMINS,
    title: 'Stock',
    path: LINKED_SCREENS.stock,
    admin: { group: 'Catalog', description: 'Receive, count and write off', icon: Boxes },
    load: async () => (await import('../../modules/stock/screens/StockScreen')).StockScreen,
  }),
];
