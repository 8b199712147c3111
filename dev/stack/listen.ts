import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { LOOPBACK } from '../addresses';

/** Serves on the loopback address, and returns the way to stop. */
export async function listen(port: number, respond: RequestListener) {
  const server = createServer(respond).listen(port, LOOPBACK);
  await once(server, 'listening');
  return () => {
    server.close();
    server.closeAllConnections();
  };
}
