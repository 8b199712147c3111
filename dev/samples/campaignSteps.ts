import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { allocate, inStoreOrder } from '../../domain/campaigns/allocate';
import {
  EVERY_STORE,
  type CampaignFields,
  type CampaignLine,
  type QuantityRule,
} from '../../domain/campaigns/campaign';
import {
  saveCampaignCall,
  stageCampaignCall,
  submitCampaignCall,
  type StagingState,
} from '../../domain/campaigns/contracts';
import { Refusal } from '../../domain/calls/refusal';
import { priceAllocation } from '../../domain/campaigns/price';
import type { Item } from '../../domain/catalog/item';
import type { Job } from '../../domain/jobs/job';
import { dayOf } from '../../domain/time/calendar';
import { DAY } from '../../domain/time/durations';
import type { User } from '../../domain/users/user';
import { campaignsOf } from '../../functions/src/campaigns/campaignStore';
import { rowsOf } from '../../functions/src/common/documents';
import type { SampleOrg } from './SampleOrg';

interface Saved {
  id: string;
  version: number;
}

export function campaignLine(
  item: Item,
  quantity: number | Partial<QuantityRule>,
  more: Partial<CampaignLine> = {},
): CampaignLine {
  const rule = typeof quantity === 'number' ? { each: quantity } : quantity;
  return {
    id: randomUUID(),
    itemId: item.id,
    itemName: item.name,
    conditions: [],
    quantity: { each: 1, perAttributeId: null, spares: 0, ...rule },
    personalisation: {},
    overrides: {},
    ...more,
  };
}

/** What an admin does with campaigns in the app, through the real use cases. */
export function campaignSteps(sample: SampleOrg, admin: User) {
  const { org } = sample;

  const save = (fields: Partial<CampaignFields>, target: Saved | null = null) =>
    sample.call(admin, saveCampaignCall, {
      target,
      name: 'Spring launch',
      inStoreOn: dayOf(sample.context.clock.now() + 21 * DAY, 'UTC'),
      departmentId: admin.departmentId,
      note: '',
      stores: EVERY_STORE,
      lines: [],
      ...fields,
    });

  /** The total that the grid would show. */
  async function totalOf({ id }: Saved) {
    const [campaign, settings, locations, catalog] = await Promise.all([
      campaignsOf(org).doc(id).get(),
      org.ref.get(),
      org.locations.where('active', '==', true).get(),
      org.items.get(),
    ]);
    const items = new Map(rowsOf(catalog).map(item => [item.id, item]));
    const stores = inStoreOrder(rowsOf(locations));
    const rows = allocate(campaign.data()!, { stores, attributes: [], items });
    return priceAllocation(campaign.data()!.lines, rows, items, settings.data()!).total;
  }

  /** Takes the job's turns here, unless a running Functions emulator gets to them first. */
  async function finishStaging(jobId: string) {
    for (;;) {
      const job = (await org.jobs.doc(jobId).get()).data() as Job<StagingState>;
      const { refusal } = job.state;
      if (refusal) throw new Refusal(refusal.code, refusal.message);
      if (job.status === 'failed') throw new Error(`Staging failed: ${job.error}`);
      if (job.status === 'done') return;
      const turn = { jobId, turn: job.turn, waitMs: 0, expiresAt: new Date() };
      await sample.server.takeTurn(org.id, turn).catch(() => setTimeout(200));
    }
  }

  async function stage(target: Saved, total?: number) {
    const expectedTotal = total ?? (await totalOf(target));
    const { orderId } = await sample.call(admin, stageCampaignCall, { target, expectedTotal });
    await finishStaging(orderId);
    return { orderId, expectedTotal, paymentMethod: 'budget' as const };
  }

  const submit = async (target: Saved, total?: number) =>
    sample.call(admin, submitCampaignCall, await stage(target, total));

  return { save, totalOf, finishStaging, stage, submit };
}
