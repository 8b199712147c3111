import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import { useLayout } from '../hooks/useLayout';
import { Column, Row } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  before?: ReactNode;
  after?: ReactNode;
  /** Buttons at the end of the row, or on a phone under its words. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

/** One ruled line of a list inside a panel. */
export function ListRow({
  title,
  subtitle,
  before,
  after,
  actions,
  children,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { narrow } = useLayout();
  const buttons = Boolean(actions) && (
    <Row gap="sm" wrap={narrow} style={narrow && styles.below}>
      {actions}
    </Row>
  );
  const content = (
    <>
      {before}
      <Column gap="none" grow>
        <Txt kind="strong" numberOfLines={2}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt kind="small" numberOfLines={2}>
            {subtitle}
          </Txt>
        ) : null}
        {children}
        {narrow && buttons}
      </Column>
      {after}
      {!narrow && buttons}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  );
}

const useStyles = makeStyles(theme => ({
  below: { marginTop: space.sm },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
