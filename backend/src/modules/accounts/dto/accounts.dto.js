import { field, LOCALES, ORDER_TYPES, ROLES, THEMES } from '@lanetend/rules';
import * as z from 'zod';

import { listOf } from '../../../shared/http/paging.js';

export const healthReply = z.object({ status: z.literal('ok'), version: z.string() });

export const colleagueReply = z.object({
  id: field.id,
  name: z.string(),
  phone: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  trades: z.array(z.enum(ORDER_TYPES)),
  propertyIds: z.array(field.id),
});

export const userReply = colleagueReply
  .extend({
    account: z.string(),
    locale: z.enum(LOCALES),
    theme: z.enum(THEMES),
    active: z.boolean(),
    mustChangePassword: z.boolean(),
  })
  .meta({ id: 'User' });

export const signInReply = z.object({ accessToken: z.string(), user: userReply });

export const propertyReply = z
  .object({
    id: field.id,
    name: z.string(),
    code: z.string(),
    revision: z.int(),
    openCount: z.int(),
  })
  .meta({ id: 'Property' });

export const overviewReply = listOf(propertyReply).extend({
  serverTime: field.instant,
  utcOffsetMinutes: z.int(),
  epoch: field.id.describe('Changes when the data is restored from a backup'),
  staffRevision: z.int().describe('Changes whenever an account does'),
});
