import { reasonsFor, type Personalisation } from '../../../domain/personalisation/values';
import type { ArtworkSource } from '../../../domain/templates/artworkSource';
import type { ImageAsset } from '../../../domain/templates/stored';
import type { OrgContext } from '../common/work';

/** Why these values cannot be printed. Empty when they can. */
export type Preflight = (values: Personalisation) => string[];

/** The font reader loads here, so only a call that has artwork to check pays for it. */
export async function openPreflight(
  context: OrgContext,
  source: ArtworkSource,
  photos: ImageAsset[],
): Promise<Preflight> {
  const [{ layOut }, { openArtwork }] = await Promise.all([
    import('../../../artwork/layOut'),
    import('../templates/openArtwork'),
  ]);
  const inputs = await openArtwork(context, source, photos);
  return values => reasonsFor(source.design.fields, layOut(inputs, values).problems);
}
