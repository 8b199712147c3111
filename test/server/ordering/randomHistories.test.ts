import { expect, test } from 'vitest';
import { seededChance } from '../../../dev/samples/pastOrder';
import { Refusal } from '../../../domain/calls/refusal';
import { findDifferences } from '../../../functions/src/consistency/findDifferences';
import { gatewayDifferences } from '../../support/gatewayDifferences';
import { definiteAnswer } from '../../support/inProcess';
import { enterOpeningStock } from '../../support/ledgeredStock';
import { decidersOf, FORWARD_ACTIONS, lookAt, possibleActions } from '../../support/orderActions';
import { payingCompany } from '../payments/support';

const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 1);
const HISTORIES = 2;
const MOST_STEPS = 200;

function canBeMoved(order, view) {
  if (order.status === 'pendingApproval') return decidersOf(order, view).length > 0;
  if (order.status === 'approved' && order.paymentMethod === 'card')
    return ['paid', 'due'].includes(order.cardState);
  if (order.status !== 'shipped') return order.cardState !== 'authorising';
  return (
    order.openDestinations > 0 ||
    view.shipments.some(each => each.orderId === order.id && each.deliveredAt === null)
  );
}

/** Acts at random until every kind of action has succeeded, and gives any that never did. */
async function liveThrough(seed: number) {
  const company = await payingCompany({ settings: { shippingFee: 4_95, taxRate: 8_8750 } });
  await company.addPerson('owen', 'Owen Admin', 'admin');
  await company.addItem({
    name: 'Banner',
    sku: 'B',
    unitPrice: 173_333,
    stockOnHand: 60,
    reorderPoint: 45,
  });
  await enterOpeningStock(company);
  await company.addItem({
    name: 'Decal',
    sku: 'D',
    unitPrice: 20_350,
    stocked: false,
    stockOnHand: 0,
  });

  const chance = seededChance(seed);
  const done: string[] = [];
  let view = await lookAt(company);
  for (let step = 0; ; step++) {
    const { names, possible } = possibleActions(company, view, chance);
    const neverDone = names.filter(name => !done.includes(name));
    if (neverDone.length === 0 || step === MOST_STEPS) return neverDone;
    const untried = possible.filter(({ name }) => !done.includes(name));
    const forward = possible.filter(({ name }) => FORWARD_ACTIONS.includes(name));
    const { name, make } = chance.pick(
      untried.length > 0 && chance.happens(0.6) ? untried : [...forward, chance.pick(possible)],
    );

    const [user, contract, input] = await make();
    const answer = await definiteAnswer(() => company.call(user, contract, input, `step-${step}`));
    if (!(answer instanceof Refusal)) done.push(name);
    await company.settle();

    view = await lookAt(company);
    const wrong = [
      ...(await findDifferences(company.org)),
      ...(await gatewayDifferences(await company.ledger(), [company])),
      ...view.orders
        .filter(order => !canBeMoved(order, view))
        .map(order => `Order ${order.number} is stuck`),
    ];
    expect(wrong, `seed ${seed}, after ${done.join(', ')}`).toEqual([]);
  }
}

test(
  'after each step of a random history the books agree, and no order is stuck',
  { timeout: 400_000 },
  async () => {
    const histories = await Promise.all(
      Array.from({ length: HISTORIES }, (_, at) => liveThrough(FIRST_SEED + at * 7_919)),
    );
    expect(histories.flat()).toEqual([]);
  },
);
