import type { ReactElement } from 'react';
import { SECOND } from '../../../../domain/time/durations';
import { useElapsed } from '../../../common/hooks/useElapsed';
import { useCartChanges } from '../hooks/useCartChanges';
import { useReadAhead } from '../hooks/useReadAhead';

/** The first screen has the device to itself for this long. */
const HEAD_START_MS = SECOND;

function ReadAhead(): null {
  useReadAhead();
  return null;
}

/** Draws nothing, so that its queries redraw no screen. */
export function BackgroundSync(): ReactElement | null {
  useCartChanges();
  return useElapsed(HEAD_START_MS) ? <ReadAhead /> : null;
}
