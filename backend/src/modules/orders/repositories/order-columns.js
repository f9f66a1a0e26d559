import { eq, getTableColumns } from 'drizzle-orm';

import { childRows } from '../../../shared/db/sql.js';
import { orderEvents, orders } from '../schemas/orders.schema.js';

const { searchText, searchMarks, ...orderColumns } = getTableColumns(orders);
const { revision, ...eventColumns } = getTableColumns(orderEvents);

export const LISTED_ORDER = orderColumns;

export const WHOLE_ORDER = {
  ...orderColumns,
  events: childRows(orderEvents, eventColumns, {
    where: eq(orderEvents.orderId, orders.id),
    orderBy: revision,
  }),
};
