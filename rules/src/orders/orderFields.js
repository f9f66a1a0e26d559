import { LIMITS } from '../limits.js';
import { fieldIssue } from '../Refusal.js';
import * as field from '../schemas/fields.js';
import { ORDER_TYPES, PRIORITIES } from '../vocabulary.js';

export const urgencyFields = { priority: field.choice(PRIORITIES), dueAt: field.instant };

export const editableFields = {
  type: field.choice(ORDER_TYPES),
  location: field.text(LIMITS.location),
  description: field.text(LIMITS.description),
  ...urgencyFields,
  customerName: field.optionalText(LIMITS.personName),
  customerUnit: field.optionalText(LIMITS.unit),
  customerPhone: field.optionalText(LIMITS.phone),
};

export const chargeFields = {
  isPaid: field.flag,
  amountCents: field.cents(LIMITS.orderAmountCents).nullish(),
};

/** The fields that an order lacks, given its type and its paid flag. */
export function missingFieldIssues(order, prefix = '') {
  const needed = [
    ...(order.type === 'customer' ? ['customerName', 'customerUnit'] : []),
    ...(order.isPaid ? ['amountCents'] : []),
  ];
  return needed.filter((name) => !order[name]).map((name) => fieldIssue(prefix + name, 'required'));
}
