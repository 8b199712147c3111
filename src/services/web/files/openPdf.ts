import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import jpeg2000Url from 'pdfjs-dist/wasm/openjpeg.wasm?url';

// The legacy build is the one that supports Safari.
GlobalWorkerOptions.workerSrc = workerUrl;

const DECODER_URLS = { 'jbig2.wasm': jbig2Url, 'openjpeg.wasm': jpeg2000Url };

/** pdf.js asks for its image decoders by their plain names, which the build changes. */
class BundledDecoders {
  async fetch({ filename }: { filename: keyof typeof DECODER_URLS }): Promise<Uint8Array> {
    const response = await fetch(DECODER_URLS[filename]);
    return new Uint8Array(await response.arrayBuffer());
  }
}

/** The pages, and the worker behind them, last until `closed` is aborted. */
export async function openPdf(bytes: Uint8Array, closed: AbortSignal): Promise<PDFPageProxy[]> {
  closed.throwIfAborted();
  // The worker takes the buffer that it is given, so it gets a copy.
  const task = getDocument({
    data: bytes.slice(),
    isEvalSupported: false,
    WasmFactory: BundledDecoders,
  });
  closed.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
