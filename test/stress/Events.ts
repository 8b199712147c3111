import type { Chance } from '../../dev/samples/pastOrder';
import type { Company } from '../support/company';
import type { Workers } from './Workers';

const TRIGGERS = { activity: 'react', lightTurns: 'takeTurn', heavyTurns: 'takeTurn' } as const;
const AT_ONCE = 8;

/** Delivers triggers as the platform may: in any order, sometimes twice, and again after a failure. */
export class Events {
  readonly counts = { delivered: 0, repeated: 0, failed: 0 };
  private readonly seen = new Set<string>();
  private due: Parameters<Workers['send']>[] = [];

  constructor(
    private readonly companies: Company[],
    private readonly workers: Workers,
    private readonly chance: Chance,
  ) {}

  private async collectNew() {
    for (const { id, org, context } of this.companies) {
      for (const [path, method] of Object.entries(TRIGGERS)) {
        const fresh = (await org.collection(path).select().get()).docs
          .map(doc => doc.ref)
          .filter(ref => !this.seen.has(ref.path));
        for (const doc of fresh.length > 0 ? await context.db.getAll(...fresh) : []) {
          this.seen.add(doc.ref.path);
          this.due.push([method, id, doc.data()]);
        }
      }
    }
  }

  /** Gives how many were due. */
  async deliverDue() {
    await this.collectNew();
    const batch = this.due;
    const { length } = batch;
    this.due = [];
    const deliverSome = async () => {
      while (batch.length > 0) {
        const [event] = batch.splice(Math.floor(this.chance.between(0, batch.length)), 1);
        const failed = !('result' in (await this.workers.send(...event)));
        const outcome = failed ? 'failed' : this.chance.happens(0.1) ? 'repeated' : 'delivered';
        this.counts[outcome]++;
        if (outcome !== 'delivered') this.due.push(event);
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, deliverSome));
    return length;
  }
}
