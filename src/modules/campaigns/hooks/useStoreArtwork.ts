import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { useEffect, useMemo } from 'react';
import type { Store } from '../../../../domain/campaigns/allocate';
import { artworkValuesFor, isFilledByStore } from '../../../../domain/campaigns/storeArtwork';
import type { Item } from '../../../../domain/catalog/item';
import {
  photoIdsIn,
  reasonsFor,
  type Personalisation,
} from '../../../../domain/personalisation/values';
import { useItemTemplate, useOwnArtwork } from '../../personalisation/hooks/useLineArtwork';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { NO_FINDINGS, type ArtworkFindings } from '../services/artworkFindings';

/** How long preflight may hold up the screen at a time. */
const SLICE_MS = 8;

export function useSharedArtwork(item: Item, shared: Personalisation): Artwork | undefined {
  const source = useItemTemplate(item).data?.source;
  return useOwnArtwork(source, photoIdsIn(source?.design.fields ?? [], [shared])).data;
}

interface Preflight {
  /** Null when the wording that every store shares can be printed. */
  wordingProblem: () => string | null;
  /** Blank when the store's copy can be printed. */
  reasonFor: (store: Store) => string;
}

function preflightOf(artwork: Artwork, shared: Personalisation): Preflight {
  const { fields } = artwork.inputs.template;
  const isShared = (key: string | null): boolean =>
    fields.some(field => field.key === key && !isFilledByStore(field));
  const reasonForValues = memoize(
    (values: Personalisation) => reasonsFor(fields, artwork.layOut(values).problems).join('; '),
    values => JSON.stringify(values),
  );
  return {
    wordingProblem: once(() => {
      const faults = artwork.layOut(shared).problems.filter(({ fieldKey }) => isShared(fieldKey));
      return reasonsFor(fields, faults)[0] ?? null;
    }),
    reasonFor: memoize((store: Store) => reasonForValues(artworkValuesFor(store, fields, shared))),
  };
}

export interface StorePreflightOptions {
  lineId: string;
  item: Item;
  shared: Personalisation;
  stores: Store[];
  paused: boolean;
  onFound: (lineId: string, findings: ArtworkFindings) => void;
}

/** Lays out each store's copy between frames. Submitting has the server check them again. */
export function useStorePreflight(options: StorePreflightOptions): void {
  const { lineId, item, shared, stores, paused, onFound } = options;
  const artwork = useSharedArtwork(item, shared);
  const preflight = useMemo(() => artwork && preflightOf(artwork, shared), [artwork, shared]);

  useEffect(() => {
    if (!preflight || paused) return;
    const { wordingProblem, reasonFor } = preflight;
    const waiting = [...stores];
    const failing = new Map<string, string>();
    const step = (): void => {
      const until = Date.now() + SLICE_MS;
      const wording = wordingProblem();
      if (wording) return onFound(lineId, { wording, failing });
      for (let store; Date.now() < until && (store = waiting.pop());) {
        const reason = reasonFor(store);
        if (reason) failing.set(store.id, reason);
      }
      if (waiting.length > 0) timer = setTimeout(step, 0);
      else onFound(lineId, { wording, failing });
    };
    let timer = setTimeout(step, 0);
    return () => clearTimeout(timer);
  }, [preflight, stores, paused, lineId, onFound]);

  // What was found for other wording, or another design, no longer holds.
  useEffect(() => () => onFound(lineId, NO_FINDINGS), [preflight, lineId, onFound]);
}
