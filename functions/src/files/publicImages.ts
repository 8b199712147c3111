import type { ImageUse, storeImageCall } from '../../../domain/files/images';
import { publicUrlOf, thumbnailOf } from '../../../domain/files/storedFile';
import type { Handler } from '../common/feature';
import type { OrgContext } from '../common/work';
import { decodeImage } from './decodeImage';
import { storeFile, type NewFile } from './fileStore';
import { readUpload, UNUSED_FILE_LIFE } from './upload';

/** Logos also go into emails and PDFs, which cannot all show WebP. */
const RENDITIONS = {
  logo: { format: 'png', side: 1_200, thumbnailSide: 240 },
  item: { format: 'webp', side: 1_400, thumbnailSide: 400 },
} as const;

/** Stores an upright copy without metadata, and its thumbnail. Returns the copy's address. */
export async function storePublicImage(
  context: OrgContext,
  use: ImageUse,
  original: Buffer,
  { name = 'This file', lifeMs }: Partial<Pick<NewFile, 'name' | 'lifeMs'>> = {},
): Promise<string> {
  const { format, side, thumbnailSide } = RENDITIONS[use];
  const { pixels } = await decodeImage(original, { name, longestSide: side });
  const encode = (longestSide: number): Promise<Buffer> =>
    pixels
      .clone()
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toBuffer();
  const [full, thumbnail] = await Promise.all([encode(side), encode(thumbnailSide)]);

  const file: NewFile = {
    name: `${use}.${format}`,
    contentType: `image/${format}`,
    access: 'public',
    lifeMs,
  };
  const { id } = await storeFile(context, file, full);
  await storeFile(context, { ...file, id: thumbnailOf(id) }, thumbnail);
  return publicUrlOf(context.org.id, id);
}

export const storeImage: Handler<typeof storeImageCall> = async (call, { fileId, use }) => {
  const { file, bytes } = await readUpload(call, fileId);
  const options = { name: file.name, lifeMs: UNUSED_FILE_LIFE };
  return { url: await storePublicImage(call, use, bytes, options) };
};
