import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useMemo } from 'react';
import type { Activity } from '../../../../domain/activity/activity';
import { monthsOfPeriod } from '../../../../domain/budgets/periods';
import type { Order } from '../../../../domain/orders/order';
import { paceOf, type BudgetPace } from '../../../../domain/reports/pace';
import { booksFor, monthOfDay, type DayRange } from '../../../../domain/reports/range';
import { recentRange, stockCoverOf, type StockCover } from '../../../../domain/reports/stockCover';
import { figuresIn, usageBooks, usageOf, type Usage } from '../../../../domain/reports/usage';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { watchList } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import { allSources, mapSource } from '../../../common/api/source';
import { useLive } from '../../../common/hooks/useLive';
import type { Paged } from '../../../common/hooks/usePaged';
import { together, type Loadable } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { watchSpend } from '../../budgets/services/spendQueries';
import { useCatalog } from '../../catalog/hooks/useCatalog';
import { departmentsOf } from '../../departments/services/departmentQueries';
import { rangeOf, type OrdersBehindParams, type RangeChoice } from '../services/reportParams';
import {
  activityOf,
  ordersBehind,
  trackedOrders,
  trackedShipments,
  watchBooks,
  watchItemsHiddenFromAdmins,
  type TrackingChoice,
} from '../services/reportQueries';
import { useSortedList } from './useSortedList';

/** The same object until its days change, so that what depends on it is worked out once. */
export function useRange(choice: RangeChoice): DayRange {
  const { from, to } = rangeOf(choice, useToday());
  return useMemo(() => ({ from, to }), [from, to]);
}

/** Added up once as the totals arrive, however many components show it. */
export function useUsage(range: DayRange): Loadable<Usage> {
  const { orgId } = useMembership().user;
  const source = useMemo(
    () => mapSource(watchBooks(orgId, usageBooks(range)), pages => usageOf(range, pages)),
    [orgId, range],
  );
  return useLive(['usage', range], source);
}

export function useStockCover(): Loadable<StockCover[]> {
  const { organisation } = useMembership();
  const today = useToday();
  const parts = together({
    listed: useCatalog(),
    hidden: useLive(['itemsHiddenFromAdmins'], watchItemsHiddenFromAdmins(organisation.id)),
    pages: useLive(
      ['recentBooks', today],
      watchBooks(organisation.id, [...booksFor(recentRange(today)).keys()]),
    ),
  });
  const { listed, hidden, pages } = parts.data ?? {};
  const data = useMemo(() => {
    const items = unionBy(hidden, listed, item => item.id);
    return pages && stockCoverOf(items, figuresIn(recentRange(today), pages), organisation, today);
  }, [listed, hidden, pages, organisation, today]);
  return { ...parts, data };
}

/** Every active department, each in its own current period. */
export function useBudgetPaces(): Loadable<BudgetPace[]> {
  const { orgId } = useMembership().user;
  const today = useToday();
  const month = monthOfDay(today);
  const departments = useLive(['reportDepartments'], watchList(activeOnly(departmentsOf(orgId))));
  const listed = departments.data && sortBy(departments.data, each => each.sortKey);
  const spending = useLive(
    ['reportSpend', month, listed?.map(each => [each.id, each.budgetPeriod])],
    listed
      ? allSources(listed.map(each => watchSpend(each, monthsOfPeriod(month, each.budgetPeriod))))
      : null,
  );
  const { data, ...state } = together({ departments, spending });
  const paces = data && listed?.map((each, at) => paceOf(each, data.spending[at] ?? [], today));
  return { ...state, data: paces };
}

export function useOrdersBehind(range: DayRange, { by, id }: OrdersBehindParams): Paged<Order> {
  const { orgId } = useMembership().user;
  return useSortedList(['ordersBehind', range, by, id], ordersBehind(orgId, range, { by, id }));
}

export function useTrackedOrders({ range, group, tracked }: TrackingChoice): Paged<Order> {
  const { orgId } = useMembership().user;
  const today = useToday();
  const choice = { range, group, tracked };
  return useSortedList(['trackedOrders', choice, today], trackedOrders(orgId, choice, today));
}

export function useTrackedShipments(choice: TrackingChoice): Paged<Shipment> {
  const { organisation } = useMembership();
  const key = ['trackedShipments', choice.range, choice.group, organisation.timeZone];
  return useSortedList(key, trackedShipments(organisation, choice));
}

export function useFeed(range: DayRange, types: string[]): Paged<Activity> {
  const { organisation } = useMembership();
  const key = ['reportFeed', range, types, organisation.timeZone];
  return useSortedList(key, activityOf(organisation, range, types));
}
