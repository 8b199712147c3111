import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK, type Ports } from '../addresses';
import { ROOT } from './settings';

const DEV_ENTRY_FOLDER = path.join(ROOT, 'dev/web');

/** The product's page loads the `main.ts` beside it, which here is the dev entry. */
function copyPage() {
  copyFileSync(path.join(ROOT, 'web/index.html'), path.join(DEV_ENTRY_FOLDER, 'index.html'));
}

function viteSettings(ports: Ports, outDir?: string) {
  const address = { host: LOOPBACK, port: ports.app, strictPort: true };
  return {
    configFile: path.join(ROOT, 'web/vite.config.mts'),
    root: DEV_ENTRY_FOLDER,
    logLevel: 'error' as const,
    server: address,
    preview: address,
    build: { outDir },
  };
}

export async function serveWithReload(ports: Ports) {
  const { createServer } = await import('vite');
  copyPage();
  const server = await createServer(viteSettings(ports));
  await server.listen();
  return () => server.close();
}

export async function serveProductionBuild(ports: Ports, folder: string) {
  const { build, preview } = await import('vite');
  copyPage();
  const settings = viteSettings(ports, path.join(folder, 'web'));
  await build(settings);
  const server = await preview(settings);
  return () => server.close();
}
