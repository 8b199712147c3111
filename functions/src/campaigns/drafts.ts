import sumBy from 'lodash/sumBy';
import { Refusal } from '../../../domain/calls/refusal';
import { canReopen, describeQuantity, type Campaign } from '../../../domain/campaigns/campaign';
import { describeCondition, type Condition } from '../../../domain/campaigns/condition';
import type {
  deleteCampaignCall,
  reopenCampaignCall,
  saveCampaignCall,
} from '../../../domain/campaigns/contracts';
import type { Department } from '../../../domain/departments/department';
import type { StoreAttribute } from '../../../domain/locations/storeAttributes';
import { formatDay } from '../../../domain/time/format';
import { countOf, dotted, formatCount } from '../../../domain/words';
import { readAll } from '../common/documents';
import { readForEdit, writeEdit, type Described } from '../common/edits';
import type { Handler } from '../common/feature';
import { readStoreAttributes } from '../locations/storeAttributes';
import { readOrder } from '../orders/orderStore';
import { campaignsOf, readCampaign, recordOnCampaign, requireDraft } from './campaignStore';

/** A campaign is one document, which Firestore holds to 1 MiB. */
const MOST_KILOBYTES = 800;

function describe(
  campaign: Campaign,
  attributes: StoreAttribute[],
  payers: Department[],
): Described {
  const { stores, lines } = campaign;
  const worded = (conditions: Condition[]): string[] =>
    conditions.map(condition => describeCondition(condition, attributes));
  const departments = stores.departmentIds.length;
  const byRule = dotted(
    departments > 0 ? countOf(departments, 'department') : 'Every department',
    ...worded(stores.conditions),
  );
  return {
    Name: campaign.name,
    'In store': campaign.inStoreOn ? formatDay(campaign.inStoreOn) : '',
    'Paid by': payers.find(({ id }) => id === campaign.departmentId)?.name ?? '',
    Note: campaign.note,
    Stores: stores.byRule ? byRule : 'Picked by hand',
    'Stores added': formatCount(stores.addedIds.length),
    'Stores left out': formatCount(stores.leftOutIds.length),
    Items: lines
      .map(({ itemName, quantity, conditions: { length } }) =>
        dotted(
          itemName,
          describeQuantity(quantity, attributes),
          length > 0 && countOf(length, 'condition'),
        ),
      )
      .join(', '),
    'Quantities set by hand': formatCount(sumBy(lines, line => Object.keys(line.overrides).length)),
  };
}

export const saveCampaign: Handler<typeof saveCampaignCall> = (call, { target, ...fields }) =>
  call.commit(async work => {
    if (Buffer.byteLength(JSON.stringify(fields)) > MOST_KILOBYTES * 1024) {
      const limit = `A campaign holds at most ${MOST_KILOBYTES} KB of rules and wording`;
      throw new Refusal('overLimit', `${limit}. Split it into two campaigns`);
    }
    const { tx, org } = work;
    const before = await readForEdit(work, campaignsOf(org), target, 'campaign');
    if (before) requireDraft(before);
    const payerRefs = [before?.departmentId, fields.departmentId].flatMap(id =>
      id ? [org.departments.doc(id)] : [],
    );
    const [attributes, payers] = await Promise.all([
      readStoreAttributes(work),
      readAll(tx, payerRefs),
    ]);
    const { id, version } = writeEdit(work, campaignsOf(org), {
      kind: 'campaign',
      before,
      fields: { ...fields, orderId: null },
      labels: [fields.name],
      describe: campaign => describe(campaign, attributes, payers),
    });
    return { id, version };
  });

export const deleteCampaign: Handler<typeof deleteCampaignCall> = (call, { campaignId }) =>
  call.commit(async work => {
    const campaign = await readCampaign(work, campaignId);
    requireDraft(campaign);
    work.tx.delete(campaignsOf(work.org).doc(campaignId));
    recordOnCampaign(work, campaign, { type: 'campaign.deleted', title: 'Deleted' });
    return null;
  });

export const reopenCampaign: Handler<typeof reopenCampaignCall> = (call, { campaignId }) =>
  call.commit(async work => {
    const campaign = await readCampaign(work, campaignId);
    if (campaign.orderId === null) return null;
    const order = await readOrder(work, campaign.orderId);
    if (!canReopen(order)) {
      throw new Refusal('wrongState', `Order ${order.number} still stands. Cancel it first`);
    }
    work.tx.update(campaignsOf(work.org).doc(campaignId), {
      orderId: null,
      version: campaign.version + 1,
      updatedAt: work.now,
    });
    recordOnCampaign(work, campaign, { type: 'campaign.reopened', title: 'Reopened as a draft' });
    return null;
  });
