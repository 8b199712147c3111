import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { campaignLine, campaignSteps } from '../../../dev/samples/campaignSteps';
import type { Wanted } from '../../../dev/samples/SampleOrg';
import { connectToEmulators } from '../../../dev/stack/connect';
import { requestPasswordResetCall } from '../../../domain/auth/contracts';
import { requestTopUpCall } from '../../../domain/budgets/topUpRequest';
import { reportProblemCall } from '../../../domain/deliveries/problem';
import { submitOrderCall } from '../../../domain/orders/contracts';
import type { OrderStatus } from '../../../domain/orders/status';
import { saveCostCentreCall } from '../../../domain/payments/contracts';
import { PAYMENT_METHODS } from '../../../domain/payments/paymentMethod';
import { addPicture } from '../../support/addPicture';
import { createCompany, type Company } from '../../support/company';
import { callOverHttp, idTokenOf } from '../../support/overHttp';
import { addCard } from '../../support/personalised';
import { ports } from '../../support/ports';
import { receivedMail } from '../support/steps';

const PALE_BRAND = {
  name: 'Featherstonehaugh & Daughters Garden Centres International',
  primaryColor: '#fff3a3',
  accentColor: '#d9f7f0',
};
const PLACE = { departmentId: 'highlands', locationId: 'llanfair' };

async function addPeopleAndPlaces(company: Company) {
  const [orderer, admin] = await Promise.all([
    company.addPerson('max', 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff', 'orderer', PLACE),
    company.addPerson('bart', 'Bartholomew Cholmondeley-Featherstonehaugh III', 'admin', PLACE),
    company.addLocation({
      id: PLACE.locationId,
      name: 'Llanfairpwllgwyngyll Retail Park and Outdoor Living Superstore',
      storeCode: 'GB-WLS-004217',
      addressLines: [
        'Units 14 to 19, The Old Locomotive Works, Holyhead Road',
        'Anglesey LL61 5UJ',
      ],
      departmentId: PLACE.departmentId,
    }),
  ]);
  await company.addDepartment(
    {
      id: PLACE.departmentId,
      name: 'Highlands, Islands and North Western Coastal Franchise Operations',
      budgetAmount: 12_500_000_00,
      autoApproveUnder: 100_00,
    },
    [admin],
  );
  return { orderer, admin };
}

async function addItems(company: Company) {
  const imageUrls = await Promise.all(
    ['#c9dfc0', '#f3c9a5'].map(colour => addPicture(company, 'item', colour)),
  );
  const [banner, card] = await Promise.all([
    company.addItem({
      name: 'Autumn and winter double-sided weatherproof forecourt banner with eyelets',
      sku: 'BANNER-FORECOURT-AW-3000X1000',
      category: 'Outdoor and forecourt signage',
      description: 'Printed on both sides of heavy vinyl, hemmed and eyeleted. '.repeat(4),
      imageUrls,
      unitPrice: 12_345_000,
      stockOnHand: 125_000,
      reorderPoint: 124_990,
    }),
    addCard(company, { name: 'Business card on recycled uncoated board with rounded corners' }),
  ]);
  const wanted: Wanted = [
    [banner, 120],
    [card, 500, { personalisation: { name: 'Maximiliana Bergerdorff' } }],
  ];
  return { banner, card, wanted };
}

async function addOrders(company: Company, orderer, wanted: Wanted) {
  const token = await idTokenOf(orderer);
  const note = 'Please deliver to the goods entrance behind the glasshouses, before opening time.';
  const place = async (goal: OrderStatus) => {
    const input = await company.cartInput(orderer, wanted, { note });
    const answer = await callOverHttp(token, submitOrderCall, input);
    expect(answer.error).toBeUndefined();
    return company.advance(answer.result.orderId, goal);
  };
  const shipped = await place('shipped');
  const inProduction = await place('inProduction');
  const pending = await place('pendingApproval');

  const [shipment] = await company.all('shipments');
  await company.call(orderer, reportProblemCall, {
    shipmentId: shipment.id,
    kind: 'missing',
    quantities: { [shipped.lines[0].id]: 12 },
    comment: 'One of the ten cartons on the delivery note was not on the pallet when it came.',
    photoId: '',
  });
  return { shipped, inProduction, pending };
}

async function addCampaigns(company: Company, banner) {
  const steps = campaignSteps(company, company.admin);
  const plan = {
    departmentId: PLACE.departmentId,
    lines: [campaignLine(banner, 12), campaignLine(company.poster, 3)],
  };
  const draft = await steps.save({
    ...plan,
    name: 'Midwinter lights, wreaths and late-night shopping weekends',
  });
  const { orderId } = await steps.submit(
    await steps.save({ ...plan, name: 'Harvest festival and half-term family planting fortnight' }),
  );
  await company.advance(orderId, 'inProduction');
  return { draftId: draft.id, orderId };
}

export function addFailedJob(company: Company, title: string) {
  const id = randomUUID();
  return company.org.jobs.doc(id).set({
    id,
    kind: 'printFile',
    title,
    status: 'failed',
    state: {},
    progress: { done: 1_200, total: 20_000 },
    turn: 1,
    leaseUntil: Date.now(),
    error: 'Something went wrong on the server',
    createdAt: Date.now(),
  });
}

/** A company with a pale brand, long names and large sums, and something on every screen. */
export async function wordyCompany() {
  const company = await createCompany(connectToEmulators(ports), {
    settings: { ...PALE_BRAND, shippingFee: 12_00, allowedPayments: [...PAYMENT_METHODS] },
    department: { budgetAmount: 9_750_000_00 },
  });
  await company.org.ref.update({ logoUrl: await addPicture(company, 'logo', '#d8c23a') });
  const { orderer, admin } = await addPeopleAndPlaces(company);
  await company.call(null, requestPasswordResetCall, { email: orderer.email });
  const { banner, card, wanted } = await addItems(company);
  const orders = await addOrders(company, orderer, wanted);
  const campaign = await addCampaigns(company, banner);
  await company.submit(company.rep, [[banner, 120]]);

  const { lines } = await company.cartInput(admin, wanted);
  await Promise.all([
    ...lines.map((line, addedAt) =>
      company.org
        .cartOf(admin.id)
        .doc(line.id)
        .set({ dataRunId: null, ...line, addedAt, removed: false }),
    ),
    company.call(orderer, requestTopUpCall, {
      amount: 250_000_00,
      reason: 'Three more franchises open this quarter than were planned for.',
    }),
    company.call(admin, saveCostCentreCall, {
      target: null,
      code: 'MKT-4100-EMEA-RETAIL',
      name: 'Seasonal retail marketing, sponsorship and community events',
      active: true,
    }),
    addFailedJob(company, `Print file for ${card.name}`),
  ]);

  const findInvoice = async () =>
    (await company.all('invoices')).find(({ orderId }) => orderId === orders.shipped.id);
  await expect.poll(findInvoice, { timeout: 60_000 }).toBeDefined();
  const { link: passwordLink } = await receivedMail(orderer, /^Reset your password$/);
  const people = { admin, orderer, approver: company.manager };
  return {
    ...people,
    banner,
    card,
    campaign,
    passwordLink,
    invoice: await findInvoice(),
    ...orders,
  };
}

export type WordyCompany = Awaited<ReturnType<typeof wordyCompany>>;
