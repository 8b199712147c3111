/** Any future expiry, security code and name go with these. Every other number is declined. */
export const TEST_CARDS = {
  success: '4242424242424242',
  decline: '4000000000000002',
  /** Authorises, but its hold has lapsed by the time it is captured. */
  lapsedHold: '4000000000000341',
  /** Works, but the first reply to each call never arrives. */
  lostReply: '4000000000000119',
};

export type TestCard = keyof typeof TEST_CARDS;

export function testToken(card: TestCard, lastFour = TEST_CARDS[card].slice(-4)) {
  return `test_${card}_${lastFour}_${Math.random().toString(36).slice(2)}`;
}

/** The payment fields of an order that is paid with a test card. */
export function byCard(card: TestCard) {
  return { paymentMethod: 'card' as const, cardToken: testToken(card) };
}

export function readTestToken(token: string) {
  const [, card, lastFour] = token.split('_');
  return { card: (Object.hasOwn(TEST_CARDS, card) ? card : 'decline') as TestCard, lastFour };
}
