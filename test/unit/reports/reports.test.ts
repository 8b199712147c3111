import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { paceOf } from '../../../domain/reports/pace';
import {
  booksFor,
  cutInto,
  lastDays,
  presetRange,
  previousRange,
  rangeProblem,
  unitAround,
} from '../../../domain/reports/range';
import { stockCoverOf } from '../../../domain/reports/stockCover';
import { latestNames } from '../../../domain/reports/totals';
import { daysInState, daysLate, OPEN_STATUSES } from '../../../domain/reports/tracking';
import { usageBooks, usageOf } from '../../../domain/reports/usage';
import { addDays } from '../../../domain/time/calendar';
import { DAY } from '../../../domain/time/durations';

describe('ranges', () => {
  const daysOf = range => cutInto(range, 'day').map(({ from }) => from);
  const upToAYear = fc
    .tuple(fc.integer({ min: 1, max: 366 }), fc.nat(800))
    .map(([length, end]) => lastDays(length, addDays('2027-01-01', end)));

  test('a range’s books count each of its days once, and are few', () => {
    fc.assert(
      fc.property(upToAYear, range => {
        const counts = new Map<string, number>();
        for (const [book, sign] of booksFor(range)) {
          const days = book.length === 7 ? daysOf(unitAround(`${book}-01`, 'month')) : [book];
          for (const day of days) counts.set(day, (counts.get(day) ?? 0) + sign);
        }
        const counted = [...counts].filter(([, count]) => count !== 0).sort();
        expect(counted).toEqual(daysOf(range).map(day => [day, 1]));
        expect(usageBooks(range).length).toBeLessThanOrEqual(90);
      }),
      { numRuns: 60 },
    );
  });

  test('presets and previous periods follow the calendar', () => {
    const february = presetRange('lastMonth', '2028-03-31');
    expect(february).toEqual({ from: '2028-02-01', to: '2028-02-29' });
    expect(previousRange(february)).toEqual({ from: '2028-01-01', to: '2028-01-31' });
    expect(previousRange(presetRange('last30', '2027-01-07'))).toEqual({
      from: '2026-11-09',
      to: '2026-12-08',
    });
    expect(presetRange('last12Months', '2027-01-07').from).toBe('2026-01-08');
    expect(presetRange('thisQuarter', '2027-05-20').from).toBe('2027-04-01');
  });

  test('a backward or overlong range is named as such', () => {
    expect(rangeProblem({ from: '2027-01-02', to: '2027-01-01' })).toBe(
      'This is before the first day',
    );
    expect(rangeProblem({ from: '0000-01-01', to: '0000-01-02' })).toMatch('from 2000');
    expect(rangeProblem({ from: '2027-01-01', to: '2028-12-31' })).toBeNull();
    expect(rangeProblem({ from: '2027-01-01', to: '2029-01-01' })).toBe('Choose at most two years');
  });

  test('each month of a year stands against the same month of the last', () => {
    const pages = [{ book: '2028-02', rowsJson: '[["day:2028-02-29",500,1,5]]' }];
    const { overTime } = usageOf(unitAround('2029-01-01', 'year'), pages);
    expect(overTime.map(span => span.previous.spend).slice(0, 3)).toEqual([0, 500, 0]);
  });
});

test('a name from an older order does not replace a newer one', () => {
  expect(latestNames([['item:a', 'New', 2]], [['item:a', 'Old', 1]])).toEqual([
    ['item:a', 'New', 2],
  ]);
  expect(latestNames([['item:a', 'Old', 1]], [['item:a', 'New', 2]])).toEqual([
    ['item:a', 'New', 2],
  ]);
});

describe('tracking', () => {
  const stays = statusAt => OPEN_STATUSES.map(status => daysInState({ statusAt }, status, 9 * DAY));

  test('a state lasts until the next, and the present one until now', () => {
    expect(stays({ approved: 0, inProduction: 1.5 * DAY })).toEqual([null, 1.5, 7.5, null]);
    expect(stays({ pendingApproval: 0, cancelled: 2 * DAY })).toEqual([2, null, null, null]);
  });

  test('lateness starts at the organisation’s midnight and stops on delivery', () => {
    const order = { neededBy: '2027-03-10', status: 'shipped', statusAt: {} } as const;
    const at = Date.parse('2027-03-11T03:00Z');
    expect(daysLate(order, at, 'America/New_York')).toBe(0);
    expect(daysLate(order, at, 'Europe/London')).toBe(1);
    expect(daysLate({ ...order, status: 'cancelled' }, at, 'UTC')).toBe(0);
    expect(
      daysLate({ ...order, status: 'delivered', statusAt: { delivered: at } }, at + 9 * DAY, 'UTC'),
    ).toBe(1);
  });
});

test.each([
  [null, 100, 0, { outlook: 'noLimit', projected: 300 }],
  [300, 100, 0, { outlook: 'within', projected: 300, remaining: 200 }],
  [250, 100, 0, { outlook: 'runsOut', runsOutOn: '2027-04-26' }],
  [250, 100, 50, { outlook: 'within' }],
  [0, 0, 0, { outlook: 'usedUp' }],
  [50, 100, 0, { outlook: 'over', remaining: -50 }],
])('pace: budget %s, %s spent in ten days, top-up %s', (budgetAmount, spent, topUps, pace) => {
  const department = { id: 'north', name: 'North', budgetAmount, budgetPeriod: 'month' } as const;
  const months = [{ month: '2027-04', spent, awaiting: 0, topUps }];
  expect(paceOf(department, months, '2027-04-10')).toMatchObject(pace);
});

test('cover is free stock over weekly use, in the weeks that the organisation has existed', () => {
  const item = (id, more = {}): any => ({
    id,
    stocked: true,
    stockOnHand: 60,
    reserved: 40,
    shortfall: 0,
    unitPrice: 350,
    ...more,
  });
  const items = [item('idle'), item('slow'), item('fast'), item('made', { stocked: false })];
  const recent = new Map(
    Object.entries({ slow: 12, fast: 240, made: 12 }).map(([id, units]) => [
      `item:${id}`,
      { spend: 0, orders: 1, units },
    ]),
  );
  const covers = (since: string) =>
    stockCoverOf(
      items,
      recent,
      { createdAt: Date.parse(since), timeZone: 'UTC', currency: 'USD' },
      '2027-04-14',
    ).map(({ id, weeks, value }) => [id, weeks, value]);
  expect(covers('2026-01-01')).toEqual([
    ['fast', 3, 3_50],
    ['slow', 60, 3_50],
    ['idle', null, 3_50],
    ['made', null, 0],
  ]);
  expect(covers('2027-04-01')[0]).toEqual(['fast', 0.5, 3_50]);
});
