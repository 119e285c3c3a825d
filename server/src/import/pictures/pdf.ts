import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { limits, overLimit } from '../limits';
import { messageOf, Refused } from '../refusal';
import { readBeside } from './folder';
import { fingerprintOf, pictureSizes, type Original } from './save';

type RenderOptions = Parameters<PDFPageProxy['render']>[0];

/** pdfjs types its factory as a bare object. */
interface CanvasFactory {
  create: (
    width: number,
    height: number,
  ) => { canvas: RenderOptions['canvas'] & { toBuffer: (type: 'image/png') => Buffer } };
}

async function render(document: PDFDocumentProxy, page: PDFPageProxy): Promise<Buffer> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(pictureSizes.page.width / width, pictureSizes.page.height / height);
  const viewport = page.getViewport({ scale });
  const pixels = (length: number) => Math.max(1, Math.round(length));
  const factory = document.canvasFactory as CanvasFactory;
  const { canvas } = factory.create(pixels(viewport.width), pixels(viewport.height));
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas.toBuffer('image/png');
}

/** A PDF's pages, each drawn only if its bytes are asked for. */
export async function* openPdf(folder: string | null, name: string): AsyncGenerator<Original> {
  const bytes = await readBeside(folder, name, limits.fileBytes);
  const fingerprint = fingerprintOf(bytes);
  const refuse = (error: unknown): never => {
    throw new Refused('bad-picture', `${name} cannot be read as a PDF: ${messageOf(error)}`);
  };
  // It takes longer to load than a small import takes to run.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const library = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  const task = getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${library}/cmaps/`,
    standardFontDataUrl: `${library}/standard_fonts/`,
    wasmUrl: `${library}/wasm/`,
    maxImageSize: limits.picturePixels,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await task.promise.catch(refuse);
    if (document.numPages > limits.flyerPages) throw overLimit(name, limits.flyerPages, 'pages');
    for (let number = 1; number <= document.numPages; number++) {
      const page = await document.getPage(number).catch(refuse);
      const { width, height } = page.getViewport({ scale: 1 });
      let drawn: Promise<Buffer> | undefined;
      yield {
        name: `${name}, page ${number},`,
        fingerprint: `${fingerprint} ${number}`,
        width,
        height,
        isVector: false,
        bytes: () => (drawn ??= render(document, page).catch(refuse)),
      };
    }
  } finally {
    await task.destroy();
  }
}
