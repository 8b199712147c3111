import { describe } from 'vitest';
import { createFakeGateway, ledgerOf } from '../../../dev/payments/fakeGateway';
import { testToken } from '../../../dev/payments/testCards';
import { connectToEmulators } from '../../../dev/stack/connect';
import { QUIET_PROJECT } from '../../support/inProcess';
import { ports } from '../../support/ports';
import { gatewayContract } from './gatewayContract';

describe('the fake gateway', () => {
  const { db } = connectToEmulators(ports, QUIET_PROJECT);
  gatewayContract({
    gateway: createFakeGateway(db, 'contract'),
    tokenFor: async card => testToken(card),
    recordOf: async paymentRef => (await ledgerOf(db, 'contract').doc(paymentRef).get()).data()!,
  });
});
