import type { Typeface } from '../../../artwork/Typeface';
import type { Box, Mark, Size } from '../../../artwork/types';
import type { Swatch } from '../../../domain/templates/brandKit';
import type { ImportedPdf } from './backgrounds/ImportedPdf';
import { builtInProfile } from './colourProfiles';
import { EmbeddedFont } from './EmbeddedFont';
import { embedImage, type ImageQuality } from './embedImage';
import { numbers, PdfFile, pdfName, rounded } from './PdfFile';

export type ReadFile = (fileId: string) => Promise<Uint8Array>;
type MarkOf<Kind> = Extract<Mark, { kind: Kind }>;
interface Resource {
  kind: 'XObject' | 'ColorSpace';
  name: string;
  ref: string;
}

interface Picture {
  name: string;
  /** How much of its mark's box it fills, in shares. */
  part: Box;
}

const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };
const PATH_OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };
/** Below this size, black made of four inks blurs when the plates are out of register. */
const SMALL_TEXT = 24;
/** PDF's own limit would leave points on corners that the proof shows cut off. */
const SVG_MITRE_LIMIT = 4;

export const clipTo = ({ x, y, width, height }: Box): string =>
  `${numbers(x, y, width, height)} re W n`;
export const moveTo = (x: number, y: number): string => `1 0 0 1 ${numbers(x, y)} cm`;

/** Turns marks into pages. Fonts, images and inks are stored once, however often they are used. */
export class PageWriter {
  readonly file = new PdfFile();
  private readonly treeId = this.file.reserve();
  private readonly resourcesId = this.file.reserve();
  private readonly pages: string[] = [];
  private readonly fonts = new Map<Typeface, EmbeddedFont>();
  private readonly resources = new Map<string, Resource>();
  private readonly sharedContents = new Map<string, string>();
  private readonly images = new Map<string, Picture>();
  private readonly imports = new Map<string, ImportedPdf>();

  constructor(
    private readonly readFile: ReadFile,
    private readonly imageQuality: ImageQuality,
  ) {}

  /** Artwork that the caller will scale down gives its `scale`, and so gets smaller images. */
  async paint(marks: Mark[], scale = 1): Promise<string> {
    let operators = '';
    for (const mark of marks) {
      if (mark.kind === 'text') operators += `${this.text(mark)}\n`;
      else if (mark.kind === 'path') operators += `${this.path(mark)}\n`;
      else operators += `${await this.picture(mark, scale)}\n`;
    }
    return operators;
  }

  /** Stores operators as one part of a page. */
  content(operators: string): string {
    return this.file.packed('', `${operators}\n`);
  }

  /** The same, for a part that many pages have in common. */
  sharedContent(operators: string): string {
    const ref = this.sharedContents.get(operators) ?? this.content(operators);
    this.sharedContents.set(operators, ref);
    return ref;
  }

  /** The `contents` measure from the page's top left corner. */
  addPage({ width, height }: Size, contents: string[], boxes = ''): void {
    const downwards = this.sharedContent(`1 0 0 -1 0 ${rounded(height)} cm`);
    this.pages.push(
      this.file.object(
        `<</Type/Page/Parent ${this.treeId} 0 R/Resources ${this.resourcesId} 0 R` +
          `/MediaBox[0 0 ${numbers(width, height)}]${boxes}` +
          `/Contents[${downwards} ${contents.join(' ')}]>>`,
      ),
    );
  }

  /** Returns a function that takes back what is painted from now on. Paint nothing after it. */
  checkpoint(): () => void {
    const [rewind, resources] = [this.file.checkpoint(), this.resources.size];
    return () => {
      rewind();
      for (const key of [...this.resources.keys()].slice(resources)) this.resources.delete(key);
    };
  }

  finish(catalogEntries = ''): Buffer {
    const { file, pages } = this;
    const fonts = [...this.fonts.values()]
      .map(font => `${font.name} ${font.writeTo(file)}`)
      .join('');
    const listed = (kind: Resource['kind']): string =>
      `/${kind}<<${[...this.resources.values()]
        .filter(each => each.kind === kind)
        .map(each => `${each.name} ${each.ref}`)
        .join('')}>>`;
    file.object(
      `<</Font<<${fonts}>>${listed('XObject')}${listed('ColorSpace')}>>`,
      this.resourcesId,
    );
    const tree = file.object(
      `<</Type/Pages/Count ${pages.length}/Kids[${pages.join(' ')}]>>`,
      this.treeId,
    );
    return file.finish(
      file.object(`<</Type/Catalog/Pages ${tree}${this.layerEntries()}${catalogEntries}>>`),
    );
  }

  ink({ cmyk, spot }: Pick<Swatch, 'cmyk' | 'spot'>, use: 'fill' | 'stroke'): string {
    const inks = numbers(...cmyk.map(percent => percent / 100));
    if (!spot) return `${inks} ${use === 'fill' ? 'k' : 'K'}`;
    const key = `spot:${spot}`;
    const { name } =
      this.resources.get(key) ??
      this.keep(
        key,
        'ColorSpace',
        this.file.object(
          `[/Separation${pdfName(spot)}/DeviceCMYK<</FunctionType 2/Domain[0 1]/C0[0 0 0 0]/C1[${inks}]/N 1>>]`,
        ),
      );
    return `${name} ${use === 'fill' ? 'cs 1 scn' : 'CS 1 SCN'}`;
  }

  /** Shows text in whatever colour is set. */
  glyphs({ face, size, lines }: Pick<MarkOf<'text'>, 'face' | 'size' | 'lines'>): string {
    const font = this.fonts.get(face) ?? new EmbeddedFont(face, `/F${this.fonts.size}`);
    this.fonts.set(face, font);
    const shown = lines.map(line => font.show(line, size)).join(' ');
    return `BT${font.name} ${rounded(size)} Tf ${shown} ET`;
  }

  private keep(key: string, kind: Resource['kind'], ref: string): Resource {
    const resource = { kind, name: `/R${this.resources.size}`, ref };
    this.resources.set(key, resource);
    return resource;
  }

  private text(mark: MarkOf<'text'>): string {
    const { size, swatch } = mark;
    const smallBlack = size < SMALL_TEXT && !swatch.spot && swatch.cmyk[3] >= 90;
    return `${smallBlack ? '0 0 0 1 k' : this.ink(swatch, 'fill')} ${this.glyphs(mark)}`;
  }

  private path(mark: MarkOf<'path'>): string {
    const fill = mark.fill ? this.ink(mark.fill, 'fill') : '';
    const stroke = mark.stroke
      ? `${this.ink(mark.stroke.swatch, 'stroke')} ${numbers(mark.stroke.width)} w ${SVG_MITRE_LIMIT} M`
      : '';
    if (!fill && !stroke) return '';
    const path = mark.steps
      .map(([command, ...at]) => `${numbers(...at)} ${PATH_OPERATORS[command]}`)
      .join(' ');
    return `${fill} ${stroke} ${path} ${fill && stroke ? 'B' : fill ? 'f' : 'S'}`;
  }

  private async picture(mark: MarkOf<'image' | 'pdf'>, scale: number): Promise<string> {
    const { name, part } =
      mark.kind === 'pdf'
        ? { name: (await this.importedPage(mark)).name, part: WHOLE }
        : await this.image(mark, scale);
    const { box, clip } = mark;
    const [width, height] = [box.width * part.width, box.height * part.height];
    const [x, y] = [box.x + box.width * part.x, box.y + box.height * part.y];
    return `q ${clipTo(clip)} ${numbers(width, 0, 0, -height, x, y + height)} cm${name} Do Q`;
  }

  private async image({ fileId, box, clip }: MarkOf<'image'>, scale: number): Promise<Picture> {
    const printedWidth = box.width * scale;
    const shown = {
      x: (clip.x - box.x) / box.width,
      y: (clip.y - box.y) / box.height,
      width: clip.width / box.width,
      height: clip.height / box.height,
    };
    const key = [fileId, printedWidth, shown.x, shown.y, shown.width, shown.height].join();
    const known = this.images.get(key);
    if (known) return known;

    const bytes = await this.readFile(fileId);
    const image = await embedImage(bytes, { printedWidth, shown }, this.imageQuality);
    // Placed at another size, the same pixels are still stored once.
    const pixelsKey = `pixels:${fileId}:${image.key}`;
    const { name } =
      this.resources.get(pixelsKey) ??
      this.keep(pixelsKey, 'XObject', await image.writeTo(this.file, await this.rgb()));
    const picture = { name, part: image.part };
    this.images.set(key, picture);
    return picture;
  }

  private async rgb(): Promise<string> {
    const known = this.resources.get('rgb');
    if (known) return known.ref;
    const profile = this.file.packed('/N 3', await builtInProfile('srgb'));
    return this.keep('rgb', 'ColorSpace', this.file.object(`[/ICCBased ${profile}]`)).ref;
  }

  private async importedPage({ fileId, pageIndex }: MarkOf<'pdf'>): Promise<Resource> {
    const key = `pdf:${fileId}:${pageIndex}`;
    const known = this.resources.get(key);
    if (known) return known;
    const { ImportedPdf } = await import('./backgrounds/ImportedPdf');
    const source =
      this.imports.get(fileId) ?? (await ImportedPdf.open(await this.readFile(fileId), this.file));
    this.imports.set(fileId, source);
    return this.keep(key, 'XObject', source.importPage(pageIndex));
  }

  /** Without this, a reader would print the layers that a designer had hidden. */
  private layerEntries(): string {
    const layers = [...this.imports.values()].flatMap(source => source.layers);
    if (layers.length === 0) return '';
    const all = layers.map(layer => layer.ref).join(' ');
    const hidden = layers.flatMap(layer => (layer.prints ? [] : layer.ref)).join(' ');
    return `/OCProperties<</OCGs[${all}]/D<</Name(Print)/Order[${all}]/OFF[${hidden}]>>>>`;
  }
}
