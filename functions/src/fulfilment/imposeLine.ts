import { invalidField, Refusal } from '../../../domain/calls/refusal';
import type { imposeLineCall } from '../../../domain/fulfilment/contracts';
import { SPENDING_STATUSES } from '../../../domain/orders/status';
import { piecesPerSheet } from '../../../domain/templates/pressSheets';
import type { Handler } from '../common/feature';
import { getOrder } from '../orders/orderStore';
import { personalisedLineOf } from '../personalisation/frozenArtwork';
import { startPrintJob } from '../personalisation/printJob';

export const imposeLine: Handler<typeof imposeLineCall> = async (
  call,
  { orderId, lineId, sheet },
) => {
  const { order, line } = personalisedLineOf(await getOrder(call, orderId), lineId);
  if (!SPENDING_STATUSES.includes(order.status)) {
    throw new Refusal(
      'wrongState',
      `Order ${order.number} is not approved, so it has no print files`,
    );
  }
  if (piecesPerSheet(line.artwork.piece, sheet) === 0) {
    throw invalidField('sheet', `${line.itemName} is too large for ${sheet}`);
  }
  return { printFileId: await startPrintJob(call, { order, line }, { sheet }) };
};
