import { strFromU8, type Unzipped } from 'fflate';
import unescape from 'lodash/unescape';

export function partOf(parts: Unzipped, path: string): string {
  return strFromU8(parts[path] ?? new Uint8Array());
}

/** The opening tags of one name. */
export function tagsIn(xml: string | undefined, name: string): string[] {
  return xml?.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];
}

export function attribute(tag: string, name: string): string {
  return unescape(tag.split(` ${name}="`)[1]?.split('"')[0]?.replaceAll('&apos;', "'"));
}
