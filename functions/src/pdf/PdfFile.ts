import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

export const numbers = (...values: number[]): string =>
  values.map(value => Math.round(value * 1000) / 1000).join(' ');
export const utf16Hex = (text: string): string =>
  Buffer.from(text, 'utf16le').swap16().toString('hex');
export const pdfName = (text: string): string =>
  `/${Buffer.from(text)
    .toString('latin1')
    .replace(/\W/g, byte => `#${byte.charCodeAt(0).toString(16).padStart(2, '0')}`)}`;

/** Writes each object once, in order, and remembers only where it began. */
export class PdfFile {
  size = 0;
  private readonly chunks: Uint8Array[] = [];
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

  stream(entries: string, bytes: Uint8Array): string {
    const id = this.offsets.push(this.size);
    this.write(`${id} 0 obj\n<<${entries}/Length ${bytes.length}>>\nstream\n`);
    this.write(bytes);
    this.write('\nendstream\nendobj\n');
    return `${id} 0 R`;
  }

  deflated(entries: string, data: Uint8Array | string): string {
    // The copy lets go of the 16 kB block that zlib's result is a slice of.
    return this.stream(`${entries}/Filter/FlateDecode`, Buffer.from(deflateSync(data)));
  }

  /** Returns a function that takes back everything written from now on. */
  checkpoint(): () => void {
    const [size, chunks, objects] = [this.size, this.chunks.length, this.offsets.length];
    return () => {
      this.size = size;
      this.chunks.length = chunks;
      this.offsets.length = objects;
    };
  }

  finish(root: string): Buffer {
    const id = this.chunks
      .reduce((hash, chunk) => hash.update(chunk), createHash('md5'))
      .digest('hex');
    const count = this.offsets.length + 1;
    const table = this.offsets
      .map(offset => `${String(offset).padStart(10, '0')} 00000 n \n`)
      .join('');
    this.write(
      `xref\n0 ${count}\n0000000000 65535 f \n${table}trailer\n<</Size ${count}/Root ${root}/ID[<${id}><${id}>]>>\nstartxref\n${this.size}\n%%EOF\n`,
    );
    return Buffer.concat(this.chunks);
  }

  private write(data: string | Uint8Array): void {
    const bytes = typeof data === 'string' ? Buffer.from(data, 'latin1') : data;
    this.chunks.push(bytes);
    this.size += bytes.length;
  }
}
