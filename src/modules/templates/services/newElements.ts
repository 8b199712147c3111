import clamp from 'lodash/clamp';
import type { Box, Size } from '../../../../artwork/types';
import type { BrandKit } from '../../../../domain/templates/brandKit';
import type { TemplateElement } from '../../../../domain/templates/element';
import type { TemplateField } from '../../../../domain/templates/field';
import type { DesignPage, TemplateDesign } from '../../../../domain/templates/template';
import { newId } from '../../../common/utils/newId';
import { fieldKeyFor, freeName, type ElementOf } from './designEdits';

/** Where an element is being added. */
export interface Setting {
  design: TemplateDesign;
  page: DesignPage;
  kit: BrandKit;
}

const GOOD_DPI = 300;

const shortSide = ({ trim }: TemplateDesign): number => Math.min(trim.width, trim.height);

/** Steps aside from whatever is already centred there, so that no element hides another. */
function placed({ design, page }: Setting, wanted: Box): Box & { id: string } {
  const step = shortSide(design) / 16;
  const box = { x: wanted.x, y: wanted.y, width: wanted.width, height: wanted.height };
  const shares = (other: Box): boolean =>
    Math.abs(other.x + other.width / 2 - box.x - box.width / 2) < step / 2 &&
    Math.abs(other.y + other.height / 2 - box.y - box.height / 2) < step / 2;
  for (let tries = 0; tries < 4 && page.elements.some(shares); tries++) {
    box.x += step;
    box.y += step;
  }
  return { ...box, id: newId() };
}

function centred(setting: Setting, width: number, height: number): Box & { id: string } {
  const { trim } = setting.design;
  return placed(setting, {
    x: (trim.width - width) / 2,
    y: (trim.height - height) / 2,
    width,
    height,
  });
}

function pictureFrame(setting: Setting, pixels: Size, share: number): Box & { id: string } {
  const { trim } = setting.design;
  const scale = Math.min(
    (trim.width * 0.6) / pixels.width,
    (trim.height * share) / pixels.height,
    72 / GOOD_DPI,
  );
  return centred(setting, pixels.width * scale, pixels.height * scale);
}

function swatchOr({ swatches }: BrandKit, preferredId: string): string {
  return (swatches.find(swatch => swatch.id === preferredId) ?? swatches[0])?.id ?? preferredId;
}

export function newText(setting: Setting, text: string): TemplateElement {
  const { design, kit } = setting;
  const size = clamp(Math.round(shortSide(design) / 14), 6, 400);
  return {
    ...centred(setting, design.trim.width * 0.6, size * 1.6),
    type: 'text',
    text,
    fontId: kit.fonts[0]?.id ?? '',
    size,
    minSize: Math.max(6, Math.round(size / 2)),
    lineHeight: 1.2,
    align: 'left',
    verticalAlign: 'middle',
    swatchId: swatchOr(kit, 'black'),
  };
}

export function newShape(setting: Setting): TemplateElement {
  const side = shortSide(setting.design) / 3;
  const look = { cornerRadius: 0, swatchId: swatchOr(setting.kit, 'primary'), stroke: null };
  return { ...centred(setting, side, side), ...look, type: 'shape', shape: 'rectangle' };
}

export function newLogo(setting: Setting, pixels: Size): TemplateElement {
  return { ...pictureFrame(setting, pixels, 0.2), type: 'logo' };
}

export function newImage(setting: Setting, image: Size & { fileId: string }): TemplateElement {
  const source = { kind: 'file', fileId: image.fileId } as const;
  return { ...pictureFrame(setting, image, 0.6), type: 'image', source };
}

export function newPhoto(setting: Setting): [TemplateElement, TemplateField] {
  const { design } = setting;
  const labels = design.fields.map(field => field.label);
  const label = freeName('Photo', labels);
  const key = fieldKeyFor(label, design);
  const side = shortSide(design) / 2;
  return [
    { ...centred(setting, side, side), type: 'image', source: { kind: 'field', key } },
    { key, label, type: 'image', maxLength: 200, required: true, choices: [], prefill: null },
  ];
}

export const BLANK_QR_CONTENT = {
  link: { kind: 'link', url: '' },
  contact: {
    kind: 'contact',
    name: '',
    organisation: '',
    title: '',
    phone: '',
    email: '',
    url: '',
  },
} satisfies Record<string, ElementOf<'qr'>['content']>;

export function newQrCode(setting: Setting): TemplateElement {
  const side = shortSide(setting.design) * 0.4;
  const swatchId = swatchOr(setting.kit, 'black');
  return { ...centred(setting, side, side), type: 'qr', content: BLANK_QR_CONTENT.link, swatchId };
}

export function copyOf(setting: Setting, element: TemplateElement): TemplateElement {
  return { ...element, ...placed(setting, element) };
}
