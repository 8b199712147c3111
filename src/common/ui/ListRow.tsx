import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import { Column } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  before?: ReactNode;
  after?: ReactNode;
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
  children,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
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
      </Column>
      {after}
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
