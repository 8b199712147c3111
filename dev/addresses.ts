/** The `demo-` prefix keeps the Firebase tools from reaching any real project. */
export const PROJECT_ID = 'demo-cropmark';
export const LOOPBACK = '127.0.0.1';
export const DEV_PORT = 5100;

/** Every port of one local stack follows from the first. */
export function portsFrom(first: number) {
  return {
    app: first,
    inbox: first + 1,
    smtp: first + 2,
    auth: first + 3,
    firestore: first + 4,
    functions: first + 5,
    firestoreSocket: first + 6,
    hub: first + 7,
    logging: first + 8,
    eventarc: first + 9,
    tasks: first + 10,
    deadEnd: first + 11,
  };
}

export type Ports = ReturnType<typeof portsFrom>;

export const localUrl = (port: number, host = LOOPBACK) => `http://${host}:${port}`;

export const functionsUrl = (ports: Ports, host = LOOPBACK) =>
  `${localUrl(ports.functions, host)}/${PROJECT_ID}/us-central1`;
