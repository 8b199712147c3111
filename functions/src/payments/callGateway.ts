import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../domain/calls/refusal';
import type { Order } from '../../../domain/orders/order';
import type { Operation } from '../../../domain/payments/account';
import type { GatewayOutcome } from '../../../domain/payments/operations';
import type { PaymentGateway } from '../common/gateway';

function send(
  gateway: PaymentGateway,
  order: Order,
  operation: Operation,
): Promise<GatewayOutcome> {
  const request = { key: operation.key, amount: operation.amount, currency: order.currency };
  if (operation.kind !== 'authorise') {
    return gateway[operation.kind]({ ...request, paymentRef: operation.paymentRef });
  }
  const description = `Order ${order.number}`;
  return gateway.authorise({ ...request, token: operation.token, description });
}

/** `resumed` says that someone else stored the operation, and so may have sent it. */
export async function callGateway(
  gateway: PaymentGateway | undefined,
  order: Order,
  operation: Operation,
  resumed: boolean,
): Promise<GatewayOutcome> {
  if (!gateway) throw new Refusal('unreachable', 'No card processor is connected');
  try {
    // Processors honour a repeated key for a limited time, so an old one is looked up first.
    const known = resumed ? await gateway.lookUp(operation.key) : null;
    if (known) return known;
    return await send(gateway, order, operation).catch(async (error: unknown) => {
      const outcome = await gateway.lookUp(operation.key);
      if (!outcome) throw error;
      return outcome;
    });
  } catch (error) {
    logger.warn(`The gateway gave no outcome for ${operation.key}`, String(error));
    const message = 'The card processor did not answer. Retrying will not charge the card twice';
    throw new Refusal('unreachable', message);
  }
}
