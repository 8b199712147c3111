import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';
import type { PdfViewerProps } from '../../files';
import { PdfPage } from './PdfPage';

export function PdfViewer({ bytes, label, onError }: PdfViewerProps): ReactElement {
  const [opened, setOpened] = useState<{ bytes: Uint8Array; pages: PDFPageProxy[] }>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const closing = new AbortController();
    import('./openPdf')
      .then(({ openPdf }) => openPdf(bytes, closing.signal))
      .then(
        pages => closing.signal.aborted || setOpened({ bytes, pages }),
        (error: unknown) => closing.signal.aborted || fail(error),
      );
    return () => {
      closing.abort();
      setOpened(undefined);
    };
  }, [bytes]);

  const pages = opened?.bytes === bytes ? opened.pages : undefined;
  return (
    <div role="document" aria-label={label} aria-busy={!pages} tabIndex={0} style={scroller}>
      {pages?.map(page => (
        <PdfPage key={page.pageNumber} page={page} pageCount={pages.length} onError={onError} />
      ))}
    </div>
  );
}

const scroller: CSSProperties = {
  flex: '1 1 0',
  minHeight: 0,
  overflowY: 'scroll',
  padding: '16px 16px 0',
};
