import sharp from 'sharp';
import { publicUrlOf, thumbnailOf } from '../../../domain/files/storedFile';
import { LIMITS } from '../../../domain/limits';
import type { OrgContext } from '../common/work';
import { storeFile } from './fileStore';

/** Logos also go into emails and PDFs, which cannot all show WebP. */
const RENDITIONS = {
  logo: { format: 'png', side: 1_200, thumbnailSide: 240 },
  item: { format: 'webp', side: 1_400, thumbnailSide: 400 },
} as const;

/** Stores an upright copy without metadata, and its thumbnail. Returns the copy's address. */
export async function storePublicImage(
  context: OrgContext,
  use: keyof typeof RENDITIONS,
  original: Uint8Array,
): Promise<string> {
  const { format, side, thumbnailSide } = RENDITIONS[use];
  const shrink = (bytes: Uint8Array, pixels: number): Promise<Buffer> =>
    sharp(bytes, { limitInputPixels: LIMITS.imagePixels })
      .autoOrient()
      .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toBuffer();

  const full = await shrink(original, side);
  const file = {
    name: `${use}.${format}`,
    contentType: `image/${format}`,
    access: 'public',
  } as const;
  const { id } = await storeFile(context, file, full);
  await storeFile(context, { ...file, id: thumbnailOf(id) }, await shrink(full, thumbnailSide));
  return publicUrlOf(context.org.id, id);
}
