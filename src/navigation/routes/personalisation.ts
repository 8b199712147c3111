import Table from 'lucide-react-native/icons/table';
import { PROOF_PATH } from '../../../domain/personalisation/lineArtwork';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Proof: { orderId: string; lineId: string };
    DataLists: object;
  }
}

export const PERSONALISATION_ROUTES: Route[] = [
  route('Proof', {
    title: 'Proof',
    path: PROOF_PATH,
    place: 'anyTab',
    load: async () =>
      (await import('../../modules/personalisation/screens/ProofScreen')).ProofScreen,
  }),
  route('DataLists', {
    title: 'Data lists',
    path: 'admin/data-lists',
    place: 'admin',
    roles: ADMINS,
    admin: { group: 'Catalog', description: 'Rows that templates are ordered from', icon: Table },
    load: async () =>
      (await import('../../modules/personalisation/screens/DataListsScreen')).DataListsScreen,
  }),
];
