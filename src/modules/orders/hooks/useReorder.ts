import type { Item } from '../../../../domain/catalog/item';
import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { planReorder } from '../../../../domain/orders/reorder';
import type { OrderableTemplate } from '../../../../domain/personalisation/lineArtwork';
import { queryCache } from '../../../common/api/queryCache';
import { addToCart, entriesOf, useCart } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { useCatalogById } from '../../catalog/hooks/useCatalog';
import { templateQuery } from '../../personalisation/services/artworkQueries';

type PastOrder = Pick<Order, 'lines' | 'currency' | 'userId'>;

/** Today's design has to be asked for, so this joins the notice a moment after the rest. */
async function noteNewDesign({ artwork }: OrderLine, item: Item | undefined): Promise<void> {
  if (!artwork || !item?.templateId) return;
  const query = templateQuery(item);
  await queryCache.prefetchQuery(query);
  const today = queryCache.getQueryData<OrderableTemplate>(query.queryKey);
  if (!today || today.sourceId === artwork.sourceId) return;
  const notice = `${item.name}: the design has changed, so check its proof.`;
  useCart.setState(({ notices }) => ({ notices: [...new Set([...notices, notice])] }));
}

/**
 * Adds past lines to the cart, and returns what it dropped or changed, which the cart shows too.
 * Null until the catalog has loaded.
 */
export function useReorder(): ((order: PastOrder) => string[]) | null {
  const { user } = useMembership();
  const catalog = useCatalogById().data;
  if (!catalog) return null;
  return order => {
    const isOwn = order.userId === user.id;
    const { selections, notices } = planReorder(order, catalog, entriesOf(), { isOwn });
    for (const selection of selections) {
      const item = catalog.get(selection.itemId);
      if (item) addToCart(selection, item);
    }
    useCart.setState({ notices });
    for (const line of order.lines) void noteNewDesign(line, catalog.get(line.itemId));
    return notices;
  };
}
