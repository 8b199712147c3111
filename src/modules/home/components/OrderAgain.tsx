import uniqBy from 'lodash/uniqBy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unitPriceAt } from '../../../../domain/catalog/item';
import { formatUnitPrice } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised, type OrderLine } from '../../../../domain/orders/orderLine';
import { formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { announce, IconButton, ListRow, Panel, Thumbnail } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useCatalogById } from '../../catalog/hooks/useCatalog';
import { useReorder } from '../../orders/hooks/useReorder';
import { OrderLineProof } from '../../personalisation/components/OrderLineProof';

const SHOWN = 5;

/** The user's own recent lines, each one tap from the cart. */
export function OrderAgain({ orders }: { orders: Order[] }): ReactElement | null {
  const { user, organisation } = useMembership();
  const { currency } = organisation;
  const { open } = useScreens();
  const catalog = useCatalogById().data;
  const reorder = useReorder();

  const ownLines = orders
    .filter(order => order.userId === user.id && !order.campaign)
    .flatMap(order => order.lines.map(line => ({ order, line })));
  const offers = uniqBy(ownLines, ({ line }) => line.itemId).flatMap(({ order, line }) => {
    const item = catalog?.get(line.itemId);
    return item ? [{ order, line, item }] : [];
  });
  if (!reorder || offers.length === 0) return null;

  const add = (line: OrderLine): void => {
    const notices = reorder({ lines: [line], currency, userId: user.id });
    if (notices.length > 0) open('Cart');
    else announce('Added to cart');
  };

  return (
    <Panel title="Order again" style={styles.panel}>
      <View>
        {offers.slice(0, SHOWN).map(({ order, line, item }) => (
          <ListRow
            key={item.id}
            title={item.name}
            subtitle={`${formatCount(line.qty)} at ${formatUnitPrice(unitPriceAt(item, line.qty), currency)} each`}
            before={
              isPersonalised(line) ? (
                <OrderLineProof order={order} line={line} size={52} />
              ) : (
                <Thumbnail url={item.imageUrls[0]} />
              )
            }
            after={
              <IconButton
                label={`Add ${item.name} to cart`}
                icon={Plus}
                look="soft"
                onPress={() => add(line)}
              />
            }
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 3, flexShrink: 1, flexBasis: 340 } });
