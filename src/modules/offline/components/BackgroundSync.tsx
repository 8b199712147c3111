import { lazy, Suspense, type ReactElement } from 'react';
import { SECOND } from '../../../../domain/time/durations';
import { useElapsed } from '../../../common/hooks/useElapsed';
import { useMembership } from '../../../stores/membership';
import { useCartChanges } from '../hooks/useCartChanges';

/** The first screen has the device to itself for this long. */
const HEAD_START_MS = SECOND;

// Without its code there is no connection to read ahead on, and the screens must stay up.
const ReadAhead = lazy(() =>
  import('./ReadAhead').then(
    code => ({ default: code.ReadAhead }),
    () => ({ default: () => null }),
  ),
);

/** Draws nothing, so that its queries redraw no screen. */
export function BackgroundSync(): ReactElement | null {
  const { role, departmentId } = useMembership().user;
  useCartChanges();
  // A change of either empties the copy, so it is filled again.
  return useElapsed(HEAD_START_MS) ? (
    <Suspense>
      <ReadAhead key={`${role} ${departmentId}`} />
    </Suspense>
  ) : null;
}
