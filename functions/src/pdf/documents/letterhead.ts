import JsBarcode from 'jsbarcode';
import type { Size } from '../../../../artwork/types';
import { Refusal } from '../../../../domain/calls/refusal';
import { abreast, filled, gap, rule, stacked, type Column, type Pen, type Strip } from './Pen';
import type { BusinessDocument, Letterhead } from './types';

const LOGO = { width: 170, height: 40 };
/** The narrowest bar is a whole number of dots at 300 and at 600 dpi. */
const BAR = { width: 0.96, height: 32 };

export async function drawLogo(pen: Pen, fileId: string, pixels: Size): Promise<Strip[]> {
  const scale = Math.min(LOGO.width / pixels.width, LOGO.height / pixels.height);
  const box = { x: 0, y: 0, width: pixels.width * scale, height: pixels.height * scale };
  const operators = await pen.writer.paint([{ kind: 'image', fileId, box, clip: box }]);
  return [{ height: box.height, operators }];
}

function barcode(text: string, column: Column): Strip {
  const result: { encodings?: { data: string }[] } = {};
  if (/^[ -~]+$/.test(text)) JsBarcode(result, text, { format: 'CODE128' });
  const modules = result.encodings?.[0]?.data;
  if (!modules) throw new Refusal('invalid', `"${text}" cannot be put in a barcode`);

  const unit = Math.min(BAR.width, column.width / modules.length);
  const left = column.x + column.width - modules.length * unit;
  const bars = Array.from(modules.matchAll(/1+/g), bar => ({
    x: left + bar.index * unit,
    y: 0,
    width: bar[0].length * unit,
    height: BAR.height,
  }));
  return { height: BAR.height, operators: filled(bars, '#000') };
}

export function drawLetterhead(
  pen: Pen,
  { name, primaryColor }: Letterhead,
  logo: Strip[],
  document: BusinessDocument,
): Strip[] {
  const width = pen.width / 2 - 12;
  const right = { x: pen.width - width, width, align: 'right' } as const;
  const brand = [...logo, gap(6), ...pen.lines(name, 'heading', { x: 0, width })];
  const subject = [
    ...pen.lines(document.title, 'title', right),
    ...pen.lines(document.reference, 'reference', right),
    ...(document.barcode ? [gap(6), barcode(document.barcode, right)] : []),
  ];
  return [
    ...abreast([[stacked(brand)], [stacked(subject)]]),
    gap(14),
    rule(pen.across, primaryColor, 2.5),
  ];
}
