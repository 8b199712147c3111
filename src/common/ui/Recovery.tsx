import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { queryCache } from '../api/queryCache';
import { Column } from './layout';
import { StateMessage } from './StateMessage';
import { Txt } from './Txt';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const tryAgain = (): void => {
    // A browser remembers a script that failed to load until the page is reloaded.
    if (Platform.OS === 'web') return location.reload();
    // Old data would crash the screen again before it could ask for new.
    queryCache.removeQueries({ type: 'inactive', stale: true });
    resetErrorBoundary();
  };
  return (
    <Column role="alert" gap="none" style={styles.crashed}>
      <StateMessage
        icon={CircleAlert}
        mood="danger"
        title="Something went wrong"
        advice="Your cart and orders are safe. If this keeps happening, pass the details below to an administrator."
        action={{ label: 'Try again', onPress: tryAgain }}
      />
      <Txt kind="small" centred selectable>
        {error instanceof Error ? error.message : String(error)}
      </Txt>
    </Column>
  );
}

interface Props {
  /** Puts the message in a page, which has a way out. */
  frame?: (message: ReactElement) => ReactElement;
  /** What the children show. When it changes, they get another try. */
  subject?: unknown;
  children: ReactNode;
}

/** Shows a way back in place of whatever crashed inside it. */
export function Recovery({ frame = message => message, subject, children }: Props): ReactElement {
  return (
    <ErrorBoundary fallbackRender={crash => frame(<Crashed {...crash} />)} resetKeys={[subject]}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  crashed: { flexGrow: 1, padding: space.md, paddingBottom: space.xxl },
});
