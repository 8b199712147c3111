import { useMemo } from 'react';
import { cautionsFor, faultsIn, type Finding } from '../../../../artwork/reviewDesign';
import { artworkSourceOf } from '../../../../domain/templates/artworkSource';
import type { ImageAsset, StoredBrandKit } from '../../../../domain/templates/stored';
import type { TemplateDesign } from '../../../../domain/templates/template';
import { trialValues, type Trial } from '../../../../domain/templates/trialValues';
import { TRIM_PRESETS } from '../../../../domain/templates/trim';
import { useSettled } from '../../../common/hooks/useSettled';
import type { Loadable } from '../../../common/ui';
import { blankDesign } from '../services/designEdits';
import { sketcherFor, type Sketcher } from '../services/sketch';
import { artworkOf, type Artwork } from './useArtwork';
import { useArtworkFiles } from './useArtworkFiles';

export interface Draft {
  design: TemplateDesign;
  images: ImageAsset[];
  kit: StoredBrandKit;
}

export interface DraftArtwork extends Pick<Artwork, 'drawPage' | 'imageAddress'> {
  sketch: Sketcher;
  /** False while a font or image is on its way, when problems mean nothing. */
  complete: boolean;
}

export interface Review {
  faults: Finding[];
  cautions: Finding[];
}

function useDraftFiles({ design, images, kit }: Draft): ReturnType<typeof useArtworkFiles> {
  return useArtworkFiles(artworkSourceOf({ design, images }, kit));
}

/** Draws a design that keeps changing, filled with trial values. */
export function useDraftArtwork(draft: Draft, trial: Trial): Loadable<DraftArtwork> {
  const { data: files, error, refetch, complete } = useDraftFiles(draft);
  const { images, kit } = draft;
  const { fields } = draft.design;
  const data = useMemo(() => {
    if (!files) return undefined;
    // Pages are handed to the sketcher one by one, so that editing them keeps what it has drawn.
    const design = { ...blankDesign('', TRIM_PRESETS.A4), fields };
    const artwork = artworkOf({ ...kit, design, images }, files);
    const sketch = sketcherFor(artwork.inputs, trialValues(fields, trial, kit.phoneFormat));
    return { ...artwork, sketch, complete };
  }, [files, complete, kit, images, fields, trial]);
  return { data: error ? undefined : data, error, refetch };
}

/** The design's faults and cautions, once editing pauses. Undefined while its files load. */
export function useReview({ design: editing, images, kit }: Draft): Review | undefined {
  const design = useSettled(editing);
  const { data: files, complete } = useDraftFiles({ design, images, kit });
  return useMemo(() => {
    if (!files || !complete) return undefined;
    const { inputs } = artworkOf({ ...kit, design, images }, files);
    const faults = faultsIn(inputs);
    return { faults, cautions: cautionsFor(inputs, faults) };
  }, [files, complete, kit, design, images]);
}
