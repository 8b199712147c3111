import Truck from 'lucide-react-native/icons/truck';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Shipments: { queue?: string };
    Slip: { slip: string };
  }
}

export const FULFILMENT_ROUTES: Route[] = [
  route('Shipments', {
    title: 'Shipments',
    path: 'admin/shipments',
    place: 'admin',
    roles: ADMINS,
    admin: {
      group: 'Orders',
      description: 'Produce, pack, add tracking and mark delivered',
      icon: Truck,
    },
    load: async () => (await import('../../modules/fulfilment/screens/DeskScreen')).DeskScreen,
  }),
  route('Slip', {
    title: 'Order',
    path: 'admin/shipments/:slip',
    place: 'admin',
    roles: ADMINS,
    load: async () => (await import('../../modules/fulfilment/screens/SlipScreen')).SlipScreen,
  }),
];
