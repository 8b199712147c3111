import type { ComponentType } from 'react';

export type DocumentKind = 'spreadsheet' | 'pdf' | 'font' | 'iccProfile' | 'image';

/** Nothing is in memory until `read`, so a file can be refused by its size first. */
export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  read: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** With its extension. */
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

export interface PdfViewerProps {
  bytes: Uint8Array;
  /** What a screen reader calls the document. */
  label: string;
  onError: (error: unknown) => void;
}

/** A browser opens a picker only from a press, so call one before awaiting anything else. */
export interface FileServices {
  /** From the photo library. Empty if the user cancels. */
  pickImages: (options?: { multiple?: boolean }) => Promise<PickedFile[]>;
  /** Null if the user cancels. The kind narrows the choice, and proves nothing about the content. */
  pickDocument: (kind: DocumentKind) => Promise<PickedFile | null>;
  /** Opens the share sheet, or downloads in a browser. Cancelling is no error. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Fills its parent, and scrolls through every page. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** For sign-out: removes every copy that picking, sharing and viewing left on the device. */
  wipeTemporaryFiles: () => Promise<void>;
}
