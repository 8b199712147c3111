import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, corner, makeStyles, space } from '../../../theme';
import { Column, Row } from '../layout';
import { Txt } from '../Txt';

export interface FieldProps {
  label: string;
  /** Stands opposite the label: "Optional", "20 / 32". */
  aside?: string;
  hint?: string;
  error?: string;
  /** Shares a wrapping row with other fields. */
  grow?: boolean;
}

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Txt kind="small" ink="danger" role="alert">
      {message}
    </Txt>
  );
}

export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, aside, hint, error, grow, children } = props;
  const styles = useStyles();
  return (
    <Column gap="xs" style={grow && styles.grow}>
      <Row>
        <Txt kind="label" grow>
          {label}
        </Txt>
        {aside ? <Txt kind="small">{aside}</Txt> : null}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Txt kind="small">{hint}</Txt> : null}
    </Column>
  );
}

/** The box that every control in a field is drawn in. */
export function useFieldFrame(state: {
  error?: string;
  focused?: boolean;
  readOnly?: boolean;
}): ViewStyle {
  const styles = useStyles();
  return StyleSheet.flatten<ViewStyle>([
    styles.frame,
    state.readOnly && styles.readOnly,
    state.focused && styles.focused,
    Boolean(state.error) && styles.invalid,
  ]);
}

const useStyles = makeStyles(theme => ({
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
    backgroundColor: theme.card,
  },
  readOnly: { borderColor: theme.border, backgroundColor: theme.well },
  focused: { borderColor: theme.brandText, boxShadow: `inset 0 0 0 1px ${theme.brandText}` },
  invalid: { borderColor: theme.danger },
}));
