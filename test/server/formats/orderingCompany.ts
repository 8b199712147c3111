import { byCard } from '../../../dev/payments/testCards';
import { delegateCall } from '../../../domain/approvals/delegation';
import { requestTopUpCall } from '../../../domain/budgets/topUpRequest';
import { answerProblemCall, reportProblemCall } from '../../../domain/deliveries/problem';
import { placeCampaign } from '../../support/campaign';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { enterOpeningStock } from '../../support/ledgeredStock';

/** Orders in each state, with a campaign, a card, a credit, cover and a top-up request. */
export async function orderingCompany() {
  const company = await inProcessCompany({
    settings: { allowedPayments: ['budget', 'card'], shippingFee: 5_00, taxRate: 5_0000 },
    department: { budgetAmount: 5_000_00 },
  });
  const { rep, manager, brand, admin, poster } = company;
  const campaign = await placeCampaign(company);
  await enterOpeningStock(company);
  await company.advance(campaign.orderId, 'approved');

  for (const status of [
    'pendingApproval',
    'rejected',
    'cancelled',
    'inProduction',
    'shipped',
  ] as const) {
    await company.advance((await company.submit(rep, [[poster, 12]])).orderId, status);
  }
  await company.submit(rep, [[poster, 2]], byCard('success'));
  await refusalOf(company.submit(rep, [[poster, 2]], byCard('decline')));

  const [shipment] = await company.all('shipments');
  const quantities = { [Object.keys(shipment.quantities)[0]]: 1 };
  const problem = await company.call(rep, reportProblemCall, {
    shipmentId: shipment.id,
    kind: 'missing',
    quantities,
    comment: '',
    photoId: '',
  });
  await company.call(admin, answerProblemCall, {
    ...problem,
    remedy: 'credit',
    carrier: '',
    trackingNumber: '',
    comment: '',
  });
  await company.call(manager, delegateCall, {
    delegateId: brand.id,
    from: '2099-01-01',
    to: '2099-01-02',
  });
  await company.call(rep, requestTopUpCall, { amount: 50_00, reason: 'Opening' });
  await company.settle();
  return company;
}
