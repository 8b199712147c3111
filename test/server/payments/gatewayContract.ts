import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { GatewayOutcome } from '../../../domain/payments/operations';
import type { PaymentGateway } from '../../../functions/src/common/gateway';

/** An adapter on its processor's sandbox. */
export interface GatewayUnderTest {
  gateway: PaymentGateway;
  /** A fresh token for a card that the processor accepts, or declines. */
  tokenFor: (card: 'success' | 'decline') => Promise<string>;
  /** The payment as the processor's own records have it, in minor units. */
  recordOf: (paymentRef: string) => Promise<{ held: number; captured: number; refunded: number }>;
}

/** What Cropmark relies on. Call it inside a `describe` for each adapter. */
export function gatewayContract({ gateway, tokenFor, recordOf }: GatewayUnderTest) {
  const request = (amount: number, currency = 'USD') => ({ key: randomUUID(), amount, currency });
  const authorisation = async (card: 'success' | 'decline', amount = 50_00, currency = 'USD') => ({
    ...request(amount, currency),
    token: await tokenFor(card),
    description: 'Order 1001',
  });
  const refOf = (outcome: GatewayOutcome | null) => {
    if (!outcome?.accepted) throw new Error('The gateway did not accept');
    return outcome.paymentRef;
  };
  const newHold = async () => refOf(await gateway.authorise(await authorisation('success')));
  const accepts = async (kind: 'capture' | 'void' | 'refund', paymentRef: string, amount: number) =>
    (await gateway[kind]({ ...request(amount), paymentRef })).accepted;

  it.each(['USD', 'JPY', 'KWD'])('holds minor units of %s and takes nothing', async currency => {
    const outcome = await gateway.authorise(await authorisation('success', 5_120, currency));
    expect(await recordOf(refOf(outcome))).toMatchObject({ held: 5_120, captured: 0 });
    expect(outcome).toMatchObject({ cardLabel: expect.not.stringMatching(/(\d\D?){5}/) });
  });

  it('answers a decline, rather than rejecting, and remembers it', async () => {
    const declined = await authorisation('decline');
    expect(await gateway.authorise(declined)).toEqual({ accepted: false });
    expect(await gateway.lookUp(declined.key)).toEqual({ accepted: false });
  });

  it('knows nothing of a key that was never sent', async () => {
    expect(await gateway.lookUp(randomUUID())).toBeNull();
  });

  it('captures part of a hold, once, and releases the rest', async () => {
    const paymentRef = await newHold();
    expect(await accepts('capture', paymentRef, 30_00)).toBe(true);
    expect(await accepts('capture', paymentRef, 20_00)).toBe(false);
    expect(await recordOf(paymentRef)).toMatchObject({ held: 0, captured: 30_00 });
  });

  it('voids a hold for good, and answers for one that has gone', async () => {
    const paymentRef = await newHold();
    expect(await accepts('void', paymentRef, 50_00)).toBe(true);
    await accepts('void', paymentRef, 50_00);
    expect(await accepts('capture', paymentRef, 50_00)).toBe(false);
    expect(await recordOf(paymentRef)).toMatchObject({ held: 0, captured: 0 });
  });

  it('refunds in parts, up to what it captured', async () => {
    const paymentRef = await newHold();
    await accepts('capture', paymentRef, 50_00);
    expect(await accepts('refund', paymentRef, 20_00)).toBe(true);
    expect(await accepts('refund', paymentRef, 20_00)).toBe(true);
    expect(await accepts('refund', paymentRef, 20_00)).toBe(false);
    expect(await recordOf(paymentRef)).toMatchObject({ captured: 50_00, refunded: 40_00 });
  });

  it('gives a key one effect and one outcome, sent at once or later', async () => {
    async function repeated<T extends { key: string }>(
      send: (request: T) => Promise<GatewayOutcome>,
      sent: T,
    ) {
      // A processor may reject the twin of a request that is still under way.
      const twins = await Promise.allSettled([send(sent), send(sent)]);
      const outcome = await send(sent);
      for (const twin of twins)
        if (twin.status === 'fulfilled') expect(twin.value).toEqual(outcome);
      expect(await gateway.lookUp(sent.key)).toEqual(outcome);
      return refOf(outcome);
    }
    const paymentRef = await repeated(gateway.authorise, await authorisation('success'));
    await repeated(gateway.capture, { ...request(50_00), paymentRef });
    await repeated(gateway.refund, { ...request(10_00), paymentRef });
    await repeated(gateway.void, { ...request(50_00), paymentRef: await newHold() });
    expect(await recordOf(paymentRef)).toMatchObject({ held: 0, captured: 50_00, refunded: 10_00 });
  });
}
