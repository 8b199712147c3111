import { createElement, lazy, Suspense } from 'react';
import type { FileServices } from '../../files';

const Viewer = lazy(async () => ({ default: (await import('./PdfViewer')).PdfViewer }));

/** Each part starts its native module on first use, which keeps them all out of start-up. */
export const nativeFiles: FileServices = {
  pickImages: async options => (await import('./pickImages')).pickImages(options),
  pickDocument: async kind => (await import('./pickDocument')).pickDocument(kind),
  shareFile: async file => (await import('./shareFile')).shareFile(file),
  PdfViewer: props => createElement(Suspense, null, createElement(Viewer, props)),
  wipeTemporaryFiles: async () => (await import('./temporaryFiles')).wipeTemporaryFiles(),
};
