import sharp from 'sharp';
import { storePublicImage } from '../../functions/src/files/publicImages';
import type { Company } from './company';

export async function addPicture(company: Company, use: 'item' | 'logo', background: string) {
  const image = sharp({ create: { width: 300, height: 400, channels: 3, background } });
  return storePublicImage(company.context, use, await image.png().toBuffer());
}
