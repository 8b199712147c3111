import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../domain/calls/refusal';
import { thumbnailOf } from '../../../domain/files/storedFile';
import { LONGEST_IMAGE_SIDE } from '../../../domain/templates/printBudget';
import type { ImageAsset } from '../../../domain/templates/stored';
import type { OrgContext } from '../common/work';
import { decodeImage } from '../files/decodeImage';
import type { NewFile } from '../files/fileStore';
import { storeAsset } from './assets';

const SCREEN_SIDE = 1_400;
const MB = 2 ** 20;
/** Leaves room for the rest of the artwork in one print file. */
const LARGEST_PRINT_COPY = 20 * MB;
/** Flat artwork packs into far less without loss. Above this it is a photograph. */
const LARGEST_LOSSLESS = 3 * MB;
const LOSSY_SIGNATURE = /^(\xff\xd8|.{4}ftyp)/s;

/** Checks an uploaded picture, and stores an upright copy for print and a small one for screens. */
export async function storePrintImage(
  context: OrgContext,
  file: Omit<NewFile, 'contentType' | 'id'>,
  uploaded: Buffer,
): Promise<ImageAsset> {
  const { name } = file;
  const { pixels, width, height } = await decodeImage(uploaded, {
    name,
    longestSide: LONGEST_IMAGE_SIDE,
  });
  const isPhotograph =
    LOSSY_SIGNATURE.test(uploaded.toString('latin1', 0, 8)) || uploaded.length > LARGEST_LOSSLESS;
  const isOpaque = async (): Promise<boolean> =>
    !(await pixels.metadata()).hasAlpha || (await pixels.stats()).isOpaque;
  const format = isPhotograph && (await isOpaque()) ? 'jpeg' : 'png';

  const small = pixels
    .clone()
    .resize(SCREEN_SIDE, SCREEN_SIDE, { fit: 'inside', withoutEnlargement: true });
  const full =
    format === 'jpeg' ? pixels.jpeg({ quality: 95, chromaSubsampling: '4:4:4' }) : pixels.png();
  const [forPrint, forScreen] = await Promise.all([
    full.toBuffer(),
    small.toFormat(format).toBuffer(),
  ]);
  if (forPrint.length > LARGEST_PRINT_COPY) {
    const limit = `${LARGEST_PRINT_COPY / MB} MB of a print file`;
    throw new Refusal('overLimit', `${name} would take over ${limit}. Save it smaller and retry`);
  }

  const fileId = randomUUID();
  const image = { fileId, previewFileId: thumbnailOf(fileId), width, height };
  const copy = { ...file, contentType: `image/${format}` };
  await storeAsset(context, { ...copy, id: image.previewFileId, checkedAs: 'preview' }, forScreen);
  await storeAsset(context, { ...copy, id: fileId, checkedAs: 'image', image }, forPrint);
  return image;
}
