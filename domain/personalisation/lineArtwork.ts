import type { ArtworkSource } from '../templates/artworkSource';
import type { ImageAsset } from '../templates/stored';
import type { DataRun } from './dataRun';

/** A template as it would print today. */
export interface OrderableTemplate {
  /** Differs whenever anything in `source` does. */
  sourceId: string;
  source: ArtworkSource;
}

/** With the line's `personalisation`, it names every input of the layout as it was at submit. */
export interface LineArtwork {
  templateId: string;
  templateVersion: number;
  sourceId: string;
  /** The trimmed piece and its bleed, in points. */
  piece: { width: number; height: number; bleed: number };
  photos: ImageAsset[];
  /** For a line made from data, whose `personalisation` is then its first row. */
  run: DataRun | null;
}

export const PROOF_PATH = 'proofs/:orderId/:lineId';

/** Relative to the app's address, and open only to those who may read the order. */
export function proofUrlOf(orderId: string, lineId: string): string {
  return `orders/${PROOF_PATH}`.replace(':orderId', orderId).replace(':lineId', lineId);
}
