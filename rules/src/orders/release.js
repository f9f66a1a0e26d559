import { worksAt } from '../access.js';
import { phrase } from '../Refusal.js';
import { LOCALES } from '../vocabulary.js';

const CAUSES = {
  deactivated: { en: '{name}’s account was deactivated.', zh: '{name}的账号已停用。' },
  left_property: { en: '{name} no longer works at this property.', zh: '{name}已调离本项目。' },
  lost_role: { en: '{name} is no longer field staff.', zh: '{name}已不再是一线员工。' },
};

/** The values of a `release` event's `reason`. */
export const RELEASE_REASONS = Object.keys(CAUSES);

export const wordRelease = (reason, name, locale) => phrase(CAUSES[reason], locale, { name });

function reasonOf(assignee, propertyId) {
  if (!assignee.active) return 'deactivated';
  return worksAt(assignee, propertyId) ? 'lost_role' : 'left_property';
}

/**
 * The action that takes an order from someone who can no longer hold it. Its note is for other
 * programs: the app words the reason in its reader's language.
 */
export function releaseFrom(assignee, order) {
  const reason = reasonOf(assignee, order.propertyId);
  return { action: 'release', reason, note: wordRelease(reason, assignee.name, LOCALES[0]) };
}
