import { field, IMPORT_KINDS } from '@lanetend/rules';
import * as z from 'zod';

import { uploadForm } from '../../../shared/http/uploads.js';

export const importKind = field.choice(IMPORT_KINDS);

export const importForm = uploadForm({
  renewPasswords: z
    .stringbool()
    .optional()
    .describe('Listed staff who have not yet chosen a password get a new one-time password'),
});

export const importReply = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  ignoredColumns: z.array(z.string()),
  passwords: z
    .array(
      z.object({
        account: z.string(),
        name: z.string(),
        phone: z.string().nullable(),
        password: z.string(),
      }),
    )
    .describe('One-time passwords, which are given only here'),
  passwordWorkbook: z.base64().nullable().describe('The same as an xlsx file'),
});

export const progressReply = z.object({
  stage: z.enum(['passwords', 'saving']).nullable().describe('Null until the file has been read'),
  done: z.int().optional(),
  total: z.int().optional(),
});
