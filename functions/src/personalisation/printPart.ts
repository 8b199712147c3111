import memoize from 'lodash/memoize';
import { piecesOfSet } from '../../../domain/personalisation/dataRun';
import {
  piecesMade,
  type PrintFile,
  type PrintPart,
} from '../../../domain/personalisation/printFile';
import { DAY, MINUTE } from '../../../domain/time/durations';
import type { OrgContext } from '../common/work';
import { fileReaderOf, storeFile } from '../files/fileStore';
import { writePrintFile } from '../pdf/printFile';
import type { OrderedLine } from './frozenArtwork';
import { openLine } from './openLine';

/** Besides its size, these end a part, so that a long run shows progress and no step times out. */
const PIECES_IN_A_PART = 2_500;
const TIME_FOR_A_PART = 3 * MINUTE;

/** The part's file expires unless it is kept, so a step that is cut short leaves nothing behind. */
export async function writeNextPart(
  context: OrgContext,
  ordered: OrderedLine,
  { parts, sheet, pieces, createdAt }: PrintFile,
): Promise<PrintPart> {
  const { inputs, rows, iccProfile, name: title } = await openLine(context, ordered);
  const readFile = memoize(fileReaderOf(context));
  const fromRow = piecesMade({ parts });
  const stopAt = performance.now() + TIME_FOR_A_PART;
  const { bytes, nextRow } = await writePrintFile({
    inputs,
    readFile,
    rows: piecesOfSet(rows),
    sheet,
    fromRow,
    outOfTime: next => next - fromRow >= PIECES_IN_A_PART || performance.now() > stopAt,
    title,
    createdAt: new Date(createdAt),
    profile: iccProfile && { name: iccProfile.name, bytes: await readFile(iccProfile.fileId) },
  });

  const isWhole = fromRow === 0 && nextRow === pieces;
  const words = [title, sheet && `on ${sheet}`, !isWhole && `part ${parts.length + 1}`];
  const name = `${words.filter(Boolean).join(' ')}.pdf`;
  const file = { name, contentType: 'application/pdf', access: 'admins' } as const;
  const { id: fileId, size } = await storeFile(context, { ...file, lifeMs: DAY }, bytes);
  return { fileId, name, size, firstPiece: fromRow + 1, lastPiece: nextRow };
}
