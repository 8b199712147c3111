import { createHash } from 'node:crypto';
import chunk from 'lodash/chunk';
import type { TextLine } from '../../../artwork/setText';
import type { Typeface } from '../../../artwork/Typeface';
import { numbers, pdfName, rounded, utf16Hex, type PdfFile } from './PdfFile';

interface UsedGlyph {
  cid: number;
  /** Its two bytes, as they stand in a literal string. */
  code: string;
  width: number;
  text: string;
}

/** The part of a font that one file uses. */
export class EmbeddedFont {
  private readonly subset;
  private readonly used = new Map<number, UsedGlyph>();

  constructor(
    private readonly face: Typeface,
    readonly name: string,
  ) {
    this.subset = face.font.createSubset();
  }

  /** Operators that put each glyph where the layout did, on a page whose y runs downwards. */
  show(line: TextLine, size: number): string {
    let operators = `1 0 0 -1 ${rounded(line.x)} ${rounded(line.y)} Tm[(`;
    let pen = 0;
    let rise = 0;
    for (const { id, x, y, codePoints } of line.glyphs) {
      const glyph = this.used.get(id) ?? this.include(id, codePoints);
      if (y !== rise) operators += `)]TJ ${numbers(y * size)} Ts[(`;
      rise = y;
      const kern = Math.round(pen - x * 1000);
      operators += kern === 0 ? glyph.code : `)${kern}(${glyph.code}`;
      pen += glyph.width - kern;
    }
    return `${operators})]TJ${rise === 0 ? '' : ' 0 Ts'}`;
  }

  writeTo(file: PdfFile): string {
    const { font } = this.face;
    const program = Buffer.from(this.subset.encode());
    // A bare CFF program opens with its major version, 1.
    const cff = program[0] === 1;
    const tag = String.fromCharCode(
      ...createHash('md5')
        .update(program)
        .digest()
        .subarray(0, 6)
        .map(byte => 65 + (byte % 26)),
    );
    const name = pdfName(`${tag}+${font.postscriptName}`);
    const scaled = (...units: number[]): string =>
      numbers(...units.map(unit => (unit * 1000) / font.unitsPerEm));
    const { minX, minY, maxX, maxY } = font.bbox;
    const embedded = cff
      ? `/FontFile3 ${file.packed('/Subtype/CIDFontType0C', program)}`
      : `/FontFile2 ${file.packed(`/Length1 ${program.length}`, program)}`;
    const descriptor = file.object(
      `<</Type/FontDescriptor/FontName${name}/Flags 4/FontBBox[${scaled(minX, minY, maxX, maxY)}]` +
        `/ItalicAngle ${numbers(font.italicAngle)}/Ascent ${scaled(font.ascent)}/Descent ${scaled(font.descent)}` +
        `/CapHeight ${scaled(font.capHeight || font.ascent)}/StemV 0${embedded}>>`,
    );
    const widths = [...this.used.values()]
      .map(({ cid, width }) => `${cid}[${numbers(width)}]`)
      .join('');
    const descendant = file.object(
      `<</Type/Font/Subtype/${cff ? 'CIDFontType0' : 'CIDFontType2/CIDToGIDMap/Identity'}/BaseFont${name}` +
        `/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>/FontDescriptor ${descriptor}/W[${widths}]>>`,
    );
    return file.object(
      `<</Type/Font/Subtype/Type0/BaseFont${name}/Encoding/Identity-H` +
        `/DescendantFonts[${descendant}]/ToUnicode ${file.packed('', this.unicodeMap())}>>`,
    );
  }

  private include(id: number, codePoints: number[]): UsedGlyph {
    const { font } = this.face;
    const cid = this.subset.includeGlyph(id);
    // Some readers drop the fraction of a width, and the line would drift.
    const width = Math.round(((font.getGlyph(id)?.advanceWidth ?? 0) * 1000) / font.unitsPerEm);
    const glyph = {
      cid,
      code: String.fromCharCode(cid >> 8, cid & 255)
        .replace(/[()\\]/g, '\\$&')
        .replace(/\r/g, '\\r'),
      width,
      text: String.fromCodePoint(...codePoints),
    };
    this.used.set(id, glyph);
    return glyph;
  }

  private unicodeMap(): string {
    const pairs = [...this.used.values()]
      .filter(glyph => glyph.text)
      .map(({ cid, text }) => `<${cid.toString(16).padStart(4, '0')}><${utf16Hex(text)}>`);
    return [
      '/CIDInit/ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo<</Registry(Adobe)/Ordering(UCS)/Supplement 0>>def',
      '/CMapName/Adobe-Identity-UCS def/CMapType 2 def',
      '1 begincodespacerange <0000><ffff> endcodespacerange',
      ...chunk(pairs, 100).map(
        group => `${group.length} beginbfchar\n${group.join('\n')}\nendbfchar`,
      ),
      'endcmap CMapName currentdict/CMap defineresource pop end end',
    ].join('\n');
  }
}
