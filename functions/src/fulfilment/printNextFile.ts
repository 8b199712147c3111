import type { Paper, Paperwork } from '../../../domain/fulfilment/contracts';
import { hasMoreToShip, MOST_AT_ONCE } from '../../../domain/fulfilment/queues';
import type { Job } from '../../../domain/jobs/job';
import type { Order } from '../../../domain/orders/order';
import type { StepResult } from '../common/feature';
import type { OrgContext } from '../common/work';
import type { BusinessDocument } from '../pdf/documents/types';
import { readOpenSlips, readOrders } from './openWork';
import { jobTickets } from './papers/jobTickets';
import { packingSlip } from './papers/packingSlip';
import { pickList } from './papers/pickList';
import { storePapers } from './papers/storePapers';

/** `start` and `end` count destinations for packing slips, and orders otherwise. */
type Compose = (
  context: OrgContext,
  orderIds: string[],
  start: number,
  end: number,
) => Promise<BusinessDocument[]>;

function fromOpenOrders(
  compose: (context: OrgContext, orders: Order[]) => Promise<BusinessDocument[]>,
): Compose {
  return async (context, orderIds, start, end) => {
    const orders = (await readOrders(context, orderIds.slice(start, end))).filter(hasMoreToShip);
    return orders.length > 0 ? compose(context, orders) : [];
  };
}

const packingSlips: Compose = async (context, orderIds, start, end) => {
  const slips = await readOpenSlips(context, await readOrders(context, orderIds), start, end);
  return slips.map(slip => packingSlip(slip));
};

const RECIPES: Record<Paper, { perFile: number; compose: Compose }> = {
  pickList: { perFile: MOST_AT_ONCE, compose: fromOpenOrders(pickList) },
  jobTickets: { perFile: 100, compose: fromOpenOrders(jobTickets) },
  packingSlips: { perFile: 500, compose: packingSlips },
};

/** What was shipped or cancelled since the job began is left out. */
export async function printNextFile(
  context: OrgContext,
  { title, state, progress }: Job<Paperwork>,
): Promise<StepResult<Paperwork>> {
  const { perFile, compose } = RECIPES[state.paper];
  const done = Math.min(progress.done + perFile, progress.total);
  const finished = done === progress.total;
  const documents = await compose(context, state.orderIds, progress.done, done);

  const files = [...state.files];
  if (documents.length > 0) {
    const name = finished && files.length === 0 ? title : `${title} part ${files.length + 1}`;
    files.push(await storePapers(context, name, documents));
  }
  return { state: { ...state, files }, progress: { ...progress, done }, finished };
}
