import { initializeApp } from 'firebase-admin/app';
import { Refusal } from '../../../domain/calls/refusal';
import { firebaseServices, systemClock, type ServerServices } from '../common/services';

/** The services of the project that Firebase's standard environment variables name. */
export function operatorServices(): ServerServices {
  const { env } = process;
  const projectId = env.GCLOUD_PROJECT || env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Refusal('invalid', 'Set GCLOUD_PROJECT to the Firebase project’s id');
  return {
    ...firebaseServices(initializeApp({ projectId })),
    clock: systemClock,
    // A command only queues email. The project's own functions send it, with their settings.
    appUrl: '',
    mailer: { send: () => Promise.reject(new Error('Operator commands send no email')) },
  };
}

/** Prints what a command reports, or why it failed: a refusal needs no stack trace. */
export function runCommand(command: () => Promise<string>): void {
  command().then(console.log, (error: unknown) => {
    console.error(error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  });
}
