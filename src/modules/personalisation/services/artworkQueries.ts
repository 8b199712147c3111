import { queryOptions, skipToken } from '@tanstack/react-query';
import type { Item } from '../../../../domain/catalog/item';
import type { PersonalisedLine } from '../../../../domain/orders/orderLine';
import {
  checkDataRunCall,
  frozenSourceCall,
  itemTemplateCall,
  ownPhotoCall,
  type RunCheck,
} from '../../../../domain/personalisation/contracts';
import { callServer } from '../../../common/api/callServer';
import { lastKnown } from '../../../common/api/liveQueries';
import { queryCache } from '../../../common/api/queryCache';
import { currentCopy } from '../../../common/offline/currentCopy';
import { keep, keptOrFetched } from '../../../common/offline/queryCopy';

/** No listener says when a template is published, so each screen that shows it asks again. */
export function templateQuery({ id: itemId, templateId }: Pick<Item, 'id' | 'templateId'>) {
  return queryOptions({
    queryKey: ['template', 'current', templateId],
    staleTime: 0,
    async queryFn({ queryKey }) {
      const copy = currentCopy();
      await lastKnown(queryKey);
      const template = await callServer(itemTemplateCall, { itemId });
      keep(queryKey, template, copy);
      return template;
    },
  });
}

export function frozenSourceQuery(orderId: string, line: PersonalisedLine) {
  return queryOptions({
    queryKey: ['template', 'frozen', line.artwork.sourceId],
    queryFn: ({ queryKey }) =>
      keptOrFetched(queryKey, () => callServer(frozenSourceCall, { orderId, lineId: line.id })),
  });
}

export function photoQuery(fileId: string) {
  return queryOptions({
    queryKey: ['template', 'photo', fileId],
    queryFn: ({ queryKey }) => keptOrFetched(queryKey, () => callServer(ownPhotoCall, { fileId })),
  });
}

/** Its data grows as the server works through the rows. */
export function runCheckQuery(itemId: string, dataRunId: string | null, sourceId?: string) {
  const queryKey = ['template', 'runCheck', dataRunId, sourceId];

  async function checkAll(id: string): Promise<RunCheck> {
    let check: RunCheck | undefined;
    while (!check || check.nextRow < check.run.rowCount) {
      const fromRow = check?.nextRow ?? 0;
      const step: RunCheck = await callServer(checkDataRunCall, { itemId, dataRunId: id, fromRow });
      check = { ...step, failing: [...(check?.failing ?? []), ...step.failing] };
      queryCache.setQueryData(queryKey, check);
    }
    return check;
  }

  return queryOptions({
    queryKey,
    queryFn:
      dataRunId && sourceId ? () => keptOrFetched(queryKey, () => checkAll(dataRunId)) : skipToken,
  });
}
