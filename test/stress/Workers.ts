import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export interface Reply {
  result?: unknown;
  refusal?: string;
  /** No definite answer. `expected` is false for what a client would see as an internal error. */
  failure?: string;
  expected?: boolean;
}

interface Worker {
  child: ChildProcess;
  waiting: Map<number, (reply: Reply) => void>;
}

/** The real server in several processes, any of which can be killed in the middle of its work. */
export class Workers {
  readonly weather = { gatewayDown: false, clockAhead: 0 };
  private readonly workers: Worker[];
  private sent = 0;

  constructor(
    count: number,
    private readonly args: string[],
  ) {
    this.workers = Array.from({ length: count }, () => this.start());
  }

  private start(): Worker {
    const child = fork(path.join(__dirname, 'worker.ts'), this.args, {
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const waiting: Worker['waiting'] = new Map();
    child.on('message', ({ id, ...reply }: any) => {
      waiting.get(id)?.(reply);
      waiting.delete(id);
    });
    child.on('exit', () =>
      waiting.forEach(answer => answer({ failure: 'The worker died', expected: child.killed })),
    );
    return { child, waiting };
  }

  send(method: 'answer' | 'react' | 'takeTurn', ...args: unknown[]) {
    const id = this.sent++;
    const { child, waiting } = this.workers[id % this.workers.length];
    return new Promise<Reply>(resolve => {
      waiting.set(id, resolve);
      child.send({ id, method, args, ...this.weather });
    });
  }

  /** Gives how many requests it was serving. */
  killOne() {
    const { child, waiting } = this.workers.shift()!;
    this.workers.push(this.start());
    child.kill('SIGKILL');
    return waiting.size;
  }

  stop() {
    for (const { child } of this.workers) child.kill();
  }
}
