import type { CollectionReference } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import type { Campaign } from '../../../domain/campaigns/campaign';
import { detailsRefusal } from '../../../domain/campaigns/problems';
import type { Department } from '../../../domain/departments/department';
import type { Organisation } from '../../../domain/organisation/organisation';
import type { EditTarget } from '../../../domain/records';
import { dayOf } from '../../../domain/time/calendar';
import { found } from '../common/documents';
import { requireVersion } from '../common/edits';
import type { OrgStore } from '../common/orgStore';
import type { Happening, Work } from '../common/work';

export function campaignsOf(org: OrgStore): CollectionReference<Campaign> {
  return org.collection('campaigns');
}

export async function readCampaign({ tx, org }: Work, id: string): Promise<Campaign> {
  return found(await tx.get(campaignsOf(org).doc(id)), 'campaign');
}

export function requireDraft({ name, orderId }: Campaign): void {
  if (orderId !== null) throw new Refusal('wrongState', `${name} has already been submitted`);
}

/** The draft as its submitter saw it, with who pays for it. */
export async function readSubmittable(
  work: Work,
  target: NonNullable<EditTarget>,
): Promise<{ campaign: Campaign; organisation: Organisation; department: Department }> {
  const { tx, org, now } = work;
  const [campaign, orgDoc] = await Promise.all([readCampaign(work, target.id), tx.get(org.ref)]);
  const organisation = found(orgDoc, 'organisation');
  requireDraft(campaign);
  requireVersion(campaign.version, target.version, 'campaign');
  const refusal = detailsRefusal(campaign, dayOf(now, organisation.timeZone));
  if (refusal) throw refusal;
  const payer = org.departments.doc(String(campaign.departmentId));
  const department = found(await tx.get(payer), 'department');
  return { campaign, organisation, department };
}

export function recordOnCampaign(
  work: Work,
  { id, name }: Campaign,
  happening: Omit<Happening, 'subject'>,
): void {
  work.record({ ...happening, subject: { kind: 'campaign', id, name } });
}
