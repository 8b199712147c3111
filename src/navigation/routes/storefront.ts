import { LINKED_SCREENS } from '../../../domain/emails/screenPaths';
import { ADMINS, DECIDERS } from '../../../domain/users/user';
import type { OrderFilters } from '../../modules/orders/services/orderFilters';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Home: object;
    Catalog: object;
    /** With `lineId`, it edits that line of the cart. */
    Item: { itemId: string; lineId?: string };
    Cart: object;
    Approvals: { orderId?: string };
    Orders: { orderId?: string } & OrderFilters;
    Order: { orderId: string };
    Admin: object;
  }
}

export const STOREFRONT_ROUTES: Route[] = [
  route('Home', {
    title: 'Home',
    path: '',
    place: 'home',
    load: async () => (await import('../../modules/home/screens/HomeScreen')).HomeScreen,
  }),
  route('Catalog', {
    title: 'Catalog',
    path: 'catalog',
    place: 'catalog',
    load: async () => (await import('../../modules/catalog/screens/CatalogScreen')).CatalogScreen,
  }),
  route('Item', {
    title: 'Item',
    path: 'catalog/:itemId',
    place: 'catalog',
    load: async () => (await import('../../modules/catalog/screens/ItemScreen')).ItemScreen,
  }),
  route('Cart', {
    title: 'Cart',
    path: LINKED_SCREENS.cart,
    place: 'overTabs',
    load: async () => (await import('../../modules/cart/screens/CartSheet')).CartSheet,
  }),
  route('Approvals', {
    title: 'Approvals',
    path: LINKED_SCREENS.approval,
    place: 'approvals',
    roles: DECIDERS,
    load: async () =>
      (await import('../../modules/approvals/screens/ApprovalsScreen')).ApprovalsScreen,
  }),
  route('Orders', {
    title: 'Orders',
    path: LINKED_SCREENS.order,
    place: 'orders',
    load: async () =>
      (await import('../../modules/orders/screens/OrderListScreen')).OrderListScreen,
  }),
  route('Order', {
    title: 'Order',
    path: 'order/:orderId',
    place: 'anyTab',
    load: async () => (await import('../../modules/orders/screens/OrderScreen')).OrderScreen,
  }),
  route('Admin', {
    title: 'Admin',
    path: 'admin',
    place: 'admin',
    roles: ADMINS,
    load: async () => (await import('../../modules/home/screens/AdminScreen')).AdminScreen,
  }),
];
