import type { DocumentReference } from 'firebase-admin/firestore';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import type { Order } from '../../../domain/orders/order';
import { isPersonalised, type PersonalisedLine } from '../../../domain/orders/orderLine';
import type { frozenSourceCall } from '../../../domain/personalisation/contracts';
import type { ArtworkSource } from '../../../domain/templates/artworkSource';
import type { BrandKit } from '../../../domain/templates/brandKit';
import { mayReadOrder } from '../approvals/delegations';
import { found } from '../common/documents';
import type { Call, Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';

/** An order's own copy of a template and its brand, shared by the lines that use it. */
export interface FrozenArtwork extends Pick<BrandKit, 'iccProfile'> {
  source: ArtworkSource;
}

export interface OrderedLine {
  order: Order;
  line: PersonalisedLine;
}

interface LineAddress {
  orderId: string;
  lineId: string;
}

export function frozenRef(
  org: OrgStore,
  orderId: string,
  sourceId: string,
): DocumentReference<FrozenArtwork> {
  return org.collection<FrozenArtwork>(`orders/${orderId}/frozenArtwork`).doc(sourceId);
}

export async function readFrozen(
  org: OrgStore,
  { order, line }: OrderedLine,
): Promise<FrozenArtwork> {
  return found(await frozenRef(org, order.id, line.artwork.sourceId).get(), 'artwork');
}

export function personalisedLineOf(order: Order, lineId: string): OrderedLine {
  const line = order.lines.filter(isPersonalised).find(({ id }) => id === lineId);
  if (!line) throw new Refusal('notFound', `Order ${order.number} has no such artwork`);
  return { order, line };
}

export async function readVisibleLine(
  call: Call,
  { orderId, lineId }: LineAddress,
): Promise<OrderedLine> {
  const order = (await call.org.orders.doc(orderId).get()).data();
  if (!order || !(await mayReadOrder(call, order))) throw noAccess();
  return personalisedLineOf(order, lineId);
}

export const frozenSource: Handler<typeof frozenSourceCall> = async (call, address) =>
  (await readFrozen(call.org, await readVisibleLine(call, address))).source;
