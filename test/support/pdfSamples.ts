import { degrees, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

/** A designer's file, with a page for each of `pages`: `{ size, operators, rotate, adjust }`. */
export async function designersPdf(...pages) {
  const document = await PDFDocument.create();
  for (const { size = [270, 162], operators = '', rotate = 0, adjust } of pages) {
    const page = document.addPage(size);
    const { context } = document;
    page.setRotation(degrees(rotate));
    page.node.set(PDFName.of('Contents'), context.register(context.flateStream(operators)));
    await adjust?.(page, document);
  }
  return Buffer.from(await document.save());
}

/** Three black squares in a row: on a shown layer, a hidden one and a non-printing one. */
export const layeredPage = {
  operators: ['Shown', 'Hidden', 'Guides']
    .map((name, index) => `/OC/${name} BDC ${20 + index * 90} 56 50 50 re f EMC`)
    .join('\n'),
  adjust(page, { context, catalog }) {
    const layer = (name, more = {}) =>
      context.register(context.obj({ Type: 'OCG', Name: PDFString.of(name), ...more }));
    const layers = {
      Shown: layer('Shown'),
      Hidden: layer('Hidden'),
      Guides: layer('Guides', { Usage: { Print: { PrintState: 'OFF' } } }),
    };
    page.node.set(PDFName.of('Resources'), context.obj({ Properties: layers }));
    page.node.set(PDFName.of('Group'), context.obj({ S: 'Transparency', CS: 'DeviceCMYK' }));
    catalog.set(
      PDFName.of('OCProperties'),
      context.obj({ OCGs: Object.values(layers), D: { OFF: [layers.Hidden] } }),
    );
  },
};
