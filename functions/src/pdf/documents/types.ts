import type { Layout } from '../../../../artwork/types';

/** `detail` is a quieter line under the text. */
export type DocumentCell = string | { text: string; detail: string } | { tickBox: true };

export interface DocumentColumn {
  heading: string;
  /** Its width, in proportion to the other columns' shares. */
  share: number;
  align?: 'left' | 'right';
}

export type Block =
  | { kind: 'heading' | 'paragraph'; text: string }
  /** Labelled addresses or facts, side by side. */
  | { kind: 'panels'; panels: { label: string; lines: string[] }[] }
  | { kind: 'table'; columns: DocumentColumn[]; rows: DocumentCell[][] }
  | { kind: 'totals'; rows: { label: string; value: string; strong?: boolean }[] }
  | { kind: 'proof'; layout: Layout };

export interface BusinessDocument {
  title: string;
  /** Such as the invoice's number. It is on every page. */
  reference: string;
  /** ASCII, printed as Code 128 under the title. */
  barcode?: string;
  blocks: Block[];
}

export interface Letterhead {
  name: string;
  primaryColor: string;
  logoFileId: string | null;
}
