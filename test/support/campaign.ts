import { campaignLine, campaignSteps } from '../../dev/samples/campaignSteps';
import { STARTER_IDS } from '../../domain/templates/starterIds';
import type { Company } from './company';
import { addStarters } from './starters';

/** The starter poster as an item at 4.00, made to order. It prints each store's name. */
export async function addStorePoster(company: Company, more = {}) {
  await addStarters(company);
  return company.addItem({
    name: 'Store poster',
    sku: 'SP-100',
    templateId: STARTER_IDS.poster,
    stocked: false,
    unitPrice: 40_000,
    ...more,
  });
}

/**
 * Has the admin submit "Spring launch" for Harbour Street and `storeCount - 1` new stores. Each
 * gets 3 posters (line `poster`), all but Harbour Street get 10 wobblers at 0.50 (line `wobbler`),
 * and with `personalised` each gets one poster of its own (line `own`). Three stores cost 100.00,
 * which awaits approval.
 */
export async function placeCampaign(
  company: Company,
  { storeCount = 3, personalised = false } = {},
) {
  const others = await Promise.all(
    Array.from({ length: storeCount - 1 }, (_, at) =>
      company.addLocation({
        id: `store${101 + at}`,
        name: `Store ${101 + at}`,
        storeCode: String(101 + at).padStart(4, '0'),
        departmentId: 'north',
      }),
    ),
  );
  const wobbler = await company.addItem({
    name: 'Shelf wobbler',
    sku: 'WB-100',
    unitPrice: 5_000,
    stockOnHand: 100_000,
  });
  const lines = [
    campaignLine(company.poster, 3, { id: 'poster' }),
    campaignLine(wobbler, 10, { id: 'wobbler', overrides: { [company.store.id]: 0 } }),
  ];
  if (personalised) {
    const personalisation = { headline: 'Spring is here' };
    lines.push(campaignLine(await addStorePoster(company), 1, { id: 'own', personalisation }));
  }
  const steps = campaignSteps(company, company.admin);
  const campaign = await steps.save({ lines });
  const { orderId } = await steps.submit(campaign);
  return { orderId, campaignId: campaign.id, stores: [company.store, ...others], wobbler };
}
