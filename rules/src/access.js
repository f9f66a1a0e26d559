/** The roles behind everything but order actions, which have their own table. */
const DUTIES = {
  administer: ['admin'],
  viewStatistics: ['quality', 'manager'],
  viewReport: ['dispatcher', 'quality', 'manager'],
  viewContracts: ['manager'],
  enterContracts: ['admin', 'manager'],
  uploadFiles: ['admin', 'manager'],
  charge: ['steward'],
  viewPayments: ['steward', 'manager'],
};

export const hasRole = (user, ...roles) => roles.some((role) => user.roles.includes(role));

export const hasDuty = (user, duty) => hasRole(user, ...DUTIES[duty]);

export const isActiveAdmin = (user) => user.active && hasDuty(user, 'administer');

/** Staff lists hold active users only and omit `active`. */
export const worksAt = (user, propertyId) =>
  user.active !== false && user.propertyIds.includes(propertyId);

export const canHoldOrders = (user, propertyId) =>
  worksAt(user, propertyId) && hasRole(user, 'field');
