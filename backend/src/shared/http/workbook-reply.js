import { StreamableFile } from '@nestjs/common';
import { create as contentDisposition } from 'content-disposition';

export const WORKBOOK_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** What a route returns to have `bytes` saved as NAME.xlsx. */
export const workbookReply = (bytes, name) =>
  new StreamableFile(bytes, {
    type: WORKBOOK_MIME,
    disposition: contentDisposition(`${name}.xlsx`),
  });
