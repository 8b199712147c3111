import type { PDFPageProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type RefObject,
} from 'react';

// Safari on iPad leaves a larger canvas blank.
const MAX_CANVAS_SIDE = 4096;

interface Props {
  page: PDFPageProxy;
  pageCount: number;
  onError: (error: unknown) => void;
}

/** `getTextContent` iterates over a stream, which Safari cannot do. */
async function textOf(page: PDFPageProxy): Promise<string> {
  const stream = page.streamTextContent() as ReadableStream<{ items: { str: string }[] }>;
  const reader = stream.getReader();
  let text = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    text += part.value.items.map(item => `${item.str} `).join('');
  }
  return text;
}

/** The element's width while it is within a screen of its scrolling parent's view, otherwise 0. */
function useWidthWhenNear(ref: RefObject<HTMLElement | null>): number {
  const [width, setWidth] = useState(0);
  const [near, setNear] = useState(false);

  useEffect(() => {
    const element = ref.current;
    if (!element) return;
    const observers = [
      new ResizeObserver(() => setWidth(element.clientWidth)),
      new IntersectionObserver(changes => setNear(changes.at(-1)?.isIntersecting ?? false), {
        root: element.parentElement,
        rootMargin: '100% 0px',
      }),
    ];
    observers.forEach(observer => observer.observe(element));
    return () => observers.forEach(observer => observer.disconnect());
  }, [ref]);

  return near ? width : 0;
}

/** Holds pixels only while near the view, as a tablet's browser has little memory for canvases. */
export function PdfPage({ page, pageCount, onError }: Props): ReactElement {
  const sheetRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [spokenText, setSpokenText] = useState('');
  const shownWidth = useWidthWhenNear(sheetRef);
  const fail = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas || shownWidth === 0) return;
    let wanted = true;
    const scale = Math.min(
      (shownWidth * devicePixelRatio) / width,
      MAX_CANVAS_SIDE / Math.max(width, height),
    );
    const viewport = page.getViewport({ scale });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const drawing = page.render({ canvas, viewport });
    drawing.promise
      .then(() => textOf(page))
      .then(setSpokenText, (error: unknown) => wanted && fail(error));
    return () => {
      wanted = false;
      drawing.cancel();
      page.cleanup();
      canvas.width = canvas.height = 0;
    };
  }, [page, shownWidth, width, height]);

  return (
    <div
      ref={sheetRef}
      role="group"
      aria-label={`Page ${page.pageNumber} of ${pageCount}`}
      style={{ ...sheet, aspectRatio: width / height }}
    >
      <canvas ref={canvasRef} width={0} height={0} style={fill}>
        {spokenText}
      </canvas>
    </div>
  );
}

const sheet: CSSProperties = {
  position: 'relative',
  maxWidth: 900,
  margin: '0 auto 16px',
  background: 'white',
};
const fill: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
