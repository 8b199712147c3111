import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Item } from '../../../../domain/catalog/item';
import type { PersonalisedLine } from '../../../../domain/orders/orderLine';
import type { OrderableTemplate } from '../../../../domain/personalisation/lineArtwork';
import type { ArtworkSource } from '../../../../domain/templates/artworkSource';
import type { ImageAsset } from '../../../../domain/templates/stored';
import { failureOf } from '../../../common/api/failureOf';
import type { Loadable } from '../../../common/ui';
import { useArtwork, type Artwork } from '../../templates/hooks/useArtwork';
import { frozenSourceQuery, photoQuery, templateQuery } from '../services/artworkQueries';

export function useItemTemplate(item: Item): Loadable<OrderableTemplate> {
  return useQuery({ ...templateQuery(item), enabled: item.templateId !== null });
}

/** One that has expired is left out, and so fails preflight at its field. */
function loadedPhotos(results: UseQueryResult<ImageAsset | null>[]): Loadable<ImageAsset[]> {
  return {
    data: results.every(({ data }) => data !== undefined)
      ? results.flatMap(({ data }) => data ?? [])
      : undefined,
    ...failureOf(results),
  };
}

/** Today's template with the user's own photos. */
export function useOwnArtwork(
  source: ArtworkSource | undefined,
  photoIds: string[],
): Loadable<Artwork> {
  const {
    data: photos,
    error,
    refetch,
  } = useQueries({
    queries: photoIds.map(photoQuery),
    combine: loadedPhotos,
  });
  const artwork = useArtwork(source, { photos });
  return photos ? artwork : { data: undefined, error, refetch };
}

/** The template as it was when the line was ordered. */
export function useOrderedArtwork(orderId: string, line: PersonalisedLine): Loadable<Artwork> {
  const { data: source, error, refetch } = useQuery(frozenSourceQuery(orderId, line));
  const artwork = useArtwork(source, { photos: line.artwork.photos, orderId });
  return source ? artwork : { data: undefined, error, refetch };
}
