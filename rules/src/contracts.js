import { hasDuty } from './access.js';

export const canApproveContracts = (user) => hasDuty(user, 'viewContracts');

/** The code with which this user's decision would be refused, or null if it is theirs to make. */
export function decisionRefusal(user, contract) {
  if (contract.approverId !== user.id || !canApproveContracts(user)) return 'forbidden';
  return contract.status === 'pending' ? null : 'already_decided';
}
