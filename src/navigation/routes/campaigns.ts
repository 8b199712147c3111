import Megaphone from 'lucide-react-native/icons/megaphone';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Campaigns: object;
    CampaignDraft: { campaignId: string };
    CampaignOrder: { orderId: string };
    Allocation: { orderId: string };
  }
}

export const CAMPAIGN_ROUTES: Route[] = [
  route('Campaigns', {
    title: 'Campaigns',
    path: 'admin/campaigns',
    place: 'admin',
    roles: ADMINS,
    admin: { group: 'Orders', description: 'Every store’s graphics in one order', icon: Megaphone },
    load: async () =>
      (await import('../../modules/campaigns/screens/CampaignsScreen')).CampaignsScreen,
  }),
  route('CampaignDraft', {
    title: 'Campaign',
    path: 'admin/campaigns/:campaignId',
    place: 'overTabs',
    opaque: true,
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/campaigns/screens/CampaignDraftScreen')).CampaignDraftScreen,
  }),
  route('CampaignOrder', {
    title: 'Campaign',
    path: 'admin/campaigns/orders/:orderId',
    place: 'admin',
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/campaigns/screens/CampaignOrderScreen')).CampaignOrderScreen,
  }),
  route('Allocation', {
    title: 'Allocation',
    path: 'allocation/:orderId',
    place: 'anyTab',
    load: async () =>
      (await import('../../modules/campaigns/screens/AllocationScreen')).AllocationScreen,
  }),
];
