import { canApproveContracts, worksAt } from '@lanetend/rules';
import { useShallow } from 'zustand/react/shallow';

import { getI18n } from '../i18n';
import { fetchAwaitedContracts, fetchContract, postDecision } from '../lib/contractsClient';
import { useOnline } from './connectionStore';
import { announce } from './noticeStore';
import { ask, invalidateRequests, queryClient, requestKey, useRequest } from './requests';
import { useUser } from './sessionStore';
import { useWork } from './workStore';

const NONE = [];

/** The pending contracts that are the user's to decide, in every property, as last read. */
export function useTodoContracts() {
  const user = useUser();
  const online = useOnline();
  const approves = Boolean(user && !user.mustChangePassword && canApproveContracts(user));
  const { data } = useRequest(
    fetchAwaitedContracts,
    { approverId: user?.id },
    { enabled: online && approves, staleTime: Infinity },
  );
  return (approves && data) || NONE;
}

/** Who may be named a contract's approver. */
export const useApprovers = (propertyId) =>
  useWork(
    useShallow(({ staff }) =>
      staff.filter((person) => worksAt(person, propertyId) && canApproveContracts(person)),
    ),
  );

export async function decideContract(id, input) {
  try {
    const decided = await ask(postDecision, { id, input });
    queryClient.setQueryData(requestKey(fetchContract, { id }), decided);
    announce({ tone: 'success', title: getI18n().t(`contracts.decided.${decided.status}`) });
  } catch (failure) {
    if (failure.code !== 'already_decided') throw failure;
    // The form is about to give way to the decision that stands, so it cannot say this itself.
    announce({ tone: 'warning', title: failure.message });
  } finally {
    invalidateRequests();
  }
}

/** A session service: reads the waiting contracts again whenever the rest of To-do has been. */
export const keepContractsFresh = () =>
  useWork.subscribe((work, before) => {
    if (work.refreshedAt === before.refreshedAt) return;
    invalidateRequests({ queryKey: requestKey(fetchAwaitedContracts) });
  });
