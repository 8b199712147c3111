import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bound } from '../../../common/hooks/useFields';
import { Column, Row, Tap, TextField } from '../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET } from '../../../theme';

export function Swatch({ colour }: { colour: string }): ReactElement {
  return <View style={[useStyles().swatch, { backgroundColor: colour }]} />;
}

interface Props extends Bound<string> {
  label: string;
  /** The colour in effect, which differs from what is typed until that is a whole colour. */
  shown: string;
  /** Hex colours by name, for someone without a brand guide to hand. */
  suggestions: Record<string, string>;
}

export function BrandColourField({ shown, suggestions, ...field }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <TextField
        {...field}
        autoCapitalize="none"
        autoCorrect={false}
        before={<Swatch colour={shown} />}
      />
      <Row role="radiogroup" aria-label={`${field.label} suggestions`} gap="none" wrap>
        {Object.entries(suggestions).map(([name, colour]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === shown}
            onPress={() => field.onChange(colour)}
            style={[styles.target, colour === shown && styles.chosen]}
          >
            <Swatch colour={colour} />
          </Tap>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  target: {
    width: SMALLEST_TARGET,
    height: SMALLEST_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  chosen: { borderWidth: 2, borderColor: theme.text },
  swatch: {
    width: 30,
    height: 30,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
  },
}));
