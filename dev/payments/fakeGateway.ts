import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { GatewayOutcome } from '../../domain/payments/operations';
import { DAY } from '../../domain/time/durations';
import { untilRaceIsWon } from '../../functions/src/orders/counters';
import type { PaymentGateway } from '../../functions/src/common/gateway';
import { readTestToken, type TestCard } from './testCards';

const HOLD_LIFE = 7 * DAY;

export interface LedgerEntry {
  card: TestCard;
  cardLabel: string;
  description: string;
  currency: string;
  /** What is still held. */
  held: number;
  captured: number;
  refunded: number;
  lapsesAt: number;
}

/** In Firestore, outside every organisation, because function workers share no memory. */
export const ledgerOf = (db: Firestore, merchant: string) =>
  db.collection(`fakeGateway/${merchant}/ledger`) as CollectionReference<LedgerEntry>;

export function createFakeGateway(db: Firestore, merchant = 'local'): PaymentGateway {
  const outcomes = db.collection(`fakeGateway/${merchant}/outcomes`);
  const lookUp = async (key: string) =>
    ((await outcomes.doc(key).get()).data() as GatewayOutcome | undefined) ?? null;

  /** `decide` gives the entry as it is to be, or nothing to refuse. */
  const once = (
    key: string,
    paymentRef: string,
    decide: (entry?: LedgerEntry) => LedgerEntry | false | undefined,
  ) =>
    untilRaceIsWon(async () => {
      const ref = ledgerOf(db, merchant).doc(paymentRef);
      const [known, seen] = await Promise.all([lookUp(key), ref.get()]);
      if (known) return known;

      const entry = decide(seen.data());
      const outcome: GatewayOutcome = entry
        ? { accepted: true, paymentRef, cardLabel: entry.cardLabel }
        : { accepted: false };
      const batch = db.batch().create(outcomes.doc(key), outcome);
      if (entry && seen.exists)
        batch.update(ref, { ...entry }, { lastUpdateTime: seen.updateTime });
      else if (entry) batch.create(ref, entry);
      await batch.commit();

      if (entry && entry.card === 'lostReply') throw new Error('The reply was lost');
      return outcome;
    });

  return {
    lookUp,
    authorise({ key, token, amount, currency, description }) {
      const { card, lastFour } = readTestToken(token);
      const hold = {
        card,
        cardLabel: `Visa ending ${lastFour}`,
        description,
        currency,
        held: amount,
        captured: 0,
        refunded: 0,
        lapsesAt: card === 'lapsedHold' ? 0 : Date.now() + HOLD_LIFE,
      };
      return once(key, `pay-${key}`, () => card !== 'decline' && amount > 0 && hold);
    },
    capture: ({ key, paymentRef, amount }) =>
      once(key, paymentRef, entry => {
        const covered = entry && amount <= entry.held && Date.now() < entry.lapsesAt;
        return covered && { ...entry, held: 0, captured: amount };
      }),
    void: ({ key, paymentRef }) =>
      once(key, paymentRef, entry => entry && entry.held > 0 && { ...entry, held: 0 }),
    refund: ({ key, paymentRef, amount }) =>
      once(key, paymentRef, entry => {
        const covered = entry && entry.refunded + amount <= entry.captured;
        return covered && { ...entry, refunded: entry.refunded + amount };
      }),
  };
}
