import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits';
import type { PdfFile } from './PdfFile';

/** Images stay RGB under a profile: the press separates them better than we could. */
export async function embedImage(
  file: PdfFile,
  bytes: Uint8Array,
  colourSpace: string,
): Promise<string> {
  const image = sharp(bytes, { limitInputPixels: LIMITS.imagePixels })
    .autoOrient()
    .toColourspace('srgb');
  const {
    hasAlpha,
    format,
    autoOrient: { width, height },
  } = await image.metadata();
  const shared = `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent 8`;
  const entries = `${shared}/ColorSpace ${colourSpace}`;
  if (format === 'jpeg') {
    return file.stream(
      `${entries}/Filter/DCTDecode`,
      await image.jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer(),
    );
  }
  const alpha =
    hasAlpha && (await image.clone().extractChannel('alpha').toColourspace('b-w').raw().toBuffer());
  const mask = alpha ? `/SMask ${file.deflated(`${shared}/ColorSpace/DeviceGray`, alpha)}` : '';
  return file.deflated(entries + mask, await image.removeAlpha().raw().toBuffer());
}
