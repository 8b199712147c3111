import sharp from 'sharp';
import { drawPage } from '../../artwork/drawing';
import { Typeface } from '../../artwork/Typeface';
import { starterTemplates } from '../../domain/templates/starters';
import { DEFAULT_FONT_IDS, starterSwatches } from '../../domain/templates/swatches';
import { templateSchema } from '../../domain/templates/template';
import { defaultFontBytes } from '../../functions/src/fonts/defaultFonts';
import { writePrintFile } from '../../functions/src/pdf/printFile';
import { pdfRaster } from './pdfReader';

const fonts = new Map(DEFAULT_FONT_IDS.map(id => [id, new Typeface(defaultFontBytes(id))]));

export const readLogo = () =>
  sharp(
    Buffer.from('<svg width="400" height="400"><path d="M200 0L400 400H0Z" fill="#103028"/></svg>'),
  )
    .png()
    .toBuffer();

export const starterValues = {
  name: 'Zoë Whitfield',
  title: 'Store manager',
  phone: '2075550142',
  email: 'zoe@alder.example',
  headline: 'The spring trail sale',
  details: 'Boots, packs and jackets, until Sunday.',
  store: 'Harbour Street',
  product: 'Ridge walking boot',
  price: '$142',
};

export const starterInputs = (hasLogo = true, primaryColor = '#14594a') =>
  starterTemplates({ name: 'Alder Outfitters', hasLogo, logoAspect: 1 }).map(template => ({
    template,
    kit: {
      swatches: starterSwatches({ primaryColor, accentColor: '#e8833a' }),
      phoneFormat: { country: 'US', style: 'national' as const },
    },
    fonts,
    images: new Map([['logo', { width: 400, height: 400 }]]),
    logoFileId: 'logo',
  }));

export const textElement = (changes = {}) => ({
  id: 'words',
  type: 'text',
  ...{ x: 10, y: 10, width: 230, height: 20 },
  text: '{{words}}',
  fontId: 'lato',
  size: 12,
  minSize: 6,
  swatchId: 'black',
  ...changes,
});

/** A business card of these elements, with the fields `words` and `photo`. */
export function cardWith(elements, { background = null, morePages = [], design, ...inputs } = {}) {
  const [card] = starterInputs();
  const template = templateSchema.parse({
    ...card.template,
    lockedElements: [],
    fields: [
      { key: 'words', label: 'Words', type: 'text', maxLength: 400, required: false },
      { key: 'photo', label: 'Photo', type: 'image', maxLength: 1, required: false },
    ],
    pages: [elements, ...morePages].map(each => ({ name: 'Page', background, elements: each })),
    ...design,
  });
  return { ...card, ...inputs, template };
}

export const pdfBackground = ({ width, height }) => ({
  kind: 'pdf',
  fileId: 'art',
  previewFileId: 'preview',
  pageIndex: 0,
  width,
  height,
});

export const printRun = (inputs, rows, options = {}) => ({
  inputs,
  rows,
  readFile: readLogo,
  title: 'Cards',
  createdAt: new Date(0),
  profile: null,
  ...options,
});

export const print = async (...run) => (await writePrintFile(printRun(...run))).bytes;

/** The trimmed proof, with the logo for every image. */
async function proofRaster(layout, pageIndex, scale) {
  const href = `data:image/png;base64,${(await readLogo()).toString('base64')}`;
  const body = drawPage(layout, pageIndex).map(part =>
    part.kind === 'path'
      ? `<path d="${part.d}" fill="${part.fill}" stroke="${part.stroke ?? 'none'}" stroke-width="${part.strokeWidth ?? 0}"/>`
      : `<image href="${href}" x="${part.box.x}" y="${part.box.y}" width="${part.box.width}" height="${part.box.height}"/>`,
  );
  const { width, height } = layout;
  return sharp(
    Buffer.from(
      `<svg width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${body.join('')}</svg>`,
    ),
  ).flatten({ background: '#fff' });
}

/** For each layout, how many pixels of its proof differ from the trimmed PDF by over half. */
export async function differingPixels(pdf, layouts) {
  const [{ width, pages }] = layouts;
  const scale = Math.ceil(2500 / width);
  // Scaling down evens out the two renderers' anti-aliasing.
  const grey = raster =>
    raster
      .resize((width * scale) / 4)
      .greyscale()
      .raw()
      .toBuffer();
  const differing = layouts.map(() => 0);
  for (const page of pages.keys()) {
    const printed = await grey(await pdfRaster(pdf, page, scale));
    for (const [index, layout] of layouts.entries()) {
      const shown = await grey(await proofRaster(layout, page, scale));
      differing[index] += shown.filter((level, at) => Math.abs(level - printed[at]) > 127).length;
    }
  }
  return differing;
}
