import round from 'lodash/round';
import type { Order } from '../orders/order';
import { ORDER_STATUS_NAMES } from '../orders/status';
import type { Organisation } from '../organisation/organisation';
import type { Instant } from '../records';
import type { Activity } from '../activity/activity';
import type { Shipment } from '../shipments/shipment';
import { amountCell, type Cell, type Table } from '../spreadsheets/table';
import { dayOf, wallClockOf, type Day } from '../time/calendar';
import type { BudgetPace } from './pace';
import type { DayRange } from './range';
import type { StockCover } from './stockCover';
import { DIMENSION_NAMES, DIMENSIONS, type Dimension } from './totals';
import { daysElapsed, daysInState, daysLate, OPEN_STATUSES } from './tracking';
import { rankedBy, type Compared, type Usage, type UsageRow } from './usage';

type Settings = Pick<Organisation, 'currency' | 'timeZone'>;
type Column<T> = [heading: string, cell: (row: T) => Cell];

function tableOf<T>(name: string, rows: T[], columns: NoInfer<Column<T>[]>): Table {
  return {
    name,
    headings: columns.map(([heading]) => heading),
    rows: rows.map(row => columns.map(([, cell]) => cell(row))),
  };
}

const dayCell = (day: Day | null): Cell => (day === null ? null : { day });

/** For file names and cells, where dates should sort. */
export function sortableRange({ from, to }: DayRange): string {
  return from === to ? from : `${from} to ${to}`;
}

function comparedColumns({ currency }: Settings): Column<Compared>[] {
  return [
    ['Spend', row => amountCell(row.current.spend, currency)],
    ['Orders', row => row.current.orders],
    ['Units', row => row.current.units],
    ['Previous spend', row => amountCell(row.previous.spend, currency)],
    ['Previous orders', row => row.previous.orders],
    ['Previous units', row => row.previous.units],
  ];
}

export function usageSheet(usage: Usage, settings: Settings): Table {
  const dates = sortableRange(usage.range);
  const rows = [
    { ...usage, part: 'Total', name: dates },
    ...usage.overTime.map(span => ({ ...span, part: 'Dates', name: sortableRange(span.range) })),
    ...DIMENSIONS.flatMap(by =>
      rankedBy(usage.by[by], 'spend').map(row => ({ ...row, part: DIMENSION_NAMES[by] })),
    ),
  ];
  return tableOf(`Usage ${dates}`, rows, [
    ['By', row => row.part],
    ['Name', row => row.name],
    ...comparedColumns(settings),
  ]);
}

export function breakdownSheet(
  by: Dimension,
  range: DayRange,
  rows: UsageRow[],
  settings: Settings,
): Table {
  return tableOf(`Usage by ${by} ${sortableRange(range)}`, rows, [
    [DIMENSION_NAMES[by], row => row.name],
    ...comparedColumns(settings),
  ]);
}

export function orderSheet(
  name: string,
  orders: Order[],
  { currency, timeZone }: Settings,
  now: Instant,
): Table {
  return tableOf(name, orders, [
    ['Order', order => order.number],
    ['Placed', order => dayCell(order.day)],
    ['Ordered by', order => order.userName],
    ['Department', order => order.departmentName],
    ['Location', order => order.locationName],
    ['Status', order => ORDER_STATUS_NAMES[order.status]],
    ['Total', order => amountCell(order.total, currency)],
    ['Credited', order => amountCell(order.credited, currency)],
    ['Carrier', order => order.latestTracking?.carrier ?? null],
    ['Tracking number', order => order.latestTracking?.trackingNumber ?? null],
    ...OPEN_STATUSES.map((status): Column<Order> => [
      `Days ${ORDER_STATUS_NAMES[status].toLowerCase()}`,
      order => daysInState(order, status, now),
    ]),
    ['Needed by', order => dayCell(order.neededBy)],
    ['Days late', order => daysLate(order, now, timeZone) || null],
  ]);
}

export function shipmentSheet(
  range: DayRange,
  shipments: Shipment[],
  { timeZone }: Settings,
  now: Instant,
): Table {
  return tableOf(`Shipments ${sortableRange(range)}`, shipments, [
    ['Order', each => each.orderNumber],
    ['Department', each => each.departmentName],
    ['Location', each => each.locationName],
    ['Carrier', each => each.carrier],
    ['Tracking number', each => each.trackingNumber],
    ['Sent', each => dayCell(dayOf(each.shippedAt, timeZone))],
    ['Arrived', ({ deliveredAt }) => deliveredAt && dayCell(dayOf(deliveredAt, timeZone))],
    ['Days on the way', each => daysElapsed(each.shippedAt, each.deliveredAt ?? now)],
  ]);
}

export function budgetSheet(today: Day, paces: BudgetPace[], { currency }: Settings): Table {
  const money = (amount: number | null): Cell =>
    amount === null ? null : amountCell(amount, currency);
  return tableOf(`Budgets ${today}`, paces, [
    ['Department', pace => pace.name],
    ['Period', pace => pace.period],
    ['Budget', pace => money(pace.limit)],
    ['Spent', pace => money(pace.spent)],
    ['Awaiting approval', pace => money(pace.awaiting)],
    ['Remaining', pace => money(pace.remaining)],
    ['Spent by period end at this pace', pace => money(pace.projected)],
    ['Runs out', pace => dayCell(pace.runsOutOn)],
  ]);
}

export function stockSheet(today: Day, covers: StockCover[], { currency }: Settings): Table {
  return tableOf(`Stock ${today}`, covers, [
    ['SKU', ({ item }) => item.sku],
    ['Item', ({ item }) => item.name],
    ['Free', ({ item }) => (item.stocked ? item.stockOnHand : null)],
    ['Reserved', ({ item }) => (item.stocked ? item.reserved : null)],
    ['Value', ({ item, value }) => (item.stocked ? amountCell(value, currency) : null)],
    ['Used per week', ({ weeklyUse }) => round(weeklyUse, 1)],
    ['Weeks of cover', ({ weeks }) => weeks],
  ]);
}

export function activitySheet(range: DayRange, records: Activity[], { timeZone }: Settings): Table {
  return tableOf(`Activity ${sortableRange(range)}`, records, [
    ['Date', ({ at }) => dayCell(dayOf(at, timeZone))],
    ['Time', ({ at }) => wallClockOf(at, timeZone).toISOString().slice(11, 16)],
    ['About', record => record.subject.name],
    ['What happened', record => record.title],
    ['Detail', record => record.detail],
    ['By', record => record.actorName],
  ]);
}
