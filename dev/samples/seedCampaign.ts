import { EVERY_STORE } from '../../domain/campaigns/campaign';
import type { Comparison, Condition } from '../../domain/campaigns/condition';
import { saveStoreAttributeCall } from '../../domain/locations/contracts';
import type { AttributeType, AttributeValue } from '../../domain/locations/storeAttributes';
import { addShipmentCall, markDeliveredCall } from '../../domain/shipments/contracts';
import { addDays, dayOf } from '../../domain/time/calendar';
import { DAY } from '../../domain/time/durations';
import { rowsOf } from '../../functions/src/common/documents';
import { advanceOrder } from './advanceOrder';
import { campaignLine, campaignSteps } from './campaignSteps';
import { ALDER } from './companies';
import type { SeededCompany } from './SeededCompany';

const ATTRIBUTES: [name: string, type: AttributeType, choices?: string[]][] = [
  ['Windows', 'number'],
  ['Tills', 'number'],
  ['Format', 'choice', ['Flagship', 'High street', 'Outlet']],
  ['Boot fitting', 'yesNo'],
];

/** In the order of `ATTRIBUTES`. Blue Ridge has not counted its tills, which the draft needs. */
const PROFILES: Record<string, (AttributeValue | null)[]> = {
  '0042': [4, 3, 'Flagship', true],
  '0057': [2, 2, 'High street', true],
  '0063': [3, 2, 'High street', false],
  '0071': [1, 4, 'Outlet', false],
  '0118': [5, 4, 'Flagship', true],
  '0124': [2, 1, 'High street', true],
  '0136': [0, null, 'Outlet', false],
};

const THE_SHOPS = { ...EVERY_STORE, departmentIds: ['north', 'south'] };

const only = (attributeId: string, comparison: Comparison, ...values: Condition['values']) => ({
  conditions: [{ attributeId, comparison, values }],
});

async function addProfiles({ sample, people }: SeededCompany) {
  const ids: string[] = [];
  for (const [name, type, choices = []] of ATTRIBUTES) {
    const attribute = { target: null, name, type, choices, active: true };
    ids.push((await sample.call(people.admin, saveStoreAttributeCall, attribute)).id);
  }
  for (const [storeCode, values] of Object.entries(PROFILES)) {
    const filledIn = values.flatMap((value, at) => (value === null ? [] : [[ids[at], value]]));
    await sample.org.locations.doc(storeCode).update({ attributes: Object.fromEntries(filledIn) });
  }
  return ids;
}

async function shipPartOf({ sample, people: { admin } }: SeededCompany, orderId: string) {
  await advanceOrder(sample, admin, orderId, 'inProduction');
  sample.now = Date.now() - DAY;
  for (const locationId of ['0042', '0057', '0063', '0118', '0124']) {
    await sample.call(admin, addShipmentCall, {
      orderId,
      locationId,
      carrier: 'UPS',
      trackingNumber: `1Z999AA1098765${locationId}`,
      quantities: null,
    });
  }
  sample.now = Date.now();
  const shipments = rowsOf(await sample.org.shipments.where('orderId', '==', orderId).get());
  for (const { id } of shipments.filter(each => ['0057', '0063'].includes(each.locationId))) {
    await sample.call(admin, markDeliveredCall, { shipmentId: id });
  }
}

/** Gives Alder's stores their profiles, one campaign part-way through its rollout, and a draft. */
export async function seedCampaign(seeded: SeededCompany) {
  const { company, sample, people } = seeded;
  if (company !== ALDER) return;
  sample.now = Date.now() - 3 * DAY;
  const [windows, tills, format, bootFitting] = await addProfiles(seeded);
  const catalog = rowsOf(await sample.org.items.get());
  const item = (sku: string) => catalog.find(each => each.sku === sku)!;
  const inDays = (days: number) => addDays(dayOf(Date.now(), 'UTC'), days);
  const steps = campaignSteps(sample, people.admin);

  const launch = await steps.save({
    name: 'Trail season launch',
    inStoreOn: inDays(6),
    note: 'Posters go up the evening before. Keep the spare for repairs.',
    stores: THE_SHOPS,
    lines: [
      campaignLine(
        item('PST-101'),
        { perAttributeId: windows, spares: 1 },
        only(windows, 'atLeast', 1),
      ),
      campaignLine(item('PER-200'), 2, {
        personalisation: { headline: 'Trail season starts here', details: 'Free maps all week' },
      }),
      campaignLine(item('BAN-402'), 1, only(format, 'is', 'Flagship')),
      campaignLine(item('SHF-504'), 2, only(bootFitting, 'is', true)),
      campaignLine(item('SHF-501'), 10, { overrides: { '0071': 30 } }),
      campaignLine(item('BRO-301'), 100),
    ],
  });
  await shipPartOf(seeded, (await steps.submit(launch)).orderId);

  await steps.save({
    name: 'Lake days',
    inStoreOn: inDays(45),
    stores: THE_SHOPS,
    lines: [
      campaignLine(
        item('PST-102'),
        { perAttributeId: windows, spares: 1 },
        only(windows, 'atLeast', 1),
      ),
      campaignLine(item('PER-200'), 1, { personalisation: { headline: 'Lake days are back' } }),
      campaignLine(item('DCL-603'), { each: 75, perAttributeId: tills }),
      campaignLine(item('BRO-304'), 25, only(format, 'isNot', 'Outlet')),
    ],
  });
}
