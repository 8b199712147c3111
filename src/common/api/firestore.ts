import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  initializeFirestore,
  onSnapshot,
  type CollectionReference,
  type Firestore,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import once from 'lodash/once';
import { appServices } from '../../services/appServices';
import { checkConnection, heardFromServer, onReconnect } from './connection';
import type { Source } from './source';

const database = once((): Firestore => {
  const { app, firestoreSettings } = appServices().firebase;
  const opened = initializeFirestore(app, firestoreSettings);
  // Left alone, Firestore waits up to a minute between attempts, and longer on a dead socket.
  onReconnect(() => void Promise.allSettled([disableNetwork(opened), enableNetwork(opened)]));
  return opened;
});

export function rootCollection<T>(path: string): CollectionReference<T> {
  return collection(database(), path) as CollectionReference<T>;
}

export function orgCollection<T>(orgId: string, path: string): CollectionReference<T> {
  return rootCollection(`orgs/${orgId}/${path}`);
}

export const WITH_METADATA = { includeMetadataChanges: true };

/**
 * Offline, Firestore answers from its empty cache as if nothing existed, so only what the server
 * has confirmed is passed on. Either kind of answer also says something about the connection.
 */
export function isConfirmed({ metadata }: { metadata: SnapshotMetadata }): boolean {
  if (metadata.fromCache) checkConnection();
  else if (!metadata.hasPendingWrites) heardFromServer();
  return !metadata.fromCache;
}

export function watchDoc<T>(records: CollectionReference<T>, id: string): Source<T | null> {
  return (onData, onError) =>
    onSnapshot(
      doc(records, id),
      WITH_METADATA,
      snapshot => isConfirmed(snapshot) && onData(snapshot.data() ?? null),
      onError,
    );
}

export function watchList<T>(records: Query<T>): Source<T[]> {
  return (onData, onError) =>
    onSnapshot(
      records,
      WITH_METADATA,
      snapshot => isConfirmed(snapshot) && onData(snapshot.docs.map(each => each.data())),
      onError,
    );
}
