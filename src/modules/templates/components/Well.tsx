import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded, Scroller, type Loadable } from '../../../common/ui';
import { corner, makeStyles } from '../../../theme';

interface Props<T> {
  from: Loadable<T>;
  children: (data: NonNullable<T>) => ReactNode;
}

/** The grey ground that artwork lies on. Until that has loaded, all of it goes to saying why. */
export function Well<T>({ from, children }: Props<T>): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const content = (
    <Loaded from={from} skeleton={{ rows: 1, height }}>
      {children}
    </Loaded>
  );
  return (
    <View style={styles.well} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {from.data ? (
        content
      ) : (
        <Scroller style={styles.fill} contentContainerStyle={styles.message}>
          {content}
        </Scroller>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  well: { flex: 1, overflow: 'hidden', borderRadius: corner.lg, backgroundColor: theme.well },
  fill: { flex: 1 },
  message: { flexGrow: 1 },
}));
