import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Layout, Values } from '../../../../artwork/types';
import {
  declaredValues,
  photoIdsIn,
  valueOf,
  type Personalisation,
} from '../../../../domain/personalisation/values';
import type { ArtworkSource } from '../../../../domain/templates/artworkSource';
import type { Loadable } from '../../../common/ui';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { useOwnArtwork } from './useLineArtwork';

interface Entering {
  values: Personalisation;
  /** Those of the values that the user has entered. */
  entered: Personalisation;
  focusedKey: string | null;
  /** Once true, empty fields show their faults too. */
  tried: boolean;
}

export interface ArtworkForm {
  /** A store, so that a keystroke redraws only its own field and the proof. */
  store: StoreApi<Entering>;
  artwork: Loadable<Artwork>;
  change: (key: string, value: string) => void;
  dirty: boolean;
  /** A chosen photo is not yet among the values. */
  uploading: boolean;
  /** Returns a function to call when the upload ends. */
  noteUpload: () => () => void;
}

/** The proof and every field ask about the same values, which are laid out once. */
function sharingLayouts(artwork: Artwork): Artwork {
  const layouts = new WeakMap<Values, Layout>();
  const layOut = (values: Values): Layout => {
    const layout = layouts.get(values) ?? artwork.layOut(values);
    layouts.set(values, layout);
    return layout;
  };
  return { ...artwork, layOut };
}

/**
 * A form whose rules are the layout's preflight. Untouched fields follow `initial`, which at first
 * may come from the device's old copy of the template or the location.
 */
export function useArtworkForm(source: ArtworkSource, initial: Personalisation): ArtworkForm {
  const { fields } = source.design;
  const untouched = declaredValues(fields, initial);
  const [store] = useState(() =>
    createStore<Entering>(() => ({
      values: untouched,
      entered: {},
      focusedKey: null,
      tried: false,
    })),
  );
  useEffect(() => {
    const { values, entered } = store.getState();
    const latest = { ...untouched, ...entered };
    if (!isEqual(values, latest)) store.setState({ values: latest });
  });
  const photoIds = useStore(
    store,
    useShallow(({ values }) => photoIdsIn(fields, [values])),
  );
  const dirty = useStore(store, ({ entered }) =>
    Object.entries(entered).some(([key, value]) => value.trim() !== valueOf(untouched, key)),
  );
  const [uploads, setUploads] = useState(0);
  const noteUpload = useCallback(() => {
    setUploads(count => count + 1);
    return () => setUploads(count => count - 1);
  }, []);
  const { data: loaded, error, refetch } = useOwnArtwork(source, photoIds);
  const data = useMemo(() => loaded && sharingLayouts(loaded), [loaded]);
  return {
    store,
    artwork: { data, error, refetch },
    change: (key, value) =>
      store.setState(({ values, entered }) => ({
        values: { ...values, [key]: value },
        entered: { ...entered, [key]: value },
        focusedKey: key,
      })),
    dirty,
    uploading: uploads > 0,
    noteUpload,
  };
}
