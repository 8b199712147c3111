import type { ArtworkInputs } from '../../../artwork/types';
import type { DataRow } from '../../../domain/personalisation/dataRun';
import { lineNumber } from '../../../domain/shipments/shipment';
import type { OrgContext } from '../common/work';
import { openArtwork } from '../templates/openArtwork';
import { readRows } from './dataRuns';
import { readFrozen, type FrozenArtwork, type OrderedLine } from './frozenArtwork';

export interface OpenLine extends Pick<FrozenArtwork, 'iccProfile'> {
  inputs: ArtworkInputs;
  /** A line that was typed has one. */
  rows: DataRow[];
  /** For its files: "1042-2 Business card" is the second line of order 1042. */
  name: string;
}

/** All that an ordered line is drawn from, as it was frozen at submit. It loads the font reader. */
export async function openLine(context: OrgContext, ordered: OrderedLine): Promise<OpenLine> {
  const { order, line } = ordered;
  const { photos, run } = line.artwork;
  const { source, iccProfile } = await readFrozen(context.org, ordered);
  const [inputs, rows] = await Promise.all([
    openArtwork(context, source, photos),
    run
      ? readRows(context, run)
      : [{ label: line.itemName, values: line.personalisation, copies: line.qty }],
  ]);
  return { inputs, rows, iccProfile, name: `${lineNumber(order, line)} ${line.itemName}` };
}
