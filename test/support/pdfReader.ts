import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

let library;

async function reading(bytes, read) {
  library ??= PDFiumLibrary.init();
  const document = await (await library).loadDocument(bytes);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** Each page's text. */
export const pdfText = bytes =>
  reading(bytes, document => [...document.pages()].map(page => page.getText()));

export const pdfRaster = (bytes, pageIndex, scale) =>
  reading(bytes, async document => {
    const { data, width, height } = await document
      .getPage(pageIndex)
      .render({ scale, render: 'bitmap' });
    return sharp(data, { raw: { width, height, channels: 4 } });
  });

/** Says whether the picture is dark at shares of its width and height. */
export async function darkIn(raster) {
  const { data, info } = await raster.greyscale().raw().toBuffer({ resolveWithObject: true });
  return (x, y) =>
    data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)] < 128;
}

/** How many pages there are, and the last one's text. */
export const pdfEnding = bytes =>
  reading(bytes, document => {
    const pageCount = document.getPageCount();
    return { pageCount, text: document.getPage(pageCount - 1).getText() };
  });
