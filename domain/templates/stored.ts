import type { Branding } from '../organisation/organisation';
import type { Editable, Instant } from '../records';
import type { BrandKit } from './brandKit';
import type { TemplateDesign } from './template';

/** An image fit for print, with its upright size in pixels. */
export interface ImageAsset {
  fileId: string;
  /** The copy that screens show. */
  previewFileId: string;
  width: number;
  height: number;
}

export type PdfBackground = Extract<TemplateDesign['pages'][number]['background'], { kind: 'pdf' }>;

/** Its design is the draft. Orders use only published versions. */
export interface Template extends Editable, TemplateDesign {
  images: ImageAsset[];
  publishedVersionId: string | null;
  /** 0 until it is first published. */
  publishedNumber: number;
  /** The draft differs from the published version, or there is none. */
  unpublished: boolean;
  /** The brand kit's fonts and swatches that the draft or the published version needs. */
  kitIds: string[];
  /** A starter that nobody has edited, which is redrawn when the brand changes. */
  followsBrand: boolean;
}

/** Never changes. */
export interface TemplateVersion {
  id: string;
  templateId: string;
  number: number;
  design: TemplateDesign;
  images: ImageAsset[];
  publishedAt: Instant;
  publisherName: string;
}

/** Its id in `adminSettings`. */
export const BRAND_KIT_ID = 'brandKit';

export interface StoredBrandKit extends BrandKit {
  version: number;
  logo: ImageAsset | null;
  /** The colours that the starter swatches were last worked out from. */
  derivedFrom: Pick<Branding, 'primaryColor' | 'accentColor'>;
}

export function designOf(template: TemplateDesign): TemplateDesign {
  const { name, fields, lockedElements, sourceDataset, trim, bleed, safeMargin, pages } = template;
  return { name, fields, lockedElements, sourceDataset, trim, bleed, safeMargin, pages };
}
