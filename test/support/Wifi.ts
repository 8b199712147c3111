import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { LOOPBACK, localUrl } from '../../dev/addresses';
import { ports } from './ports';

const STACK = [ports.app, ports.auth, ports.firestore, ports.functions].map(port => localUrl(port));

/**
 * A proxy between one browser and the local stack. Unlike a browser's offline switch, it also cuts
 * the service worker's requests and the streams that are already open.
 */
export class Wifi {
  /** The paths of the functions that have been called. */
  readonly calls: string[] = [];
  /** Is shown whatever the stack sends. */
  onData: (url: URL, chunk: Buffer) => void = () => {};
  /** A call to this path is the last thing to get through. */
  dropsReplyTo: RegExp | null = null;
  /** Changes to the files served, by path. */
  readonly rewrites = new Map<string, (body: string) => string>();
  private state: 'up' | 'down' | 'leadsNowhere' = 'up';
  private readonly server = createServer((asked, reply) => this.relay(asked, reply));

  async start() {
    await once(this.server.listen(0, LOOPBACK), 'listening');
    return this;
  }

  get address() {
    return localUrl((this.server.address() as AddressInfo).port);
  }

  set(state: Wifi['state']) {
    this.state = state;
    if (state !== 'leadsNowhere') this.server.closeAllConnections();
  }

  stop() {
    this.server.close();
    this.set('down');
  }

  private relay(asked: IncomingMessage, reply: ServerResponse) {
    const url = new URL(asked.url!, this.address);
    if (this.state === 'down' || !STACK.includes(url.origin)) return void reply.destroy();
    if (this.state === 'leadsNowhere') return;

    const isCall = asked.method === 'POST' && url.origin === localUrl(ports.functions);
    if (isCall) this.calls.push(url.pathname);
    const losesReply = isCall && this.dropsReplyTo?.test(url.pathname);
    if (losesReply) this.set('leadsNowhere');
    const rewrite = this.rewrites.get(url.pathname);
    const options = { method: asked.method, headers: rewrite ? {} : asked.headers, agent: false };
    const onward = request(url, options, async answer => {
      if (losesReply) return this.set('down');
      if (rewrite) {
        reply.writeHead(200, { 'Content-Type': answer.headers['content-type'] });
        return reply.end(rewrite(await text(answer)));
      }
      reply.writeHead(answer.statusCode!, answer.headers);
      answer.on('data', chunk => this.state === 'up' && reply.write(chunk));
      answer.on('data', chunk => this.onData(url, chunk));
      answer.on('end', () => this.state === 'up' && reply.end());
    });
    onward.on('error', () => reply.destroy());
    reply.on('close', () => onward.destroy());
    asked.pipe(onward);
  }
}
