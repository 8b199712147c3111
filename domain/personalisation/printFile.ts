import type { Instant } from '../records';
import type { PressSheet } from '../templates/pressSheets';

export interface PrintOptions {
  /** Null puts one piece on each page. */
  sheet: PressSheet | null;
}

export interface PrintPart {
  fileId: string;
  name: string;
  /** In bytes. */
  size: number;
  /** Counted from 1, over the whole set. */
  firstPiece: number;
  lastPiece: number;
}

/** What goes to press for one order line. The job that makes it has the same id. */
export interface PrintFile extends PrintOptions {
  id: string;
  orderId: string;
  lineId: string;
  /** The line's quantity divided by this is how many of each piece to print. */
  pieces: number;
  /** Those made so far. */
  parts: PrintPart[];
  complete: boolean;
  createdAt: Instant;
}

export function piecesMade({ parts }: Pick<PrintFile, 'parts'>): number {
  return parts.at(-1)?.lastPiece ?? 0;
}
