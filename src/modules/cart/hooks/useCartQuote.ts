import { useMemo } from 'react';
import { quoteCart, type Quote } from '../../../../domain/cart/quote';
import type { Loadable } from '../../../common/ui';
import { useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { useCatalogById } from '../../catalog/hooks/useCatalog';

/** The cart at today's prices, with what is wrong with each line. */
export function useCartQuote(): Loadable<Quote> {
  const { user, organisation } = useMembership();
  const entries = useCartEntries();
  const catalog = useCatalogById();
  const items = catalog.data;
  const data = useMemo(
    () => items && quoteCart(entries, items, user.role, organisation),
    [entries, items, user.role, organisation],
  );
  return { ...catalog, data };
}
