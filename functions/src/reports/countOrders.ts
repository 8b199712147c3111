import type { Activity } from '../../../domain/activity/activity';
import { isCounted } from '../../../domain/reports/orderShare';
import { rowsOf } from '../common/documents';
import { ofType } from '../common/feature';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext } from '../common/work';
import { PROBLEM_ANSWERED } from '../deliveries/problemStore';
import { commitWithoutLocks } from './optimistic';
import { isBehind, postShares, readStandings } from './postShares';

/** Crediting units that cost nothing changes an order's share but not its spend. */
const changesUnits = ofType('order.restClosed', PROBLEM_ANSWERED);

async function thoseBehind(org: OrgStore, orderIds: string[]): Promise<string[]> {
  return (await readStandings(org, orderIds)).filter(isBehind).map(({ order }) => order.id);
}

/** Brings the books into line with these orders as they are now. */
export async function countOrders(org: OrgStore, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return;
  await commitWithoutLocks(org, async batch => {
    const standings = (await readStandings(org, orderIds)).map(async ({ order, posted }) => ({
      order,
      posted,
      destinations: isCounted(order) ? rowsOf(await org.destinationsOf(order.id).get()) : [],
    }));
    await postShares(batch, org, await Promise.all(standings));
  });
  // An order cancelled meanwhile had nothing posted yet, so its own event found nothing to undo.
  await countOrders(org, await thoseBehind(org, orderIds));
}

/** Costs two reads when the event changed nothing that reports count. */
export async function followOrder({ org }: OrgContext, activity: Activity): Promise<void> {
  const { orderId } = activity;
  if (orderId === null) return;
  await countOrders(org, changesUnits(activity) ? [orderId] : await thoseBehind(org, [orderId]));
}
