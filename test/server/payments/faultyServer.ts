import { randomUUID } from 'node:crypto';
import mapValues from 'lodash/mapValues';
import type { Contract, InputOf } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/calls/refusal';
import { claimsOf, type User } from '../../../domain/users/user';
import { payments } from '../../../functions/src/payments';
import { paymentJob } from '../../../functions/src/payments/paymentJob';
import { createServer } from '../../../functions/src/server';
import { definiteAnswer } from '../../support/inProcess';
import type { PayingCompany } from './support';

/**
 * The company's server, failing once at crossing number `failAt`. There is a crossing before and
 * after each gateway call and each commit.
 */
export function faultyServer(company: PayingCompany, failAt: number) {
  const { db, gateway } = company.context;
  const crossings: string[] = [];
  let down = false;

  function cross(name: string) {
    // It stays down for the rest of the invocation, as if the process had died.
    down ||= crossings.push(name) === failAt;
    if (down) throw new Refusal('unreachable', `Failed ${name}`);
  }
  const faulty =
    (name: string, run: (...args: any[]) => Promise<any>) =>
    async (...args: any[]) => {
      cross(`before ${name}`);
      const result = await run(...args);
      cross(`after ${name}`);
      return result;
    };
  const context = {
    ...company.context,
    gateway: mapValues(gateway!, (run, name) => faulty(name, run)),
    db: Object.assign(Object.create(db), {
      collection: db.collection.bind(db),
      runTransaction: faulty('commit', db.runTransaction.bind(db)),
      batch() {
        const batch = db.batch();
        return Object.assign(batch, { commit: faulty('numbering', batch.commit.bind(batch)) });
      },
    }),
  };
  const server = createServer(context);

  /** Sends again whatever got no answer, as the app does with calls and Firebase with triggers. */
  const retried = <T>(invoke: () => Promise<T>) =>
    definiteAnswer(() => invoke().finally(() => (down = false)));

  function call<C extends Contract>(user: User, contract: C, input: InputOf<C>) {
    const request = { call: contract.name, requestId: randomUUID(), input };
    const caller = { uid: user.id, token: claimsOf(user) };
    return retried<any>(() => server.answer(contract.endpoint, request, caller));
  }

  const seen = new Set<string>();
  const unseen = async (path: string, wanted: (record: any) => boolean) =>
    (await company.all(path)).filter(
      each => wanted(each) && !seen.has(each.id) && seen.add(each.id),
    );

  /** Runs the triggers and jobs that concern money, until none is left. */
  async function settle() {
    const [reaction] = payments.reactions!;
    const records = await unseen('activity', reaction.to);
    for (const record of records) await retried(() => reaction.run(context, record));
    const jobs = await unseen('jobs', job => job.kind === paymentJob.name);
    for (const job of jobs) {
      for (let step: any = job; !step.finished;) {
        step = await retried(() => paymentJob.step(context, { ...job, state: step.state }));
      }
    }
    if (records.length + jobs.length > 0) await settle();
  }

  return { call, settle, crossings };
}
