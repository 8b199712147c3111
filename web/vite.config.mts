import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { preloadWhenInstalled } from './preloadWhenInstalled.mts';

// Libraries ship browser versions as `.web.js`. The app has none: its entries hand services in.
const extensions = ['.web.mjs', '.web.js', '.web.jsx', '.web.ts', '.web.tsx'].flatMap(web => [
  web,
  web.replace('.web', ''),
]);
const resolve = { extensions: [...extensions, '.json'] };

// A start fetches these five scripts, which a browser parses side by side. Left to itself, the
// bundler cuts them into eighteen.
const tags = ['$initial' as const];
const groups = [
  { name: 'react', tags, test: /node_modules.react-(dom|native-web)/ },
  { name: 'controls', tags, test: /node_modules.(@gluestack|@react-navigation)/ },
  { name: 'start', tags },
  { name: 'dates', test: /node_modules.moment/ },
  { name: 'members', test: /(MemberArea|CatalogScreen)\.tsx/ },
];

const installable = () =>
  VitePWA({
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Cropmark',
      short_name: 'Cropmark',
      description: 'Order print and marketing materials',
      display: 'standalone',
      theme_color: '#f7f6f2',
      background_color: '#f7f6f2',
      icons: [
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    workbox: {
      // pdf.js has its worker in an `mjs` file and its image decoders in `wasm`.
      globPatterns: ['**/*.{html,css,js,mjs,wasm,woff2,png,svg}'],
      maximumFileSizeToCacheInBytes: 8_000_000,
      clientsClaim: true,
    },
  });

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: `${import.meta.dirname}/public`,
  cacheDir: `${import.meta.dirname}/../.cache/vite`,
  plugins: [react(), installable(), preloadWhenInstalled(['dates', 'members'])],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { ...resolve, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    include: ['pdfjs-dist/legacy/build/pdf.mjs'],
    extensions: ['.jsx'],
    rolldownOptions: { resolve },
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { output: { codeSplitting: { groups } } },
  },
}));
