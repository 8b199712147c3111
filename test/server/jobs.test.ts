import { expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../../functions/src/common/work';
import { startJob } from '../../functions/src/jobs/queue';
import { takeTurn } from '../../functions/src/jobs/takeTurn';
import { inProcessCompany } from '../support/inProcess';

test('a leased job’s turn fails with its transaction committed, and runs once the lease is over', async () => {
  const { context, org, all } = await inProcessCompany();
  const step = vi.fn(async (_context, { state, progress }) => ({
    state,
    progress,
    finished: true,
  }));
  const kind = { name: 'chore', lane: 'light', step } as const;
  await transact(context, null, work =>
    startJob(work, kind, { id: 'chore', title: 'Chore', state: null, total: 1 }),
  );
  const [turn] = await all('lightTurns');
  await org.jobs.doc('chore').update({ status: 'running' });

  // Nothing awaits a rollback, so a worker that stopped during one would leave the job locked.
  const transactions = vi.spyOn(context.db, 'runTransaction');
  onTestFinished(() => transactions.mockRestore());
  await expect(takeTurn(context, [kind], turn)).rejects.toThrow('already running');
  expect(transactions.mock.settledResults.at(-1)?.type).toBe('fulfilled');
  expect(step).not.toHaveBeenCalled();

  await org.jobs.doc('chore').update({ leaseUntil: 0 });
  await takeTurn(context, [kind], turn);
  expect(step).toHaveBeenCalledOnce();
  expect(await all('jobs')).toMatchObject([{ status: 'done' }]);
});
