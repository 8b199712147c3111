import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  freezeChain,
  HELD_BY_ADMINS,
  isEligible,
  needsApproval,
  previewApprovers,
  routeApproval,
  withOutcome,
} from '../../domain/approvals/route';

/** Has everyone approve in turn, and gives who did, or null if nobody could. */
function approvalsOf(chain: string[], orderer: string, adminIds: string[], away: string[] = []) {
  const deciders = { approverIds: new Set(chain.filter(id => !away.includes(id))), adminIds };
  const approvals = [];
  let route = routeApproval(freezeChain(chain.map(id => ({ id, name: id }))), orderer, deciders);
  while (route.kind === 'waiting') {
    const { holder, chain: steps, step } = route;
    const decider =
      holder === HELD_BY_ADMINS ? adminIds.find(id => isEligible(id, orderer, steps))! : holder;
    approvals.push(decider);
    route = routeApproval(withOutcome(steps, step, 'approved', decider), orderer, deciders);
  }
  return route.kind === 'approved' ? approvals : null;
}

test.each([
  ['each approver in order', ['a', 'b'], 'rep', ['hq'], [], ['a', 'b']],
  ['the orderer’s own step is skipped', ['a', 'b'], 'a', ['hq'], [], ['b']],
  ['the orderer’s last step passes to an admin', ['a', 'b'], 'b', ['hq'], [], ['a', 'hq']],
  ['an empty chain passes to another admin', [], 'hq', ['hq', 'hq2'], [], ['hq2']],
  ['a disabled holder’s step passes to an admin', ['a', 'b'], 'rep', ['hq'], ['a'], ['hq', 'b']],
  ['a second step of one person passes to an admin', ['a', 'a'], 'rep', ['hq'], [], ['a', 'hq']],
  ['a step that nobody can take is skipped', ['a', 'b'], 'rep', ['hq'], ['a', 'b'], ['hq']],
  ['the only admin cannot order alone', [], 'hq', ['hq'], [], null],
])('%s', (_, chain, orderer, admins, away, expected) => {
  expect(approvalsOf(chain, orderer, admins, away)).toEqual(expected);
});

test('an order is approved by at least one other person, each once, whenever anyone could', () => {
  const person = fc.constantFrom('a', 'b', 'c', 'd');
  const people = fc.array(person, { maxLength: 4 });
  fc.assert(
    fc.property(people, person, people, people, (chain, orderer, admins, away) => {
      const approvals = approvalsOf(chain, orderer, admins, away);
      const able = [...chain.filter(id => !away.includes(id)), ...admins].filter(
        id => id !== orderer,
      );
      expect(approvals === null).toBe(able.length === 0);
      if (!approvals) return;
      expect(approvals!.length).toBeGreaterThan(0);
      expect(approvals).toEqual([...new Set(approvals)].filter(id => able.includes(id)));
    }),
    { numRuns: 2_000 },
  );
});

test('a total equal to the threshold needs approval', () => {
  expect([needsApproval(99_99, 100_00), needsApproval(100_00, 100_00)]).toEqual([false, true]);
});

test('the cart names head office for a step whose approver is unavailable', () => {
  const chain = [
    { id: 'a', name: 'Ann', available: false },
    { id: 'b', name: 'Bo', available: true },
  ];
  expect(previewApprovers(chain, 'rep')).toEqual(['Head office', 'Bo']);
});
