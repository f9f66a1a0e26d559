import { imageMime } from '../../../shared/files/images.js';

/** Scanners and mail programs may put a few bytes before the header, and PDF readers allow it. */
const PDF_HEADER_WITHIN = 1024;

/** An archive or a web page can hold that header too. */
const OTHER_FORMAT = /^(PK|Rar!|7z|\W*<)/;

function isPdf(bytes) {
  const start = bytes.toString('latin1', 0, PDF_HEADER_WITHIN);
  return /%PDF-\d\.\d/.test(start) && !OTHER_FORMAT.test(start);
}

/** The media type of a PDF or an image, judged by content; null for anything else. */
export const documentMime = async (bytes) =>
  (await imageMime(bytes)) ?? (isPdf(bytes) ? 'application/pdf' : null);
