import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  PDFString,
  setFontAndSize,
  showText,
} from 'pdf-lib';

import { formOf } from './caller.js';

const A4 = [595, 842];
const MARGIN = 60;

/** Named and not embedded, as much Chinese office software does. A reader needs Adobe's CMaps. */
const SONG_FONT = {
  Type: 'Font',
  Subtype: 'Type0',
  BaseFont: 'STSong-Light',
  Encoding: 'UniGB-UCS2-H',
  DescendantFonts: [
    {
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont: 'STSong-Light',
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('GB1'),
        Supplement: 4,
      },
      W: [1, 95, 600],
      FontDescriptor: {
        Type: 'FontDescriptor',
        FontName: 'STSong-Light',
        Flags: 6,
        FontBBox: [-25, -254, 1000, 880],
        ItalicAngle: 0,
        Ascent: 880,
        Descent: -120,
        CapHeight: 880,
        StemV: 93,
      },
    },
  ],
};

const ucs2 = (text) => PDFHexString.of(Buffer.from(text, 'utf16le').swap16().toString('hex'));

/** A PDF of A4 pages. Each page is a list of lines, the first of them its heading. */
export async function makePdf(pages = [['Manual']]) {
  const pdf = await PDFDocument.create();
  const font = pdf.context.register(pdf.context.obj(SONG_FONT));
  for (const lines of pages) {
    const page = pdf.addPage(A4);
    const fontName = page.node.newFontDictionary('Song', font);
    const text = lines.flatMap((line, index) => {
      const size = index === 0 ? 28 : 16;
      return [setFontAndSize(fontName, size), showText(ucs2(line)), moveText(0, -2 * size)];
    });
    page.pushOperators(beginText(), moveText(MARGIN, A4[1] - 1.5 * MARGIN), ...text, endText());
  }
  return Buffer.from(await pdf.save());
}

/** The body of `POST /files`. `fields` may give the `title` and the bytes as `file`. */
export const fileUploadOf = async (propertyId, fields) =>
  formOf({ propertyId, title: 'Manual.pdf', file: await makePdf(), ...fields });

export const uploadFile = async (person, propertyId, fields) =>
  person.post('/files', await fileUploadOf(propertyId, fields));

/** Uploads each `{ title, file }` and returns their ids. */
export const uploadFiles = (person, propertyId, files) =>
  Promise.all(files.map(async (file) => (await uploadFile(person, propertyId, file)).id));
