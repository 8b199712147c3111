import isEmpty from 'lodash/isEmpty';
import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import { locationLabel } from '../locations/location';
import type { Destination, Order } from '../orders/order';
import { listingOf, type Instant } from '../records';
import { isOwedAnything, unitsOf } from '../shipments/shipment';
import type { Day } from '../time/calendar';
import { ROLES } from '../users/user';

export const SHARE_STAGES = ['preparing', 'shipped', 'delivered', 'installed'] as const;
export type ShareStage = (typeof SHARE_STAGES)[number];

export const SHARE_STAGE_NAMES: Record<ShareStage, string> = {
  preparing: 'Being prepared',
  shipped: 'Shipped',
  delivered: 'Delivered',
  installed: 'Installed',
};

/** What one store gets of a campaign, without prices or anything of the other stores. */
export interface StoreShare extends Pick<Destination, 'orderId' | 'inTransit' | 'installation'> {
  id: string;
  campaignName: string;
  locationId: string;
  locationName: string;
  inStoreDay: Day;
  contents: { itemName: string; imageUrl: string | null; qty: number }[];
  stage: ShareStage;
  sortKey: string;
  searchKeys: string[];
  updatedAt: Instant;
}

export function stageOf(destination: Destination): ShareStage {
  if (destination.installation) return 'installed';
  if (isEmpty(destination.shipped)) return 'preparing';
  return destination.inTransit.length > 0 || isOwedAnything(destination) ? 'shipped' : 'delivered';
}

export function storeShareOf(
  order: Order,
  destination: Destination,
): Omit<StoreShare, 'id' | 'updatedAt'> {
  const { id, address, quantities, closed, inTransit, installation } = destination;
  const locationName = locationLabel(address);
  const { sortKey, searchKeys } = listingOf(locationName);
  return {
    orderId: order.id,
    campaignName: order.campaign?.name ?? '',
    locationId: id,
    locationName,
    inStoreDay: order.neededBy ?? order.day,
    contents: order.lines
      .map(({ id: lineId, itemName, imageUrl }) => ({
        itemName,
        imageUrl,
        qty: unitsOf(quantities, lineId) - unitsOf(closed, lineId),
      }))
      .filter(({ qty }) => qty > 0),
    stage: stageOf(destination),
    inTransit,
    installation,
    sortKey,
    searchKeys,
  };
}

/** For the caller's own location. */
export const markInstalledCall = defineContract({
  name: 'markInstalled',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({ orderId: idField, photoId: z.string().min(1, 'Add a photo').pipe(idField) }),
  result: returns<null>(),
});
