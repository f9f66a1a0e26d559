import { field } from '@lanetend/rules';
import * as z from 'zod';

import { pagingFields } from '../../../shared/http/paging.js';
import { commaList, searchText } from '../../../shared/http/query-fields.js';
import { fileReply } from '../../files/dto/files.dto.js';

export const equipmentQuery = z.object({
  propertyId: commaList(field.id),
  q: searchText,
  ...pagingFields(field.storableString, field.id),
});

export const listedEquipmentReply = z.object({
  id: field.id,
  propertyId: field.id,
  name: z.string(),
  model: z.string().nullable(),
  location: z.string().nullable(),
  documentCount: z.int(),
});

export const equipmentReply = listedEquipmentReply
  .extend({ documents: z.array(fileReply.extend({ equipmentId: field.id })) })
  .meta({ id: 'Equipment' });
