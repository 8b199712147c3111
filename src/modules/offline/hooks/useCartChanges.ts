import { useEffect, useRef } from 'react';
import { announce } from '../../../common/ui';
import { entriesOf, useCart } from '../../../stores/cartStore';
import { cartChanges } from '../../cart/services/cartChanges';
import { useCatalogById } from '../../catalog/hooks/useCatalog';

/** Says so, on whichever screen is open, when the catalog changes under the cart. */
export function useCartChanges(): void {
  const catalog = useCatalogById().data;
  const seen = useRef(catalog);

  useEffect(() => {
    if (!catalog) return;
    const before = seen.current;
    seen.current = catalog;
    const { seenPrices, submitRequestId } = useCart.getState();
    // An order that is being placed takes the stock itself.
    const message = before && !submitRequestId && cartChanges(entriesOf(), before, catalog);
    if (!message) return;

    // A line that was added on another device has no price to compare with yet.
    const shown = entriesOf().flatMap(({ itemId }) => before.get(itemId) ?? []);
    const shownPrices = Object.fromEntries(shown.map(item => [item.id, item.unitPrice]));
    useCart.setState({ seenPrices: { ...shownPrices, ...seenPrices } });
    announce(message);
  }, [catalog]);
}
