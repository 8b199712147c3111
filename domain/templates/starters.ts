import type * as z from 'zod';
import type { elementSchema } from './element';
import type { templateFieldSchema } from './field';
import { templateSchema, type TemplateDesign } from './template';
import { TRIM_PRESETS } from './trim';

type Element = z.input<typeof elementSchema>;
type Field = z.input<typeof templateFieldSchema>;
type Frame = [x: number, y: number, width: number, height: number];

const at = (id: string, [x, y, width, height]: Frame) => ({ id, x, y, width, height });

function panel(
  id: string,
  frame: Frame,
  swatchId: string,
  shape: 'rectangle' | 'ellipse' = 'rectangle',
): Element {
  return { ...at(id, frame), type: 'shape', shape, swatchId };
}

function words(
  id: string,
  frame: Frame,
  text: string,
  size: number,
  swatchId: string,
): Extract<Element, { type: 'text' }> {
  return {
    ...at(id, frame),
    type: 'text',
    text,
    fontId: 'inter',
    size,
    minSize: Math.max(6, size / 3),
    lineHeight: 1.35,
    swatchId,
  };
}

function heading(...given: Parameters<typeof words>): ReturnType<typeof words> {
  return { ...words(...given), fontId: 'inter-bold', lineHeight: 1.08, verticalAlign: 'bottom' };
}

function field(key: string, label: string, maxLength: number, more: Partial<Field> = {}): Field {
  return { key, label, type: 'text', maxLength, required: false, ...more };
}

function design(
  name: keyof typeof TRIM_PRESETS,
  fields: Field[],
  ...sides: Element[][]
): TemplateDesign {
  return templateSchema.parse({
    name,
    fields,
    lockedElements: sides
      .flat()
      .filter(element => element.type !== 'text' || element.id === 'mark')
      .map(element => element.id),
    sourceDataset: null,
    trim: TRIM_PRESETS[name],
    bleed: 9,
    safeMargin: 9,
    pages: sides.map((elements, index) => ({
      name: index === 0 ? 'Front' : 'Back',
      background: null,
      elements,
    })),
  });
}

/** Drawn in `starterSwatches` and the default fonts. */
export function starterTemplates(brand: { name: string; hasLogo: boolean }): TemplateDesign[] {
  // A logo always stands on paper, since it may be the colour of any panel.
  const mark = (frame: Frame): Element =>
    brand.hasLogo
      ? { ...at('mark', frame), type: 'logo' }
      : {
          ...heading('mark', frame, brand.name, frame[3] * 0.45, 'black'),
          verticalAlign: 'middle',
        };
  const headline = field('headline', 'Headline', 48, { required: true });
  const details = field('details', 'Details', 120);
  const store = field('store', 'Store', 40, { prefill: { from: 'location', property: 'name' } });
  const phone = field('phone', 'Phone', 24, { type: 'phone' });

  return [
    design(
      'Business card',
      [
        field('name', 'Name', 32, {
          required: true,
          prefill: { from: 'user', property: 'displayName' },
        }),
        field('title', 'Job title', 40),
        phone,
        field('email', 'Email', 44, { prefill: { from: 'user', property: 'email' } }),
      ],
      [
        panel('side', [204, -9, 57, 162], 'primary'),
        panel('dot', [191, 17, 26, 26], 'accent', 'ellipse'),
        mark([18, 18, 150, 24]),
        heading('name', [18, 58, 176, 20], '{{name}}', 14, 'black'),
        words('title', [18, 80, 176, 12], '{{title}}', 8, 'grey'),
        {
          ...words('contact', [18, 100, 176, 28], '{{phone}}\n{{email}}', 7.5, 'black'),
          verticalAlign: 'bottom',
        },
      ],
      [
        panel('ground', [-9, -9, 270, 162], 'primary'),
        { ...heading('brand', [24, 30, 204, 48], brand.name, 17, 'on-primary'), align: 'centre' },
        panel('rule', [114, 87, 24, 2.5], 'accent'),
      ],
    ),
    design(
      'Poster',
      [headline, details, store, phone],
      [
        panel('ground', [-9, -9, 1314, 1429], 'primary'),
        panel('dot', [820, -220, 720, 720], 'accent', 'ellipse'),
        heading('headline', [96, 520, 1104, 560], '{{headline}}', 168, 'on-primary'),
        words('details', [96, 1124, 1000, 220], '{{details}}', 54, 'on-primary'),
        mark([96, 1504, 540, 140]),
        {
          ...words('contact', [680, 1504, 520, 140], '{{store}}\n{{phone}}', 40, 'black'),
          align: 'right',
          verticalAlign: 'middle',
        },
      ],
    ),
    design(
      'Shelf sign',
      [
        field('product', 'Product', 48, { required: true }),
        details,
        field('price', 'Price', 10, { required: true }),
      ],
      [
        panel('ground', [-9, 236, 522, 133], 'primary'),
        panel('rule', [-9, 230, 522, 6], 'accent'),
        mark([32, 28, 260, 36]),
        heading('product', [32, 76, 440, 86], '{{product}}', 38, 'black'),
        words('details', [32, 170, 440, 46], '{{details}}', 16, 'grey'),
        { ...heading('price', [32, 254, 440, 84], '{{price}}', 72, 'on-primary'), align: 'right' },
      ],
    ),
    design(
      'Postcard',
      [headline, details, store, phone],
      [
        panel('ground', [-9, -9, 450, 306], 'primary'),
        panel('dot', [300, -70, 190, 190], 'accent', 'ellipse'),
        heading('headline', [28, 124, 360, 136], '{{headline}}', 42, 'on-primary'),
      ],
      [
        mark([28, 28, 180, 32]),
        words('details', [28, 84, 180, 110], '{{details}}', 13, 'black'),
        panel('rule', [28, 212, 24, 2.5], 'accent'),
        words('contact', [28, 224, 180, 42], '{{store}}\n{{phone}}', 10, 'black'),
        panel('divider', [230, 28, 0.5, 232], 'grey'),
      ],
    ),
  ];
}
