import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import { Refusal } from '../../../domain/calls/refusal';
import { fold } from '../../../domain/records';
import type { BrandKit } from '../../../domain/templates/brandKit';
import type { saveBrandKitCall } from '../../../domain/templates/contracts';
import { BRAND_KIT_ID } from '../../../domain/templates/stored';
import { formatInks } from '../../../domain/templates/swatchWords';
import { rowsOf } from '../common/documents';
import { changesBetween, requireVersion, type Described } from '../common/edits';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { keepFile } from '../files/fileStore';
import { requireAssets } from './assets';
import { brandKitRef, readBrandKit, templatesOf } from './templateStore';

const partsOf = (kit: BrandKit): { id: string; name: string }[] => [...kit.fonts, ...kit.swatches];

const repeatedIn = (texts: string[]): string | undefined =>
  texts.find((text, index) => texts.findIndex(other => fold(other) === fold(text)) < index);

function faultIn(kit: BrandKit): string | null {
  const { fonts, swatches } = kit;
  if (fonts.length === 0) return 'Keep at least one font';
  if (swatches.length === 0) return 'Keep at least one swatch';
  if (repeatedIn(partsOf(kit).map(part => part.id))) return 'Two parts of the kit have the same id';
  const name =
    repeatedIn(fonts.map(font => font.name)) ?? repeatedIn(swatches.map(each => each.name));
  if (name) return `The brand kit already has ${name}`;
  // PDF/X wants one definition of each ink in a file.
  const clash = swatches.find(({ spot, cmyk }) =>
    swatches.some(other => spot !== null && other.spot === spot && !isEqual(other.cmyk, cmyk)),
  );
  return clash ? `Swatches of the ink ${clash.spot} must have the same CMYK values` : null;
}

function describe({ fonts, swatches, phoneFormat, iccProfile }: BrandKit): Described {
  return {
    Fonts: fonts.map(font => font.name).join(', '),
    ...Object.fromEntries(swatches.map(swatch => [`Swatch ${swatch.name}`, formatInks(swatch)])),
    'Phone format': `${phoneFormat.country}, ${phoneFormat.style}`,
    'ICC profile': iccProfile?.name ?? '',
  };
}

async function requireUnused({ tx, org }: Work, part: { id: string; name: string }): Promise<void> {
  const using = templatesOf(org).where('kitIds', 'array-contains', part.id).limit(1);
  const [template] = rowsOf(await tx.get(using));
  if (!template) return;
  const advice = 'Take it out of that template and publish it first';
  throw new Refusal('wrongState', `${template.name} uses ${part.name}. ${advice}`);
}

export const saveBrandKit: Handler<typeof saveBrandKitCall> = (call, { version, ...kit }) =>
  call.commit(async work => {
    const { tx, org } = work;
    const fault = faultIn(kit);
    if (fault) throw new Refusal('invalid', fault);
    const before = await readBrandKit(tx, org);
    requireVersion(before.version, version, 'brand kit');
    for (const removed of differenceBy(partsOf(before), partsOf(kit), 'id')) {
      await requireUnused(work, removed);
    }
    const fontIds = kit.fonts.map(font => font.fileId);
    const profileIds = kit.iccProfile ? [kit.iccProfile.fileId] : [];
    const files = [
      ...(await requireAssets(tx, org, 'font', fontIds)),
      ...(await requireAssets(tx, org, 'iccProfile', profileIds)),
    ];

    for (const file of files) keepFile(work, file);
    tx.set(brandKitRef(org), { ...before, ...kit, version: version + 1 });
    work.record({
      type: 'brandKit.changed',
      title: 'Changed',
      subject: { kind: 'brandKit', id: BRAND_KIT_ID, name: 'Brand kit' },
      changes: changesBetween(describe(before), describe(kit)),
    });
    return null;
  });
