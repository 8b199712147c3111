import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, SMALLEST_TARGET, space, useTheme } from '../../../theme';
import type { Bound } from '../../hooks/useFields';
import { Column } from '../layout';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { FieldError } from './Field';

interface Props extends Bound<boolean> {
  label: string;
}

/** A tick box. Its label is for screen readers; children show beside it. */
export function TickBox({
  label,
  value,
  onChange,
  children,
}: Props & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Check size={16} strokeWidth={3} color={theme.card} />}
      </View>
      {children}
    </Tap>
  );
}

export function CheckField({ hint, ...box }: Props & { hint?: string }): ReactElement {
  return (
    <Column gap="xs">
      <TickBox {...box}>
        <Column gap="none" grow>
          <Txt kind="strong">{box.label}</Txt>
          {hint ? <Txt kind="small">{hint}</Txt> : null}
        </Column>
      </TickBox>
      <FieldError message={box.error} />
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  target: {
    minHeight: SMALLEST_TARGET,
    minWidth: SMALLEST_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.ms,
    paddingVertical: space.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: theme.quiet,
  },
  ticked: { backgroundColor: theme.brandText, borderColor: theme.brandText },
}));
