import { useMemo } from 'react';
import type { ArtworkInputs, Layout, Values } from '../../../../artwork/types';
import { layoutInputsOf, type ArtworkSource } from '../../../../domain/templates/artworkSource';
import type { ImageAsset } from '../../../../domain/templates/stored';
import type { Loadable } from '../../../common/ui';
import { useArtworkFiles, type ArtworkFiles, type Engine } from './useArtworkFiles';

/** A template that is ready to be laid out and drawn, with no further reading. */
export interface Artwork {
  inputs: ArtworkInputs;
  layOut: (values: Values) => Layout;
  drawPage: Engine['drawPage'];
  /** Undefined while the image is on its way. */
  imageAddress: (fileId: string) => string | undefined;
}

const NO_PHOTOS: readonly ImageAsset[] = [];

export function artworkOf(
  source: ArtworkSource,
  { engine, faces, previews }: ArtworkFiles,
  photos = NO_PHOTOS,
): Artwork {
  const fonts = source.fonts.flatMap(({ id, fileId }) => {
    const face = faces.get(fileId);
    return face ? [[id, face] as const] : [];
  });
  const inputs = layoutInputsOf(source, new Map(fonts), photos);
  return {
    inputs,
    layOut: values => engine.layOut(inputs, values),
    drawPage: engine.drawPage,
    imageAddress: fileId => previews.get(inputs.images.get(fileId)?.previewFileId ?? fileId),
  };
}

interface Options {
  /** Those of image fields. Keep the array the same between renders. */
  photos?: readonly ImageAsset[];
  /** The order through which someone else's photos are read. */
  orderId?: string | null;
}

/** Loads the engine, and a template's fonts and images. Without a source it waits. */
export function useArtwork(
  source: ArtworkSource | undefined,
  { photos = NO_PHOTOS, orderId }: Options = {},
): Loadable<Artwork> {
  const { data: files, error, refetch } = useArtworkFiles(source, photos, orderId);
  const data = useMemo(
    () =>
      files && source?.fonts.every(font => files.faces.has(font.fileId))
        ? artworkOf(source, files, photos)
        : undefined,
    [source, files, photos],
  );
  // A proof that lacks an image would not be what prints.
  return { data: error ? undefined : data, error, refetch };
}
