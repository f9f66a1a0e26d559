export const ROLES = ['dispatcher', 'field', 'steward', 'quality', 'manager', 'admin'];
export const LOCALES = ['zh', 'en'];
export const THEMES = ['system', 'light', 'dark'];

export const ORDER_TYPES = [
  'customer',
  'security',
  'landscaping',
  'cleaning',
  'equipment',
  'quality',
];
/** From least to most pressing. */
export const PRIORITIES = ['low', 'normal', 'urgent'];
/** Work is still to be done. */
export const UNFINISHED_STATUSES = ['pending', 'assigned', 'in_progress'];
/** Somebody holds the order. */
export const HELD_STATUSES = ['assigned', 'in_progress'];
/** The orders that a phone keeps. */
export const OPEN_STATUSES = [...UNFINISHED_STATUSES, 'completed'];
export const ENDED_STATUSES = ['closed', 'cancelled'];
export const ORDER_STATUSES = [...OPEN_STATUSES, ...ENDED_STATUSES];
export const ORDER_PAYMENT_STATES = ['none', 'unpaid', 'paid'];

export const ROUTE_FREQUENCIES = ['daily', 'weekly'];
export const TASK_STATUSES = ['due', 'in_progress', 'done', 'overdue'];
export const OUTCOMES = ['normal', 'abnormal'];
export const ABNORMAL_TYPES = ['damaged', 'leak', 'dirty', 'safety', 'other'];

export const CONTRACT_STATUSES = ['pending', 'approved', 'rejected'];
export const QR_PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'expired'];
