import {
  collection,
  doc,
  initializeFirestore,
  onSnapshot,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import { appServices } from '../../services/appServices';
import type { Source } from './source';

export function rootCollection<T>(path: string): CollectionReference<T> {
  const { app, firestoreSettings } = appServices().firebase;
  // With the same settings, this returns the instance that it made the first time.
  return collection(initializeFirestore(app, firestoreSettings), path) as CollectionReference<T>;
}

export function orgCollection<T>(orgId: string, path: string): CollectionReference<T> {
  return rootCollection(`orgs/${orgId}/${path}`);
}

// Offline, Firestore answers from its empty cache as if nothing existed, so only what the server
// has confirmed is passed on.
const WITH_METADATA = { includeMetadataChanges: true };

export function watchDoc<T>(records: CollectionReference<T>, id: string): Source<T | null> {
  return (onData, onError) =>
    onSnapshot(
      doc(records, id),
      WITH_METADATA,
      snapshot => snapshot.metadata.fromCache || onData(snapshot.data() ?? null),
      onError,
    );
}

export function watchList<T>(records: Query<T>): Source<T[]> {
  return (onData, onError) =>
    onSnapshot(
      records,
      WITH_METADATA,
      snapshot => snapshot.metadata.fromCache || onData(snapshot.docs.map(each => each.data())),
      onError,
    );
}
