import path from 'node:path';
import { LOOPBACK, portsFrom, PROJECT_ID, type Ports } from '../addresses';

export const ROOT = path.resolve(__dirname, '../..');

/** A problem that the person at the terminal can fix, printed without a stack trace. */
export class SetupProblem extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? `\n${error.message}\n` : error);
  process.exit(1);
}

export function configuredPorts(fallback: number): Ports {
  const first = Number(process.env.CROPMARK_PORT ?? fallback);
  if (!Number.isInteger(first) || first < 1024 || first > 65_000) {
    throw new SetupProblem('CROPMARK_PORT must be a whole number from 1024 to 65000.');
  }
  return portsFrom(first);
}

/** Points the Admin SDK at the emulators, and away from Google's metadata server. */
export function emulatorEnvironment(ports: Ports) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK}:${ports.deadEnd}`,
  };
}
