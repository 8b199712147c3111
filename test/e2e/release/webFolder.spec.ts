import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { LOOPBACK } from '../../../dev/addresses';
import { ROOT } from '../../../dev/stack/settings';
import { isTooling } from '../../support/isTooling';

const CONNECTION_CHECK = 'https://firestore.googleapis.com/';

/** Builds as `npm run build:web` does, as if firebase.app.json held `settings`. */
async function buildInto(outDir: string, settings: object): Promise<string[]> {
  const { build } = await import('vite');
  const load = (file: string) =>
    file.endsWith('/firebase.app.json') ? JSON.stringify(settings) : null;
  const { output }: any = await build({
    configFile: path.join(ROOT, 'web/vite.config.mts'),
    logLevel: 'error',
    plugins: [{ name: 'settings', enforce: 'pre', load }],
    build: { outDir },
  });
  return output.flatMap(chunk => chunk.moduleIds ?? []);
}

const test = base.extend<{
  settings: object;
  site: { address: string; sources: string[]; outsideRequests: string[] };
}>({
  settings: [{ apiKey: '', projectId: '' }, { option: true }],

  /** The production web folder, served from outside the checkout and cut off from the network. */
  async site({ settings, context }, use) {
    const root = mkdtempSync(path.join(tmpdir(), 'cropmark-'));
    const sources = await buildInto(path.join(root, 'dist'), settings);
    const { preview } = await import('vite');
    const server = await preview({ configFile: false, root, preview: { host: LOOPBACK, port: 0 } });
    const [address] = server.resolvedUrls!.local;

    const outsideRequests: string[] = [];
    await context.route(
      url => !url.href.startsWith(address),
      route => {
        outsideRequests.push(route.request().url());
        return route.abort();
      },
    );
    await use({ address, sources, outsideRequests });
    await server.close();
    rmSync(root, { recursive: true });
  },
});

test('@release a build without settings says what to fill in', async ({ page, site }) => {
  await page.goto(site.address);
  await expect(page.getByRole('alert')).toContainText('Fill in firebase.app.json and rebuild');
});

test.describe('with settings', () => {
  test.use({ settings: { apiKey: 'made-up', projectId: 'demo-made-up' } });

  test('@release the web folder holds no tooling, and runs by itself', async ({ page, site }) => {
    expect(site.sources).toContain(path.join(ROOT, 'web/main.ts'));
    expect(site.sources.filter(isTooling)).toEqual([]);

    const errors: unknown[] = [];
    page.on('pageerror', error => errors.push(error));
    await page.goto(`${site.address}orders/any-order`);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(errors).toEqual([]);
    expect(site.outsideRequests.filter(url => url !== CONNECTION_CHECK)).toEqual([]);
  });
});
