import type { BrandKit, Swatch } from '../domain/templates/brandKit';
import type { TemplateDesign } from '../domain/templates/template';
import type { TextLine } from './setText';
import type { Typeface } from './Typeface';

export interface Size {
  width: number;
  height: number;
}

/** Points from the trim's top left corner. */
export interface Box extends Size {
  x: number;
  y: number;
}

export type Values = Readonly<Record<string, string>>;

/** All that a layout depends on but its values. Treat it as immutable: results are kept by it. */
export interface ArtworkInputs {
  template: TemplateDesign;
  kit: Pick<BrandKit, 'swatches' | 'phoneFormat'>;
  fonts: ReadonlyMap<string, Typeface>;
  /** Upright sizes in pixels, by file id. */
  images: ReadonlyMap<string, Size>;
  logoFileId: string | null;
}

export type PathStep = [command: 'M' | 'L' | 'C' | 'Z', ...coordinates: number[]];

/** It fills `box`, and shows within `clip`. */
interface Picture {
  fileId: string;
  box: Box;
  clip: Box;
}

export type Mark = {
  /** No field changes it. */
  fixed?: boolean;
} & (
  | { kind: 'text'; face: Typeface; size: number; swatch: Swatch; lines: TextLine[] }
  | {
      kind: 'path';
      steps: PathStep[];
      fill: Swatch | null;
      stroke: { swatch: Swatch; width: number } | null;
    }
  | ({ kind: 'image' } & Picture)
  | ({ kind: 'pdf'; pageIndex: number; previewFileId: string } & Picture)
);

export interface Problem {
  /** Null when the fault is the template's. */
  fieldKey: string | null;
  message: string;
}

export interface Layout extends Size {
  bleed: number;
  pages: { name: string; marks: Mark[] }[];
  problems: Problem[];
}
