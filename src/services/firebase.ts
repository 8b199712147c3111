import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseServices {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** Firestore is opened after sign-in, so that the first screen loads without it. */
  firestoreSettings: FirestoreSettings;
  /** The address of the `files` function. */
  filesUrl: string;
}

export function connectFirebase(
  settings: { apiKey: string; projectId: string },
  persistence: Persistence,
): FirebaseServices {
  if (!settings.apiKey || !settings.projectId) {
    throw new Error('This build has no Firebase project. Fill in firebase.app.json and rebuild.');
  }
  const app = initializeApp(settings);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  const filesUrl = `https://${functions.region}-${settings.projectId}.cloudfunctions.net/files`;
  return { app, auth, functions, firestoreSettings: {}, filesUrl };
}
