import type { Item } from '../../domain/catalog/item';
import { allowedQuantity } from '../../domain/catalog/quantity';
import { addDays, dayOf } from '../../domain/time/calendar';
import { DAY, HOUR } from '../../domain/time/durations';
import type { User } from '../../domain/users/user';
import type { ServerServices } from '../../functions/src/common/services';
import { transact } from '../../functions/src/common/work';
import { storePublicImage } from '../../functions/src/files/publicImages';
import { changeStock } from '../../functions/src/stock/changeStock';
import { advanceOrder } from './advanceOrder';
import { alderItems, alderLogoSvg } from './catalogs/alder';
import type { SampleItem } from './catalogs/sampleItem';
import { zestItems, zestLogoSvg } from './catalogs/zest';
import { ALDER, emailOf, ZEST, type SampleCompany } from './companies';
import { SampleOrg, type Wanted } from './SampleOrg';
import { seedBilling } from './seedBilling';
import { seedCampaign } from './seedCampaign';
import { seedHistory } from './seedHistory';
import { seedTemplates } from './seedTemplates';

type People = Record<string, User>;

async function addPeopleAndPlaces(sample: SampleOrg, company: SampleCompany) {
  const people: People = {};
  for (const [login, displayName, role, departmentId, locationId] of company.people) {
    const account = { id: `${company.id}-${login}`, email: emailOf(company, login) };
    people[login] = await sample.addUser({
      ...account,
      displayName,
      role,
      departmentId,
      locationId,
    });
  }
  for (const { chain, ...department } of company.departments) {
    await sample.addDepartment(
      department,
      chain.map(login => people[login]),
    );
  }
  for (const [storeCode, name, departmentId, ...addressLines] of company.stores) {
    await sample.addLocation({ id: storeCode, storeCode, name, departmentId, addressLines });
  }
  return people;
}

async function addItem(sample: SampleOrg, admin: User, { artworkSvgs, ...details }: SampleItem) {
  const imageUrls = await Promise.all(
    artworkSvgs.map(svg => storePublicImage(sample.context, 'item', Buffer.from(svg))),
  );
  const item = await sample.addItem({ ...details, imageUrls, stockOnHand: 0 });
  if (!item.stocked) return item;
  return transact(sample.context, admin, work => {
    if (details.stockOnHand <= item.reorderPoint) {
      const subject = { kind: 'item', id: item.id, name: item.name };
      work.record({ type: 'stock.low', title: 'Stock is low', subject });
    }
    const qty = details.stockOnHand;
    return changeStock(work, item, { kind: 'receive', qty, reason: 'Opening stock' });
  });
}

/** One to three well-stocked items that together cost about `worth`. */
function basket(items: Item[], turn: number, worth: number): Wanted {
  const plentiful = items.filter(
    item => item.visibleToRoles.length === 3 && item.stockOnHand > 3 * item.reorderPoint,
  );
  const size = worth < 100 ? 1 : worth < 300 ? 2 : 3;
  return Array.from({ length: size }, (_, line) => {
    const item = plentiful[(turn * 3 + line) % plentiful.length];
    const wanted = Math.min(((worth / size) * 10_000) / item.unitPrice, item.stockOnHand / 6);
    return [item, allowedQuantity(item, Math.round(wanted))];
  });
}

async function seedCompany(
  services: ServerServices,
  company: SampleCompany,
  logoSvg: string,
  catalog: SampleItem[],
) {
  const sample = new SampleOrg(services, company.id);
  sample.now = Date.now() - 30 * DAY;
  const logoUrl = await storePublicImage(sample.context, 'logo', Buffer.from(logoSvg));
  await sample.create({ ...company.settings, logoUrl });
  const people = await addPeopleAndPlaces(sample, company);
  const items = await Promise.all(catalog.map(item => addItem(sample, people.admin, item)));
  const seeded = { company, sample, people, items };
  await seedHistory(seeded);
  await seedBilling(seeded);
  await seedTemplates(seeded);

  for (const [turn, [login, daysAgo, worth, status]] of company.orders.entries()) {
    const since = sample.now;
    sample.now = Date.now() - daysAgo * DAY - HOUR;
    await seedHistory(seeded, since);
    const neededBy = turn % 3 === 1 ? addDays(dayOf(sample.now, 'UTC'), 14) : null;
    const placed = await sample.submit(people[login], basket(items, turn, worth), { neededBy });
    await advanceOrder(sample, people.admin, placed.orderId, status);
  }
  await seedCampaign(seeded);
}

export async function seed(services: ServerServices) {
  await Promise.all([
    seedCompany(services, ALDER, alderLogoSvg, alderItems),
    seedCompany(services, ZEST, zestLogoSvg, zestItems),
  ]);
}
