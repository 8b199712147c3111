import path from 'node:path';
import { LOOPBACK, type Ports } from '../addresses';
import { ROOT } from './settings';

/** The product's own bundler settings, with the dev entry's page in place of the product's. */
function viteSettings(ports: Ports, outDir?: string) {
  const address = { host: LOOPBACK, port: ports.app, strictPort: true };
  return {
    configFile: path.join(ROOT, 'web/vite.config.mts'),
    root: path.join(ROOT, 'dev/web'),
    logLevel: 'error' as const,
    server: address,
    preview: address,
    build: { outDir },
  };
}

export async function serveWithReload(ports: Ports) {
  const { createServer } = await import('vite');
  const server = await createServer(viteSettings(ports));
  await server.listen();
  return () => server.close();
}

export async function serveProductionBuild(ports: Ports, folder: string) {
  const { build, preview } = await import('vite');
  const settings = viteSettings(ports, path.join(folder, 'web'));
  await build(settings);
  const server = await preview(settings);
  return () => server.close();
}
