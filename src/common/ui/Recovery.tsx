import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { makeStyles, space } from '../../theme';
import { Column } from './layout';
import { StateMessage } from './StateMessage';
import { Txt } from './Txt';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  // A browser remembers a script that failed to load until the page is reloaded.
  const onPress = Platform.OS === 'web' ? () => location.reload() : resetErrorBoundary;
  return (
    <Column role="alert" gap="none" grow style={useStyles().page}>
      <StateMessage
        icon={CircleAlert}
        mood="danger"
        title="Something went wrong"
        advice="Your cart and orders are safe. If this keeps happening, pass the details below to an administrator."
        action={{ label: 'Try again', onPress }}
      />
      <Txt kind="small" centred selectable>
        {error instanceof Error ? error.message : String(error)}
      </Txt>
    </Column>
  );
}

/** Shows a way back in place of whatever crashed inside it. */
export function Recovery({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

const useStyles = makeStyles(theme => ({
  page: { padding: space.md, paddingBottom: space.xxl, backgroundColor: theme.page },
}));
