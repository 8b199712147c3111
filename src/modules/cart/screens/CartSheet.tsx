import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Button,
  Column,
  IconButton,
  Loaded,
  Notice,
  Skeleton,
  StateMessage,
} from '../../../common/ui';
import { useCart } from '../../../stores/cartStore';
import { BottomSheet } from '../components/BottomSheet';
import { CartContents } from '../components/CartContents';
import { useCartQuote } from '../hooks/useCartQuote';
import { useRemovals } from '../hooks/useRemovals';
import { useSubmitOrder } from '../hooks/useSubmitOrder';

const LINES = { rows: 3, height: 84 };

export function CartSheet(): ReactElement {
  const screens = useScreens();
  const notices = useCart(cart => cart.notices);
  const submission = useSubmitOrder();
  const { remove, undo } = useRemovals();

  // The server can empty the cart a moment before its reply arrives.
  const withoutLines = submission.pending ? (
    <Skeleton {...LINES} />
  ) : (
    <StateMessage
      icon={ShoppingCart}
      title="Your cart is empty"
      advice="What you add follows you to your other devices."
      action={{ label: 'Browse the catalog', onPress: () => screens.open('Catalog') }}
    />
  );

  return (
    <BottomSheet
      title="Cart"
      action={
        undo && (
          <Button
            label="Undo removal"
            icon={Undo2}
            look="soft"
            small
            disabled={submission.pending}
            onPress={undo}
          />
        )
      }
      onClose={screens.back}
    >
      <Column gap="ms" style={styles.body}>
        <Notice
          mood="caution"
          message={notices.join(' ')}
          action={
            <IconButton
              label="Dismiss"
              icon={X}
              onPress={() => useCart.setState({ notices: [] })}
            />
          }
        />
        <Loaded from={useCartQuote()} skeleton={LINES}>
          {quote =>
            quote.lines.length > 0 ? (
              <CartContents quote={quote} submission={submission} onRemove={remove} />
            ) : (
              withoutLines
            )
          }
        </Loaded>
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ body: { flexShrink: 1 } });
