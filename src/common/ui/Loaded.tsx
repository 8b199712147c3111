import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline } from '../api/connection';
import { failureOf, type Retriable } from '../api/failureOf';
import { useElapsed } from '../hooks/useElapsed';
import { COPY_READ_MS } from '../offline/queryCopy';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { NoAccess, StateMessage } from './StateMessage';

export interface Loadable<T> extends Retriable {
  data: T | undefined;
}

/** One loadable that is ready when all of the named ones are. */
export function together<Data extends object>(parts: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const named = Object.entries<Loadable<unknown>>(parts);
  const ready = named.every(([, part]) => part.data !== undefined);
  return {
    data: ready
      ? (Object.fromEntries(named.map(([name, { data }]) => [name, data])) as Data)
      : undefined,
    ...failureOf(named.map(([, part]) => part)),
  };
}

interface Props<T> {
  /** Null data is a record that does not exist. */
  from: Loadable<T>;
  skeleton: SkeletonShape;
  children: (data: NonNullable<T>) => ReactNode;
}

function NotOnDevice({ skeleton }: { skeleton: SkeletonShape }): ReactNode {
  if (!useElapsed(COPY_READ_MS)) return <Skeleton {...skeleton} />;
  const advice = 'It will load when you are connected again.';
  return <StateMessage icon={WifiOff} mood="neutral" title="Not on this device" advice={advice} />;
}

/** Shows its children once there is data, and until then says why there is none. */
export function Loaded<T>({
  from: { data, error, refetch },
  skeleton,
  children,
}: Props<T>): ReactNode {
  const online = useOnline();
  if (error?.code === 'noAccess') return <NoAccess />;
  if (data === null) {
    const advice = 'It may have been removed, or the link may be wrong.';
    return <StateMessage icon={SearchX} mood="neutral" title="Not found" advice={advice} />;
  }
  if (data !== undefined) return children(data);
  if (!online) return <NotOnDevice skeleton={skeleton} />;
  if (!error) return <Skeleton {...skeleton} />;
  return (
    <StateMessage
      icon={CircleAlert}
      mood="danger"
      title="This did not load"
      advice={error.message}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
