import type { SampleOrg } from '../../dev/samples/SampleOrg';
import { connectToEmulators } from '../../dev/stack/connect';
import { Refusal } from '../../domain/calls/refusal';
import type { Email } from '../../functions/src/common/mailer';
import type { ServerServices } from '../../functions/src/common/services';
import { createCompany, type CompanyOptions } from './company';
import { ports } from './ports';

/** The Functions emulator does not watch this project, so a test decides when triggers run. */
export const QUIET_PROJECT = 'demo-cropmark-quiet';

/** Services for a server in this process, against the Auth and Firestore emulators. */
export function inProcessServices(sent: Email[] = []): ServerServices {
  const mailer = { send: async (email: Email) => void sent.push(email) };
  return { ...connectToEmulators(ports, QUIET_PROJECT), mailer };
}

/** Gives `settle`, which runs triggers and jobs, each `times` over, until none is left. */
export function settlerOf({ org, server }: SampleOrg) {
  const delivered = new Set<string>();

  async function deliverNew(
    path: string,
    deliver: (orgId: string, created: any) => Promise<void>,
    times: number,
  ) {
    const { docs } = await org.collection(path).get();
    const fresh = docs.filter(doc => !delivered.has(doc.ref.path));
    for (const doc of fresh) {
      delivered.add(doc.ref.path);
      for (let time = 0; time < times; time++) await deliver(org.id, doc.data());
    }
    return fresh.length;
  }

  return async function settle({ times = 1 } = {}) {
    for (let ran = 1; ran > 0;) {
      ran = await deliverNew('activity', server.react, times);
      ran += await deliverNew('lightTurns', server.takeTurn, times);
      ran += await deliverNew('heavyTurns', server.takeTurn, times);
    }
  };
}

export async function inProcessCompany(
  options: CompanyOptions & { services?: Partial<ServerServices> } = {},
) {
  const sent: Email[] = [];
  const company = await createCompany({ ...inProcessServices(sent), ...options.services }, options);
  return Object.assign(company, { sent, settle: settlerOf(company) });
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
