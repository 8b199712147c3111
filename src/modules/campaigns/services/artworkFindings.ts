import isEqual from 'lodash/isEqual';
import type { StoreRow } from '../../../../domain/campaigns/allocate';
import type { CampaignLine } from '../../../../domain/campaigns/campaign';

/** What preflight found for one templated line. */
export interface ArtworkFindings {
  /** What is wrong with the wording that every store shares. */
  wording: string | null;
  /** Why a store's own copy cannot be printed, by location id. */
  failing: ReadonlyMap<string, string>;
}

export type FindingsByLine = ReadonlyMap<string, ArtworkFindings>;

export const NO_FINDINGS: ArtworkFindings = { wording: null, failing: new Map() };

/** The same map when nothing is new, so that a check that ends as before redraws nothing. */
export function withFindings(
  all: FindingsByLine,
  lineId: string,
  found: ArtworkFindings,
): FindingsByLine {
  const known = all.get(lineId) ?? NO_FINDINGS;
  const same = known.wording === found.wording && isEqual([...known.failing], [...found.failing]);
  return same ? all : new Map(all).set(lineId, found);
}

export function withArtworkProblems(
  rows: StoreRow[],
  lines: CampaignLine[],
  findings: FindingsByLine,
): StoreRow[] {
  const failing = lines.map(line => findings.get(line.id)?.failing);
  const named = new Set(failing.flatMap(stores => [...(stores?.keys() ?? [])]));
  return rows.map(row => {
    if (!named.has(row.store.id)) return row;
    const problems = [...row.problems];
    const shares = row.shares.map((share, at) => {
      const reason = share.qty > 0 && failing[at]?.get(row.store.id);
      if (!reason) return share;
      const problem = `${lines[at]?.itemName} cannot be printed. ${reason}`;
      problems.push(problem);
      return { ...share, problem: share.problem ?? problem };
    });
    return { ...row, shares, problems };
  });
}
