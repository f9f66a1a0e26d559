import { CannotShow } from './app-link.js';

const inPdfjs = (path) => new URL(`pdfjs/${path}`, import.meta.url).href;

/** pdf.js is fetched only once a file has turned out to be a PDF. */
async function loadPdfjs() {
  try {
    const pdfjs = await import(inPdfjs('legacy/build/pdf.min.mjs'));
    pdfjs.GlobalWorkerOptions.workerSrc = inPdfjs('legacy/build/pdf.worker.min.mjs');
    const worker = new pdfjs.PDFWorker();
    await worker.promise;
    return { getDocument: pdfjs.getDocument, worker };
  } catch (error) {
    throw new CannotShow(error instanceof SyntaxError ? 'outdated' : 'unreachable');
  }
}

export async function openPdf(file) {
  const { getDocument, worker } = await loadPdfjs();
  try {
    return await getDocument({
      worker,
      data: await file.arrayBuffer(),
      cMapUrl: inPdfjs('cmaps/'),
      standardFontDataUrl: inPdfjs('standard_fonts/'),
      wasmUrl: inPdfjs('wasm/'),
      iccUrl: inPdfjs('iccs/'),
    }).promise;
  } catch (error) {
    throw new CannotShow(error.name === 'PasswordException' ? 'locked' : 'damaged');
  }
}
