import { randomUUID } from 'node:crypto';
import type { acceptPdfCall } from '../../../domain/templates/contracts';
import type { Handler } from '../common/feature';
import { readUpload } from '../files/upload';
import { inspectBackground } from '../pdf/inspectBackground';
import { storeAsset, UNTIL_USED } from './assets';

export const acceptPdf: Handler<typeof acceptPdfCall> = async (call, input) => {
  const { file, bytes } = await readUpload(call, input.fileId);
  const pages = await inspectBackground(bytes);
  const named = { ...UNTIL_USED, name: file.name };
  const fileId = await storeAsset(
    call,
    { ...named, contentType: 'application/pdf', checkedAs: 'pdf' },
    bytes,
  );

  return Promise.all(
    pages.map(async ({ width, height, trim, bleed, preview }, pageIndex) => {
      const id = randomUUID();
      const background = {
        kind: 'pdf',
        fileId,
        pageIndex,
        previewFileId: id,
        width,
        height,
      } as const;
      const picture = { ...named, id, contentType: 'image/jpeg', background };
      await storeAsset(call, { ...picture, checkedAs: 'preview' }, preview);
      return { background, trim, bleed };
    }),
  );
};
