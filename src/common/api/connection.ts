import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { SECOND } from '../../../domain/time/durations';
import { appServices } from '../../services/appServices';
import { noteConfirmation } from '../offline/currentCopy';

const PATIENCE_MS = 8 * SECOND;
const RECHECK_MS = { online: 20 * SECOND, offline: 2 * SECOND };

const useConnection = create(() => ({ online: true }));

let watching = false;
/** The server has answered on this connection, so its silence means that nothing has changed. */
let listening = false;
let checking: AbortController | null = null;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

export function useOnline(): boolean {
  return useConnection(state => state.online);
}

export function isOnline(): boolean {
  return useConnection.getState().online;
}

export function onReconnect(act: () => void): () => void {
  return useConnection.subscribe(({ online }, before) => online && !before.online && act());
}

function stopChecking(): void {
  clearTimeout(nextCheck);
  checking = null;
}

function conclude(online: boolean): void {
  if (!watching) return;
  stopChecking();
  nextCheck = setTimeout(checkConnection, RECHECK_MS[online ? 'online' : 'offline']);
  listening &&= online;
  if (listening) noteConfirmation();
  useConnection.setState({ online });
}

/** Data has just arrived, so a check that is queued behind it proves nothing. */
export function heardFromServer(): void {
  listening = isOnline();
  if (listening) conclude(true);
}

/**
 * Asks the project's Firestore host for its front page, which reads no document. Any answer will
 * do: a Wi-Fi sign-in page cannot give one over HTTPS.
 */
export function checkConnection(): void {
  if (!watching || checking || AppState.currentState === 'background') return;
  const { host = 'firestore.googleapis.com', ssl = true } =
    appServices().firebase.firestoreSettings;
  const check = (checking = new AbortController());
  const timer = setTimeout(() => check.abort(), PATIENCE_MS);
  const finish = (online: boolean): void => {
    clearTimeout(timer);
    if (checking === check) conclude(online);
  };
  const options = { mode: 'no-cors', cache: 'no-store', signal: check.signal } as const;
  fetch(`${ssl ? 'https' : 'http'}://${host}/`, options).then(
    () => finish(true),
    () => finish(false),
  );
}

/** Online means that the server answers, not that the device has joined a network. */
export function watchConnection(): () => void {
  watching = true;
  // NetInfo would otherwise ask a server of Google's whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? conclude(false) : checkConnection(),
  );
  const foreground = AppState.addEventListener('change', checkConnection);
  checkConnection();
  return () => {
    watching = false;
    checking?.abort();
    stopChecking();
    stopNetInfo();
    foreground.remove();
  };
}
