import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Connections } from '../../src/services/appServices';
import { connectFirebase } from '../../src/services/firebase';
import { functionsUrl, localUrl, PROJECT_ID, type Ports } from '../addresses';
import { fakeTokeniser } from '../payments/fakeTokeniser';

export function localConnections(
  host: string,
  ports: Ports,
  persistence: Persistence,
): Connections {
  const firebase = connectFirebase({ apiKey: 'local', projectId: PROJECT_ID }, persistence);
  connectAuthEmulator(firebase.auth, localUrl(ports.auth, host), { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return {
    cardTokeniser: fakeTokeniser,
    firebase: {
      ...firebase,
      firestoreSettings: { host: `${host}:${ports.firestore}`, ssl: false },
      filesUrl: `${functionsUrl(ports, host)}/files`,
    },
  };
}
