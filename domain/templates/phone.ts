import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { BrandKit } from './brandKit';

/** Null when the text is no phone number. A foreign number always keeps its country code. */
export function formatPhone(
  typed: string,
  { country, style }: BrandKit['phoneFormat'],
): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  if (!phone?.isValid()) return null;

  const options = { formatExtension: (number: string): string => number };
  const abroad = style === 'international' || phone.country !== country;
  const usual = phone.format(abroad ? 'INTERNATIONAL' : 'NATIONAL', options);
  const groups = usual.match(/\+?\d+/g) ?? [];
  const styled = {
    national: usual,
    international: usual,
    dots: groups.join('.'),
    dashes: groups.join('-'),
  }[style];
  return phone.ext ? `${styled} ext. ${phone.ext}` : styled;
}
