import { byCard, TEST_CARDS, type TestCard } from '../../dev/payments/testCards';
import type { Chance } from '../../dev/samples/pastOrder';
import { decideApprovalCall } from '../../domain/approvals/contracts';
import { coveredBy, delegateCall, endDelegationCall } from '../../domain/approvals/delegation';
import { holdsCurrentStep } from '../../domain/approvals/holder';
import { reassignStepCall, remindApproverCall } from '../../domain/approvals/overdue';
import { topUpBudgetCall } from '../../domain/budgets/topUp';
import type { Contract } from '../../domain/calls/contract';
import {
  answerProblemCall,
  confirmReceiptCall,
  reportProblemCall,
} from '../../domain/deliveries/problem';
import { recordSettlementCall } from '../../domain/invoices/contracts';
import { cancelOrderCall, retryDraftCall, submitOrderCall } from '../../domain/orders/contracts';
import { payInvoiceCall } from '../../domain/payments/contracts';
import {
  addShipmentCall,
  closeRestCall,
  correctTrackingCall,
  markDeliveredCall,
  startProductionCall,
} from '../../domain/shipments/contracts';
import { dayOf } from '../../domain/time/calendar';
import { saveUserCall } from '../../domain/users/contracts';
import { canDecide, type User } from '../../domain/users/user';
import type { Company } from './company';

const SEEN = [
  'users',
  'items',
  'orders',
  'shipments',
  'invoices',
  'delegations',
  'deliveryProblems',
] as const;

/** These feed all the others, so they are tried more often. */
export const FORWARD_ACTIONS = ['submit', 'approve', 'produce', 'reportProblem'];

/** A company as its people see it when they choose what to do next. */
export async function lookAt(company: Company) {
  const seen = await Promise.all(SEEN.map(async path => [path, await company.all(path)]));
  // Ids are random, so rows are put in an order that a seed can repeat.
  const key = (row: any) =>
    [row.sortKey, row.number, row.orderNumber, row.createdAt, row.shippedAt].join();
  for (const [, rows] of seen) rows.sort((a, b) => key(a).localeCompare(key(b)));
  return Object.fromEntries(seen) as Record<(typeof SEEN)[number], any[]>;
}

type View = Awaited<ReturnType<typeof lookAt>>;
export type Action = [user: User, contract: Contract, input: any];

export function decidersOf(order: any, { users, delegations }: View): User[] {
  return users.filter(user =>
    holdsCurrentStep(user, order, coveredBy(user.id, delegations, Date.now())),
  );
}

/** Every kind of order action, and those that someone could try now. Some will be refused. */
export function possibleActions(company: Company, view: View, { pick, happens, between }: Chance) {
  const { admin } = company;
  const { users, items, orders, shipments, invoices, deliveryProblems } = view;
  const deciders = users.filter(canDecide);
  const ordersAt = (...statuses: string[]) =>
    orders.filter(order => statuses.includes(order.status));
  const ordererOf = (record: any) => {
    const { userId } = orders.find(order => order.id === (record.orderId ?? record.id)) ?? record;
    return users.find(user => user.id === userId) ?? admin;
  };
  const anyCard = () => byCard(pick(Object.keys(TEST_CARDS) as TestCard[]));
  const anyPayment = () => (happens(0.5) ? anyCard() : { paymentMethod: 'budget' });
  const tracking = () => ({ carrier: 'UPS', trackingNumber: `1Z${Math.floor(between(1e5, 1e6))}` });
  const on = (candidates: any[], act: (chosen: any) => Action | Promise<Action>) =>
    candidates.length > 0 && (() => act(pick(candidates)));

  const pending = ordersAt('pendingApproval');
  const decide = (more: (order: any) => object) =>
    on(pending, order => {
      const decision = {
        orderId: order.id,
        step: order.approvalStep,
        decision: 'approve',
        comment: 'Noted',
      };
      return [
        pick(decidersOf(order, view)) ?? admin,
        decideApprovalCall,
        { ...decision, ...more(order) },
      ];
    });
  const toShip = ordersAt('inProduction', 'shipped').filter(order => order.openDestinations > 0);
  const ship = (quantities: (order: any) => object | null) =>
    on(toShip, order => [
      admin,
      addShipmentCall,
      {
        orderId: order.id,
        locationId: order.locationId,
        quantities: quantities(order),
        ...tracking(),
      },
    ]);
  const inTransit = shipments.filter(shipment => shipment.deliveredAt === null);
  const answer = (remedy: string) =>
    on(
      deliveryProblems.filter(problem => problem.open),
      ({ id }) => [
        admin,
        answerProblemCall,
        { problemId: id, remedy, comment: 'Sorry', ...tracking() },
      ],
    );
  const unpaid = invoices.filter(invoice => invoice.status === 'unpaid');

  const actions = {
    submit: on(users, async user => {
      const wanted = [pick(items), pick(items)].map(item => [item, Math.ceil(between(1, 10))]);
      return [user, submitOrderCall, await company.cartInput(user, wanted as any, anyPayment())];
    }),
    retryDraft: on(ordersAt('draft'), order => [
      ordererOf(order),
      retryDraftCall,
      { orderId: order.id, expectedTotal: order.total, ...anyPayment() },
    ]),
    approve: decide(() => ({})),
    lower: decide(({ lines: [line] }) => ({ quantities: { [line.id]: Math.floor(line.qty / 2) } })),
    reject: decide(() => ({ decision: 'reject' })),
    remind: on(pending, order => [ordererOf(order), remindApproverCall, { orderId: order.id }]),
    reassign: on(pending, ({ id, approvalStep }) => [
      admin,
      reassignStepCall,
      { orderId: id, step: approvalStep, approverId: pick(deciders).id },
    ]),
    delegate: on(deciders, user => [
      user,
      delegateCall,
      { delegateId: pick(deciders).id, from: '2020-01-01', to: '2099-01-01' },
    ]),
    endDelegation: on(deciders, user => [user, endDelegationCall, {}]),
    disableOrEnable: on(
      users.filter(user => user.role === 'approver'),
      ({ id, version, ...user }) => [
        admin,
        saveUserCall,
        { ...user, active: !user.active, target: { id, version } },
      ],
    ),
    topUp: on(users, ({ departmentId }) => [
      admin,
      topUpBudgetCall,
      { departmentId, amount: 500_00, reason: 'Launch' },
    ]),
    cancel: on(ordersAt('draft', 'pendingApproval', 'approved'), order => [
      pick([admin, ordererOf(order)]),
      cancelOrderCall,
      { orderId: order.id, reason: '' },
    ]),
    produce: on(ordersAt('approved'), ({ id }) => [admin, startProductionCall, { orderId: id }]),
    shipAll: ship(() => null),
    shipPart: ship(({ lines }) => ({ [pick<any>(lines).id]: 1 })),
    closeRest: on(toShip, ({ id }) => [
      admin,
      closeRestCall,
      { orderId: id, locationId: null, reason: 'Out of paper' },
    ]),
    correctTracking: on(shipments, ({ id }) => [
      admin,
      correctTrackingCall,
      { shipmentId: id, ...tracking() },
    ]),
    markDelivered: on(inTransit, ({ id }) => [admin, markDeliveredCall, { shipmentId: id }]),
    confirmReceipt: on(inTransit, shipment => [
      ordererOf(shipment),
      confirmReceiptCall,
      { shipmentId: shipment.id },
    ]),
    reportProblem: on(shipments, shipment => {
      const quantities = { [Object.keys(shipment.quantities)[0]]: 1 };
      return [
        ordererOf(shipment),
        reportProblemCall,
        { shipmentId: shipment.id, kind: 'missing', quantities, comment: '', photoId: '' },
      ];
    }),
    replace: answer('replacement'),
    credit: answer('credit'),
    explain: answer('none'),
    payInvoice: on(unpaid, invoice => [
      ordererOf(invoice),
      payInvoiceCall,
      { ...anyCard(), invoiceId: invoice.id, expectedBalance: invoice.balance },
    ]),
    settle: on(unpaid, ({ id, balance }) => {
      const day = dayOf(Date.now(), 'America/New_York');
      return [
        admin,
        recordSettlementCall,
        { invoices: [{ id, expectedBalance: balance }], day, reference: '' },
      ];
    }),
  };
  return {
    names: Object.keys(actions),
    possible: Object.entries(actions).flatMap(([name, make]) => (make ? [{ name, make }] : [])),
  };
}
