import { imageMime } from '../../../shared/files/images.js';

/** Scanners and mail programs may put a few bytes before the header, and PDF readers allow it. */
const PDF_HEADER_WITHIN = 1024;

const isPdf = (bytes) => /%PDF-\d\.\d/.test(bytes.toString('latin1', 0, PDF_HEADER_WITHIN));

/** The media type of a PDF or an image, judged by content; null for anything else. */
export const documentMime = async (bytes) =>
  (await imageMime(bytes)) ?? (isPdf(bytes) ? 'application/pdf' : null);
