import type { Amount } from '../../../domain/money/amounts';
import type { GatewayOutcome } from '../../../domain/payments/operations';

interface Request {
  /** The same key has one effect and one outcome, however often it is sent. */
  key: string;
  /** In the currency's ISO 4217 minor unit. */
  amount: Amount;
  currency: string;
}

type OnPayment = Request & { paymentRef: string };

/**
 * A card processor. Each call resolves with a definite yes or no, and rejects when the outcome is
 * unknown. See docs/payments.md.
 */
export interface PaymentGateway {
  /** Holds the amount on the card that the app's tokeniser made `token` from. */
  authorise: (request: Request & { token: string; description: string }) => Promise<GatewayOutcome>;
  /** Takes up to the held amount, once, and releases the rest. */
  capture: (request: OnPayment) => Promise<GatewayOutcome>;
  void: (request: OnPayment) => Promise<GatewayOutcome>;
  /** Gives back part or all of what was captured. */
  refund: (request: OnPayment) => Promise<GatewayOutcome>;
  /** Null if nothing was done under this key. */
  lookUp: (key: string) => Promise<GatewayOutcome | null>;
}
