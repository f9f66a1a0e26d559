import { CONTRACT_STATUSES, field } from '@lanetend/rules';
import * as z from 'zod';

import { pagingFields } from '../../../shared/http/paging.js';
import { commaList } from '../../../shared/http/query-fields.js';
import { fileReply } from '../../files/dto/files.dto.js';

export const contractQuery = z.object({
  propertyId: commaList(field.id),
  status: commaList(field.choice(CONTRACT_STATUSES)),
  approverId: commaList(field.id),
  ...pagingFields(field.instant, field.id),
});

export const listedContractReply = z.object({
  id: field.id,
  propertyId: field.id,
  title: z.string(),
  counterparty: z.string(),
  amountCents: z.int(),
  startDate: field.day,
  endDate: field.day,
  status: z.enum(CONTRACT_STATUSES),
  creatorId: field.id,
  creatorName: z.string(),
  approverId: field.id,
  approverName: z.string(),
  comment: z.string().nullable(),
  createdAt: field.instant,
  decidedAt: field.instant.nullable(),
});

export const contractReply = listedContractReply
  .extend({
    needsApprover: z
      .boolean()
      .describe('Its approver has left, so any manager of the property may decide it'),
    attachments: z.array(fileReply),
  })
  .meta({ id: 'Contract' });
