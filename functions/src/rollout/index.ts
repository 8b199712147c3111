import { markInstalledCall } from '../../../domain/rollout/storeShare';
import { ofType, serve, type Feature } from '../common/feature';
import { STORES_SHIPPED } from '../shipments/sendParcels';
import { emailStores, followCampaign, sharesJob } from './announceToStores';
import { markInstalled } from './markInstalled';

export const rollout: Feature = {
  useCases: [serve(markInstalledCall, markInstalled)],
  reactions: [
    { to: ofType('order.approved', 'order.cancelled'), run: followCampaign },
    { to: ofType(STORES_SHIPPED), run: emailStores },
  ],
  jobs: [sharesJob],
};
