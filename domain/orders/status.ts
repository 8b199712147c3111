import { Refusal } from '../calls/refusal';

export const ORDER_STATUSES = [
  'draft',
  'pendingApproval',
  'approved',
  'rejected',
  'inProduction',
  'shipped',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_STATUS_NAMES: Record<OrderStatus, string> = {
  draft: 'Draft',
  pendingApproval: 'Pending approval',
  approved: 'Approved',
  rejected: 'Rejected',
  inProduction: 'In production',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

/** "Approved or later": the states that count against a budget. */
export const SPENDING_STATUSES: readonly OrderStatus[] = [
  'approved',
  'inProduction',
  'shipped',
  'delivered',
];

const MOVES = {
  retry: { from: ['draft'], phrase: 'be submitted again' },
  decide: { from: ['pendingApproval'], phrase: 'be approved or rejected' },
  cancel: { from: ['draft', 'pendingApproval', 'approved'], phrase: 'be cancelled' },
  produce: { from: ['approved'], phrase: 'go into production' },
  ship: { from: ['inProduction', 'shipped'], phrase: 'be shipped' },
  closeRest: { from: ['shipped'], phrase: 'have its rest closed' },
  // Earlier than this an order is cancelled instead, which reverses all of it.
  credit: { from: ['inProduction', 'shipped', 'delivered'], phrase: 'be credited' },
} satisfies Record<string, { from: OrderStatus[]; phrase: string }>;

export type OrderMove = keyof typeof MOVES;

export function canMove({ status }: { status: OrderStatus }, move: OrderMove): boolean {
  return MOVES[move].from.some(allowed => allowed === status);
}

export function requireMove(order: { status: OrderStatus; number: string }, move: OrderMove): void {
  if (canMove(order, move)) return;
  const state =
    order.status === 'draft' ? 'a draft' : ORDER_STATUS_NAMES[order.status].toLowerCase();
  const message =
    move === 'ship' && order.status === 'approved'
      ? `Start production on order ${order.number} before shipping it`
      : `Order ${order.number} is ${state}, so it cannot ${MOVES[move].phrase}`;
  throw new Refusal('wrongState', message, { data: { status: order.status } });
}
