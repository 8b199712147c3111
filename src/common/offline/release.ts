import { create } from 'zustand';

/** `install` is set while a newer release of the browser build waits on this device. */
export const useRelease = create<{ install: (() => void) | null }>(() => ({ install: null }));
