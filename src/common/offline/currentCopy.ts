import noop from 'lodash/noop';
import { create } from 'zustand';
import type { Instant } from '../../../domain/records';
import { MINUTE } from '../../../domain/time/durations';
import { appServices } from '../../services/appServices';
import { DeviceCopy } from './DeviceCopy';

const CONFIRMED_AT = 'confirmedAt';

const useAge = create<{ confirmedAt: Instant | null }>(() => ({ confirmedAt: null }));

let current: DeviceCopy | null = null;

/** The signed-in user's copy. Take it before awaiting, so that a late answer reaches nobody else. */
export function currentCopy(): DeviceCopy | null {
  return current;
}

export function openCopy(userId: string): void {
  if (current?.userId === userId) return;
  current = new DeviceCopy(appServices().storage, userId);
  void current.read(CONFIRMED_AT).then(text => {
    if (text) useAge.setState(({ confirmedAt }) => ({ confirmedAt: confirmedAt ?? Number(text) }));
  });
}

export async function wipeDevice(): Promise<void> {
  const closing = current?.close();
  current = null;
  useAge.setState({ confirmedAt: null });
  await closing;
  const { storage, files } = appServices();
  await Promise.all([storage.clear().catch(noop), files.wipeTemporaryFiles().catch(noop)]);
}

export function noteConfirmation(): void {
  const confirmedAt = Math.floor(Date.now() / MINUTE) * MINUTE;
  if (!current || useAge.getState().confirmedAt === confirmedAt) return;
  useAge.setState({ confirmedAt });
  current.write(CONFIRMED_AT, () => String(confirmedAt));
}

/** The minute in which the server last confirmed anything. */
export function useConfirmedAt(): Instant | null {
  return useAge(age => age.confirmedAt);
}
