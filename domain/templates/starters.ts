import type * as z from 'zod';
import type { templateFieldSchema } from './field';
import { brandMark, heading, panel, sunrise, wordingOf, words } from './starterParts';
import type { Part, StarterBrand } from './starterParts';
import { templateSchema, type TemplateDesign } from './template';
import { TRIM_PRESETS } from './trim';

type Field = z.input<typeof templateFieldSchema>;

function field(key: string, label: string, maxLength: number, more: Partial<Field> = {}): Field {
  return { key, label, type: 'text', maxLength, required: false, ...more };
}

const HEADLINE = field('headline', 'Headline', 48, { required: true });
const DETAILS = field('details', 'Details', 120);
const STORE = field('store', 'Store', 40, { prefill: { from: 'location', property: 'name' } });
const PHONE = field('phone', 'Phone', 24, { type: 'phone' });

function design(
  name: keyof typeof TRIM_PRESETS,
  fields: Field[],
  ...sides: Part[][]
): TemplateDesign {
  return templateSchema.parse({
    name,
    fields,
    lockedElements: sides
      .flat()
      .filter(element => element.type !== 'text' || element.id.startsWith('mark'))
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

function businessCard(brand: StarterBrand): TemplateDesign {
  const name = heading('name', [18, 58, 176, 20], '{{name}}', 14, 'black');
  const contact = words('contact', [18, 100, 164, 28], '{{phone}}\n{{email}}', 7.5, 'black');
  return design(
    'Business card',
    [
      field('name', 'Name', 32, {
        required: true,
        prefill: { from: 'user', property: 'displayName' },
      }),
      field('title', 'Job title', 40),
      PHONE,
      field('email', 'Email', 44, { prefill: { from: 'user', property: 'email' } }),
    ],
    [
      panel('slant', [182, -9, 30, 162], 'primary', 'wedge'),
      panel('side', [211, -9, 50, 162], 'primary'),
      ...sunrise('front', [183, 64, 96, 89]),
      ...brandMark(brand, [18, 18, 150, 24]),
      // Too deep a line for two to fit, so a long name shrinks and never wraps.
      { ...name, lineHeight: 1.4, minSize: 7.25 },
      words('title', [18, 78, 168, 12], '{{title}}', 8, 'grey'),
      { ...contact, verticalAlign: 'bottom' },
    ],
    [
      panel('ground', [-9, -9, 270, 162], 'primary'),
      ...sunrise('back', [130, 70, 150, 83]),
      {
        ...heading('brand', [18, 18, 160, 60], wordingOf(brand), 17, 'on-primary'),
        verticalAlign: 'top',
      },
    ],
  );
}

function poster(brand: StarterBrand): TemplateDesign {
  const contact = words('contact', [720, 1524, 480, 140], '{{store}}\n{{phone}}', 40, 'black');
  return design(
    'Poster',
    [HEADLINE, DETAILS, STORE, PHONE],
    [
      panel('ground', [-9, -9, 1314, 1469], 'primary'),
      ...sunrise('front', [360, 900, 1100, 561]),
      heading('headline', [96, 96, 1104, 500], '{{headline}}', 190, 'on-primary'),
      words('details', [96, 640, 1000, 220], '{{details}}', 54, 'on-primary'),
      ...brandMark(brand, [96, 1534, 590, 120]),
      { ...contact, align: 'right', verticalAlign: 'middle' },
    ],
  );
}

function shelfSign(brand: StarterBrand): TemplateDesign {
  return design(
    'Shelf sign',
    [
      field('product', 'Product', 48, { required: true }),
      DETAILS,
      field('price', 'Price', 10, { required: true }),
    ],
    [
      panel('slant', [-9, 216, 522, 31], 'primary', 'wedge'),
      panel('ground', [-9, 246, 522, 123], 'primary'),
      ...sunrise('front', [334, 252, 200, 117]),
      ...brandMark(brand, [32, 28, 300, 36]),
      heading('product', [32, 72, 440, 86], '{{product}}', 38, 'black'),
      words('details', [32, 164, 440, 46], '{{details}}', 16, 'grey'),
      heading('price', [32, 256, 300, 82], '{{price}}', 72, 'on-primary'),
    ],
  );
}

function postcard(brand: StarterBrand): TemplateDesign {
  const headline = heading('headline', [28, 28, 340, 130], '{{headline}}', 46, 'on-primary');
  return design(
    'Postcard',
    [HEADLINE, DETAILS, STORE, PHONE],
    [
      panel('ground', [-9, -9, 450, 306], 'primary'),
      ...sunrise('front', [210, 160, 256, 137]),
      { ...headline, verticalAlign: 'top' },
    ],
    [
      ...brandMark(brand, [28, 28, 186, 32]),
      words('details', [28, 84, 180, 110], '{{details}}', 13, 'black'),
      panel('rule', [28, 212, 24, 2.5], 'accent'),
      words('contact', [28, 224, 180, 42], '{{store}}\n{{phone}}', 10, 'black'),
      panel('divider', [230, 28, 0.5, 232], 'grey'),
      panel('stamp', [356, 28, 48, 56], 'tint'),
      ...[156, 184, 212].map(y => panel(`address-${y}`, [252, y, 152, 0.5], 'grey')),
    ],
  );
}

/** Drawn in `starterSwatches` and the default fonts. */
export function starterTemplates(brand: StarterBrand): TemplateDesign[] {
  return [businessCard, poster, shelfSign, postcard].map(draw => draw(brand));
}
