import { hasDuty } from './access.js';

export const canApproveContracts = (user) => hasDuty(user, 'viewContracts');

/** The code with which this user's decision would be refused, or null if it is theirs to make. */
export function decisionRefusal(user, contract) {
  const isTheirs = contract.approverId === user.id || contract.needsApprover;
  if (!isTheirs || !canApproveContracts(user)) return 'forbidden';
  return contract.status === 'pending' ? null : 'already_decided';
}
