import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

export const rounded = (value: number): number => Math.round(value * 1000) / 1000;
export const numbers = (...values: number[]): string => values.map(rounded).join(' ');
export const utf16Hex = (text: string): string =>
  Buffer.from(text, 'utf16le').swap16().toString('hex');
export const pdfName = (text: string): string =>
  `/${Buffer.from(text)
    .toString('latin1')
    .replace(/\W/g, byte => `#${byte.charCodeAt(0).toString(16).padStart(2, '0')}`)}`;

/** Below this many bytes, starting zlib costs more than it saves. */
const WORTH_PACKING = 1_024;
/** Larger than any print file. The system commits memory only to the part that is written. */
const FIRST_CAPACITY = 2 ** 25;

/** Writes each object once, in order, and remembers only where it began. */
export class PdfFile {
  size = 0;
  private bytes = Buffer.alloc(FIRST_CAPACITY);
  private readonly offsets: number[] = [];

  constructor() {
    this.write('%PDF-1.6\n%\xe2\xe3\xcf\xd3\n');
  }

  get objectCount(): number {
    return this.offsets.length;
  }

  reserve(): number {
    return this.offsets.push(0);
  }

  object(body: string, id = this.reserve()): string {
    this.offsets[id - 1] = this.size;
    this.write(`${id} 0 obj\n${body}\nendobj\n`);
    return `${id} 0 R`;
  }

  /** A string holds one byte in each character. */
  stream(entries: string, data: Uint8Array | string, id = this.reserve()): string {
    this.offsets[id - 1] = this.size;
    this.write(`${id} 0 obj\n<<${entries}/Length ${data.length}>>\nstream\n`);
    this.write(data);
    this.write('\nendstream\nendobj\n');
    return `${id} 0 R`;
  }

  packed(entries: string, data: Uint8Array | string): string {
    if (data.length < WORTH_PACKING) return this.stream(entries, data);
    const bytes = typeof data === 'string' ? Buffer.from(data, 'latin1') : data;
    return this.stream(`${entries}/Filter/FlateDecode`, deflateSync(bytes));
  }

  /** Returns a function that takes back everything written from now on. */
  checkpoint(): () => void {
    const [size, objects] = [this.size, this.offsets.length];
    return () => {
      this.size = size;
      this.offsets.length = objects;
    };
  }

  finish(root: string): Buffer {
    const id = createHash('md5').update(this.bytes.subarray(0, this.size)).digest('hex');
    const [start, count] = [this.size, this.offsets.length + 1];
    this.write(`xref\n0 ${count}\n0000000000 65535 f \n`);
    for (const offset of this.offsets) this.write(`${String(offset).padStart(10, '0')} 00000 n \n`);
    this.write(
      `trailer\n<</Size ${count}/Root ${root}/ID[<${id}><${id}>]>>\nstartxref\n${start}\n%%EOF\n`,
    );
    return this.bytes.subarray(0, this.size);
  }

  private write(data: string | Uint8Array): void {
    const end = this.size + data.length;
    if (end > this.bytes.length) {
      const larger = Buffer.alloc(2 * end);
      this.bytes.copy(larger, 0, 0, this.size);
      this.bytes = larger;
    }
    if (typeof data === 'string') this.bytes.write(data, this.size, 'latin1');
    else this.bytes.set(data, this.size);
    this.size = end;
  }
}
