import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import { countOf } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Tap, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, FLOATING, makeStyles, space, useTheme } from '../../../theme';
import { useCartQuote } from '../hooks/useCartQuote';

const HEIGHT = 56;
/** The room that a list leaves at its end, so that the bar covers nothing. */
export const CART_BAR_CLEARANCE = HEIGHT + space.sm;

export function CartBar(): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  const screens = useScreens();
  const { currency } = useMembership().organisation;
  const quote = useCartQuote().data;
  if (!quote?.lines.length) return null;
  return (
    <Tap onPress={() => screens.open('Cart')} style={styles.bar}>
      <ShoppingCart size={20} color={theme.onBrand} />
      <Txt kind="strong" ink="onBrand" grow>
        View cart · {countOf(quote.lines.length, 'item')}
      </Txt>
      <Txt kind="strong" ink="onBrand">
        {formatAmount(quote.subtotal, currency)}
      </Txt>
    </Tap>
  );
}

const useStyles = makeStyles(theme => ({
  bar: {
    ...FLOATING,
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 400,
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 22,
    borderRadius: corner.pill,
    backgroundColor: theme.brand,
  },
}));
