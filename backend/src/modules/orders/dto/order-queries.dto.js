import {
  field,
  ORDER_PAYMENT_STATES,
  ORDER_STATUSES,
  ORDER_TYPES,
  PRIORITIES,
} from '@lanetend/rules';
import * as z from 'zod';

import { pagingFields } from '../../../shared/http/paging.js';
import { commaList, searchText } from '../../../shared/http/query-fields.js';

export const orderFilters = field.inDayOrder(
  z.object({
    propertyId: commaList(field.id),
    type: commaList(field.choice(ORDER_TYPES)),
    status: commaList(field.choice(ORDER_STATUSES)),
    priority: commaList(field.choice(PRIORITIES)),
    assigneeId: commaList(field.id),
    creatorId: commaList(field.id),
    paymentStatus: commaList(field.choice(ORDER_PAYMENT_STATES)),
    overdue: z.stringbool().optional(),
    onHold: z.stringbool().optional(),
    from: field.day.optional(),
    to: field.day.optional(),
    q: searchText,
  }),
);

export const orderListQuery = orderFilters.safeExtend(pagingFields(field.instant, field.id));

const revision = z.int().nonnegative();

export const orderChangesQuery = z.object({
  propertyId: field.id,
  ...pagingFields(field.id, field.id, revision, revision),
});
