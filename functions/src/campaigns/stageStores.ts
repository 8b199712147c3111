import chunk from 'lodash/chunk';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import {
  allocate,
  getsAnything,
  inStoreOrder,
  quantityAt,
  type Store,
  type StoreRow,
} from '../../../domain/campaigns/allocate';
import type { Campaign } from '../../../domain/campaigns/campaign';
import { priceAllocation, type CampaignQuote } from '../../../domain/campaigns/price';
import { allocationRefusal } from '../../../domain/campaigns/problems';
import { artworkValuesFor } from '../../../domain/campaigns/storeArtwork';
import type { Job } from '../../../domain/jobs/job';
import { locationLabel } from '../../../domain/locations/location';
import { requireExpectedTotal } from '../../../domain/orders/draftOrder';
import { UNTOUCHED_DESTINATION, type Destination } from '../../../domain/orders/order';
import type { DataRun } from '../../../domain/personalisation/dataRun';
import { transact, type OrgContext } from '../common/work';
import { readStoreAttributes } from '../locations/storeAttributes';
import { storeRunFor } from '../personalisation/dataRuns';
import { readCurrentTemplate } from '../personalisation/itemTemplate';
import { readItems } from '../stock/orderStock';
import { readSubmittable } from './campaignStore';
import { pricesKeyOf, stagedRef, sweepStaged, type StagedOrder } from './stagedOrder';

const STORES_PER_COMMIT = 400;

interface Allocated {
  campaign: Campaign;
  /** Only the stores that get something. */
  rows: StoreRow[];
  quote: CampaignQuote;
  pricesKey: string;
}

async function readStores({ org }: OrgContext): Promise<Store[]> {
  const { docs } = await org.locations
    .where('active', '==', true)
    .select('id', 'name', 'storeCode', 'addressLines', 'departmentId', 'attributes')
    .get();
  return inStoreOrder(docs.map(doc => doc.data() as Store));
}

async function allocateAfresh(context: OrgContext, staged: StagedOrder): Promise<Allocated> {
  const { campaign, organisation, attributes, items } = await transact(
    context,
    null,
    async work => {
      const submittable = await readSubmittable(work, staged.target);
      return {
        ...submittable,
        attributes: await readStoreAttributes(work),
        items: await readItems(work, submittable.campaign.lines),
      };
    },
  );
  const rows = allocate(campaign, { stores: await readStores(context), attributes, items });
  const quote = priceAllocation(campaign.lines, rows, items, organisation);
  const refusal = allocationRefusal(rows, quote);
  if (refusal) throw refusal;
  requireExpectedTotal(quote.total, staged.expectedTotal, organisation.currency);
  const pricesKey = pricesKeyOf(quote.lines, organisation);
  return { campaign, rows: rows.filter(getsAnything), quote, pricesKey };
}

/** One run for each templated line, by line id, with a row for each store that gets it. */
async function storeRuns(
  context: OrgContext,
  ownerId: string,
  { campaign, rows, quote }: Allocated,
): Promise<Map<string, DataRun>> {
  const runs = new Map<string, DataRun>();
  for (const [at, line] of campaign.lines.entries()) {
    const item = quote.lines.find(({ id }) => id === line.id)?.item;
    if (!item?.templateId) continue;
    const template = await readCurrentTemplate(context.db, context.org, item);
    const { run } = await storeRunFor(context, template, {
      name: campaign.name,
      ownerId,
      rows: rows
        .filter(row => quantityAt(row, at) > 0)
        .map(row => ({
          label: locationLabel(row.store),
          values: artworkValuesFor(row.store, template.source.design.fields, line.personalisation),
          copies: quantityAt(row, at),
        })),
    });
    runs.set(line.id, run);
  }
  return runs;
}

function destinationOf(
  orderId: string,
  row: StoreRow,
  { campaign, quote }: Allocated,
): Destination {
  const { id, name, storeCode, addressLines } = row.store;
  const quantities = campaign.lines.map((line, at) => [line.id, quantityAt(row, at)] as const);
  return {
    id,
    orderId,
    address: { name, storeCode, addressLines },
    quantities: Object.fromEntries(quantities.filter(([, qty]) => qty > 0)),
    value: quote.values.get(id) ?? 0,
    ...UNTOUCHED_DESTINATION,
  };
}

/** Freezes each store's share, address and artwork. Progress counts stores, then artwork rows. */
export async function stageStores(
  context: OrgContext,
  staged: StagedOrder,
): Promise<Job['progress']> {
  const { db, org } = context;
  const ref = stagedRef(org, staged.id);
  // An attempt that was cut short may have written stores that no longer take part.
  await ref.update({ allocation: null });
  await sweepStaged(context, staged.id);

  const allocated = await allocateAfresh(context, staged);
  const { rows, quote, pricesKey } = allocated;
  const runs = await storeRuns(context, staged.ownerId, allocated);
  const progress = { done: 0, total: rows.length + sumBy([...runs.values()], 'rowCount') };
  for (const part of chunk(rows, STORES_PER_COMMIT)) {
    const batch = db.batch();
    for (const row of part) {
      const destination = destinationOf(staged.id, row, allocated);
      batch.set(org.destinationsOf(staged.id).doc(destination.id), destination);
    }
    progress.done += part.length;
    batch.update(org.jobs.doc(staged.id), { progress });
    // Fails the commit if the staged order has gone, so nothing is written after its sweep.
    batch.update(ref, { allocation: null });
    await batch.commit();
  }

  await ref.update({
    allocation: {
      locationIds: rows.map(row => row.store.id),
      lines: quote.lines.map(line => ({
        ...pick(line, 'id', 'itemId', 'itemName', 'qty', 'personalisation'),
        dataRunId: runs.get(line.id)?.id ?? null,
      })),
      totals: pick(quote, 'subtotal', 'shipping', 'tax', 'total'),
      pricesKey,
    },
  });
  return progress;
}
