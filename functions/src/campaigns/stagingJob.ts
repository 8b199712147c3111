import { Refusal } from '../../../domain/calls/refusal';
import type { stageCampaignCall, StagingState } from '../../../domain/campaigns/contracts';
import { storesRefusal } from '../../../domain/campaigns/problems';
import type { Job } from '../../../domain/jobs/job';
import { derivedId, found } from '../common/documents';
import type { Handler, JobKind, StepResult } from '../common/feature';
import type { OrgContext } from '../common/work';
import { startJob } from '../jobs/queue';
import { checkRows, readRows, runRef } from '../personalisation/dataRuns';
import { readCurrentTemplate } from '../personalisation/itemTemplate';
import { readSubmittable } from './campaignStore';
import { requireUnexpired, STAGED_LIFE, stagedRef, type StagedOrder } from './stagedOrder';
import { stageStores } from './stageStores';

const CHECK_MS = 20_000;

type Position = NonNullable<StagingState['checking']>;

async function checkArtwork(
  context: OrgContext,
  { allocation }: StagedOrder,
  from: Position,
  { done, total }: Job['progress'],
): Promise<StepResult<StagingState>> {
  const { db, org } = context;
  const lines = allocation?.lines.filter(line => line.dataRunId) ?? [];
  const line = lines[from.line];
  if (!line?.dataRunId) throw new Error('The staged order has no such personalised line');

  const record = found(await runRef(org, line.dataRunId).get(), 'artwork');
  const item = found(await org.items.doc(line.itemId).get(), 'item');
  const [rows, template] = await Promise.all([
    readRows(context, record.run),
    readCurrentTemplate(db, org, item),
  ]);
  const span = { fromRow: from.row, forMs: CHECK_MS };
  const { failing, nextRow } = await checkRows(context, { record, rows, template }, span);
  if (failing.length > 0) {
    const { code, message } = storesRefusal(failing);
    throw new Refusal(code, `${item.name} cannot be printed. ${message}`);
  }
  const checking =
    nextRow < rows.length ? { line: from.line, row: nextRow } : { line: from.line + 1, row: 0 };
  return {
    state: { checking, refusal: null },
    progress: { done: done + nextRow - from.row, total },
    finished: checking.line === lines.length,
  };
}

export const stagingJob: JobKind<StagingState> = {
  name: 'stageCampaign',
  lane: 'heavy',
  async step(context, job) {
    const ref = stagedRef(context.org, job.id);
    const { checking } = job.state;
    try {
      const staged = requireUnexpired((await ref.get()).data(), context.clock.now());
      if (checking) return await checkArtwork(context, staged, checking, job.progress);
      const progress = await stageStores(context, staged);
      const state = { checking: { line: 0, row: 0 }, refusal: null };
      return { state, progress, finished: progress.done === progress.total };
    } catch (error) {
      if (!(error instanceof Refusal) || error.retryable) throw error;
      // A refusal is the job's answer, not a failure that an admin should retry.
      await ref.delete();
      const refusal = { code: error.code, message: error.message };
      return { state: { checking, refusal }, progress: job.progress, finished: true };
    }
  },
};

export const stageCampaign: Handler<typeof stageCampaignCall> = (call, input) =>
  call.commit(async work => {
    const { campaign } = await readSubmittable(work, input.target);
    const id = derivedId(call.user.id, call.requestId, campaign.id, campaign.version);
    work.tx.create(stagedRef(work.org, id), {
      ...input,
      id,
      ownerId: call.user.id,
      allocation: null,
      createdAt: work.now,
      expiresAt: new Date(work.now + STAGED_LIFE),
    });
    const state = { checking: null, refusal: null };
    startJob(work, stagingJob, { id, title: `Preparing ${campaign.name}`, state, total: 0 });
    return { orderId: id };
  });
