import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship browser versions as `.web.js`. The app has none: its entries hand services in.
const extensions = ['.web.mjs', '.web.js', '.web.jsx', '.web.ts', '.web.tsx'].flatMap(web => [
  web,
  web.replace('.web', ''),
]);
const resolve = { extensions: [...extensions, '.json'] };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: `${import.meta.dirname}/public`,
  cacheDir: `${import.meta.dirname}/../.cache/vite`,
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { ...resolve, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    include: ['pdfjs-dist/legacy/build/pdf.mjs'],
    extensions: ['.jsx'],
    rolldownOptions: { resolve },
  },
  build: { outDir: '../dist/web', emptyOutDir: true, reportCompressedSize: false },
}));
