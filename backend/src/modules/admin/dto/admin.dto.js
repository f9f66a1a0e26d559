import { field } from '@lanetend/rules';
import * as z from 'zod';

import { pagingFields } from '../../../shared/http/paging.js';
import { searchText } from '../../../shared/http/query-fields.js';

const { cursor, limit } = pagingFields(field.storableString);

export const accountsQuery = z.object({
  q: searchText.describe('Part of the name, account name or phone number'),
  cursor,
  limit: limit.unwrap().optional().describe('Without it, the list is whole'),
});
