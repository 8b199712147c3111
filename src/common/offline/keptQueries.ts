import type { QueryKey } from '@tanstack/react-query';

export interface Keeping {
  /** How many queries of this kind stay on the device. The oldest go first. */
  most: number;
  /** For a list: each row is also kept as `[rows, row.id]`, to be opened and filtered offline. */
  rows?: string;
}

/** The queries that are copied to the device, by the first word of their key. */
export const KEPT_QUERIES: ReadonlyMap<string, Keeping> = new Map(
  Object.entries({
    me: { most: 1 },
    organisation: { most: 1 },
    department: { most: 200 },
    activeDepartments: { most: 10, rows: 'department' },
    myTeams: { most: 1, rows: 'department' },
    spend: { most: 200 },
    location: { most: 1_000 },
    openLocations: { most: 10, rows: 'location' },
    catalog: { most: 1 },
    order: { most: 500 },
    orders: { most: 10, rows: 'order' },
    latestOrders: { most: 10, rows: 'order' },
    waitingOrders: { most: 1, rows: 'order' },
    timeline: { most: 500 },
    shipments: { most: 500 },
    sharesComing: { most: 1 },
    invoice: { most: 500 },
    invoices: { most: 10, rows: 'invoice' },
    unpaidInvoices: { most: 5, rows: 'invoice' },
    invoicesOfOrder: { most: 200, rows: 'invoice' },
    creditNotes: { most: 200 },
    costCentre: { most: 200 },
    openCostCentres: { most: 10, rows: 'costCentre' },
    template: { most: 1_000 },
    file: { most: 500 },
    thumbnail: { most: 3_000 },
    picture: { most: 100 },
    readAhead: { most: 200 },
  }),
);

export function keepingOf([kind]: QueryKey): Keeping | undefined {
  return KEPT_QUERIES.get(String(kind));
}
