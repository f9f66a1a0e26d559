import { hasDuty, Refusal } from '@lanetend/rules';

// A scope is anything with `propertyIds`. The signed-in user is one.

/** The scope of one property, for work that the server does on nobody's behalf. */
export const scopeOf = (propertyId) => ({ propertyIds: [propertyId] });

/** The part of a scope that a request names by one id or several; all of it if it names none. */
export function narrowScope(scope, named) {
  if (named == null) return scope;
  const propertyIds = [named].flat();
  if (!propertyIds.every((id) => scope.propertyIds.includes(id))) throw new Refusal('not_found');
  return { propertyIds };
}

/** The record that a scoped read returned. Absent and foreign records are refused alike. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

/** A call and not a Nest guard, because `invalid` and `not_found` come before `forbidden`. */
export function requireDuty(actor, duty) {
  if (!hasDuty(actor, duty)) throw new Refusal('forbidden');
}
