import isEqual from 'lodash/isEqual';
import { faultsIn } from '../../../artwork/reviewDesign';
import { artworkSourceOf, layoutInputsOf } from '../../../domain/templates/artworkSource';
import { STARTER_IDS } from '../../../domain/templates/starterIds';
import { starterTemplates } from '../../../domain/templates/starters';
import { designOf, type StoredBrandKit } from '../../../domain/templates/stored';
import { DEFAULT_FONT_IDS } from '../../../domain/templates/swatches';
import type { TemplateDesign } from '../../../domain/templates/template';
import { found, readAll } from '../common/documents';
import { transact, type OrgContext } from '../common/work';
import { firstKit, rebrandedKit } from './brandedKit';
import { openFonts } from './openArtwork';
import { brandKitRef, templatesOf } from './templateStore';
import { readStanding, writeTemplate } from './writeTemplate';

interface Starter {
  starterId: string;
  design: TemplateDesign;
  publish: boolean;
}

/** Each carries the logo if that prints well at its size, and otherwise the organisation's name. */
async function drawStarters(
  context: OrgContext,
  name: string,
  kit: StoredBrandKit,
): Promise<Starter[]> {
  const defaults = kit.fonts.filter(font => DEFAULT_FONT_IDS.some(id => id === font.id));
  const fonts = await openFonts(context, defaults);
  const prints = (design: TemplateDesign): boolean =>
    faultsIn(layoutInputsOf(artworkSourceOf({ design, images: [] }, kit), fonts)).length === 0;
  const logoAspect = kit.logo ? kit.logo.width / kit.logo.height : undefined;
  const withLogo = starterTemplates({ name, hasLogo: true, logoAspect });
  const withName = starterTemplates({ name, hasLogo: false });

  return Object.values(STARTER_IDS).flatMap((starterId, index) => {
    const printable = [withLogo[index], withName[index]].find(design => design && prints(design));
    const design = printable ?? withName[index];
    return design ? { starterId, design, publish: printable !== undefined } : [];
  });
}

/** Makes the brand kit and the starters, or brings them into line with the organisation's brand. */
export async function followBrand(context: OrgContext): Promise<void> {
  await transact(context, null, async work => {
    const { tx, org } = work;
    const organisation = found(await tx.get(org.ref), 'organisation');
    const stored = (await tx.get(brandKitRef(org))).data();
    const earlier = stored ?? (await firstKit(context, organisation));
    const kit = await rebrandedKit(context, earlier, organisation);
    const refs = Object.values(STARTER_IDS).map(id => templatesOf(org).doc(id));
    const following = (await readAll(tx, refs)).filter(template => template.followsBrand);
    const standings = await Promise.all(following.map(template => readStanding(work, template)));
    const starters = await drawStarters(context, organisation.name, kit);

    if (!isEqual(kit, stored)) tx.set(brandKitRef(org), { ...kit, version: kit.version + 1 });
    for (const starter of starters) {
      const standing = stored
        ? standings.find(({ before }) => before?.id === starter.starterId)
        : { before: null, published: null };
      const isCurrent = standing?.before && isEqual(designOf(standing.before), starter.design);
      if (standing && !isCurrent) writeTemplate(work, standing, { ...starter, images: [] });
    }
  });
}
