import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

function inter(weight: string): Font {
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  return create(readFileSync(createRequire(__filename).resolve(file))) as Font;
}

const ANCHORS = { left: 0, centre: 0.5, right: 1 };

/** Sets text as outlines, so that it renders alike whichever fonts a machine has. */
function typeStyle(font: Font, tracking: number, leading: number) {
  const gap = tracking * font.unitsPerEm;

  function outline(line: string) {
    const { glyphs, positions } = font.layout(line);
    let pen = 0;
    const paths = glyphs.map((glyph, index) => {
      const path = `<path transform="translate(${pen})" d="${glyph.path.toSVG()}"/>`;
      pen += (positions[index]?.xAdvance ?? 0) + gap;
      return path;
    });
    return { paths: paths.join(''), width: pen - gap };
  }

  return (
    text: string,
    x: number,
    baseline: number,
    size: number,
    fill: string,
    anchor: keyof typeof ANCHORS = 'left',
  ) =>
    text
      .split('\n')
      .map(outline)
      .map(({ paths, width }, row) => {
        const scale = size / font.unitsPerEm;
        const origin = `${x - width * scale * ANCHORS[anchor]} ${baseline + row * size * leading}`;
        return `<g fill="${fill}" transform="translate(${origin}) scale(${scale} ${-scale})">${paths}</g>`;
      })
      .join('');
}

const extraBold = inter('800ExtraBold');

export const headline = typeStyle(extraBold, -0.03, 0.98);
export const spaced = typeStyle(extraBold, 0.12, 1.4);
export const body = typeStyle(inter('500Medium'), 0, 1.45);
