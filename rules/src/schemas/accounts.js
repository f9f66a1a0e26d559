import * as z from 'zod';

import { LIMITS } from '../limits.js';
import { LOCALES, ORDER_TYPES, ROLES, THEMES } from '../vocabulary.js';
import * as field from './fields.js';

const password = field.storableString
  .min(LIMITS.passwordMin, 'password_short')
  .refine(
    (value) => new TextEncoder().encode(value).length <= LIMITS.passwordBytes,
    'password_long',
  );

const typedSecret = field.storableString.min(1, 'required');

const identity = {
  account: field.text(LIMITS.account),
  name: field.text(LIMITS.personName),
  phone: field.optionalText(LIMITS.phone),
  password,
};

export const propertyInput = z.object({
  name: field.text(LIMITS.name),
  code: field
    .text(LIMITS.name)
    .regex(new RegExp(`^[A-Za-z0-9]{1,${LIMITS.propertyCode}}$`), 'bad_code'),
});
export const propertyPatch = propertyInput.partial();

export const userInput = z.object({
  ...identity,
  roles: field.setOf(field.choice(ROLES), ROLES.length).min(1, 'choose_some'),
  trades: field.omittable(field.setOf(field.choice(ORDER_TYPES), ORDER_TYPES.length)),
  propertyIds: field.setOf(field.id, LIMITS.propertiesPerUser),
  active: field.omittable(field.flag),
});
export const userPatch = userInput.partial();

export const setupInput = z.object({ code: typedSecret, ...identity, property: propertyInput });

export const serverAddressInput = z.object({ address: field.text(LIMITS.note) });

export const signInInput = z.object({ account: field.text(LIMITS.name), password: typedSecret });

export const preferencesPatch = z.object({
  locale: field.omittable(field.choice(LOCALES)),
  theme: field.omittable(field.choice(THEMES)),
});

export const passwordChangeInput = z
  .object({ currentPassword: typedSecret, newPassword: password })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    error: 'password_same',
    path: ['newPassword'],
  });
