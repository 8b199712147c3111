import path from 'node:path';
import type { Ports } from '../addresses';
import { startMailCatcher } from '../mail/mailCatcher';
import { writeEmulatorProject } from './emulatorProject';
import { startEmulators } from './emulators';
import { listen } from './listen';
import { checkPrerequisites } from './prerequisites';
import { ROOT } from './settings';
import { serveProductionBuild, serveWithReload } from './webApp';

interface StackOptions {
  ports: Ports;
  app: 'reloading' | 'built' | 'none';
  dataFolder?: string;
}

/** Runs `use` with the emulators, mail server and app up, and stops them however it ends. */
export async function withLocalStack<T>(
  { ports, app, dataFolder }: StackOptions,
  use: () => Promise<T>,
): Promise<T> {
  await checkPrerequisites(ports);
  // Not under .cache: the emulator does not reload code from a path with a dot-folder in it.
  const folder = path.join(ROOT, 'dist', `local-${ports.app}`);
  const stoppers: (() => unknown)[] = [];

  let stopping: Promise<unknown> | undefined;
  const stop = () => (stopping ??= Promise.allSettled(stoppers.map(async each => each())));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().then(() => process.exit(app === 'reloading' ? 0 : 130)));
  }

  const serveApp = async () => {
    if (app === 'reloading') stoppers.push(await serveWithReload(ports));
    if (app === 'built') stoppers.push(await serveProductionBuild(ports, folder));
  };

  try {
    stoppers.push(await listen(ports.deadEnd, (_, response) => response.writeHead(404).end()));
    stoppers.push(await startMailCatcher(ports, dataFolder && `${dataFolder}-mail.jsonl`));
    stoppers.push(await writeEmulatorProject(folder, ports, { watch: app === 'reloading' }));
    const emulators = startEmulators(folder, ports, dataFolder);
    stoppers.push(emulators.stop);
    await Promise.all([emulators.ready, serveApp()]);
    return await use();
  } finally {
    await stop();
  }
}
