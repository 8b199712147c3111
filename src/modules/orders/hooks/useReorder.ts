import type { Order } from '../../../../domain/orders/order';
import { planReorder } from '../../../../domain/orders/reorder';
import { addToCart, entriesOf, useCart } from '../../../stores/cartStore';
import { useCatalogById } from '../../catalog/hooks/useCatalog';

/**
 * Adds past lines to the cart, and returns what it dropped or changed, which the cart shows too.
 * Null until the catalog has loaded.
 */
export function useReorder(): ((order: Pick<Order, 'lines' | 'currency'>) => string[]) | null {
  const catalog = useCatalogById().data;
  if (!catalog) return null;
  return order => {
    const { selections, notices } = planReorder(order, catalog, entriesOf());
    for (const selection of selections) {
      const item = catalog.get(selection.itemId);
      if (item) addToCart(selection, item);
    }
    useCart.setState({ notices });
    return notices;
  };
}
