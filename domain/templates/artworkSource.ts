import type { BrandKit } from './brandKit';
import type { TemplateElement } from './element';
import type { ImageAsset, StoredBrandKit } from './stored';
import type { TemplateDesign } from './template';

/** Every input of a layout but its values, as plain data that can be sent, kept or frozen. */
export interface ArtworkSource extends Pick<BrandKit, 'fonts' | 'swatches' | 'phoneFormat'> {
  design: TemplateDesign;
  images: ImageAsset[];
  logo: ImageAsset | null;
}

export function elementsOf({ pages }: Pick<TemplateDesign, 'pages'>): TemplateElement[] {
  return pages.flatMap(page => page.elements);
}

/** The fonts and swatches that a design names. */
export function kitIdsOf(design: TemplateDesign): string[] {
  const ids = elementsOf(design).flatMap(element => [
    element.type === 'logo' && LOGO_KIT_ID,
    element.type === 'text' && element.fontId,
    'swatchId' in element && element.swatchId,
    element.type === 'shape' && element.stroke?.swatchId,
  ]);
  return [...new Set(ids.filter(id => typeof id === 'string'))];
}

/** Stands for the logo among the ids of fonts and swatches. */
export const LOGO_KIT_ID = 'logo';

/** Takes from the kit only what the design uses. */
export function artworkSourceOf(
  { design, images }: Pick<ArtworkSource, 'design' | 'images'>,
  kit: StoredBrandKit,
): ArtworkSource {
  const used = new Set(kitIdsOf(design));
  return {
    design,
    images,
    fonts: kit.fonts.filter(font => used.has(font.id)),
    swatches: kit.swatches.filter(swatch => used.has(swatch.id)),
    phoneFormat: kit.phoneFormat,
    logo: elementsOf(design).some(element => element.type === 'logo') ? kit.logo : null,
  };
}

export function imagesOf({ images, logo }: ArtworkSource): ImageAsset[] {
  return logo ? [...images, logo] : images;
}

export interface LayoutInputs<Face> {
  template: TemplateDesign;
  kit: Pick<BrandKit, 'swatches' | 'phoneFormat'>;
  fonts: ReadonlyMap<string, Face>;
  images: ReadonlyMap<string, ImageAsset>;
  logoFileId: string | null;
}

/** What the layout takes, once the fonts are open. `photos` are those of image fields. */
export function layoutInputsOf<Face>(
  source: ArtworkSource,
  fonts: ReadonlyMap<string, Face>,
  photos: readonly ImageAsset[] = [],
): LayoutInputs<Face> {
  return {
    template: source.design,
    kit: source,
    fonts,
    images: new Map([...photos, ...imagesOf(source)].map(image => [image.fileId, image])),
    logoFileId: source.logo?.fileId ?? null,
  };
}
