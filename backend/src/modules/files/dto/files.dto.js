import { field, LIMITS } from '@lanetend/rules';
import * as z from 'zod';

import { uploadForm } from '../../../shared/http/uploads.js';

export const fileUpload = uploadForm({ propertyId: field.id, title: field.text(LIMITS.name) });

export const fileReply = z
  .object({
    id: field.id,
    title: z.string(),
    fileUrl: z.string(),
    mime: z.string(),
    size: z.int().describe('In bytes'),
  })
  .meta({ id: 'File' });

export const toFileReply = ({ id, title, mime, size }) => ({
  id,
  title,
  fileUrl: `/files/${id}`,
  mime,
  size,
});
