import { skipToken, type QueryKey, type SkipToken } from '@tanstack/react-query';
import type { Item } from '../../../../domain/catalog/item';
import type { PersonalisedLine } from '../../../../domain/orders/orderLine';
import {
  checkDataRunCall,
  frozenSourceCall,
  itemTemplateCall,
  ownPhotoCall,
  type RunCheck,
} from '../../../../domain/personalisation/contracts';
import type { OrderableTemplate } from '../../../../domain/personalisation/lineArtwork';
import type { ArtworkSource } from '../../../../domain/templates/artworkSource';
import type { ImageAsset } from '../../../../domain/templates/stored';
import { callServer } from '../../../common/api/callServer';
import { lastKnown } from '../../../common/api/liveQueries';
import { queryCache } from '../../../common/api/queryCache';
import { currentCopy } from '../../../common/offline/currentCopy';
import { keep, keptOrFetched } from '../../../common/offline/queryCopy';

interface CallQuery<T> {
  queryKey: QueryKey;
  queryFn: (() => Promise<T>) | SkipToken;
  staleTime?: number;
}

function askedOnce<T>(queryKey: QueryKey, ask: () => Promise<T>): CallQuery<T> {
  return { queryKey, queryFn: () => keptOrFetched(queryKey, ask) };
}

/** Shows the device's copy until the server answers. */
function askedAfresh<T>(queryKey: QueryKey, ask: () => Promise<T>): CallQuery<T> {
  async function queryFn(): Promise<T> {
    const copy = currentCopy();
    await lastKnown(queryKey);
    const answer = await ask();
    keep(queryKey, answer, copy);
    return answer;
  }
  return { queryKey, queryFn };
}

/** No listener says when a template is published, so each screen that shows it asks again. */
export function templateQuery({
  id: itemId,
  templateId,
}: Pick<Item, 'id' | 'templateId'>): CallQuery<OrderableTemplate> {
  const key = ['template', 'current', templateId];
  return { ...askedAfresh(key, () => callServer(itemTemplateCall, { itemId })), staleTime: 0 };
}

export function frozenSourceQuery(
  orderId: string,
  line: PersonalisedLine,
): CallQuery<ArtworkSource> {
  const key = ['template', 'frozen', line.artwork.sourceId];
  return askedOnce(key, () => callServer(frozenSourceCall, { orderId, lineId: line.id }));
}

export function photoQuery(fileId: string): CallQuery<ImageAsset | null> {
  return askedOnce(['template', 'photo', fileId], () => callServer(ownPhotoCall, { fileId }));
}

/** Its data grows as the server works through the rows. */
export function runCheckQuery(
  itemId: string,
  dataRunId: string | null,
  sourceId?: string,
): CallQuery<RunCheck> {
  const queryKey = ['template', 'runCheck', dataRunId, sourceId];
  if (!dataRunId || !sourceId) return { queryKey, queryFn: skipToken };
  return askedAfresh(queryKey, async () => {
    let check: RunCheck | undefined;
    while (!check || check.nextRow < check.run.rowCount) {
      const fromRow = check?.nextRow ?? 0;
      const step: RunCheck = await callServer(checkDataRunCall, { itemId, dataRunId, fromRow });
      check = { ...step, failing: [...(check?.failing ?? []), ...step.failing] };
      queryCache.setQueryData(queryKey, check);
    }
    return check;
  });
}
