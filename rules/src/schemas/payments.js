import * as z from 'zod';

import * as field from './fields.js';

/** It has no amount, which always comes from the order. */
export const paymentInput = z.object({ id: field.id, orderId: field.id });
