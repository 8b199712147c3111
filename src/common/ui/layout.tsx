import mapValues from 'lodash/mapValues';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, makeStyles, space, type Space } from '../../theme';
import { Txt } from './Txt';

interface BoxProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the spare room in its parent. */
  grow?: boolean;
}

const GAPS = StyleSheet.create(mapValues(space, gap => ({ rowGap: gap, columnGap: gap })));
const GROW = { flex: 1, minWidth: 0 } as const;
// Inside another row it would grow as wide as its content, and never wrap.
const WRAP = { flexWrap: 'wrap', maxWidth: '100%' } as const;

export function Column({ gap = 'md', grow, style, ...view }: BoxProps): ReactElement {
  return <View {...view} style={[gap !== 'none' && GAPS[gap], grow && GROW, style]} />;
}

interface RowProps extends BoxProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch' | 'baseline';
  wrap?: boolean;
}

export function Row({ gap = 'ms', align = 'center', wrap, style, ...box }: RowProps): ReactElement {
  return (
    <Column
      {...box}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: align }, wrap && WRAP, style]}
    />
  );
}

interface PanelProps extends BoxProps {
  title?: string;
  /** In the page's colour, for a panel inside another. */
  inset?: boolean;
}

export function Panel({
  title,
  inset,
  style,
  children,
  gap = 'ms',
  ...box
}: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <Column {...box} gap={gap} style={[styles.panel, inset && styles.inset, style]}>
      {title !== undefined && (
        <Txt kind="heading" role="heading" aria-level={2}>
          {title}
        </Txt>
      )}
      {children}
    </Column>
  );
}

/** A name with a figure or pill opposite it, or under it where the name would be squeezed. */
export function NameLine({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={styles.nameLine}>
      <Txt kind="strong" style={styles.name}>
        {name}
      </Txt>
      <View style={styles.opposite}>{children}</View>
    </Row>
  );
}

/** A value under its label. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Txt kind="small">{label}</Txt>
      <Txt kind={value ? 'strong' : 'body'} ink={value ? 'text' : 'quiet'} selectable>
        {value || 'Left empty'}
      </Txt>
    </View>
  );
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = makeStyles(theme => ({
  panel: {
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  inset: { backgroundColor: theme.page },
  nameLine: { rowGap: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  opposite: { maxWidth: '100%' },
  rule: { height: 1, backgroundColor: theme.border },
}));
