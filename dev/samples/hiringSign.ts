import type { InputOf } from '../../domain/calls/contract';
import type { publishTemplateCall } from '../../domain/templates/contracts';
import { TRIM_PRESETS } from '../../domain/templates/trim';

const frame = (id: string, x: number, y: number, width: number, height: number) => ({
  id,
  x,
  y,
  width,
  height,
});
const words = (text: string, fontId: string, size: number, swatchId: string) =>
  ({
    type: 'text',
    text,
    fontId,
    size,
    minSize: size / 2,
    swatchId,
    verticalAlign: 'middle',
  }) as const;

/** Shows what the starters do not: a photo, a choice, a QR code and a data source. */
export const HIRING_SIGN: InputOf<typeof publishTemplateCall>['design'] = {
  name: 'Hiring sign',
  trim: TRIM_PRESETS.Letter,
  bleed: 9,
  safeMargin: 27,
  sourceDataset: { kind: 'locations' },
  lockedElements: ['ground', 'sun', 'logo', 'headline'],
  fields: [
    {
      key: 'store',
      label: 'Store',
      type: 'text',
      maxLength: 40,
      required: true,
      prefill: { from: 'location', property: 'name' },
    },
    {
      key: 'storeCode',
      label: 'Store code',
      type: 'text',
      maxLength: 12,
      required: true,
      prefill: { from: 'location', property: 'storeCode' },
    },
    {
      key: 'hours',
      label: 'Hours',
      type: 'choice',
      maxLength: 20,
      required: false,
      choices: ['Full-time', 'Part-time', 'Weekend'],
    },
    { key: 'photo', label: 'Team photo', type: 'image', maxLength: 200, required: false },
  ],
  pages: [
    {
      name: 'Front',
      background: null,
      elements: [
        {
          ...frame('ground', -9, -9, 630, 609),
          type: 'shape',
          shape: 'rectangle',
          swatchId: 'primary',
        },
        { ...frame('sun', 306, 54, 258, 258), type: 'shape', shape: 'ellipse', swatchId: 'accent' },
        {
          ...frame('photo', -9, -9, 630, 369),
          type: 'image',
          source: { kind: 'field', key: 'photo' },
        },
        {
          ...frame('headline', 48, 392, 516, 96),
          ...words('Join our team', 'inter-bold', 72, 'on-primary'),
        },
        {
          ...frame('where', 48, 488, 516, 76),
          ...words('{{hours}} roles\nat {{store}}', 'inter', 28, 'on-primary'),
        },
        { ...frame('logo', 48, 654, 200, 84), type: 'logo' },
        {
          ...frame('invitation', 260, 676, 170, 40),
          ...words('Scan to apply', 'inter-bold', 20, 'black'),
          align: 'right',
        },
        {
          ...frame('link', 440, 624, 140, 140),
          type: 'qr',
          swatchId: 'black',
          content: { kind: 'link', url: 'https://jobs.example.com/{{storeCode}}' },
        },
      ],
    },
  ],
};
