import { connectToEmulators } from '../../dev/stack/connect';
import { Refusal } from '../../domain/calls/refusal';
import type { Email } from '../../functions/src/common/mailer';
import type { ServerServices } from '../../functions/src/common/services';
import { createCompany, type CompanyOptions } from './company';
import { ports } from './ports';

/** The Functions emulator does not watch this project, so a test decides when triggers run. */
export const QUIET_PROJECT = 'demo-cropmark-quiet';

/** A company whose server runs in this process, against the Auth and Firestore emulators. */
export async function inProcessCompany(
  options: CompanyOptions & { services?: Partial<ServerServices> } = {},
) {
  const sent: Email[] = [];
  const mailer = { send: async (email: Email) => void sent.push(email) };
  const services = { ...connectToEmulators(ports, QUIET_PROJECT), mailer, ...options.services };
  const company = await createCompany(services, options);
  const delivered = new Set<string>();

  async function deliverNew(
    path: string,
    deliver: (orgId: string, created: any) => Promise<void>,
    times: number,
  ) {
    const { docs } = await company.org.collection(path).get();
    const fresh = docs.filter(doc => !delivered.has(doc.ref.path));
    for (const doc of fresh) {
      delivered.add(doc.ref.path);
      for (let time = 0; time < times; time++) await deliver(company.id, doc.data());
    }
    return fresh.length;
  }

  /** Runs triggers and jobs, in no particular order and each `times` over, until none is left. */
  async function settle({ times = 1 } = {}) {
    const { react, takeTurn } = company.server;
    for (let ran = 1; ran > 0;) {
      ran = await deliverNew('activity', react, times);
      ran += await deliverNew('lightTurns', takeTurn, times);
      ran += await deliverNew('heavyTurns', takeTurn, times);
    }
  }

  return Object.assign(company, { sent, settle });
}

/** The refusal that a call ends in. Anything else fails the test. */
export async function refusalOf(call: Promise<unknown>): Promise<Refusal> {
  const outcome = await call.then(
    result => new Error(`Expected a refusal, but got ${JSON.stringify(result)}`),
    error => error,
  );
  if (outcome instanceof Refusal) return outcome;
  throw outcome;
}

/** Sends again after each retryable refusal, as a client would. Gives the result or the refusal. */
export async function definiteAnswer<T>(send: () => Promise<T>): Promise<T | Refusal> {
  for (let attempt = 0; attempt < 30; attempt++) {
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!error.retryable) return error;
    }
  }
  throw new Error('No definite answer after 30 attempts');
}
