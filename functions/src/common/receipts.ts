import type { DocumentReference } from 'firebase-admin/firestore';
import isPlainObject from 'lodash/isPlainObject';
import sortBy from 'lodash/sortBy';
import { Refusal } from '../../../domain/calls/refusal';
import { DAY } from '../../../domain/time/durations';
import { derivedId } from './documents';
import { transact, type Actor, type OrgContext, type Work } from './work';

const RECEIPT_LIFE = 90 * DAY;

/** Proof that a request was carried out, written by the transaction that did it. */
interface Receipt {
  fingerprint: string;
  /** What it did, for refusing the same id with other input. */
  did: string;
  resultJson: string;
  expiresAt: Date;
}

/** Makes one request take effect once, however often it is sent. */
export class OnceOnly {
  private readonly ref: DocumentReference<Receipt>;

  constructor(
    private readonly context: OrgContext,
    userId: string,
    private readonly request: { call: string; requestId: string; input?: unknown },
  ) {
    this.ref = context.org
      .collection<Receipt>('receipts')
      .doc(derivedId(userId, request.requestId));
  }

  async receipt(): Promise<Receipt | undefined> {
    return (await this.ref.get()).data();
  }

  replay({ fingerprint, did, resultJson }: Receipt): unknown {
    if (fingerprint === this.fingerprint()) return JSON.parse(resultJson);
    throw new Refusal('requestReused', `This request was already used for something else (${did})`);
  }

  async commit<T>(actor: Actor, body: (work: Work) => Promise<T> | T): Promise<T> {
    try {
      return await transact(this.context, actor, async work => {
        let did: string | undefined;
        const result = await body({
          ...work,
          record: happening => {
            did ??= `${happening.subject.name}: ${happening.title}`;
            work.record(happening);
          },
        });
        work.tx.create(this.ref, {
          fingerprint: this.fingerprint(),
          did: did ?? this.request.call,
          resultJson: JSON.stringify(result ?? null),
          expiresAt: new Date(work.now + RECEIPT_LIFE),
        });
        return result;
      });
    } catch (error) {
      // A twin of this request may have won the race, and so caused this very failure.
      const receipt = await this.receipt();
      if (!receipt) throw error;
      return this.replay(receipt) as T;
    }
  }

  private fingerprint(): string {
    const inKeyOrder = (_key: string, value: unknown): unknown =>
      isPlainObject(value) ? Object.fromEntries(sortBy(Object.entries(value as object), 0)) : value;
    return derivedId(this.request.call, JSON.stringify(this.request.input ?? null, inKeyOrder));
  }
}
