import { Refusal } from '../domain/calls/refusal';
import type { Swatch } from '../domain/templates/brandKit';
import type { TemplateElement } from '../domain/templates/element';
import { parsePhotoValue, type PhotoValue } from '../domain/templates/photoValue';
import { LEAST_DPI } from '../domain/templates/printBudget';
import { fieldKeysOf } from '../domain/templates/template';
import { outlineOf } from './paths';
import { qrCode, qrText } from './qrCode';
import { setText } from './setText';
import type { ArtworkInputs, Mark, Problem } from './types';
import { fillWording, type PrintedValues } from './values';

/** A quarter of a millimetre, in points. */
const LEAST_QR_MODULE = 0.7;

export interface ElementLayout {
  mark: Mark | null;
  problems: Problem[];
}

function needed<Thing>(thing: Thing | null | undefined, name: string): Thing {
  if (!thing) throw new Refusal('notFound', `${name} is missing`);
  return thing;
}

export function layOutElement(
  element: TemplateElement,
  inputs: ArtworkInputs,
  values: PrintedValues,
): ElementLayout {
  const problems: Problem[] = [];
  const filled = fieldKeysOf(element).filter(key => values.get(key));
  const report = (message: string, keys = filled): null => {
    for (const fieldKey of keys.length > 0 ? keys : [null]) problems.push({ fieldKey, message });
    return null;
  };
  const swatch = (id: string): Swatch =>
    needed(
      inputs.kit.swatches.find(each => each.id === id),
      'A colour of this template',
    );

  function picture({ fileId, x, y, zoom }: PhotoValue, fit: (...scales: number[]) => number): Mark {
    const pixels = needed(inputs.images.get(fileId), 'An image');
    const scale = zoom * fit(element.width / pixels.width, element.height / pixels.height);
    const [width, height] = [pixels.width * scale, pixels.height * scale];
    const dpi = Math.round(72 / scale);
    if (dpi < LEAST_DPI)
      report(
        `This ${element.type} is too coarse for its size: ${dpi} dpi, where ${LEAST_DPI} is needed`,
      );
    const box = {
      x: element.x + (element.width - width) * x,
      y: element.y + (element.height - height) * y,
      width,
      height,
    };
    return { kind: 'image', fileId, box, clip: element };
  }

  function draw(): Mark | null {
    switch (element.type) {
      case 'text': {
        const text = fillWording(element.text, values);
        if (!text) return null;
        const face = needed(inputs.fonts.get(element.fontId), 'A font of this template');
        const missing = face.missingFrom(text);
        if (missing)
          report(
            `The font has no "${missing}"`,
            filled.filter(key => values.get(key)?.includes(missing)),
          );
        const { size, lines, fits } = setText(element, face, text);
        if (!fits) report('This text does not fit');
        return { kind: 'text', face, size, lines, swatch: swatch(element.swatchId) };
      }
      case 'logo':
        return picture(
          { fileId: needed(inputs.logoFileId, 'The logo'), x: 0, y: 0.5, zoom: 1 },
          Math.min,
        );
      case 'image': {
        const { source } = element;
        const photo =
          source.kind === 'file'
            ? { fileId: source.fileId, x: 0.5, y: 0.5, zoom: 1 }
            : parsePhotoValue(values.get(source.key) ?? '');
        return photo && picture(photo, Math.max);
      }
      case 'shape': {
        const { swatchId, stroke } = element;
        return {
          kind: 'path',
          steps: outlineOf(element),
          fill: swatchId ? swatch(swatchId) : null,
          stroke: stroke && { swatch: swatch(stroke.swatchId), width: stroke.width },
        };
      }
      case 'qr': {
        const fill = swatch(element.swatchId);
        try {
          const text = qrText(element, values);
          if (!text) return null;
          const { steps, moduleSize } = qrCode(text, element);
          if (moduleSize < LEAST_QR_MODULE) report('This is too long for a QR code of this size');
          return { kind: 'path', steps, fill, stroke: null };
        } catch {
          return report('This cannot be put in a QR code');
        }
      }
    }
  }

  try {
    return { mark: draw(), problems };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { mark: report(error.message, element.type === 'image' ? filled : []), problems };
  }
}
