import type { FileServices } from '../../files';
import { chooseFiles } from './chooseFiles';
import { download } from './download';
import { PdfViewer } from './PdfViewer';

export const webFiles: FileServices = {
  pickImages: options => chooseFiles('image', options?.multiple),
  pickDocument: async kind => (await chooseFiles(kind))[0] ?? null,
  shareFile: file => Promise.resolve(download(file)),
  PdfViewer,
  // A browser holds these files in memory alone.
  wipeTemporaryFiles: () => Promise.resolve(),
};
