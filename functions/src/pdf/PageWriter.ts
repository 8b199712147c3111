import type { Typeface } from '../../../artwork/Typeface';
import type { Mark, Size } from '../../../artwork/types';
import type { Swatch } from '../../../domain/templates/brandKit';
import { builtInProfile } from './colourProfiles';
import { EmbeddedFont } from './EmbeddedFont';
import { embedImage } from './embedImage';
import { numbers, PdfFile, pdfName } from './PdfFile';

export type ReadFile = (fileId: string) => Promise<Uint8Array>;
interface Resource {
  kind: 'XObject' | 'ColorSpace';
  name: string;
  ref: string;
}

const PATH_OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };
/** Below this size, black made of four inks blurs when the plates are out of register. */
const SMALL_TEXT = 24;

/** Turns marks into pages. Fonts, images and inks are stored once, however often they are used. */
export class PageWriter {
  readonly file = new PdfFile();
  private readonly treeId = this.file.reserve();
  private readonly resourcesId = this.file.reserve();
  private readonly pages: string[] = [];
  private readonly fonts = new Map<Typeface, EmbeddedFont>();
  private readonly resources = new Map<string, Resource>();

  constructor(private readonly readFile: ReadFile) {}

  async paint(marks: Mark[]): Promise<string> {
    let operators = '';
    for (const mark of marks)
      operators += `${mark.kind === 'image' ? await this.image(mark) : this.vector(mark)}\n`;
    return operators;
  }

  /** `operators` measure from the page's top left corner. */
  addPage({ width, height }: Size, operators: string, boxes = ''): void {
    const contents = this.file.deflated('', `1 0 0 -1 0 ${numbers(height)} cm\n${operators}`);
    this.pages.push(
      this.file.object(
        `<</Type/Page/Parent ${this.treeId} 0 R/Resources ${this.resourcesId} 0 R` +
          `/MediaBox[0 0 ${numbers(width, height)}]${boxes}/Contents ${contents}>>`,
      ),
    );
  }

  checkpoint(): () => void {
    const [rewind, pages, resources] = [
      this.file.checkpoint(),
      this.pages.length,
      this.resources.size,
    ];
    return () => {
      rewind();
      this.pages.length = pages;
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
    return file.finish(file.object(`<</Type/Catalog/Pages ${tree}${catalogEntries}>>`));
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

  private keep(key: string, kind: Resource['kind'], ref: string): Resource {
    const resource = { kind, name: `/R${this.resources.size}`, ref };
    this.resources.set(key, resource);
    return resource;
  }

  private vector(mark: Exclude<Mark, { kind: 'image' }>): string {
    if (mark.kind === 'path') {
      const fill = mark.fill ? this.ink(mark.fill, 'fill') : '';
      const stroke = mark.stroke
        ? `${this.ink(mark.stroke.swatch, 'stroke')} ${numbers(mark.stroke.width)} w`
        : '';
      if (!fill && !stroke) return '';
      const path = mark.steps
        .map(([command, ...at]) => `${numbers(...at)} ${PATH_OPERATORS[command]}`)
        .join(' ');
      return `${fill} ${stroke} ${path} ${fill && stroke ? 'B' : fill ? 'f' : 'S'}`;
    }
    const { face, size, swatch, lines } = mark;
    const font = this.fonts.get(face) ?? new EmbeddedFont(face, `/F${this.fonts.size}`);
    this.fonts.set(face, font);
    const smallBlack = size < SMALL_TEXT && !swatch.spot && swatch.cmyk[3] >= 90;
    const shown = lines.map(line => font.show(line, size)).join(' ');
    return `${smallBlack ? '0 0 0 1 k' : this.ink(swatch, 'fill')} BT${font.name} ${numbers(size)} Tf ${shown} ET`;
  }

  private async image({ fileId, box, clip }: Extract<Mark, { kind: 'image' }>): Promise<string> {
    const rgb =
      this.resources.get('rgb') ??
      this.keep(
        'rgb',
        'ColorSpace',
        this.file.object(`[/ICCBased ${this.file.deflated('/N 3', await builtInProfile('srgb'))}]`),
      );
    const key = `image:${fileId}`;
    const { name } =
      this.resources.get(key) ??
      this.keep(key, 'XObject', await embedImage(this.file, await this.readFile(fileId), rgb.ref));
    const matrix = numbers(box.width, 0, 0, -box.height, box.x, box.y + box.height);
    return `q ${numbers(clip.x, clip.y, clip.width, clip.height)} re W n ${matrix} cm${name} Do Q`;
  }
}
