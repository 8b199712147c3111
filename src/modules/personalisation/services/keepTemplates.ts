import noop from 'lodash/noop';
import uniqBy from 'lodash/uniqBy';
import type { Item } from '../../../../domain/catalog/item';
import { DAY } from '../../../../domain/time/durations';
import { queryCache } from '../../../common/api/queryCache';
import { loadFile } from '../../../common/hooks/useFiles';
import { currentCopy } from '../../../common/offline/currentCopy';
import { keep, notKept, readKept } from '../../../common/offline/queryCopy';
import { previewIdsOf } from '../../templates/hooks/useArtworkFiles';
import { templateQuery } from './artworkQueries';

async function keepTemplate(item: Item): Promise<void> {
  const copy = currentCopy();
  const mark = ['template', 'keptAt', item.templateId];
  if (((await readKept<number>(mark)) ?? 0) > Date.now() - DAY) return;
  const { source } = await queryCache.fetchQuery(templateQuery(item));
  const fileIds = [...source.fonts.map(font => font.fileId), ...previewIdsOf(source, [])];
  for (const id of await notKept('file', fileIds)) await loadFile(id, null);
  keep(mark, Date.now(), copy);
}

/** Puts each item's template, fonts and images on the device, once a day, for proofs offline. */
export async function keepTemplates(items: Item[], unwanted: AbortSignal): Promise<void> {
  for (const item of uniqBy(items, each => each.templateId)) {
    if (unwanted.aborted) return;
    if (item.templateId) await keepTemplate(item).catch(noop);
  }
}
