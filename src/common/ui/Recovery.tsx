import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { StateMessage } from './StateMessage';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  // A browser remembers a script that failed to load until the page is reloaded.
  const onPress = Platform.OS === 'web' ? () => location.reload() : resetErrorBoundary;
  return (
    <StateMessage
      icon={CircleAlert}
      mood="danger"
      title="Something went wrong"
      advice={error instanceof Error ? error.message : 'Your cart and orders are safe.'}
      action={{ label: 'Try again', onPress }}
    />
  );
}

/** Shows a way back in place of whatever crashed inside it. */
export function Recovery({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
