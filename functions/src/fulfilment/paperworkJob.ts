import sumBy from 'lodash/sumBy';
import {
  PAPER_NAMES,
  type Paperwork,
  type startPaperworkCall,
} from '../../../domain/fulfilment/contracts';
import { countOf } from '../../../domain/words';
import { onDemand, type Handler, type JobKind } from '../common/feature';
import { startJob } from '../jobs/queue';
import { requireOpenOrders } from './openWork';

export const paperworkJob: JobKind<Paperwork> = {
  name: 'paperwork',
  lane: 'heavy',
  step: onDemand(async () => (await import('./printNextFile')).printNextFile),
};

export const startPaperwork: Handler<typeof startPaperworkCall> = async (
  call,
  { paper, orderIds },
) => {
  const orders = await requireOpenOrders(call, orderIds);
  const subject =
    orders.length === 1 ? `order ${orders[0]?.number}` : countOf(orders.length, 'order');
  return call.commit(work => {
    const { id } = work.org.jobs.doc();
    startJob<Paperwork>(work, paperworkJob, {
      id,
      title: `${PAPER_NAMES[paper]} for ${subject}`,
      state: { paper, orderIds: orders.map(order => order.id), files: [] },
      total: sumBy(orders, order => (paper === 'packingSlips' ? order.locationIds.length : 1)),
    });
    return { jobId: id };
  });
};
