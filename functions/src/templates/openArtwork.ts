import { Typeface } from '../../../artwork/Typeface';
import type { ArtworkInputs } from '../../../artwork/types';
import { layoutInputsOf, type ArtworkSource } from '../../../domain/templates/artworkSource';
import type { ImageAsset } from '../../../domain/templates/stored';
import type { OrgContext } from '../common/work';
import { readFile } from '../files/fileStore';

/** By the ids that elements name. */
export async function openFonts(
  context: OrgContext,
  fonts: ArtworkSource['fonts'],
): Promise<ArtworkInputs['fonts']> {
  const opened = fonts.map(async ({ id, fileId }) => {
    const { bytes } = await readFile(context, fileId);
    return [id, new Typeface(bytes)] as const;
  });
  return new Map(await Promise.all(opened));
}

export async function openArtwork(
  context: OrgContext,
  source: ArtworkSource,
  photos: readonly ImageAsset[] = [],
): Promise<ArtworkInputs> {
  return layoutInputsOf(source, await openFonts(context, source.fonts), photos);
}
