import memoize from 'lodash/memoize';
import type { StoreRow } from '../../../../domain/campaigns/allocate';
import type { CampaignLine } from '../../../../domain/campaigns/campaign';
import { frozenRows } from '../../../../domain/campaigns/frozenRows';
import type { CampaignQuote } from '../../../../domain/campaigns/price';
import { locationLabel, type Address } from '../../../../domain/locations/location';
import type { Amount } from '../../../../domain/money/amounts';
import type { Destination, Order } from '../../../../domain/orders/order';
import { fold } from '../../../../domain/records';
import { amountCell, type Table } from '../../../../domain/spreadsheets/table';

export interface GridColumn {
  id: string;
  name: string;
  sku: string;
  total: number;
  /** Pieces that stock cannot cover. */
  short: number;
}

/** Stores by items, whether worked out from a draft or frozen in an order. */
export interface GridModel {
  columns: GridColumn[];
  rows: StoreRow[];
  values: ReadonlyMap<string, Amount>;
  total: Amount;
  currency: string;
}

export function draftGrid(
  lines: CampaignLine[],
  rows: StoreRow[],
  quote: CampaignQuote,
  currency: string,
): GridModel {
  const columns = lines.map(({ id, itemName }) => {
    const { item, qty = 0 } = quote.lines.find(line => line.id === id) ?? {};
    const short = item?.stocked ? Math.max(qty - item.stockOnHand, 0) : 0;
    return { id, name: item?.name ?? itemName, sku: item?.sku ?? '', total: qty, short };
  });
  return { columns, rows, values: quote.values, total: quote.total, currency };
}

export function frozenGrid(order: Order, destinations: Destination[]): GridModel {
  const { lines, total, currency } = order;
  return {
    columns: lines.map(({ id, itemName, sku, qty }) => ({
      id,
      name: itemName,
      sku,
      total: qty,
      short: 0,
    })),
    rows: frozenRows(order, destinations),
    values: new Map(destinations.map(({ id, value }) => [id, value])),
    total,
    currency,
  };
}

export function storeMatcher(typed: string): (store: Address) => boolean {
  const words = fold(typed).split(' ').filter(Boolean);
  return memoize((store: Address) =>
    words.every(word => fold(locationLabel(store)).includes(word)),
  );
}

export function gridTable(name: string, { columns, rows, values, currency }: GridModel): Table {
  const withProblems = rows.some(row => row.problems.length > 0);
  return {
    name,
    headings: [
      'Store code',
      'Store',
      'Address',
      ...columns.map(column => (column.sku ? `${column.name} (${column.sku})` : column.name)),
      `Share of the total (${currency})`,
      ...(withProblems ? ['Needs attention'] : []),
    ],
    rows: rows.map(({ store, shares, problems }) => [
      store.storeCode,
      store.name,
      store.addressLines.join(', '),
      ...shares.map(share => share.qty),
      amountCell(values.get(store.id) ?? 0, currency),
      ...(withProblems ? [problems.join('; ')] : []),
    ]),
  };
}
