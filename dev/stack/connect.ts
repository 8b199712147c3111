import { getApps, initializeApp } from 'firebase-admin/app';
import { PROJECT_ID, type Ports } from '../addresses';
import { localServices } from '../functions/localServices';
import { emulatorEnvironment } from './settings';

/** The server's services for this process, against running emulators. */
export function connectToEmulators(ports: Ports, projectId = PROJECT_ID) {
  Object.assign(process.env, emulatorEnvironment(ports));
  const app = getApps().find(({ name }) => name === projectId);
  return localServices(app ?? initializeApp({ projectId }, projectId), ports);
}
