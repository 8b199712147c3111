import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import type { Item } from '../../domain/catalog/item';
import { allowedQuantity } from '../../domain/catalog/quantity';
import type { Department } from '../../domain/departments/department';
import { canShipTo } from '../../domain/locations/location';
import type { Order } from '../../domain/orders/order';
import { holds, lengthOf, unitAround } from '../../domain/reports/range';
import { addDays, dayOf, startOfDay } from '../../domain/time/calendar';
import { DAY, HOUR } from '../../domain/time/durations';
import { rowsOf } from '../../functions/src/common/documents';
import { deliveredBy, draftedAt, seededChance, type Chance, type PastOrder } from './pastOrder';
import type { SeededCompany } from './SeededCompany';
import { nextOrderNumber, storeHistory } from './storeHistory';

/** Every past order has arrived, so none is younger than this. */
const QUICKEST_DELIVERY = 2 * DAY;
/** Orders on a working day, by month: spring, summer and the holidays are busy. */
const SEASON = [1.8, 1.3, 2.2, 2.5, 2.1, 1.7, 1.4, 1.9, 2.1, 1.7, 2.7, 3];

function orderTimes(since: number, until: number, timeZone: string, chance: Chance) {
  const instants: number[] = [];
  for (let day = dayOf(since, timeZone); day <= dayOf(until, timeZone); day = addDays(day, 1)) {
    const date = new Date(day);
    const usual = SEASON[date.getUTCMonth()] * ([0, 6].includes(date.getUTCDay()) ? 0.2 : 1);
    const hours = times(Math.round(usual * chance.between(0.5, 1.5)), () => chance.between(8, 18));
    instants.push(...hours.map(hour => startOfDay(day, timeZone) + Math.round(hour * HOUR)));
  }
  return instants.filter(at => since < at && at < until).sort((a, b) => a - b);
}

function basketOf(items: Item[], chance: Chance): [Item, number][] {
  const chosen = uniq(times(chance.pick([1, 2, 3], 1.5), () => chance.pick(items, 1.4)));
  return chosen.map(item => {
    const worth = chance.between(15, 95);
    return [item, allowedQuantity(item, Math.round((worth * 10_000) / item.unitPrice))];
  });
}

/** What a department may have spent by this day, leaving room for the orders that follow. */
function allowance({ company, people }: SeededCompany, department: Department, day: string) {
  if (department.budgetAmount === null) return Infinity;
  const period = unitAround(day, department.budgetPeriod);
  const reach = { from: addDays(period.from, -1), to: addDays(period.to, 1) };
  const toCome = sumBy(company.orders, ([login, daysAgo, worth]) => {
    const inPeriod = holds(reach, dayOf(Date.now() - daysAgo * DAY, 'UTC'));
    return inPeriod && people[login].departmentId === department.id ? worth * 100 : 0;
  });
  const elapsed = lengthOf({ from: period.from, to: day }) / lengthOf(period);
  return (0.85 * department.budgetAmount - 1.2 * toCome) * elapsed;
}

/**
 * Fills the time from `since` to the sample's clock with delivered orders. They are written
 * directly and without activity records, so they set off no triggers and no email.
 */
export async function seedHistory(seeded: SeededCompany, since = Date.now() - 364 * DAY) {
  const { sample, people } = seeded;
  const { org } = sample;
  const until = Math.min(sample.context.clock.now(), Date.now() - QUICKEST_DELIVERY);
  if (until <= since) return;

  const [orgDoc, firstNumber, departments, locations, catalog] = await Promise.all([
    org.ref.get(),
    nextOrderNumber(org),
    org.departments.get().then(rowsOf),
    org.locations.get().then(rowsOf),
    org.items.orderBy('sku').get().then(rowsOf),
  ]);
  const organisation = orgDoc.data()!;
  const spent: Pick<Order, 'departmentId' | 'day' | 'total'>[] = [];
  for (const { id: departmentId } of departments) {
    for (const { month, spent: total } of rowsOf(await org.spendOf(departmentId).get())) {
      spent.push({ departmentId, day: `${month}-01`, total });
    }
  }

  // Some items are left out, so that the stock report has a few that nobody orders.
  const items = catalog.filter(
    (item, at) => item.visibleToRoles.length === 3 && item.stocked && at % 9 !== 8,
  );
  const orderers = Object.values(people).filter(user => user.role !== 'approver');
  const chance = seededChance(Math.round((Date.now() - since) / DAY));
  const history: PastOrder[] = [];

  for (const at of orderTimes(since, until, organisation.timeZone, chance)) {
    const user = chance.pick(orderers);
    const department = departments.find(({ id }) => id === user.departmentId)!;
    const location = chance.pick(locations.filter(each => canShipTo(user, each)));
    const basket = basketOf(items, chance);
    const number = firstNumber + history.length;
    const drafted = draftedAt({ organisation, user, department, location, basket, number, at });
    const { day, total } = drafted.order;
    const period = unitAround(day, department.budgetPeriod);
    const soFar = spent.filter(
      each => each.departmentId === department.id && holds(period, each.day),
    );
    if (sumBy(soFar, 'total') + total > allowance(seeded, department, day)) continue;

    if (chance.happens(0.35)) drafted.order.neededBy = addDays(day, chance.pick([7, 10, 14]));
    const arrival = Math.min(at + Math.round(chance.between(3, 9) * DAY), Date.now() - HOUR);
    history.push(deliveredBy(arrival, drafted, department, chance));
    spent.push(drafted.order);
  }

  if (history.length > 0) await storeHistory(sample.context, organisation, history);
  if (since < organisation.createdAt) await org.ref.update({ createdAt: since });
}
