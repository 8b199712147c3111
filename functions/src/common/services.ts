import { setTimeout } from 'node:timers/promises';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Instant } from '../../../domain/records';
import type { PaymentGateway } from './gateway';
import type { Mailer } from './mailer';

export interface Clock {
  now: () => Instant;
  wait: (milliseconds: number) => Promise<void>;
}

/** What an entry point hands in. */
export interface ServerServices {
  db: Firestore;
  auth: Auth;
  /** Links in emails start with this. */
  appUrl: string;
  clock: Clock;
  mailer: Mailer;
  /** Without one, Card is not offered. */
  gateway?: PaymentGateway;
}

export const systemClock: Clock = { now: Date.now, wait: setTimeout };

export function firebaseServices(app: App): Pick<ServerServices, 'db' | 'auth'> {
  return { db: getFirestore(app), auth: getAuth(app) };
}
