import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE, SECOND } from '../../../domain/time/durations';
import type { Changes, Span, Stamped } from '../../../src/common/offline/changeFeed';
import {
  followCatalog,
  type CatalogFeeds,
} from '../../../src/modules/catalog/services/catalogFeeds';

const TRANSACTION_LIMIT = 270 * SECOND;

/** One query's rows, billed as Firestore bills them. */
class Rows {
  readonly rows = new Map<string, any>();
  reads = 0;
  private listener: { after: number; tell: (changes: Partial<Changes<any>>) => void } | null = null;

  constructor(
    private readonly clock: () => number,
    private readonly pageSize: number,
  ) {}

  put(id: string, row: Stamped | null) {
    const before = this.rows.get(id);
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    if (!this.listener) return;
    if (row && row.updatedAt > this.listener.after) this.listener.tell({ changed: [row] });
    else if (before?.updatedAt > this.listener.after) this.listener.tell({ gone: [id] });
  }

  private within({ after, upTo }: Span, rowsPerRead = 1) {
    const rows = [...this.rows.values()].filter(
      ({ updatedAt }) => updatedAt > after && updatedAt <= upTo,
    );
    this.reads += Math.max(1, Math.ceil(rows.length / rowsPerRead));
    return rows;
  }

  tally = async (span: Span) => sumBy(this.within(span, 1_000), 'updatedAt');
  read = async (span: Span) => this.within(span);
  watchAfter = (after: number) => (onData: (changes: Changes<any>) => void) => {
    const serverTime = this.clock();
    let inPage = 0;
    const tell = ({ changed = [], gone = [] }: Partial<Changes<any>>) => {
      const rest = sortBy(changed, 'updatedAt');
      while (inPage + rest.length >= this.pageSize) {
        const page = rest.splice(0, this.pageSize - inPage);
        [inPage, this.listener!.after] = [0, Math.max(this.listener!.after, page.at(-1).updatedAt)];
        onData({ changed: page, gone: [], serverTime, pageEnded: true });
      }
      inPage += rest.length;
      onData({ changed: rest, gone, serverTime, pageEnded: false });
    };
    this.listener = { after, tell };
    tell({ changed: this.within({ after, upTo: Infinity }) });
    return () => void (this.listener = null);
  };
}

function world(pageSize: number, deviceClockError = 0) {
  const now = () => Date.now() - deviceClockError;
  const [items, withdrawals] = [new Rows(now, pageSize), new Rows(now, pageSize)];
  const stamps = new Map<string, number>();
  let held: CatalogFeeds | undefined;
  let stop = () => {};
  return {
    write(id: string, change: 'edit' | 'withdraw' | 'hideFromOthers', ranFor = 0) {
      // A transaction holds its item, so one item's stamps only rise.
      const updatedAt = Math.max(now() - ranFor, (stamps.get(id) ?? 0) + 1);
      stamps.set(id, updatedAt);
      if (change !== 'edit') withdrawals.put(id, { id, updatedAt });
      items.put(id, change === 'withdraw' ? null : { id, updatedAt });
    },
    async open() {
      stop();
      const copy = held && JSON.parse(JSON.stringify(held));
      stop = followCatalog({ items, withdrawals }, copy)(feeds => (held = feeds), expect.fail);
      await vi.advanceTimersByTimeAsync(0);
    },
    close: () => stop(),
    reads: () => items.reads + withdrawals.reads,
    onDevice: () => sortBy(held?.items.rows, 'id'),
    onServer: () => sortBy([...items.rows.values()], 'id'),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a device misses nothing, however late changes land and whenever it is open', async () => {
  const step = fc.record({
    wait: fc.constantFrom(10, SECOND, MINUTE, 4 * MINUTE, 10 * MINUTE),
    act: fc.constantFrom('open', 'close', 'edit', 'edit', 'withdraw', 'hideFromOthers'),
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    ranFor: fc.nat(TRANSACTION_LIMIT),
  });
  const clockError = fc.constantFrom(0, 600 * MINUTE, -600 * MINUTE);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { size: 'medium' }), clockError, async (steps, error) => {
      const catalog = world(3, error);
      for (const { wait, act, id, ranFor } of steps) {
        await vi.advanceTimersByTimeAsync(wait);
        if (act === 'open' || act === 'close') await catalog[act]();
        else catalog.write(id, act, ranFor);
      }
      await catalog.open();
      await vi.runAllTimersAsync();
      expect(catalog.onDevice()).toEqual(catalog.onServer());
      catalog.close();
    }),
    { numRuns: 400 },
  );
});

test('each reopening after a bulk import is cheap, and a straggler behind it is still found', async () => {
  const catalog = world(1_000);
  for (const number of range(20_000)) catalog.write(`item-${number}`, 'edit', number % 100);
  await catalog.open();

  for (const wait of [SECOND, 60 * MINUTE]) {
    catalog.close();
    if (wait > SECOND) catalog.write('straggler', 'edit', MINUTE);
    await vi.advanceTimersByTimeAsync(wait);
    const before = catalog.reads();
    await catalog.open();
    expect(catalog.reads() - before).toBe(3);
  }
  await vi.runAllTimersAsync();
  expect(catalog.onDevice()).toHaveLength(20_001);

  const before = catalog.reads();
  await catalog.open();
  await vi.runAllTimersAsync();
  expect(catalog.reads() - before).toBe(2);
});
