import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits';
import type { PdfFile } from './PdfFile';

export interface ImageQuality {
  /** An image finer than this, at the size that it prints, is scaled down to it. */
  dpi: number;
  /** Null leaves a JPEG as it is and other images lossless. */
  jpegQuality: number | null;
}

export const BEST_IMAGES: ImageQuality = { dpi: 1_200, jpegQuality: null };

/** Tried in turn until a file is within its limit. */
export const IMAGE_QUALITIES: ImageQuality[] = [
  BEST_IMAGES,
  { dpi: 400, jpegQuality: 92 },
  { dpi: 300, jpegQuality: 85 },
  { dpi: 200, jpegQuality: 75 },
  { dpi: 150, jpegQuality: 60 },
  { dpi: 150, jpegQuality: 35 },
];

interface EmbeddableImage {
  /** In pixels. */
  width: number;
  writeTo(file: PdfFile, colourSpace: string): Promise<string>;
}

/** Images stay RGB under a profile: the press separates them better than we could. */
export async function embedImage(
  bytes: Uint8Array,
  printedWidth: number,
  { dpi, jpegQuality }: ImageQuality,
): Promise<EmbeddableImage> {
  const image = sharp(bytes, { limitInputPixels: LIMITS.imagePixels, autoOrient: true });
  const { hasAlpha, format, space, icc, orientation, autoOrient: full } = await image.metadata();
  const width = Math.min(full.width, Math.ceil((printedWidth * dpi) / 72));
  const height = Math.ceil((full.height * width) / full.width);
  const isReady = width === full.width && space === 'srgb' && !icc && !orientation;
  image.resize(width, height, { fit: 'fill' }).toColourspace('srgb');

  async function writeTo(file: PdfFile, colourSpace: string): Promise<string> {
    const shared = `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent 8`;
    const alpha =
      hasAlpha &&
      (await image.clone().extractChannel('alpha').toColourspace('b-w').raw().toBuffer());
    const mask = alpha ? `/SMask ${file.packed(`${shared}/ColorSpace/DeviceGray`, alpha)}` : '';
    const entries = `${shared}/ColorSpace ${colourSpace}${mask}`;
    image.removeAlpha();
    if (jpegQuality === null && format !== 'jpeg')
      return file.packed(entries, await image.raw().toBuffer());

    const quality = jpegQuality ?? 95;
    const options = { quality, chromaSubsampling: quality > 80 ? '4:4:4' : '4:2:0' };
    const jpeg = jpegQuality === null && isReady ? bytes : await image.jpeg(options).toBuffer();
    return file.stream(`${entries}/Filter/DCTDecode`, jpeg);
  }
  return { width, writeTo };
}
