import { useMemo } from 'react';
import type { Selection } from '../../../../domain/cart/cartEntry';
import type { Item } from '../../../../domain/catalog/item';
import type { QuantityRules } from '../../../../domain/catalog/quantity';
import { wholeSetRules } from '../../../../domain/personalisation/copies';
import { copiesProblem, describeRun } from '../../../../domain/personalisation/dataRun';
import { describeValues, photoIdsIn, reasonsFor } from '../../../../domain/personalisation/values';
import { dotted } from '../../../../domain/words';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { useRunCheck } from './useDataRun';
import { useItemTemplate, useOwnArtwork } from './useLineArtwork';

export interface CartArtwork {
  artwork: Artwork | undefined;
  summary: string;
  problem: string | null | undefined;
  rules: QuantityRules;
}

/** A cart line against today's template, which may have changed since the line was made. */
export function useCartArtwork(item: Item, line: Selection): CartArtwork {
  const { personalisation, dataRunId, qty } = line;
  const template = useItemTemplate(item).data;
  const fields = template?.source.design.fields ?? [];
  const artwork = useOwnArtwork(template?.source, photoIdsIn(fields, [personalisation])).data;
  const findings = useMemo(
    () => artwork?.layOut(personalisation).problems ?? [],
    [artwork, personalisation],
  );
  const check = useRunCheck(item.id, dataRunId, template?.sourceId);

  if (!dataRunId) {
    const summary = describeValues(fields, personalisation);
    return { artwork, summary, problem: reasonsFor(fields, findings)[0], rules: item };
  }
  const run = check.data?.run;
  const refusal = check.error?.retryable ? null : check.error?.message;
  const checking = !check.finished && !check.error && 'Checking its rows';
  return {
    artwork,
    summary: dotted(run?.name, run && describeRun(run, qty), checking),
    problem: refusal ?? check.failure ?? (run && copiesProblem(run, qty)),
    rules: (run && wholeSetRules(item, run.setSize)) ?? item,
  };
}
