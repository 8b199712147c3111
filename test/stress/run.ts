import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import isEqual from 'lodash/isEqual';
import times from 'lodash/times';
import { report } from '../../bench/report';
import { startSmtpServer } from '../../dev/mail/mailCatcher';
import { ledgerOf } from '../../dev/payments/fakeGateway';
import { seededChance } from '../../dev/samples/pastOrder';
import { exitWith } from '../../dev/stack/settings';
import { retryJobCall } from '../../domain/jobs/job';
import { HOUR } from '../../domain/time/durations';
import { saveUserCall } from '../../domain/users/contracts';
import { claimsOf } from '../../domain/users/user';
import { findDifferences } from '../../functions/src/consistency/findDifferences';
import type { Company } from '../support/company';
import { gatewayDifferences } from '../support/gatewayDifferences';
import { inProcessCompany } from '../support/inProcess';
import { enterOpeningStock } from '../support/ledgeredStock';
import { FORWARD_ACTIONS, lookAt, possibleActions, type Action } from '../support/orderActions';
import { withTestStack } from '../support/testStack';
import { Events } from './Events';
import { Workers } from './Workers';

const ROUNDS = 20;
/** In each of the two organisations, all at once. */
const ACTIONS_PER_ROUND = 50;
const MOST_TRIES = 8;
const MOST_SETTLING_ROUNDS = 40;

const chance = seededChance(Number(process.env.PROPERTY_SEED ?? 1));
const counts = {
  done: 0,
  refused: 0,
  unanswered: 0,
  duplicated: 0,
  repliesDropped: 0,
  requestsKilled: 0,
  jobsRetried: 0,
  emails: 0,
};
const wrong: string[] = [];

async function staffedCompany() {
  const company = await inProcessCompany({
    settings: { allowedPayments: ['budget', 'card'], shippingFee: 4_95, taxRate: 8_8750 },
  });
  const chain = [company.manager, company.brand];
  await company.addPerson('owen', 'Owen Admin', 'admin');
  for (let n = 0; n < 20; n++) {
    const id = `region${n % 5}`;
    if (n < 5)
      await company.addDepartment(
        { id, name: `Region ${n}`, budgetAmount: 4_000_00, autoApproveUnder: 100_00 },
        chain,
      );
    await company.addPerson(`rep${n}`, `Rep ${n}`, 'orderer', { departmentId: id });
    await company.addItem({
      name: `Item ${n}`,
      sku: `S${n}`,
      unitPrice: 30_035 + n * 7_001,
      stockOnHand: 120,
      reorderPoint: 60,
    });
  }
  await enterOpeningStock(company);
  return company;
}

/** Sends one request as a client on a bad connection would, and checks that it had one effect. */
async function act(workers: Workers, [user, contract, input]: Action) {
  const request = { call: contract.name, requestId: randomUUID(), input };
  const send = () =>
    workers.send('answer', contract.endpoint, request, { uid: user.id, token: claimsOf(user) });
  const results = [];
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const twice = chance.happens(0.1);
    if (twice) counts.duplicated++;
    const replies = await Promise.all(times(twice ? 2 : 1, send));
    for (const reply of replies) {
      if (reply.failure && !reply.expected) wrong.push(`${contract.name} failed: ${reply.failure}`);
      if ('result' in reply) results.push(reply.result);
    }
    if (!isEqual(results[0], results.at(-1)))
      wrong.push(`${contract.name} gave one request two results`);
    if (replies[0].failure) continue;
    if (!chance.happens(0.1)) return replies[0].refusal ? 'refused' : 'done';
    counts.repliesDropped++;
  }
  return 'unanswered';
}

async function playRound(workers: Workers, company: Company) {
  const { possible } = possibleActions(company, await lookAt(company), chance);
  const forward = possible.filter(({ name }) => FORWARD_ACTIONS.includes(name));
  const actions = await Promise.all(
    times(ACTIONS_PER_ROUND, () =>
      chance.pick(chance.happens(0.5) ? forward : possible, 1.4).make(),
    ),
  );
  for (const outcome of await Promise.all(actions.map(action => act(workers, action))))
    counts[outcome]++;
}

/** With everything up again, leases run out and an admin presses Retry on each failed job. */
async function settle(workers: Workers, events: Events, companies: Company[]) {
  // Email to a disabled user fails for good, so everyone is enabled again first.
  for (const company of companies) {
    for (const { id, version, ...user } of await company.all('users')) {
      const enabled = { ...user, active: true, target: { id, version } };
      if (!user.active) await act(workers, [company.admin, saveUserCall, enabled]);
    }
  }
  for (let round = 0, busy = 1; busy > 0 && round < MOST_SETTLING_ROUNDS; round++) {
    workers.weather.clockAhead += HOUR;
    busy = await events.deliverDue();
    for (const { org, admin } of companies) {
      for (const { id } of (await org.jobs.where('status', '==', 'failed').get()).docs) {
        await act(workers, [admin, retryJobCall, { jobId: id }]);
        counts.jobsRetried++;
        busy++;
      }
    }
    console.log(`Settling: ${busy} triggers and jobs, ${Math.round(process.uptime())} s`);
  }
}

async function stress() {
  let smtpDown = false;
  const smtp = await startSmtpServer(0, () => {
    if (smtpDown) throw new Error('Service not available');
    counts.emails++;
  });
  const merchant = randomUUID();
  const workers = new Workers(2, [merchant, String((smtp.server.address() as AddressInfo).port)]);
  const companies = await Promise.all(times(2, staffedCompany));
  const events = new Events(companies, workers, chance);

  for (let round = 1; round <= ROUNDS; round++) {
    smtpDown = round % 10 >= 3 && round % 10 <= 7;
    workers.weather.gatewayDown = round % 7 === 4;
    const kill =
      round % 8 === 5 && setTimeout(1_000).then(() => (counts.requestsKilled += workers.killOne()));
    await Promise.all([
      ...companies.map(company => playRound(workers, company)),
      events.deliverDue(),
      kill,
    ]);
    console.log(`Round ${round} of ${ROUNDS}, ${Math.round(process.uptime())} s`);
  }
  smtpDown = workers.weather.gatewayDown = false;
  await settle(workers, events, companies);
  workers.stop();

  const ledger = (await ledgerOf(companies[0].context.db, merchant).get()).docs.map(doc =>
    doc.data(),
  );
  wrong.push(...(await gatewayDifferences(ledger, companies)));
  for (const { org } of companies) wrong.push(...(await findDifferences(org)));
  console.log({ ...counts, triggers: events.counts });
  for (const line of wrong) console.log(line);
  report({ name: 'Differences', value: wrong.length, atMost: 0 });
}

withTestStack('none', stress).then(() => process.exit(wrong.length > 0 ? 1 : 0), exitWith);
