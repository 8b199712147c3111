import { useMemo } from 'react';
import { allocatorFor, type Estate, type StoreRow } from '../../../../domain/campaigns/allocate';
import type { CampaignFields, CampaignLine } from '../../../../domain/campaigns/campaign';
import { priceAllocation, type CampaignQuote } from '../../../../domain/campaigns/price';
import { allocationRefusal } from '../../../../domain/campaigns/problems';
import { formatCount } from '../../../../domain/words';
import { useMembership } from '../../../stores/membership';
import { withArtworkProblems, type FindingsByLine } from '../services/artworkFindings';
import { draftGrid, type GridModel } from '../services/gridModel';

/** What a draft would order as things stand. */
export interface Outcome {
  grid: GridModel;
  quote: CampaignQuote;
  /** The stores that must be fixed or left out. */
  troubled: StoreRow[];
  /** Why each line cannot be ordered, where it cannot. */
  lineProblems: (string | null)[];
  /** The first reason that its stores and items cannot be submitted. */
  obstacle: string | null;
}

export function useOutcome(
  { stores, lines }: CampaignFields,
  estate: Estate,
  findings: FindingsByLine,
): Outcome {
  const { organisation } = useMembership();
  const allocate = useMemo(() => allocatorFor(estate), [estate]);
  return useMemo(() => {
    const rows = withArtworkProblems(allocate({ stores, lines }), lines, findings);
    const quote = priceAllocation(lines, rows, estate.items, organisation);
    const grid = draftGrid(lines, rows, quote, organisation.currency);

    const problemOf = ({ id }: CampaignLine, at: number): string | null => {
      const quoted = quote.lines.find(line => line.id === id);
      if (!quoted) return null;
      if (!quoted.problem) return findings.get(id)?.wording ?? null;
      const short = grid.columns[at]?.short;
      return quoted.problem.message + (short ? `, ${formatCount(short)} short` : '');
    };
    const lineProblems = lines.map(problemOf);
    const at = lineProblems.findIndex(Boolean);
    return {
      grid,
      quote,
      troubled: rows.filter(row => row.problems.length > 0),
      lineProblems,
      obstacle:
        at >= 0
          ? `${grid.columns[at]?.name}: ${lineProblems[at]}`
          : (allocationRefusal(rows, quote)?.message ?? null),
    };
  }, [stores, lines, allocate, estate.items, findings, organisation]);
}
