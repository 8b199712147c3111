import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { Column, Row, TextField } from '../../../common/ui';
import { useTheme } from '../../../theme';
import type { CardEntry } from '../hooks/useCardEntry';
import {
  cardBrandOf,
  digitsOf,
  slashedExpiry,
  spacedNumber,
  type TypedCard,
} from '../services/typedCard';

export function CardFields({ card }: { card: CardEntry }): ReactElement {
  const theme = useTheme();
  const tidied = (name: keyof TypedCard, tidy: (typed: string) => string): Bound<string> => {
    const bound = card.bind(name);
    return { ...bound, onChange: typed => bound.onChange(tidy(typed)) };
  };
  const number = tidied('number', spacedNumber);
  const brand = cardBrandOf(number.value);
  return (
    <Column gap="ms">
      <TextField
        label="Card number"
        aside={brand?.niceType}
        before={<CreditCard size={20} color={theme.text} />}
        inputMode="numeric"
        autoComplete="cc-number"
        {...number}
      />
      <Row align="flex-start">
        <TextField
          label="Expiry"
          grow
          placeholder="MM/YY"
          inputMode="numeric"
          autoComplete="cc-exp"
          {...tidied('expiry', slashedExpiry)}
        />
        <TextField
          label="Security code"
          grow
          placeholder={`${brand?.code.size ?? 3} digits`}
          inputMode="numeric"
          autoComplete="cc-csc"
          {...tidied('securityCode', typed => digitsOf(typed).slice(0, 4))}
        />
      </Row>
      <TextField
        label="Name on card"
        autoCapitalize="words"
        autoComplete="cc-name"
        autoCorrect={false}
        {...card.bind('holderName')}
      />
    </Column>
  );
}
