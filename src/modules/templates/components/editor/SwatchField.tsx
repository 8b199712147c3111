import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import type { Swatch } from '../../../../../domain/templates/brandKit';
import { dotted } from '../../../../../domain/words';
import { Field, Row, Tap } from '../../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET, useTheme } from '../../../../theme';
import { SwatchDot } from '../SwatchDot';

interface Props {
  label: string;
  swatches: Swatch[];
  value: string | null;
  onChange: (swatchId: string) => void;
  /** Offers no colour at all. */
  onClear?: () => void;
}

const DOT = 32;

export function SwatchField({ label, swatches, value, onChange, onClear }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const chosen = swatches.find(swatch => swatch.id === value);
  const option = (id: string | null, name: string, onPress: () => void, face: ReactElement) => (
    <Tap
      key={id}
      role="radio"
      aria-label={name}
      aria-checked={id === value}
      onPress={onPress}
      style={[styles.ring, id === value && styles.chosen]}
    >
      {face}
    </Tap>
  );
  return (
    <Field label={label} aside={chosen ? dotted(chosen.name, chosen.spot) : 'None'}>
      <Row role="radiogroup" aria-label={label} gap="none" wrap>
        {onClear &&
          option(null, 'None', onClear, <Ban size={DOT} strokeWidth={1} color={theme.quiet} />)}
        {swatches.map(swatch =>
          option(
            swatch.id,
            swatch.name,
            () => onChange(swatch.id),
            <SwatchDot swatch={swatch} size={DOT} />,
          ),
        )}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(theme => ({
  ring: {
    width: SMALLEST_TARGET,
    height: SMALLEST_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.brandText },
}));
