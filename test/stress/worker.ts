import mapValues from 'lodash/mapValues';
import { localMailer } from '../../dev/functions/localServices';
import { createFakeGateway } from '../../dev/payments/fakeGateway';
import { connectToEmulators } from '../../dev/stack/connect';
import { Refusal } from '../../domain/calls/refusal';
import { createServer } from '../../functions/src/server';
import { QUIET_PROJECT } from '../support/inProcess';
import { ports } from '../support/ports';

const [merchant, smtpPort] = process.argv.slice(2);
const local = connectToEmulators(ports, QUIET_PROJECT);
let weather = { gatewayDown: false, clockAhead: 0 };

const server = createServer({
  ...local,
  clock: { now: () => Date.now() + weather.clockAhead, wait: async () => {} },
  mailer: localMailer(Number(smtpPort)),
  gateway: mapValues(
    createFakeGateway(local.db, merchant),
    (operate: any) => async (request: unknown) => {
      if (weather.gatewayDown) throw new Error('The gateway is down');
      return operate(request);
    },
  ),
});

process.on('message', async ({ id, method, args, ...now }: any) => {
  weather = now;
  try {
    process.send!({ id, result: (await server[method](...args)) ?? null });
  } catch (error) {
    const refused = error instanceof Refusal;
    process.send!(
      refused && !error.retryable
        ? { id, refusal: error.code }
        : { id, failure: String(error), expected: refused },
    );
  }
});
process.on('disconnect', () => process.exit());
