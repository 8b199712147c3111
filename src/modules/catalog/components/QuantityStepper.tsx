import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { stepQuantity, type QuantityRules } from '../../../../domain/catalog/quantity';
import { IconButton, Row } from '../../../common/ui';
import { useTypedNumber } from '../../../common/ui/fields/useTypedNumber';
import { corner, inputText, makeStyles, SMALLEST_TARGET } from '../../../theme';

interface Props {
  label: string;
  rules: QuantityRules;
  /** NaN while what is typed is not a whole number. */
  value: number;
  onChange: (qty: number) => void;
  onBlur?: () => void;
}

export function QuantityStepper({ label, rules, value, onChange, onBlur }: Props): ReactElement {
  const styles = useStyles();
  const [text, onChangeText] = useTypedNumber(value, qty => onChange(qty ?? NaN));
  const fewer = stepQuantity(rules, value || 0, -1);
  const more = stepQuantity(rules, value || 0, 1);
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        label="Fewer"
        icon={Minus}
        disabled={!(fewer < value)}
        onPress={() => onChange(fewer)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        onBlur={onBlur}
        style={[styles.number, { width: Math.max(SMALLEST_TARGET, Math.min(text.length, 9) * 11) }]}
      />
      <IconButton
        label="More"
        icon={Plus}
        disabled={more <= value}
        onPress={() => onChange(more)}
      />
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  stepper: { borderRadius: corner.pill, borderWidth: 1, borderColor: theme.fieldBorder },
  number: {
    ...inputText,
    height: SMALLEST_TARGET,
    padding: 0,
    fontWeight: '600',
    textAlign: 'center',
    color: theme.text,
  },
}));
