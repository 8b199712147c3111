import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { invalidField, noAccess } from '../../../domain/calls/refusal';
import {
  canReportProblem,
  PROBLEM_NAMES,
  type reportProblemCall,
} from '../../../domain/deliveries/problem';
import { describeContents, unitsOf } from '../../../domain/shipments/shipment';
import { formatCount } from '../../../domain/words';
import { rowsOf } from '../common/documents';
import type { Handler } from '../common/feature';
import { attachToOrder } from '../files/fileAccess';
import { recordOnOrder } from '../orders/orderStore';
import { readDelivery } from '../shipments/markDelivered';
import { readOwnPhoto } from './ownPhoto';
import { PROBLEM_REPORTED, problemsOf } from './problemStore';

export const reportProblem: Handler<typeof reportProblemCall> = (call, input) =>
  call.commit(async work => {
    const { tx, org, now } = work;
    const { shipmentId, kind, comment, photoId } = input;
    const { order, shipment } = await readDelivery(work, shipmentId);
    if (!canReportProblem(call.user, order)) throw noAccess();

    const quantities = pickBy(input.quantities, qty => qty > 0);
    if (isEmpty(quantities)) throw invalidField('quantities', 'Enter how many pieces are affected');
    const earlier = rowsOf(await tx.get(problemsOf(org).where('shipmentId', '==', shipmentId)));
    const standing = earlier.filter(problem => problem.answer?.remedy !== 'none');
    for (const [lineId, qty] of Object.entries(quantities)) {
      const most =
        unitsOf(shipment.quantities, lineId) -
        sumBy(standing, problem => unitsOf(problem.quantities, lineId));
      if (qty > most)
        throw invalidField(
          `quantities.${lineId}`,
          `At most ${formatCount(most)} more can be reported`,
        );
    }
    if (photoId) attachToOrder(work, await readOwnPhoto(call, work, photoId), order.id);

    const ref = problemsOf(org).doc();
    const where = order.campaign ? ` at ${shipment.locationName}` : '';
    const summary = `${PROBLEM_NAMES[kind]}${where}: ${describeContents(order, quantities)}`;
    tx.create(ref, {
      id: ref.id,
      orderId: order.id,
      orderNumber: order.number,
      shipmentId,
      userId: call.user.id,
      userName: work.actorName,
      kind,
      quantities,
      summary,
      comment,
      photoId: photoId || null,
      createdAt: now,
      open: true,
      answer: null,
    });
    recordOnOrder(work, order, {
      type: PROBLEM_REPORTED,
      title: 'Problem reported',
      detail: summary,
      refId: ref.id,
    });
    return { problemId: ref.id };
  });
