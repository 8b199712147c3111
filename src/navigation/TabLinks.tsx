import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { memo, type ReactElement } from 'react';
import { useCartEntries } from '../stores/cartStore';
import { TabButton } from './TabButton';
import type { TabSpec } from './tabs';

type Navigating = Pick<BottomTabBarProps, 'navigation'>;

interface Props extends Navigating {
  spec: TabSpec;
  label: string;
  current: boolean;
  count: number;
}

// Both are memoised, since the navigator draws its bar twice at each switch.
export const TabLink = memo(function TabLink(props: Props): ReactElement {
  const { spec, navigation, ...button } = props;
  // A second tap goes back to the tab's own screen.
  const inTab = button.current ? { screen: spec.root.name, params: {}, pop: true } : undefined;
  return (
    <TabButton
      {...button}
      icon={spec.icon}
      countMood="caution"
      onPress={() => navigation.navigate(spec.tab, inTab)}
    />
  );
});

export const CartLink = memo(function CartLink({ navigation }: Navigating): ReactElement {
  const count = useCartEntries().length;
  return (
    <TabButton
      icon={ShoppingCart}
      label="Cart"
      count={count}
      onPress={() => navigation.navigate('Cart')}
    />
  );
});
