import { Refusal } from '../../../domain/calls/refusal';
import { quantitiesByItem } from '../../../domain/cart/cartEntry';
import { REMEDY_NAMES, type answerProblemCall } from '../../../domain/deliveries/problem';
import type { LineQuantities, Tracking } from '../../../domain/orders/order';
import { linesWith, trackingLabel } from '../../../domain/shipments/shipment';
import { dotted } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { creditOrder } from '../invoices/creditOrder';
import { recordOnOrder, writeOrder } from '../orders/orderStore';
import { readDelivery, type Delivery } from '../shipments/markDelivered';
import { createShipment } from '../shipments/sendParcels';
import { changeStock } from '../stock/changeStock';
import { readItems } from '../stock/orderStock';
import { PROBLEM_ANSWERED, problemsOf } from './problemStore';

/** An extra shipment that takes free stock, and changes no budget or invoice. */
async function sendReplacement(
  work: Work,
  { order, destination }: Delivery,
  quantities: LineQuantities,
  tracking: Tracking,
): Promise<void> {
  const lines = linesWith(order, quantities);
  const items = await readItems(work, lines);
  for (const [itemId, qty] of quantitiesByItem(lines)) {
    const item = items.get(itemId);
    if (!item?.stocked) continue;
    const change = { qty, reason: 'Replacement', order };
    changeStock(work, changeStock(work, item, { ...change, kind: 'reserve' }), {
      ...change,
      kind: 'ship',
    });
  }

  const { id, locationName } = createShipment(work, order, destination, {
    ...tracking,
    quantities,
    replacement: true,
    dispatchId: null,
  });
  recordOnOrder(work, order, {
    type: 'order.shipped',
    title: 'Replacement shipped',
    detail: dotted(order.campaign && locationName, trackingLabel(tracking)),
    refId: id,
  });
  writeOrder(work, order, {
    ...order,
    shipmentsInTransit: order.shipmentsInTransit + 1,
    latestTracking: tracking,
  });
}

export const answerProblem: Handler<typeof answerProblemCall> = (
  call,
  { problemId, remedy, comment, ...tracking },
) =>
  call.commit(async work => {
    const ref = problemsOf(work.org).doc(problemId);
    const { answer, shipmentId, quantities, summary } = found(await work.tx.get(ref), 'problem');
    if (answer) throw new Refusal('wrongState', `${answer.byName} has already answered`);
    const delivery = await readDelivery(work, shipmentId);

    if (remedy === 'replacement') await sendReplacement(work, delivery, quantities, tracking);
    if (remedy === 'credit') creditOrder(work, { ...delivery, quantities, reason: summary });
    work.tx.update(ref, { open: false, answer: { remedy, comment, byName: work.actorName } });
    const detail = dotted(REMEDY_NAMES[remedy], comment);
    recordOnOrder(work, delivery.order, {
      type: PROBLEM_ANSWERED,
      title: 'Problem answered',
      detail,
      refId: problemId,
    });
    return null;
  });
