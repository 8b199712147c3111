import type { OrderLine } from '../orders/orderLine';
import { piecesPerSheet } from '../templates/pressSheets';
import { countOf, dotted, formatCount } from '../words';
import type { PrintFile, PrintPart } from './printFile';

/** How many times the file is printed to make the line's quantity. */
export function printInstruction(
  { pieces, sheet }: PrintFile,
  { qty, artwork }: OrderLine,
): string {
  // A single piece is repeated to fill its press sheet.
  const inFile = sheet && artwork && pieces === 1 ? piecesPerSheet(artwork.piece, sheet) : pieces;
  return `Print ${countOf(Math.ceil(qty / inFile), 'copy', 'copies')}`;
}

export function describePart({ pieces }: PrintFile, part: PrintPart): string {
  const { firstPiece, lastPiece, size } = part;
  const kilobytes = Math.ceil(size / 1024);
  const isWhole = firstPiece === 1 && lastPiece === pieces;
  return dotted(
    !isWhole && `pieces ${formatCount(firstPiece)} to ${formatCount(lastPiece)}`,
    kilobytes < 1_000 ? `${kilobytes} KB` : `${formatCount(Math.round(kilobytes / 102.4) / 10)} MB`,
  );
}
