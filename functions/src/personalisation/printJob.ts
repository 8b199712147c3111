import type { DocumentReference } from 'firebase-admin/firestore';
import type { Activity } from '../../../domain/activity/activity';
import { isPersonalised } from '../../../domain/orders/orderLine';
import { SPENDING_STATUSES } from '../../../domain/orders/status';
import {
  piecesMade,
  type PrintFile,
  type PrintOptions,
} from '../../../domain/personalisation/printFile';
import { derivedId, found } from '../common/documents';
import { onDemand, type JobKind } from '../common/feature';
import { transact, type OrgContext } from '../common/work';
import { fileRef, keepFile } from '../files/fileStore';
import { startJob } from '../jobs/queue';
import { getOrder } from '../orders/orderStore';
import { personalisedLineOf, type OrderedLine } from './frozenArtwork';

const writeNextPart = onDemand(async () => (await import('./printPart')).writeNextPart);

function printFileRef({ org }: OrgContext, id: string): DocumentReference<PrintFile> {
  return org.collection<PrintFile>('printFiles').doc(id);
}

async function addPart(context: OrgContext, before: PrintFile): Promise<PrintFile> {
  const order = await getOrder(context, before.orderId);
  const part = await writeNextPart(context, personalisedLineOf(order, before.lineId), before);
  const complete = part.lastPiece === before.pieces;
  const after = { ...before, parts: [...before.parts, part], complete };
  await transact(context, null, async work => {
    keepFile(work, found(await work.tx.get(fileRef(work.org, part.fileId)), 'file'));
    work.tx.set(printFileRef(context, after.id), after);
  });
  return after;
}

/** Each step adds one part, so a retry carries on after the last that was finished. */
export const printJob: JobKind<Pick<PrintFile, 'id'>> = {
  name: 'printFile',
  lane: 'heavy',
  async step(context, { state }) {
    const stored = found(await printFileRef(context, state.id).get(), 'print file');
    const file = stored.complete ? stored : await addPart(context, stored);
    const progress = { done: piecesMade(file), total: file.pieces };
    return { state, progress, finished: file.complete };
  },
};

/** Starts a line's print file, unless it has one with these options. Returns the file's id. */
export async function startPrintJob(
  context: OrgContext,
  { order, line }: OrderedLine,
  { sheet }: PrintOptions = { sheet: null },
): Promise<string> {
  const id = derivedId('print', order.id, line.id, sheet ?? '');
  await transact(context, null, async work => {
    const ref = printFileRef(context, id);
    if ((await work.tx.get(ref)).exists) return;
    const file: PrintFile = {
      id,
      orderId: order.id,
      lineId: line.id,
      sheet,
      pieces: line.artwork.run?.setSize ?? 1,
      parts: [],
      complete: false,
      createdAt: work.now,
    };
    work.tx.create(ref, file);
    const title = `Print file for order ${order.number}: ${line.itemName}`;
    startJob(work, printJob, { id, title, state: { id }, total: file.pieces });
  });
  return id;
}

export async function printOnApproval(context: OrgContext, { subject }: Activity): Promise<void> {
  const order = await getOrder(context, subject.id);
  if (!SPENDING_STATUSES.includes(order.status)) return;
  for (const line of order.lines.filter(isPersonalised)) {
    await startPrintJob(context, { order, line });
  }
}
