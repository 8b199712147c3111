import type { Plugin } from 'vite';

/**
 * Has the page parse these chunks beside the first script, rather than after it has run. That is
 * only once the app is installed, when they come from the device and hold up no download.
 */
export function preloadWhenInstalled(chunkNames: string[]): Plugin {
  return {
    name: 'preload-when-installed',
    apply: 'build',
    transformIndexHtml(_page, { bundle = {} }) {
      const addresses = Object.values(bundle)
        .filter(file => file.type === 'chunk' && chunkNames.includes(file.name))
        .map(({ fileName }) => `/${fileName}`);
      const children = `if (navigator.serviceWorker?.controller) for (const href of ${JSON.stringify(addresses)})
        document.head.append(Object.assign(document.createElement('link'), { rel: 'modulepreload', href }));`;
      // Any later, it would wait for the style sheet.
      return [{ tag: 'script', children, injectTo: 'head-prepend' }];
    },
  };
}
