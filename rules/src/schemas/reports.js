import * as z from 'zod';

import * as field from './fields.js';

export const orderReportQuery = field.inDayOrder(
  z.object({ propertyId: field.id.nullish(), from: field.day, to: field.day }),
);
