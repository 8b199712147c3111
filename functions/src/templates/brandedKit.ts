import isEqual from 'lodash/isEqual';
import startCase from 'lodash/startCase';
import moment from 'moment-timezone';
import sharp from 'sharp';
import { fileIdOf } from '../../../domain/files/storedFile';
import type { Organisation } from '../../../domain/organisation/organisation';
import type { ImageAsset, StoredBrandKit } from '../../../domain/templates/stored';
import { DEFAULT_FONT_IDS, starterSwatches } from '../../../domain/templates/swatches';
import type { OrgContext } from '../common/work';
import { readFile } from '../files/fileStore';
import { defaultFontBytes } from '../fonts/defaultFonts';
import { storeAsset } from './assets';

/** Some time zones span countries, and most currency codes begin with their country's. */
function countryOf({ timeZone, currency }: Organisation): string {
  const countries = moment.tz.zone(timeZone)?.countries() ?? [];
  return countries.find(country => currency.startsWith(country)) ?? countries[0] ?? 'US';
}

/** The default fonts become the organisation's own files, so a new release cannot alter its artwork. */
export async function firstKit(
  context: OrgContext,
  organisation: Organisation,
): Promise<StoredBrandKit> {
  const fonts = DEFAULT_FONT_IDS.map(async id => {
    const file = { id: `font-${id}`, name: `${id}.ttf`, contentType: 'font/sfnt' };
    const checked = { ...file, access: 'members', checkedAs: 'font' } as const;
    const fileId = await storeAsset(context, checked, defaultFontBytes(id));
    return { id, name: startCase(id), fileId };
  });
  const { primaryColor, accentColor } = organisation;
  return {
    version: 0,
    fonts: await Promise.all(fonts),
    swatches: starterSwatches(organisation),
    phoneFormat: { country: countryOf(organisation), style: 'national' },
    iccProfile: null,
    logo: null,
    derivedFrom: { primaryColor, accentColor },
  };
}

async function measureLogo(context: OrgContext, logoUrl: string): Promise<ImageAsset> {
  const fileId = fileIdOf(logoUrl);
  const { width, height } = await sharp((await readFile(context, fileId)).bytes).metadata();
  return { fileId, previewFileId: fileId, width, height };
}

/** The kit with today's logo and colours. Inks that an admin has set are left alone. */
export async function rebrandedKit(
  context: OrgContext,
  kit: StoredBrandKit,
  { logoUrl, primaryColor, accentColor }: Organisation,
): Promise<StoredBrandKit> {
  const derivedFrom = { primaryColor, accentColor };
  const [earlier, current] = [starterSwatches(kit.derivedFrom), starterSwatches(derivedFrom)];
  const swatches = kit.swatches.map(swatch => {
    const [was, now] = [earlier, current].map(list => list.find(each => each.id === swatch.id));
    const untouched = swatch.spot === null && isEqual(swatch.cmyk, was?.cmyk);
    return untouched && now ? { ...swatch, cmyk: now.cmyk } : swatch;
  });
  const logo = logoUrl ? await measureLogo(context, logoUrl) : null;
  return { ...kit, swatches, logo, derivedFrom };
}
