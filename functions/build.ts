import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { dependencies } from './package.json';

/** Bundles `domain` and `artwork` in, and leaves out what the deployed folder installs. */
export function bundleOptions(entry: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}

if (require.main === module) {
  const here = (file: string) => path.join(__dirname, file);
  build(bundleOptions(here('src/index.ts'), here('lib/index.js'))).catch(() => process.exit(1));
}
