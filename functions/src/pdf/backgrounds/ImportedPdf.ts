import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFRef,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { Refusal } from '../../../../domain/calls/refusal';
import type { PdfFile } from '../PdfFile';
import { artAreaOf } from './artArea';
import { damagedPdf, isDeflated, openPdf, streamUnpacker } from './openPdf';

/** A stream's length is written afresh, and the rest is for the program that made it. */
const LEFT_BEHIND = /^\/(Length|PieceInfo|Metadata|StructParents?|OPI|Ref)$/;
const NOT_ARTWORK = /^\/(Catalog|Pages?|Annot|Action|Filespec)$/;

function at(object: PDFObject | undefined, ...keys: string[]): PDFObject | undefined {
  return keys.reduce(
    (found, key) => (found instanceof PDFDict ? found.lookup(PDFName.of(key)) : undefined),
    object,
  );
}

function isEmbedded(font: PDFObject | undefined): boolean {
  const descendants = at(font, 'DescendantFonts');
  if (descendants instanceof PDFArray) return isEmbedded(descendants.lookup(0));
  const programs = ['FontFile', 'FontFile2', 'FontFile3'];
  return Boolean(at(font, 'CharProcs')) || programs.some(key => at(font, 'FontDescriptor', key));
}

/** Many programs list or select fonts that they never show text in, and those do no harm. */
function requireEmbeddedFonts(resources: PDFObject | undefined, content: () => Uint8Array): void {
  const fonts = at(resources, 'Font');
  if (!(fonts instanceof PDFDict)) return;
  const missing = fonts.keys().filter(name => !isEmbedded(fonts.lookup(name)));
  if (missing.length === 0) return;

  const operators = Buffer.from(content()).toString('latin1');
  let current: PDFName | undefined;
  for (const [, selected] of operators.matchAll(
    /(\/[^\s/]+)\s+\S+\s+Tf|[)>\]]\s*(?:T[jJ]|['"])/g,
  )) {
    if (selected) current = missing.find(name => String(name) === selected);
    else if (current) {
      const name = String(at(fonts.lookup(current), 'BaseFont') ?? current).slice(1);
      const advice = 'Export it again with fonts embedded or turned to outlines';
      throw new Refusal('invalid', `This PDF does not include its font ${name}. ${advice}`);
    }
  }
}

/** Copies pages of a designer's PDF into a file as vectors, and what they share only once. */
export class ImportedPdf {
  readonly layers: { ref: string; prints: boolean }[] = [];
  private readonly copies = new Map<PDFRef, string>();
  private readonly unpack = streamUnpacker();

  private constructor(
    private readonly document: PDFDocument,
    private readonly file: PdfFile,
  ) {}

  static async open(bytes: Uint8Array, file: PdfFile): Promise<ImportedPdf> {
    return new ImportedPdf(await openPdf(bytes), file);
  }

  /** Gives a form that fills the unit square. */
  importPage(index: number): string {
    const page = this.document.getPage(index);
    const contents = page.node.Contents();
    const parts = contents instanceof PDFArray ? contents.asArray() : contents ? [contents] : [];
    const operators = Buffer.concat(
      parts.flatMap(part => {
        const stream = this.document.context.lookup(part);
        if (!(stream instanceof PDFRawStream)) throw damagedPdf();
        return [this.unpack(stream), Buffer.from('\n')];
      }),
    );
    const resources = page.node.Resources();
    requireEmbeddedFonts(resources, () => operators);

    const { edges, matrix } = artAreaOf(page);
    const exact = (values: number[]): string => values.map(value => value.toFixed(10)).join(' ');
    const group = at(page.node, 'Group');
    return this.file.packed(
      `/Type/XObject/Subtype/Form/BBox[${exact(edges)}]/Matrix[${exact(matrix)}]` +
        `/Resources ${resources ? this.copy(resources) : '<<>>'}` +
        (group ? `/Group ${this.copy(group)}` : ''),
      operators,
    );
  }

  private copy(object: PDFObject): string {
    if (object instanceof PDFRef) return this.copies.get(object) ?? this.copyIndirect(object);
    if (object instanceof PDFDict) return `<<${this.copyEntries(object.entries())}>>`;
    if (!(object instanceof PDFArray)) return String(object);
    const items = object.asArray().map(item => this.copy(item));
    return `[${items.join(' ')}]`;
  }

  private copyEntries(entries: [PDFName, PDFObject][]): string {
    return entries.map(([key, value]) => `${String(key)} ${this.copy(value)}`).join('');
  }

  private copyIndirect(source: PDFRef): string {
    const object = this.document.context.lookup(source);
    if (!object) throw damagedPdf();
    const type = String(at(object, 'Type'));
    if (NOT_ARTWORK.test(type)) return 'null';
    const id = this.file.reserve();
    const ref = `${id} 0 R`;
    this.copies.set(source, ref);

    if (type === '/OCG') {
      this.layers.push({ ref, prints: this.prints(source, object) });
      return this.file.object(`<</Type/OCG/Name ${String(at(object, 'Name') ?? '()')}>>`, id);
    }
    if (!(object instanceof PDFRawStream)) return this.file.object(this.copy(object), id);

    const unpacked = isDeflated(object) ? this.unpack(object) : null;
    requireEmbeddedFonts(at(object.dict, 'Resources'), () => unpacked ?? this.unpack(object));
    const entries = object.dict.entries().filter(([key]) => !LEFT_BEHIND.test(String(key)));
    return this.file.stream(this.copyEntries(entries), object.contents, id);
  }

  /** A layer prints when it is shown and not marked as non-printing. */
  private prints(ref: PDFRef, layer: PDFObject): boolean {
    const setting = (key: string): PDFObject | undefined =>
      at(this.document.catalog, 'OCProperties', 'D', key);
    const isListed = (list: PDFObject | undefined): boolean =>
      list instanceof PDFArray && list.asArray().includes(ref);
    const isOn = String(setting('BaseState')) !== '/OFF' || isListed(setting('ON'));
    const printState = String(at(layer, 'Usage', 'Print', 'PrintState'));
    return isOn && !isListed(setting('OFF')) && printState !== '/OFF';
  }
}
