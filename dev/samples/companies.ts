import type { Department } from '../../domain/departments/department';
import type { OrderStatus } from '../../domain/orders/status';
import type { Organisation } from '../../domain/organisation/organisation';
import type { Role } from '../../domain/users/user';

export interface SampleCompany {
  id: string;
  settings: Partial<Organisation> & { name: string };
  /** `login` is also the user's id within the company, and the start of their address. */
  people: [login: string, name: string, role: Role, department: string, storeCode: string][];
  departments: (Partial<Department> & { id: string; name: string; chain: string[] })[];
  stores: [storeCode: string, name: string, department: string, street: string, town: string][];
  /** `worth` is roughly what the goods cost, in the major unit. */
  orders: [login: string, daysAgo: number, worth: number, status: OrderStatus][];
}

export const emailOf = (company: SampleCompany, login: string) => `${login}@${company.id}.test`;

export const ALDER: SampleCompany = {
  id: 'alder',
  settings: {
    name: 'Alder Outfitters',
    primaryColor: '#14594a',
    accentColor: '#e8833a',
    shippingFee: 12_00,
    freeShippingOver: 500_00,
  },
  people: [
    ['rep', 'Maya Lindqvist', 'orderer', 'north', '0042'],
    ['manager', 'Daniel Okafor', 'approver', 'north', '0042'],
    ['brand', 'Priya Raman', 'approver', 'office', '0001'],
    ['admin', 'Helen Marsh', 'admin', 'office', '0001'],
    ['tom', 'Tom Beaulieu', 'orderer', 'north', '0057'],
    ['sofia', 'Sofía Herrera', 'orderer', 'south', '0118'],
    ['grace', 'Grace Whitfield', 'approver', 'south', '0118'],
    ['jun', 'Jun Watanabe', 'orderer', 'events', '0002'],
    ['printroom', 'Owen Pryce', 'admin', 'office', '0001'],
  ],
  departments: [
    {
      id: 'north',
      name: 'North region',
      budgetAmount: 8_000_00,
      autoApproveUnder: 100_00,
      chain: ['manager', 'brand'],
    },
    {
      id: 'south',
      name: 'South region',
      budgetAmount: 7_500_00,
      autoApproveUnder: 100_00,
      chain: ['grace', 'brand'],
    },
    {
      id: 'events',
      name: 'Events',
      budgetAmount: 20_000_00,
      budgetPeriod: 'year',
      autoApproveUnder: 250_00,
      chain: ['manager'],
    },
    { id: 'office', name: 'Head office', autoApproveUnder: 1_000_00, chain: ['brand'] },
  ],
  stores: [
    ['0001', 'Head office', 'office', '400 Commercial Street', 'Portland, ME 04101'],
    ['0002', 'Events depot', 'events', '12 Freight Way', 'Scarborough, ME 04074'],
    ['0042', 'Harbour Street store', 'north', '18 Harbour Street', 'Camden, ME 04843'],
    ['0057', 'Mill Road store', 'north', '230 Mill Road', 'North Conway, NH 03860'],
    ['0063', 'Lakeside store', 'north', '7 Lakeside Avenue', 'Burlington, VT 05401'],
    ['0071', 'Summit Plaza store', 'north', '55 Summit Plaza', 'Lake Placid, NY 12946'],
    ['0118', 'Old Town store', 'south', '91 Lexington Avenue', 'Asheville, NC 28801'],
    ['0124', 'River Walk store', 'south', '310 River Street', 'Chattanooga, TN 37405'],
    ['0136', 'Blue Ridge store', 'south', '64 Market Square', 'Roanoke, VA 24011'],
  ],
  orders: [
    ['rep', 24, 60, 'delivered'],
    ['sofia', 19, 420, 'delivered'],
    ['jun', 15, 900, 'delivered'],
    ['rep', 12, 480, 'rejected'],
    ['rep', 9, 140, 'cancelled'],
    ['tom', 6, 1_150, 'delivered'],
    ['rep', 5, 760, 'shipped'],
    ['tom', 4, 540, 'pendingApproval'],
    ['sofia', 4, 310, 'shipped'],
    ['rep', 3, 620, 'inProduction'],
    ['jun', 2, 680, 'approved'],
    ['rep', 2, 70, 'approved'],
    ['sofia', 1, 260, 'pendingApproval'],
    ['rep', 0, 360, 'pendingApproval'],
  ],
};

export const ZEST: SampleCompany = {
  id: 'zest',
  settings: {
    name: 'Zest Bar',
    primaryColor: '#ffe45c',
    accentColor: '#5b2a86',
    currency: 'GBP',
    timeZone: 'Europe/London',
    shippingFee: 6_50,
    taxRate: 20_0000,
  },
  people: [
    ['rep', 'Amara Cole', 'orderer', 'bars', 'SOH'],
    ['manager', 'Lewis Hart', 'approver', 'bars', 'SOH'],
    ['admin', 'Noor Siddiqui', 'admin', 'bars', 'SHO'],
  ],
  departments: [
    {
      id: 'bars',
      name: 'London bars',
      budgetAmount: 1_500_00,
      budgetPeriod: 'month',
      autoApproveUnder: 50_00,
      chain: ['manager'],
    },
  ],
  stores: [
    ['SOH', 'Soho', 'bars', '14 Berwick Street', 'London W1F 0PP'],
    ['SHO', 'Shoreditch', 'bars', '82 Redchurch Street', 'London E2 7DD'],
  ],
  orders: [
    ['rep', 5, 90, 'delivered'],
    ['rep', 1, 180, 'pendingApproval'],
  ],
};
