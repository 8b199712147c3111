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
import type { ArtworkFindings } from '../services/artworkFindings';

/** How long preflight may hold up the screen at a time. */
const SLICE_MS = 8;

export function useSharedArtwork(item: Item, shared: Personalisation): Artwork | undefined {
  const source = useItemTemplate(item).data?.source;
  return useOwnArtwork(source, photoIdsIn(source?.design.fields ?? [], [shared])).data;
}

interface Preflight {
  wording: string | null;
  /** Blank when the store's copy can be printed. */
  reasonFor: (store: Store) => string;
}

function preflightOf(artwork: Artwork, shared: Personalisation): Preflight {
  const { fields } = artwork.inputs.template;
  const sharedKeys = fields.filter(field => !isFilledByStore(field)).map(field => field.key);
  const sharedFaults = artwork
    .layOut(shared)
    .problems.filter(({ fieldKey }) => fieldKey !== null && sharedKeys.includes(fieldKey));
  const known = new Map<string, string>();
  return {
    wording: reasonsFor(fields, sharedFaults)[0] ?? null,
    reasonFor(store) {
      const values = artworkValuesFor(store, fields, shared);
      const key = JSON.stringify(values);
      const reason =
        known.get(key) ?? reasonsFor(fields, artwork.layOut(values).problems).join('; ');
      known.set(key, reason);
      return reason;
    },
  };
}

export interface StorePreflightOptions {
  lineId: string;
  item: Item;
  shared: Personalisation;
  stores: Store[];
  onFound: (lineId: string, findings: ArtworkFindings) => void;
}

/** Lays out each store's copy between frames. Submitting has the server check them again. */
export function useStorePreflight(options: StorePreflightOptions): void {
  const { lineId, item, shared, stores, onFound } = options;
  const artwork = useSharedArtwork(item, shared);
  const preflight = useMemo(() => artwork && preflightOf(artwork, shared), [artwork, shared]);

  useEffect(() => {
    if (!preflight) return;
    const { wording, reasonFor } = preflight;
    const waiting = wording ? [] : [...stores];
    const failing = new Map<string, string>();
    const step = (): void => {
      const until = Date.now() + SLICE_MS;
      for (let store; Date.now() < until && (store = waiting.pop());) {
        const reason = reasonFor(store);
        if (reason) failing.set(store.id, reason);
      }
      if (waiting.length > 0) timer = setTimeout(step, 0);
      else onFound(lineId, { wording, failing });
    };
    let timer = setTimeout(step, 0);
    return () => clearTimeout(timer);
  }, [preflight, stores, lineId, onFound]);

  // What was found for other wording, or another design, no longer holds.
  useEffect(
    () => () => onFound(lineId, { wording: null, failing: new Map() }),
    [preflight, lineId, onFound],
  );
}
