import { useEffect, useMemo, useState } from 'react';
import type { Typeface } from '../../../../artwork/Typeface';
import type { Refusal } from '../../../../domain/calls/refusal';
import { imagesOf, type ArtworkSource } from '../../../../domain/templates/artworkSource';
import type { ImageAsset } from '../../../../domain/templates/stored';
import { unreachable } from '../../../common/api/failures';
import { useFiles } from '../../../common/hooks/useFiles';
import { together, type Loadable } from '../../../common/ui';
import { dataUriOf } from '../../../common/utils/dataUri';
import type { OutgoingFile } from '../../../services/files';
import type * as engineModule from '../services/engine';

export type Engine = typeof engineModule;

export interface ArtworkFiles {
  engine: Engine;
  /** By file id. */
  faces: ReadonlyMap<string, Typeface>;
  /** Data addresses, by the preview's file id. */
  previews: ReadonlyMap<string, string>;
}

let loadedEngine: Engine | undefined;

function useEngine(): Loadable<Engine> {
  const [data, setData] = useState(loadedEngine);
  const [error, setError] = useState<Refusal | null>(null);
  useEffect(() => {
    if (data || error) return;
    import('../services/engine').then(
      engine => setData((loadedEngine = engine)),
      () => setError(unreachable()),
    );
  }, [data, error]);
  return { data, error, refetch: () => setError(null) };
}

const openedFaces = new WeakMap<OutgoingFile, Typeface>();
const openedPreviews = new WeakMap<OutgoingFile, string>();

function openOnce<Opened>(
  files: ReadonlyMap<string, OutgoingFile>,
  kept: WeakMap<OutgoingFile, Opened>,
  open: (file: OutgoingFile) => Opened,
): Map<string, Opened> {
  return new Map(
    [...files].map(([id, file]) => {
      const opened = kept.get(file) ?? open(file);
      kept.set(file, opened);
      return [id, opened];
    }),
  );
}

export function previewIdsOf(source: ArtworkSource, photos: readonly ImageAsset[]): string[] {
  const pdfPages = source.design.pages.flatMap(({ background }) =>
    background?.kind === 'pdf' ? [background] : [],
  );
  return [...imagesOf(source), ...photos, ...pdfPages].map(image => image.previewFileId);
}

/** What has arrived stays while a further file loads, and `complete` is false meanwhile. */
export function useArtworkFiles(
  source: ArtworkSource | undefined,
  photos: readonly ImageAsset[] = [],
  orderId: string | null = null,
): Loadable<ArtworkFiles> & { complete: boolean } {
  const all = together({
    engine: useEngine(),
    fonts: useFiles(source?.fonts.map(font => font.fileId) ?? []),
    images: useFiles(source ? previewIdsOf(source, photos) : [], orderId),
  });
  const { engine, fonts, images } = (source && all.data) ?? {};
  const files = useMemo(
    () =>
      engine &&
      fonts &&
      images && {
        engine,
        faces: openOnce(fonts, openedFaces, ({ bytes }) => new engine.Typeface(bytes)),
        previews: openOnce(images, openedPreviews, dataUriOf),
      },
    [engine, fonts, images],
  );

  const names = files && [...files.faces.keys(), ...files.previews.keys()].join();
  const [last, setLast] = useState({ names, files });
  if (files && names !== last.names) setLast({ names, files });
  return { ...all, data: source && last.files, complete: files !== undefined };
}
