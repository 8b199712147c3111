import type { Quote } from '../../../../domain/cart/quote';
import type { OrderableTemplate } from '../../../../domain/personalisation/lineArtwork';
import { queryCache } from '../../../common/api/queryCache';
import { templateQuery } from './artworkQueries';

/** The design that the cart is drawing each personalised line from, by line id. */
export function proofsShown({ lines }: Quote): Record<string, string> {
  const shown = lines.flatMap(({ id, item }) => {
    const template =
      item && queryCache.getQueryData<OrderableTemplate>(templateQuery(item).queryKey);
    return template ? [[id, template.sourceId] as const] : [];
  });
  return Object.fromEntries(shown);
}

export function refreshProofs(): void {
  void queryCache.invalidateQueries({ queryKey: ['template', 'current'] });
}
